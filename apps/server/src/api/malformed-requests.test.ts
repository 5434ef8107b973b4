import { apiErrorSchema } from '@datacairn/core/api';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Reply } from '../test/client';
import { fillPath, listOperations } from '../test/openapi';
import { serverForTests, signedHeaders } from '../test/test-server';
import { validRequests } from '../test/valid-requests';

const server = await serverForTests({ environment: { GOOGLE_CLIENT_IDS: 'web-client' } });
const operations = (await listOperations(server.visitor)).filter(
  (each) => each.parameters ?? each.requestBody,
);

// prettier-ignore
const BAD_VALUES: unknown[] = [
  undefined, null, true, [], [[]], {}, { toString: 1 }, '', ' ', '\0', 'a\0b', '\uD800', 'x'.repeat(30_000), "';--",
  '__proto__', 'constructor', -1, 1.5, 2 ** 31, 2 ** 53, 1e308, '00000000-0000-0000-0000-000000000000',
  '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '2026-02-30T00:00:00Z', 'a\0@example.test', 'datacairn://\0\uD800',
  ...fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: 11, numRuns: 8 }),
];
const BAD_IN_URL = [
  '',
  '%00',
  '%',
  '%ED%A0%80',
  '..%2F',
  '-1',
  '1e99',
  '99999999999999999999',
  'NaN',
  'x'.repeat(5000),
];
const BAD_JSON = [
  '{',
  '[1,]',
  '\uFEFF',
  '{"__proto__":{"a":1}}',
  `{"items":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
];

/** The value with one part at a time, or one key, swapped for each bad value. */
function mutations(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return BAD_VALUES;
  if (Array.isArray(value)) return [...BAD_VALUES, ...mutations(value[0]).map((item) => [item])];
  const entries: [string, unknown][] = Object.entries(value);
  return [
    ...BAD_VALUES,
    ...['\0', '\uD800', 'constructor'].map((key) => ({ ...value, [key]: entries[0]?.[1] })),
    ...entries.flatMap(([key, part]) => mutations(part).map((bad) => ({ ...value, [key]: bad }))),
  ];
}

function expectHandled({ status, body }: Reply<unknown>, input: string) {
  expect(status, input.slice(0, 600)).toBeLessThan(500);
  if (status >= 400) expect(apiErrorSchema.parse(body).message).not.toBe('');
}

describe.each(operations)('$name', ({ name, method, path, parameters = [], requestBody }) => {
  test('answers every malformed request with a clear refusal, never a 500', async () => {
    const { owner, requests } = await validRequests(server);
    const { parameters: valid = {}, body } = requests[name] ?? {};
    const fields = Object.keys(requestBody?.content['application/json']?.schema.properties ?? {});
    expect(Object.keys({ ...valid, ...body }).sort()).toEqual(
      [...parameters.map((each) => each.name), ...fields].sort(),
    );

    for (const parameter of parameters) {
      for (const bad of BAD_IN_URL) {
        const url =
          parameter.in === 'path'
            ? fillPath(path, { ...valid, [parameter.name]: bad })
            : `${fillPath(path, valid)}?${parameter.name}=${bad}`;
        expectHandled(await owner.call(method, url, { payload: body }), url);
      }
    }

    const payloads = body
      ? [...mutations(body).map((bad) => JSON.stringify(bad ?? null)), ...BAD_JSON]
      : [];
    for (const payload of payloads) {
      const headers = signedHeaders(payload);
      expectHandled(await owner.call(method, fillPath(path, valid), { payload, headers }), payload);
    }
  });
});

test.each(['text/plain', 'application/xml', ';'])('a body sent as %s is refused', async (type) => {
  const options = { payload: 'hello', headers: { 'content-type': type } };
  expect((await server.visitor.call('POST', '/auth/email/request', options)).code).toBe(
    'invalid_request',
  );
});

import { expect, test } from 'vitest';
import { Client } from '../test/client';
import { fillPath, listOperations } from '../test/openapi';
import { serverForTests } from '../test/test-server';
import { validRequests } from '../test/valid-requests';

/** What a request about one Pro learner's things gets with: no token, another Pro's, a free one's. */
const ACCESS: Record<string, [number, number, number]> = {
  'GET /api/health': [200, 200, 200],
  'GET /api/config': [200, 200, 200],
  'GET /api/openapi.json': [200, 200, 200],
  'POST /api/auth/email/request': [204, 204, 204],
  'POST /api/auth/email/verify': [401, 401, 401],
  'POST /api/auth/google': [401, 401, 401],
  'POST /api/auth/logout': [401, 204, 204],
  'GET /api/me': [401, 200, 200],
  'PUT /api/me': [401, 200, 200],
  'DELETE /api/me': [401, 409, 204],
  'GET /api/catalogue': [401, 200, 200],
  'GET /api/courses/{id}': [401, 200, 403],
  'GET /api/datasets/{id}': [401, 200, 403],
  'GET /api/datasets/{id}/{version}/{sha256}.parquet': [401, 200, 403],
  'GET /api/progress': [401, 200, 200],
  'PUT /api/progress': [401, 200, 200],
  'GET /api/exams/{courseId}': [401, 200, 403],
  'POST /api/exams/{courseId}/start': [401, 403, 403],
  'PUT /api/exams/{attemptId}/answers': [401, 404, 404],
  'POST /api/exams/{attemptId}/submit': [401, 404, 404],
  'GET /api/certificates': [401, 200, 200],
  'GET /api/certificates/{id}/pdf': [401, 404, 404],
  'GET /api/verify/{code}': [200, 200, 200],
  'GET /api/entitlement': [401, 200, 200],
  'GET /api/billing/plans': [200, 200, 200],
  'POST /api/billing/checkout': [401, 409, 200],
  'POST /api/billing/portal': [401, 200, 409],
  'POST /api/billing/webhook': [401, 401, 401],
};

const server = await serverForTests({ environment: { GOOGLE_CLIENT_IDS: 'web-client' } });
const operations = await listOperations(server.visitor);
const { owner, requests } = await validRequests(server);

test('the table has every route', () => {
  expect(Object.keys(ACCESS).sort()).toEqual(operations.map(({ name }) => name).sort());
});

test.each(operations)('$name', async ({ name, method, path }) => {
  const [pro, free] = [await server.signIn(), await server.signIn()];
  await server.webhook({ user_id: pro.id });
  const { parameters = {}, body } = requests[name] ?? {};
  const call = (client: Client) =>
    client.call(method, fillPath(path, parameters), { payload: body });

  const replies = [await call(server.visitor), await call(pro), await call(free)];

  expect(replies.map(({ status }) => status)).toEqual(ACCESS[name]);
  expect((await call(new Client(server.app, 'made-up'))).status).toBe(ACCESS[name]?.[0]);
  expect(replies.map(({ bytes }) => bytes).join()).not.toMatch(
    new RegExp(`Olivia|${owner.id}|${owner.email}`),
  );
});

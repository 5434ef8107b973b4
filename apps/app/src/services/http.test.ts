import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Session } from '@datacairn/core/api';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { z } from 'zod';
import { useConnectionStore } from '@/src/stores/connection.store';
import { useSessionStore } from '@/src/stores/session.store';
import { failureCode } from './failure';
import { download, request, send, setApiUrl } from './http';

const session = { token: 'token' } as Session;
const schema = z.object({ ok: z.boolean() });

let answer: RequestListener;
const server = createServer((incoming, outgoing) => answer(incoming, outgoing));

function reply(status: number, body: string | object) {
  const isPage = typeof body === 'string';
  answer = (_, outgoing) =>
    outgoing
      .writeHead(status, { 'Content-Type': isPage ? 'text/html' : 'application/json' })
      .end(isPage ? body : JSON.stringify(body));
}

const outcomes = () =>
  Promise.all(
    [request({ url: '/me' }, schema), send({ url: '/me' }), download('/api/file')].map((call) =>
      call.then(() => 'succeeded', failureCode),
    ),
  );

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  setApiUrl(`http://127.0.0.1:${(server.address() as AddressInfo).port}/api`);
});
afterAll(() => void server.close().closeAllConnections());
beforeEach(() => {
  useSessionStore.setState({ session, expired: false });
  useConnectionStore.setState({ online: true });
});

it.each([200, 401, 511])('takes a Wi-Fi login page (%d) for no connection', async (status) => {
  reply(status, '<h1>Welcome aboard</h1>');
  expect(await outcomes()).toEqual(['unreachable', 'unreachable', 'unreachable']);
  expect(useConnectionStore.getState().online).toBe(false);
  expect(useSessionStore.getState().session).toBe(session);
});

it('gives the code of a refusal, also for a file', async () => {
  reply(403, { code: 'pro_required', message: '' });
  expect(await outcomes()).toEqual(['pro_required', 'pro_required', 'pro_required']);
});

it('ends the session only when its own token is refused', async () => {
  reply(401, { code: 'invalid_code', message: '' });
  await outcomes();
  reply(401, { code: 'unauthorised', message: '' });
  await send({ url: '/me', token: 'an earlier token' }).catch(failureCode);
  expect(useSessionStore.getState().session).toBe(session);
  await outcomes();
  expect(useSessionStore.getState()).toMatchObject({ session: null, expired: true });
});

it('refuses a reply of another shape', async () => {
  reply(200, { ok: 'yes' });
  expect(await request({ url: '/me' }, schema).catch(failureCode)).toBe('bad_reply');
});

it('tells a slow server from none', async () => {
  answer = () => {};
  expect(await request({ url: '/me', timeout: 20 }, schema).catch(failureCode)).toBe('timeout');
  expect(useConnectionStore.getState().online).toBe(true);
});

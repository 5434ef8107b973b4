import { randomUUID } from 'node:crypto';
import type { CertificateList, Profile } from '@datacairn/core/api';
import type { PullReply } from '@datacairn/core/sync';
import { describe, expect, test } from 'vitest';
import { dumpRows, runSql } from '../test/database';
import { idOf } from '../test/sample-content';
import { serverForTests } from '../test/test-server';

const server = await serverForTests();

describe('PUT /me', () => {
  test('changes only the fields that it names and may name', async () => {
    const learner = await server.signIn();
    await learner.put('/me', { display_name: '  Zoe\u0308 ', goal: 'advanced' });
    await learner.put('/me', { locale: 'ar', email: 'other@example.test', id: randomUUID() });
    await learner.put('/me', {});
    const { id, email } = learner;
    expect((await learner.get('/me')).body).toMatchObject({
      id,
      email,
      display_name: 'Zoë',
      goal: 'advanced',
      locale: 'ar',
    });
  });

  test('counts a name in code points', async () => {
    const learner = await server.signIn();
    const display_name = '𠀋'.repeat(60);
    expect((await learner.put<Profile>('/me', { display_name })).body.display_name).toBe(
      display_name,
    );
  });

  test.each(['', '   ', 'W'.repeat(61), 'a\0b', 'a\nb', 'a\u202Eb', '\uD800'])(
    'refuses the name %j',
    async (name) => {
      const learner = await server.signIn();
      expect(await learner.put('/me', { display_name: name })).toMatchObject({
        status: 400,
        code: 'invalid_name',
      });
    },
  );
});

describe('DELETE /me', () => {
  test('is refused until a renewing subscription has been cancelled', async () => {
    const learner = await server.signIn();
    await server.webhook({ user_id: learner.id });
    expect(await learner.call('DELETE', '/me')).toMatchObject({
      status: 409,
      code: 'subscription_renews',
    });
    await server.webhook({ user_id: learner.id, cancel_at_period_end: true });
    expect((await learner.call('DELETE', '/me')).status).toBe(204);
  });

  test('erases the person, revokes their certificates and lets the address start afresh', async () => {
    const learner = await server.signIn('forget-me@example.test');
    const laptop = await server.signIn(learner.email);
    const bystander = await (await server.signIn()).earnCertificate('Bea Stander');
    const { code } = await learner.earnCertificate('Forget Me');
    const updated_at = server.clock.in();
    const saved = await learner.put<PullReply>('/progress', {
      items: [
        {
          lesson_id: idOf('free/1'),
          last_code: { [idOf('free/1/lab/1')]: '-- forget this' },
          updated_at,
        },
      ],
      snippets: [
        {
          id: randomUUID(),
          name: 'Forget',
          language: 'sql',
          dataset_id: randomUUID(),
          code: '',
          deleted: false,
          updated_at,
        },
      ],
    });
    expect(saved.body).toMatchObject({ rejected: [] });
    await server.webhook({ user_id: learner.id, status: 'canceled', customer_ref: 'forget_42' });
    await server.requestCode(learner.email);

    expect((await learner.call('DELETE', '/me')).status).toBe(204);

    expect(await dumpRows(server.databaseUrl)).not.toMatch(/forget/i);
    expect(
      await runSql(server.databaseUrl, 'select deleted_at from profiles where id = $1', [
        learner.id,
      ]),
    ).toEqual([{ deleted_at: server.clock.now() }]);
    expect((await laptop.get('/me')).code).toBe('unauthorised');
    expect((await server.visitor.get(`/verify/${code}`)).body).toEqual({ status: 'revoked' });
    expect((await server.visitor.get(`/verify/${bystander.code}`)).body).toMatchObject({
      status: 'valid',
    });

    const afresh = await server.signIn(learner.email);
    expect(afresh.id).not.toBe(learner.id);
    expect((await afresh.get<PullReply>('/progress')).body.items).toEqual([]);
    expect((await afresh.get<CertificateList>('/certificates')).body.certificates).toEqual([]);
  });
});

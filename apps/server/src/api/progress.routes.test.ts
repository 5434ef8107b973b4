import { randomUUID } from 'node:crypto';
import type { PullReply, PushReply } from '@datacairn/core/sync';
import { chunk, range } from 'es-toolkit';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { inTransaction } from '../db/database';
import { saveChanges } from '../repositories/progress-write.repository';
import { withLearnerLock } from '../services/learner-lock';
import { STORAGE_LIMITS } from '../services/storage-limits';
import type { Client } from '../test/client';
import { runSql } from '../test/database';
import type { TestLearner } from '../test/learner';
import { idOf } from '../test/sample-content';
import { serverForTests } from '../test/test-server';

const server = await serverForTests();
const { clock } = server;
const [lab1, lab2] = [idOf('free/1/lab/1'), idOf('free/1/lab/2')];

const item = (fields: object) => ({ lesson_id: idOf('free/1'), updated_at: clock.in(), ...fields });
const pull = async (device: Client, since = '') =>
  (await device.get<PullReply>(`/progress?since=${since}`)).body;
const review = () =>
  ({
    kind: 'review',
    id: randomUUID(),
    at: clock.in(),
    day: '2026-01-15',
    lesson_id: idOf('free/1'),
    card_id: lab1,
    outcome: 'right',
  }) as const;
const newSnippet = () => ({
  id: randomUUID(),
  name: 'Mine',
  language: 'sql',
  dataset_id: lab1,
  code: 'new',
  deleted: false,
  updated_at: clock.in(),
});

describe('PUT /progress', () => {
  test('never goes backwards, and derives the status itself', async () => {
    const learner = await server.signIn();
    await learner.push(item({ labs_passed: [1, 3], quiz_best: 60, status: 'done' }));
    const labs = await learner.push(
      item({ labs_passed: [2], quiz_best: 20, updated_at: clock.in({ days: -9 }) }),
    );
    expect(labs.body.items).toMatchObject([
      { labs_passed: [1, 2, 3], quiz_best: 60, status: 'in_progress' },
    ]);
    expect((await learner.push(item({ quiz_best: 80 }))).body.items).toMatchObject([
      { status: 'done' },
    ]);
  });

  test("keeps each step's latest code, and is not stuck after a clock that ran a year ahead", async () => {
    const learner = await server.signIn();
    await learner.push(
      item({ last_code: { [lab1]: 'ahead' }, updated_at: clock.in({ years: 1 }) }),
    );
    await learner.push(
      item({ last_code: { [lab1]: 'stale', [lab2]: 'old' }, updated_at: clock.in({ hours: -1 }) }),
    );
    expect((await pull(learner)).items[0]?.last_code).toEqual({ [lab1]: 'ahead', [lab2]: 'old' });
    clock.advance({ seconds: 5 });
    await learner.push(item({ last_code: { [lab1]: 'later' } }));
    expect((await pull(learner)).items[0]?.last_code[lab1]).toBe('later');
  });

  test('lets no bad entry block the rest', async () => {
    const learner = await server.signIn();
    const { body } = await learner.push(
      item({ quiz_best: 101 }),
      item({ last_code: { [lab1]: 'x'.repeat(20_001) } }),
      item({ lesson_id: randomUUID() }),
      item({
        labs_passed: [1, 99],
        last_code: { [lab2]: "'\0\uD800\\u0000'", [randomUUID()]: 'gone' },
      }),
    );
    expect(body.rejected.map(({ index, code }) => [index, code])).toEqual([
      [0, 'invalid'],
      [1, 'code_too_long'],
      [2, 'unknown_lesson'],
    ]);
    expect(body.items[0]?.labs_passed).toEqual([1]);
    expect(body.items[0]?.last_code).toEqual({ [lab2]: "'\uFFFD\uFFFD\\u0000'" });
    expect((await pull(learner)).items).toEqual(body.items);
  });

  test('refuses more than 100 items or 1 MB', async () => {
    const learner = await server.signIn();
    const items = (count: number, code = '') =>
      range(count).map(() => item({ last_code: { [lab1]: code } }));
    expect((await learner.push(...items(100))).status).toBe(200);
    expect((await learner.push(...items(101))).body).toEqual({
      code: 'invalid_request',
      message: 'body: A batch is limited to 100 items',
    });
    expect(await learner.push(...items(60, 'x'.repeat(20_000)))).toMatchObject({
      status: 413,
      code: 'request_too_large',
    });
  });

  test('accepts work on a Pro course from a learner who no longer has Pro', async () => {
    const learner = await server.signIn();
    const { body } = await learner.push(item({ lesson_id: idOf('pro/1'), labs_passed: [1] }));
    expect(body).toMatchObject({ items: [{ labs_passed: [1] }], rejected: [] });
  });

  test('loses nothing when many writes race', async () => {
    const learner = await server.signIn();
    const writes = range(30).map((index) =>
      learner.put('/progress', {
        items: [item({ labs_passed: [(index % 3) + 1], quiz_best: index })],
        activity: [review()],
      }),
    );
    expect(new Set((await Promise.all(writes)).map(({ status }) => status))).toEqual(
      new Set([200]),
    );
    const { items, activity } = await pull(learner);
    expect(items).toMatchObject([{ labs_passed: [1, 2, 3], quiz_best: 29 }]);
    expect(activity).toHaveLength(30);
  });

  test('keeps learners apart when they write at once, and none waits for a locked one', async () => {
    const [locked, ...learners] = [
      await server.signIn(),
      ...(await Promise.all(range(12).map(() => server.signIn()))),
    ];
    const write = (learner: TestLearner) =>
      learner.push(item({ lesson_id: randomUUID() }), item({ last_code: { [lab1]: learner.id } }));

    const { held } = await withLearnerLock(server.db, locked.id, async () => {
      const waiting = write(locked);
      await Promise.all(learners.map(write));
      return { held: waiting };
    });
    await held;

    const everyone = [locked, ...learners];
    const replies = await Promise.all(everyone.map((learner) => learner.push(item({}))));
    expect(replies.map(({ body }) => body.items[0]?.last_code[lab1])).toEqual(
      everyone.map(({ id }) => id),
    );
  });

  test('logs a review once, however often it is sent', async () => {
    const learner = await server.signIn();
    const first = review();
    await learner.put('/progress', { items: [], activity: [first, first] });
    const again = await learner.put<PushReply>('/progress', {
      items: [],
      activity: [review(), { ...first, outcome: 'wrong' }],
    });
    expect(again.body.activity).toContainEqual(first);
    expect((await pull(learner)).activity).toHaveLength(2);
  });

  test("keeps a snippet's last write, apart from another learner's with the same id", async () => {
    const [learner, other] = [await server.signIn(), await server.signIn()];
    const snippet = newSnippet();
    await learner.put('/progress', { items: [], snippets: [snippet] });
    await learner.put('/progress', {
      items: [],
      snippets: [{ ...snippet, code: 'old', updated_at: clock.in({ days: -1 }) }],
    });
    await other.put('/progress', { items: [], snippets: [{ ...snippet, code: 'theirs' }] });
    expect((await pull(learner)).snippets).toMatchObject([snippet]);
  });

  test.each([
    ['snippets', newSnippet],
    ['activity', review],
  ] as const)(
    'takes no new %s past the limit, even in a race, but all the rest',
    async (list, entry) => {
      const limit = vi.spyOn(STORAGE_LIMITS, list, 'get').mockReturnValue(3);
      onTestFinished(() => limit.mockRestore());
      const learner = await server.signIn();
      const send = async (...entries: object[]) =>
        (await learner.put<PushReply>('/progress', { items: [item({})], [list]: entries })).body;
      const first = entry();
      await send(first, first);
      await Promise.all(range(5).map(() => send(entry())));
      expect((await pull(learner))[list]).toHaveLength(3);
      expect(await send(entry(), first)).toMatchObject({
        items: [{ lesson_id: idOf('free/1') }],
        [list]: [{ id: first.id }],
        rejected: [{ list, index: 0, code: 'storage_full' }],
      });
    },
  );
});

describe('GET /progress', () => {
  test('gives only what changed since the cursor', async () => {
    const learner = await server.signIn();
    await learner.push(item({ labs_passed: [1] }));
    const { cursor } = await pull(learner);
    expect(await pull(learner, cursor)).toMatchObject({ items: [], cursor, more: false });
    await learner.push(item({ lesson_id: idOf('free/2') }));
    expect((await pull(learner, cursor)).items).toMatchObject([{ lesson_id: idOf('free/2') }]);
  });

  test('skips no write that commits late', async () => {
    const learner = await server.signIn();
    const slow = review();
    const { cursor, fast } = await inTransaction(server.db, async (tx) => {
      const changes = { items: [], activity: [slow], snippets: [] };
      await saveChanges(tx, { userId: learner.id, revision: 0, changes });
      const write = learner.push(item({ labs_passed: [1] }));
      const waiting =
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
      await expect
        .poll(() => runSql(server.databaseUrl, waiting), { timeout: 30_000 })
        .toHaveLength(1);
      return { cursor: (await pull(learner)).cursor, fast: write };
    });
    await fast;
    expect(await pull(learner, cursor)).toMatchObject({
      activity: [slow],
      items: [{ labs_passed: [1] }],
    });
  });

  test('gives a long log in pages', async () => {
    const learner = await server.signIn();
    const log = range(1100).map(review);
    for (const activity of chunk(log, 100)) await learner.put('/progress', { items: [], activity });
    const first = await pull(learner);
    const second = await pull(learner, first.cursor);
    expect([first.more, second.more]).toEqual([true, false]);
    expect([...first.activity, ...second.activity]).toEqual(log);
  });

  test('starts over for a cursor from before a backup was restored', async () => {
    const learner = await server.signIn();
    await learner.push(item({ labs_passed: [1] }));
    expect(await pull(learner, '999')).toMatchObject({
      items: [{ labs_passed: [1] }],
      cursor: '1',
    });
  });
});

import { readFile } from 'node:fs/promises';
import type { CertificateList, Course, Dataset, ExamAttempt } from '@datacairn/core/api';
import { expect, onTestFinished, test } from 'vitest';
import { Client } from '../test/client';
import { createScratchDatabase, runSql } from '../test/database';
import { idOf } from '../test/sample-content';
import { openTestServer } from '../test/test-server';

test("a database in the first release's format opens whole", async () => {
  const database = await createScratchDatabase();
  onTestFinished(() => database.drop());
  await runSql(
    database.url,
    await readFile(new URL('../test/fixtures/database-1.sql', import.meta.url), 'utf8'),
  );
  const { app } = await openTestServer(database.url);
  onTestFinished(() => app.close());
  const ada = new Client(app, 'fixture-token');
  const read = async <Body>(path: string) => (await ada.get<Body>(path)).body;

  expect(await read('/me')).toMatchObject({
    email: 'ada@example.test',
    display_name: 'Ada Müller',
    goal: 'advanced',
    locale: 'de',
  });
  expect(await read('/entitlement')).toMatchObject({ plan: 'yearly', status: 'active' });
  expect(await read('/progress')).toMatchObject({
    items: [
      { lesson_id: idOf('pro/1'), status: 'done' },
      { labs_passed: [1], quiz_best: 80, last_code: { [idOf('free/1/lab/1')]: 'SELECT 1' } },
    ],
    activity: [{ kind: 'quiz', missed: [idOf('free/1/quiz/0')] }],
    snippets: [{ name: 'By hub', code: 'FROM orders' }],
  });

  const { lessons, datasets } = await read<Course>(`/courses/${idOf('pro')}`);
  expect(lessons).toMatchObject([{ labs: [{ number: 1 }], quiz: [{ correct: [0, 2] }] }]);
  const { tables } = await read<Dataset>(`/datasets/${datasets[0]?.id}`);
  expect((await ada.get(tables[0]?.data.url ?? '')).bytes.toString()).toBe('growth 1');

  const { certificates } = await read<CertificateList>('/certificates');
  expect(await read(`/verify/${certificates[0]?.code}`)).toMatchObject({
    status: 'valid',
    issued_name: 'Ada Müller',
  });
  const open = await ada.post<ExamAttempt>(`/exams/${idOf('pro')}/start`);
  expect((await ada.post(`/exams/${open.body.attempt_id}/submit`)).body).toMatchObject({
    score: 100,
  });
});

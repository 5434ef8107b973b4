import type { CertificateList, ExamAttempt, ExamQuestion, ExamState } from '@datacairn/core/api';
import { mapValues, range } from 'es-toolkit';
import { describe, expect, onTestFinished, test } from 'vitest';
import { storeContent } from '../publishing/publish-content';
import type { Client } from '../test/client';
import { finishedLessons, rightAnswers } from '../test/learner';
import { idOf, sampleContent, sampleLesson, withFreeCourse } from '../test/sample-content';
import { serverForTests } from '../test/test-server';

const server = await serverForTests();
const { clock } = server;
const EXAM = `/exams/${idOf('free')}`;

const state = async (device: Client) => (await device.get<ExamState>(EXAM)).body;
const start = (device: Client) => device.post<ExamAttempt>(`${EXAM}/start`);
const certificates = async (device: Client) =>
  (await device.get<CertificateList>('/certificates')).body.certificates;

async function sitting() {
  const learner = await server.signIn();
  await learner.put('/me', { display_name: 'Ada' });
  const attempt = await learner.startExam();
  const answer = (questions: ExamQuestion[]) =>
    learner.put(`/exams/${attempt.attempt_id}/answers`, { answers: rightAnswers(questions) });
  return { learner, attempt, questions: attempt.questions, answer };
}

describe('starting', () => {
  test('needs every lesson done', async () => {
    const learner = await server.signIn();
    const [first = {}, ...rest] = finishedLessons('free').items;
    await learner.push(...rest);
    expect(await state(learner)).toMatchObject({ status: 'locked', lessons_left: 1 });
    expect(await start(learner)).toMatchObject({ status: 403, code: 'lessons_unfinished' });
    await learner.push(first);
    expect((await state(learner)).status).toBe('ready');
  });

  test('is impossible for a course without lessons', async () => {
    const learner = await server.signIn();
    await server.webhook({ user_id: learner.id });
    expect((await learner.post(`/exams/${idOf('empty')}/start`)).code).toBe('not_found');
  });

  test('gives 20 questions and 30 minutes, and no key or explanation', async () => {
    const { attempt, questions } = await sitting();
    expect(attempt).toMatchObject({ ends_at: clock.in({ minutes: 30 }), server_now: clock.in() });
    expect(questions.map((question) => Object.keys(question))).toEqual(
      range(20).map(() => ['id', 'kind', 'prompt', 'options']),
    );
  });

  test('again, on any device, resumes the same questions, answers and clock', async () => {
    const { learner, attempt, questions, answer } = await sitting();
    for (const question of questions.slice(0, 10)) await answer([question]);
    clock.advance({ minutes: 12 });
    const laptop = await server.signIn(learner.email);
    expect(await state(laptop)).toMatchObject({ status: 'running', ends_at: attempt.ends_at });
    expect((await start(laptop)).body).toEqual({
      ...attempt,
      server_now: clock.in(),
      answers: rightAnswers(questions.slice(0, 10)),
    });
  });
});

describe('scoring', () => {
  test('passes 16 right answers, for good', async () => {
    const { learner, attempt } = await sitting();
    expect(await learner.submit(attempt, 16)).toMatchObject({
      score: 80,
      passed: true,
      certificate: { issued_name: 'Ada' },
    });
    clock.advance({ days: 2 });
    expect(await start(learner)).toMatchObject({ status: 409, code: 'exam_passed' });
  });

  test('fails 15, and allows a retake after 24 hours', async () => {
    const { learner, attempt } = await sitting();
    const cooldown_ends_at = clock.in({ hours: 24 });
    expect(await learner.submit(attempt, 15)).toMatchObject({
      score: 75,
      passed: false,
      cooldown_ends_at,
    });
    expect(await learner.submit(attempt, 20)).toMatchObject({ score: 75, passed: false });
    expect(await certificates(learner)).toEqual([]);

    clock.advance({ hours: 24, seconds: -1 });
    expect(await start(learner)).toMatchObject({
      status: 409,
      body: { code: 'exam_cooldown', cooldown_ends_at },
    });
    clock.advance({ seconds: 1 });
    expect((await learner.submit((await start(learner)).body, 20)).passed).toBe(true);
  });

  test('names the lessons to revisit', async () => {
    const { learner, attempt, questions, answer } = await sitting();
    const pool = sampleContent().courses[0]?.exam ?? [];
    const from = (lesson: number) =>
      questions.filter(({ id }) =>
        pool.some((each) => each.id === id && each.lesson_id === idOf(`free/${lesson}`)),
      );
    await answer([...from(1), ...from(2).slice(1), ...from(3), ...from(5)]);
    expect(await learner.submit(attempt, 0)).toMatchObject({
      score: 75,
      revisit_lesson_ids: [idOf('free/4'), idOf('free/2')],
    });
  });

  test('gives nothing for ticking every option', async () => {
    const { learner, attempt, questions } = await sitting();
    const answers = mapValues(rightAnswers(questions), () => [0, 1, 2, 3]);
    expect(
      (await learner.post(`/exams/${attempt.attempt_id}/submit`, { answers })).body,
    ).toMatchObject({ score: 0 });
  });

  test('refuses an option that was not shown, and leaves the attempt open', async () => {
    const { learner, attempt, questions } = await sitting();
    const answers = mapValues(rightAnswers(questions), () => [4]);
    expect((await learner.post(`/exams/${attempt.attempt_id}/submit`, { answers })).code).toBe(
      'invalid_request',
    );
    expect((await state(learner)).status).toBe('running');
  });
});

describe('an attempt survives', () => {
  test('five answers resent after an outage, and the time running out', async () => {
    const { learner, questions, answer } = await sitting();
    const cooldown_ends_at = clock.in({ hours: 24, minutes: 30 });
    await answer(questions.slice(0, 10));
    clock.advance({ minutes: 29, seconds: 59 });
    await answer(questions.slice(10, 15));
    clock.advance({ hours: 5 });
    expect(await state(learner)).toMatchObject({
      status: 'cooling_down',
      score: 75,
      cooldown_ends_at,
    });
  });

  test("answers after the deadline, whatever the device's clock says", async () => {
    const { learner, attempt, questions, answer } = await sitting();
    const deviceTime = clock.now();
    await answer(questions.slice(0, 10));
    clock.advance({ minutes: 30 });
    expect(await answer(questions)).toMatchObject({ status: 409, code: 'exam_over' });
    const late = await learner.call('POST', `/exams/${attempt.attempt_id}/submit`, {
      headers: { date: deviceTime.toUTCString() },
      payload: { answers: rightAnswers(questions), submitted_at: deviceTime },
    });
    expect(late.body).toMatchObject({ score: 50, passed: false });
  });

  test('being abandoned with enough right answers', async () => {
    const { learner, attempt, questions, answer } = await sitting();
    await Promise.all(questions.slice(0, 17).map((question) => answer([question])));
    clock.advance({ days: 3 });
    await learner.put('/me', { display_name: 'Renamed' });
    expect(await certificates(learner)).toMatchObject([
      { issued_name: 'Ada', issued_at: attempt.ends_at },
    ]);
  });

  test('losing the reply to a pass', async () => {
    const { learner, attempt } = await sitting();
    await learner.submit(attempt, 17);
    const [certificate] = await certificates(learner);
    expect(await state(await server.signIn(learner.email))).toEqual({
      status: 'passed',
      score: 85,
      certificate,
      server_now: clock.in(),
    });
  });

  test('three starts and three submits at once', async () => {
    const learner = await server.signIn();
    const attempts = await Promise.all(range(3).map(() => learner.startExam()));
    const results = await Promise.all(
      attempts.map((attempt, index) => learner.submit(attempt, 18 + index)),
    );
    expect(attempts).toEqual(range(3).map(() => attempts[0]));
    expect(results).toEqual(range(3).map(() => results[0]));
    expect(await certificates(learner)).toHaveLength(1);
  });

  test('republishing with other keys, another pass mark and a new lesson', async () => {
    const { learner, attempt } = await sitting();
    onTestFinished(async () => void (await storeContent(server.db, sampleContent())));
    await storeContent(
      server.db,
      withFreeCourse(({ exam, lessons }) => ({
        pass_mark: 100,
        lessons: [...lessons, sampleLesson('free', 6)],
        exam: exam.slice(20).map((question) => ({ ...question, correct: [1, 3] })),
      })),
    );
    expect((await start(learner)).body).toEqual(attempt);
    expect(await learner.submit(attempt, 16)).toMatchObject({ score: 80, passed: true });
  });
});

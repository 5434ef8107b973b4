import type {
  Certificate,
  ExamAnswers,
  ExamAttempt,
  ExamQuestion,
  ExamResult,
  Session,
} from '@datacairn/core/api';
import type { PushReply } from '@datacairn/core/sync';
import { invariant, range } from 'es-toolkit';
import type { Api } from '../api/routing';
import { Client, type Reply } from './client';
import { idOf, LESSON_COUNT } from './sample-content';

export function rightAnswers(questions: ExamQuestion[]): ExamAnswers {
  return Object.fromEntries(
    questions.map(({ id, options }) => [
      id,
      options.flatMap(({ en }, place) => (en.startsWith('Right') ? place : [])),
    ]),
  );
}

/** The body of PUT /progress that finishes a sample course. */
export function finishedLessons(course: string): { items: object[] } {
  const done = { labs_passed: [1, 2, 3], quiz_best: 80, updated_at: '2026-01-01T00:00:00Z' };
  return {
    items: range(1, LESSON_COUNT + 1).map((order) => ({
      lesson_id: idOf(`${course}/${order}`),
      ...done,
    })),
  };
}

/** A signed-in device, with short cuts through the sample courses. */
export class TestLearner extends Client {
  readonly id: string;
  readonly email: string;

  constructor(app: Api, { token, profile }: Session) {
    super(app, token);
    this.id = profile.id;
    this.email = profile.email;
  }

  push(...items: object[]): Promise<Reply<PushReply>> {
    return this.put('/progress', { items });
  }

  async startExam(course = 'free'): Promise<ExamAttempt> {
    await this.put('/progress', finishedLessons(course));
    const { status, code, body } = await this.post<ExamAttempt>(`/exams/${idOf(course)}/start`);
    invariant(status === 200, `The exam did not start: ${code}`);
    return body;
  }

  async submit({ attempt_id, questions }: ExamAttempt, rightCount: number): Promise<ExamResult> {
    const answers = rightAnswers(questions.slice(0, rightCount));
    return (await this.post<ExamResult>(`/exams/${attempt_id}/submit`, { answers })).body;
  }

  async earnCertificate(name: string, course = 'free'): Promise<Certificate> {
    await this.put('/me', { display_name: name });
    const result = await this.submit(await this.startExam(course), 20);
    invariant(result.passed, 'The exam was failed');
    return result.certificate;
  }
}

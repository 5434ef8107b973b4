import type { ExamAnswers, ExamAttempt, ExamResult, ExamState } from '@datacairn/core/api';
import { drawExam, EXAM_MINUTES } from '@datacairn/core/exam';
import { addMinutes } from 'date-fns';
import { mapValues, shuffle, uniq } from 'es-toolkit';
import { ApiError, found } from '../api-error';
import type { Clock } from '../clock';
import type { Database, Executor } from '../db/database';
import { listExamPool, type CourseOutline } from '../repositories/courses.repository';
import {
  findAttempt,
  insertAttempt,
  updateAttempt,
  type AttemptRow,
} from '../repositories/exams.repository';
import type { CertificateService } from './certificate.service';
import { closeAttempt, closeOverdueAttempts } from './exam-scoring';
import { cooldownEnd, findStanding, noExam } from './exam-standing';
import { withLearnerLock } from './learner-lock';

type Outcome<Passed> = Omit<Extract<ExamResult, { passed: Passed }>, 'passed'>;

async function beginAttempt(
  tx: Executor,
  userId: string,
  course: CourseOutline,
  now: Date,
): Promise<AttemptRow> {
  const questions = drawExam(
    await listExamPool(tx, course.id),
    course.exam_question_count,
    shuffle,
  );
  if (questions.length === 0) throw noExam();
  return insertAttempt(tx, {
    user_id: userId,
    course_id: course.id,
    questions,
    pass_mark: course.pass_mark,
    started_at: now,
    ends_at: addMinutes(now, EXAM_MINUTES),
  });
}

function mergeAnswers(attempt: AttemptRow, given: ExamAnswers): ExamAnswers {
  for (const [id, chosen] of Object.entries(given)) {
    const options = attempt.questions.find((question) => question.id === id)?.options;
    if (!options || chosen.some((place) => place >= options.length)) {
      throw new ApiError('invalid_request', {
        message: `answers.${id}: this attempt has no such question or option`,
      });
    }
  }
  return { ...attempt.answers, ...mapValues(given, (chosen) => uniq(chosen)) };
}

function describeFail(attempt: AttemptRow): Outcome<false> {
  return {
    score: attempt.score ?? 0,
    cooldown_ends_at: cooldownEnd(attempt).toISOString(),
    revisit_lesson_ids: attempt.revisit_lesson_ids,
  };
}

export class ExamService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly certificates: CertificateService,
  ) {}

  async state(userId: string, courseId: string): Promise<ExamState> {
    const now = await this.catchUp(userId);
    const standing = await findStanding(this.db, userId, courseId, now);
    const server_now = now.toISOString();
    switch (standing.status) {
      case 'locked':
        return { status: 'locked', server_now, lessons_left: standing.lessonsLeft };
      case 'ready':
        return { status: 'ready', server_now };
      case 'running': {
        const { id, ends_at } = standing.attempt;
        return { status: 'running', server_now, attempt_id: id, ends_at: ends_at.toISOString() };
      }
      case 'cooling_down':
        return { status: 'cooling_down', server_now, ...describeFail(standing.attempt) };
      case 'passed':
        return { status: 'passed', server_now, ...(await this.describePass(standing.attempt)) };
    }
  }

  async start(userId: string, courseId: string): Promise<ExamAttempt> {
    const now = await this.catchUp(userId);
    const attempt = await withLearnerLock(this.db, userId, async (tx) => {
      const standing = await findStanding(tx, userId, courseId, now);
      switch (standing.status) {
        case 'ready':
          return beginAttempt(tx, userId, standing.course, now);
        case 'running':
          return standing.attempt;
        case 'locked':
          throw new ApiError('lessons_unfinished');
        case 'cooling_down':
          throw new ApiError('exam_cooldown', {
            cooldown_ends_at: cooldownEnd(standing.attempt).toISOString(),
          });
        case 'passed':
          throw new ApiError('exam_passed');
      }
    });
    return {
      attempt_id: attempt.id,
      ends_at: attempt.ends_at.toISOString(),
      server_now: now.toISOString(),
      questions: attempt.questions.map(({ id, kind, prompt, options }) => ({
        id,
        kind,
        prompt,
        options,
      })),
      answers: attempt.answers,
    };
  }

  async saveAnswers(userId: string, attemptId: string, given: ExamAnswers): Promise<void> {
    await this.catchUp(userId);
    await withLearnerLock(this.db, userId, async (tx) => {
      const attempt = found(await findAttempt(tx, userId, attemptId));
      if (attempt.submitted_at) throw new ApiError('exam_over');
      await updateAttempt(tx, attempt.id, { answers: mergeAnswers(attempt, given) });
    });
  }

  async submit(userId: string, attemptId: string, given: ExamAnswers): Promise<ExamResult> {
    const now = await this.catchUp(userId);
    const scored = await withLearnerLock(this.db, userId, async (tx, profile) => {
      const attempt = found(await findAttempt(tx, userId, attemptId));
      if (attempt.submitted_at) return attempt;
      return closeAttempt(tx, profile, { ...attempt, answers: mergeAnswers(attempt, given) }, now);
    });
    return scored.passed
      ? { passed: true, ...(await this.describePass(scored)) }
      : { passed: false, ...describeFail(scored) };
  }

  /** Fixes this request's time. Afterwards, an attempt that is still open is within its deadline. */
  private async catchUp(userId: string): Promise<Date> {
    const now = this.clock();
    await closeOverdueAttempts(this.db, userId, now);
    return now;
  }

  private async describePass({ score, user_id, course_id }: AttemptRow): Promise<Outcome<true>> {
    return {
      score: score ?? 0,
      certificate: await this.certificates.forCourse(user_id, course_id),
    };
  }
}

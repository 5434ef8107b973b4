import { z } from 'zod';
import { questionSchema } from '../content';
import { idSchema, timeSchema } from '../progress';
import { certificateSchema } from './certificates';

const MAX_OPTIONS = 26;

/** The chosen options of each question, by their place as shown, from 0. [] clears an answer. */
export const examAnswersSchema = z.record(
  idSchema,
  z.array(z.int().min(0).lt(MAX_OPTIONS)).max(MAX_OPTIONS),
);

/**
 * PUT /exams/:attemptId/answers → 204, or `exam_over`; POST /exams/:attemptId/submit → ExamResult.
 * Both change only the questions that they name.
 */
export const examAnswersRequestSchema = z.object({ answers: examAnswersSchema.default({}) });

export const examQuestionSchema = questionSchema.pick({
  id: true,
  kind: true,
  prompt: true,
  options: true,
});

/** POST /exams/:courseId/start, which resumes the open attempt if there is one. */
export const examAttemptSchema = z.object({
  attempt_id: idSchema,
  ends_at: timeSchema,
  server_now: timeSchema,
  questions: z.array(examQuestionSchema),
  answers: examAnswersSchema,
});

const pass = { score: z.int(), certificate: certificateSchema };
const fail = {
  score: z.int(),
  cooldown_ends_at: timeSchema,
  /** Weakest first. */
  revisit_lesson_ids: z.array(idSchema),
};

/** Submitting again, or after the deadline, gives the attempt's one result. */
export const examResultSchema = z.discriminatedUnion('passed', [
  z.object({ passed: z.literal(true), ...pass }),
  z.object({ passed: z.literal(false), ...fail }),
]);

const timedSchema = z.object({ server_now: timeSchema });

/** GET /exams/:courseId, or `pro_required`. A course without lessons has no exam: `not_found`. */
export const examStateSchema = z.discriminatedUnion('status', [
  timedSchema.extend({ status: z.literal('locked'), lessons_left: z.int() }),
  timedSchema.extend({ status: z.literal('ready') }),
  timedSchema.extend({ status: z.literal('running'), attempt_id: idSchema, ends_at: timeSchema }),
  timedSchema.extend({ status: z.literal('cooling_down'), ...fail }),
  timedSchema.extend({ status: z.literal('passed'), ...pass }),
]);

export type ExamAnswers = z.infer<typeof examAnswersSchema>;
export type ExamQuestion = z.infer<typeof examQuestionSchema>;
export type ExamAttempt = z.infer<typeof examAttemptSchema>;
export type ExamResult = z.infer<typeof examResultSchema>;
export type ExamState = z.infer<typeof examStateSchema>;

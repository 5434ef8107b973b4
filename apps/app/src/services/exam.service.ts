import {
  examAttemptSchema,
  examResultSchema,
  examStateSchema,
  type ExamAnswers,
  type ExamAttempt,
  type ExamResult,
  type ExamState,
} from '@datacairn/core/api';

import { request, send } from './http';

export const examService = {
  getState: (courseId: string): Promise<ExamState> =>
    request({ url: `/exams/${courseId}` }, examStateSchema),
  start: (courseId: string): Promise<ExamAttempt> =>
    request({ method: 'POST', url: `/exams/${courseId}/start`, data: {} }, examAttemptSchema),
  saveAnswers: (attemptId: string, answers: ExamAnswers): Promise<void> =>
    send({ method: 'PUT', url: `/exams/${attemptId}/answers`, data: { answers } }),
  submit: (attemptId: string, answers: ExamAnswers): Promise<ExamResult> =>
    request(
      { method: 'POST', url: `/exams/${attemptId}/submit`, data: { answers } },
      examResultSchema,
    ),
};

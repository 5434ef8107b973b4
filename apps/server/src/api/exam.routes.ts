import {
  examAnswersRequestSchema,
  examAttemptSchema,
  examResultSchema,
  examStateSchema,
} from '@datacairn/core/api';
import { idSchema } from '@datacairn/core/progress';
import { z } from 'zod';
import type { Services } from '../services';
import { noContent, replies, type Api } from './routing';

const courseParams = z.object({ courseId: idSchema });
const attemptParams = z.object({ attemptId: idSchema });

export function examRoutes(api: Api, { exams }: Services): void {
  api.get('/exams/:courseId', {
    schema: {
      summary: "Read the state of a course's exam",
      params: courseParams,
      response: replies(examStateSchema),
    },
    handler: ({ learner, params }) => exams.state(learner.id, params.courseId),
  });

  api.post('/exams/:courseId/start', {
    schema: {
      summary: 'Start an attempt, or resume the open one',
      params: courseParams,
      response: replies(examAttemptSchema),
    },
    handler: ({ learner, params }) => exams.start(learner.id, params.courseId),
  });

  api.put('/exams/:attemptId/answers', {
    schema: {
      summary: 'Save answers',
      params: attemptParams,
      body: examAnswersRequestSchema,
      response: noContent,
    },
    handler: async ({ learner, params, body }, reply) => {
      await exams.saveAnswers(learner.id, params.attemptId, body.answers);
      return reply.status(204).send();
    },
  });

  api.post('/exams/:attemptId/submit', {
    schema: {
      summary: 'Score an attempt',
      params: attemptParams,
      body: examAnswersRequestSchema,
      response: replies(examResultSchema),
    },
    handler: ({ learner, params, body }) =>
      exams.submit(learner.id, params.attemptId, body.answers),
  });
}

import { randomUUID } from 'node:crypto';
import type { Course, Dataset } from '@datacairn/core/api';
import { rightAnswers, type TestLearner } from './learner';
import { idOf } from './sample-content';
import { newAddress, type TestServer } from './test-server';

export interface ValidRequest {
  /** Of the path and the query. */
  parameters?: Record<string, unknown>;
  body?: object;
}

/**
 * A Pro learner with a certificate and an open exam, and a well-formed request of theirs for each
 * route that takes any input. Wherever a route can name Pro content, it does.
 */
export async function validRequests(
  server: TestServer,
): Promise<{ owner: TestLearner; requests: Record<string, ValidRequest> }> {
  const owner = await server.signIn();
  await server.webhook({ user_id: owner.id });
  const certificate = await owner.earnCertificate('Olivia Owner');
  const attempt = await owner.startExam('pro');
  const courseId = idOf('pro');
  const datasetId = (await owner.get<Course>(`/courses/${courseId}`)).body.datasets[0]?.id;
  const sha256 = (await owner.get<Dataset>(`/datasets/${datasetId}`)).body.tables[0]?.data.sha256;

  const [now, lesson_id, lab_id] = [server.clock.in(), idOf('pro/1'), idOf('pro/1/lab/1')];
  const answering = {
    parameters: { attemptId: attempt.attempt_id },
    body: { answers: rightAnswers(attempt.questions.slice(0, 1)) },
  };
  const return_url = 'datacairn://paywall';
  const requests = {
    'POST /api/auth/email/request': { body: { email: newAddress(), locale: 'de' } },
    'POST /api/auth/email/verify': { body: { email: newAddress(), code: '123456' } },
    'POST /api/auth/google': { body: { id_token: 'a.b.c', nonce: 'nonce', locale: 'de' } },
    'PUT /api/me': { body: { display_name: 'Ada', goal: 'beginner', locale: 'de' } },
    'GET /api/courses/{id}': { parameters: { id: courseId } },
    'GET /api/datasets/{id}': { parameters: { id: datasetId, version: 1 } },
    'GET /api/datasets/{id}/{version}/{sha256}.parquet': {
      parameters: { id: datasetId, version: 1, sha256 },
    },
    'GET /api/progress': { parameters: { since: 0 } },
    'PUT /api/progress': {
      body: {
        items: [
          {
            lesson_id,
            labs_passed: [1],
            last_code: { [lab_id]: 'SELECT' },
            quiz_best: 80,
            updated_at: now,
          },
        ],
        activity: [
          {
            kind: 'lab',
            id: randomUUID(),
            at: now,
            day: now.slice(0, 10),
            lesson_id,
            lab_id,
            help: 'hint',
          },
        ],
        snippets: [
          {
            id: randomUUID(),
            name: 'Mine',
            language: 'sql',
            dataset_id: datasetId,
            code: 'SELECT',
            deleted: false,
            updated_at: now,
          },
        ],
      },
    },
    'GET /api/exams/{courseId}': { parameters: { courseId } },
    'POST /api/exams/{courseId}/start': { parameters: { courseId } },
    'PUT /api/exams/{attemptId}/answers': answering,
    'POST /api/exams/{attemptId}/submit': answering,
    'GET /api/certificates/{id}/pdf': { parameters: { id: certificate.id, locale: 'de' } },
    'GET /api/verify/{code}': { parameters: { code: '0000000000' } },
    'POST /api/billing/checkout': { body: { plan: 'yearly', return_url } },
    'POST /api/billing/portal': { body: { return_url } },
    'POST /api/billing/webhook': {
      body: {
        user_id: owner.id,
        plan: 'yearly',
        status: 'active',
        current_period_end: now,
        cancel_at_period_end: true,
        customer_ref: 'cus_1',
        occurred_at: now,
      },
    },
  };
  return { owner, requests };
}

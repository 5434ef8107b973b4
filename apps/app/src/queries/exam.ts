import type { ExamAttempt, ExamResult, ExamState } from '@datacairn/core/api';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { examKey, examSchema, examWrite, inTurn, type Exam } from '@/src/exam/exam-cache';
import { examNow, setExamClock } from '@/src/exam/exam-clock';
import { sendUnsentAnswers, settleAnswers, unsentAnswersOf } from '@/src/exam/unsent-answers';
import { examService } from '@/src/services/exam.service';
import { ignoreFailure } from '@/src/services/failure';
import { flush } from '@/src/sync/session';

import { cachedQuery, type CachedQuery } from './cached-query';
import { noteCertificate } from './certificates';
import { queryClient } from './client';

const SOONEST_REREAD_MS = 1500;
const LATEST_REREAD_MS = 30_000;

function received(exam: Exam): Exam {
  setExamClock((exam.attempt ?? exam.state).server_now);
  if (exam.state.status === 'passed') noteCertificate(exam.state.certificate);
  return exam;
}

async function readExam(courseId: string): Promise<Exam> {
  // Asking scores an attempt whose time is up, and counts only the lessons that the server knows.
  await Promise.all([sendUnsentAnswers(), flush()]).catch(ignoreFailure);
  return inTurn(async () => {
    const state = await examService.getState(courseId);
    const attempt = state.status === 'running' ? await examService.start(courseId) : undefined;
    return received({ state, attempt });
  });
}

export function examQuery(courseId: string): CachedQuery<Exam> {
  return cachedQuery({
    key: examKey(courseId),
    schema: examSchema,
    fetch: () => readExam(courseId),
  });
}

/** An attempt and a cooldown both end by the server's clock, so it is asked when they are due. */
function rereadInterval(state: ExamState | undefined): number | false {
  if (state?.status !== 'running' && state?.status !== 'cooling_down') return false;
  const end = Date.parse(state.status === 'running' ? state.ends_at : state.cooldown_ends_at);
  return end - examNow() > LATEST_REREAD_MS ? LATEST_REREAD_MS : SOONEST_REREAD_MS;
}

export function useExam(courseId: string, enabled = true): UseQueryResult<Exam> {
  return useQuery({
    ...examQuery(courseId),
    enabled,
    staleTime: 0,
    refetchInterval: ({ state }) => rereadInterval(state.data?.state),
  });
}

function useExamMutation(
  courseId: string,
  call: () => Promise<Exam>,
): UseMutationResult<Exam, Error, void> {
  return useMutation({
    mutationFn: () => examWrite(courseId, call),
    onSuccess: (exam) => queryClient.setQueryData(examKey(courseId), received(exam)),
  });
}

function running(attempt: ExamAttempt): Exam {
  const { attempt_id, ends_at, server_now } = attempt;
  return { state: { status: 'running', attempt_id, ends_at, server_now }, attempt };
}

function scored(result: ExamResult): Exam {
  const timed = { ...result, server_now: new Date(examNow()).toISOString() };
  return {
    state: timed.passed ? { ...timed, status: 'passed' } : { ...timed, status: 'cooling_down' },
  };
}

export function useStartExam(courseId: string): UseMutationResult<Exam, Error, void> {
  return useExamMutation(courseId, async () => {
    await flush();
    return running(await inTurn(() => examService.start(courseId)));
  });
}

export function useSubmitExam(
  courseId: string,
  attemptId: string,
): UseMutationResult<Exam, Error, void> {
  return useExamMutation(courseId, () =>
    inTurn(async () => {
      const answers = unsentAnswersOf(attemptId);
      const result = await examService.submit(attemptId, answers);
      settleAnswers(attemptId, courseId, answers);
      return scored(result);
    }),
  );
}

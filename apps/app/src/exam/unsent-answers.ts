import { examAnswersSchema, type ExamAnswers } from '@datacairn/core/api';
import { z } from 'zod';

import { queryClient } from '@/src/queries/client';
import { examService } from '@/src/services/exam.service';
import { failureCode, ignoreFailure } from '@/src/services/failure';
import { userStorage } from '@/src/storage/places';
import { useConnectionStore } from '@/src/stores/connection.store';
import { useExamStore } from '@/src/stores/exam.store';
import { currentUserId, useSessionStore } from '@/src/stores/session.store';

import { examKey, examWrite, inTurn, type Exam } from './exam-cache';

const STORED_AS = 'exam-answers';
const RETRY_EVERY_MS = 5000;

const storedSchema = z.record(
  z.string(),
  z.object({ courseId: z.string(), answers: examAnswersSchema }),
);

export function unsentAnswersOf(attemptId: string): ExamAnswers {
  return useExamStore.getState().unsent[attemptId]?.answers ?? {};
}

function keep(attemptId: string, courseId: string, answers: ExamAnswers): void {
  const userId = currentUserId();
  if (!userId) return;
  const { [attemptId]: replaced, ...others } = useExamStore.getState().unsent;
  const unsent =
    Object.keys(answers).length > 0 ? { ...others, [attemptId]: { courseId, answers } } : others;
  useExamStore.setState({ unsent });
  userStorage(userId).state.write(STORED_AS, unsent).catch(ignoreFailure);
}

/** Moves answers into the cached attempt, but for those that were changed again meanwhile. */
export function settleAnswers(attemptId: string, courseId: string, sent: ExamAnswers): void {
  queryClient.setQueryData<Exam>(examKey(courseId), (exam) =>
    exam?.attempt?.attempt_id === attemptId
      ? { ...exam, attempt: { ...exam.attempt, answers: { ...exam.attempt.answers, ...sent } } }
      : undefined,
  );
  const changed = Object.entries(unsentAnswersOf(attemptId)).filter(
    ([id, chosen]) => chosen !== sent[id],
  );
  keep(attemptId, courseId, Object.fromEntries(changed));
}

export function sendUnsentAnswers(): Promise<void> {
  return inTurn(async () => {
    const userId = currentUserId();
    for (const [attemptId, { courseId, answers }] of Object.entries(
      useExamStore.getState().unsent,
    )) {
      await examWrite(courseId, () => examService.saveAnswers(attemptId, answers)).catch(
        (error: unknown) => {
          // No later try could change these two.
          if (!['exam_over', 'not_found'].includes(failureCode(error))) throw error;
        },
      );
      if (userId !== currentUserId()) return;
      settleAnswers(attemptId, courseId, answers);
    }
  });
}

let isSending = false;

function sendInBackground(): void {
  if (isSending || Object.keys(useExamStore.getState().unsent).length === 0) return;
  isSending = true;
  sendUnsentAnswers()
    .finally(() => (isSending = false))
    .then(sendInBackground, ignoreFailure);
}

/** Keeps the answer on the device until the server has it. */
export function giveAnswer(attemptId: string, courseId: string, answer: ExamAnswers): void {
  keep(attemptId, courseId, { ...unsentAnswersOf(attemptId), ...answer });
  sendInBackground();
}

async function restore(userId: string): Promise<void> {
  const unsent = await userStorage(userId).state.read(STORED_AS, storedSchema);
  if (unsent && userId === currentUserId()) useExamStore.setState({ unsent });
}

/** Resends answers after an outage or a restart, whichever screen is open. Returns how to stop. */
export function watchExamAnswers(): () => void {
  const retries = setInterval(sendInBackground, RETRY_EVERY_MS);
  const unwatchConnection = useConnectionStore.subscribe(
    ({ online }) => online && sendInBackground(),
  );
  const unwatchSession = useSessionStore.subscribe(({ session }, before) => {
    const userId = session?.profile.id;
    if (userId === before.session?.profile.id) return;
    useExamStore.setState(useExamStore.getInitialState());
    if (userId) void inTurn(() => restore(userId)).then(sendInBackground);
  });
  return () => {
    clearInterval(retries);
    unwatchConnection();
    unwatchSession();
  };
}

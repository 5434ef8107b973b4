import { examAttemptSchema, examStateSchema } from '@datacairn/core/api';
import { z } from 'zod';

import { failureCode } from '@/src/services/failure';
import { useExamStore } from '@/src/stores/exam.store';
import { createSerial } from '@/src/sync/serial';

/** A course's exam as the device keeps it. A running one has its attempt. */
export const examSchema = z.object({
  state: examStateSchema,
  attempt: examAttemptSchema.optional(),
});

export type Exam = z.infer<typeof examSchema>;

export function examKey(courseId: string): string[] {
  return ['exam', courseId];
}

/** Exam calls go one at a time, so that an earlier reply never overwrites a later answer. */
export const inTurn = createSerial();

/** After a write that failed, nobody knows what the server holds until it has been asked again. */
export async function examWrite<Reply>(
  courseId: string,
  call: () => Promise<Reply>,
): Promise<Reply> {
  try {
    return await call();
  } catch (error) {
    useExamStore.setState({ failedCall: { courseId, code: failureCode(error) } });
    throw error;
  }
}

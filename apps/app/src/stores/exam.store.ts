import type { ExamAnswers } from '@datacairn/core/api';
import { create } from 'zustand';

import type { FailureCode } from '@/src/services/failure';

export interface UnsentAnswers {
  courseId: string;
  answers: ExamAnswers;
}

interface ExamStore {
  /** Answers that the server has not confirmed, by attempt. */
  unsent: Record<string, UnsentAnswers>;
  /** Set by an exam call that failed, until the state has been read from the server again. */
  failedCall: { courseId: string; code: FailureCode } | null;
}

export const useExamStore = create<ExamStore>(() => ({ unsent: {}, failedCall: null }));

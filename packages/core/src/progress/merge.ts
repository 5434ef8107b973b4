import { lessonStatus } from './completion';
import { clampTime, laterTime, overwrites, type Write } from './last-write';
import { LESSON_STATUSES, type LessonProgress, type ProgressItem } from './schemas';

export function unionOfLabs(a: readonly number[], b: readonly number[]): number[] {
  return [...new Set([...a, ...b])].sort((x, y) => x - y);
}

function savedCode(progress: LessonProgress, step: string): Write | undefined {
  const text = progress.last_code[step];
  const at = progress.code_updated_at[step];
  return text === undefined || at === undefined ? undefined : { text, at };
}

/** Gives the same result in any order and however often it is repeated. */
export function mergeProgress(a: LessonProgress | undefined, b: LessonProgress): LessonProgress {
  if (!a) return b;
  const merged: LessonProgress = {
    lesson_id: a.lesson_id,
    status:
      LESSON_STATUSES.indexOf(b.status) > LESSON_STATUSES.indexOf(a.status) ? b.status : a.status,
    labs_passed: unionOfLabs(a.labs_passed, b.labs_passed),
    last_code: { ...a.last_code },
    code_updated_at: { ...a.code_updated_at },
    quiz_best: Math.max(a.quiz_best, b.quiz_best),
    updated_at: laterTime(a.updated_at, b.updated_at),
  };
  for (const step of Object.keys(b.last_code)) {
    const write = savedCode(b, step);
    if (write && overwrites(write, savedCode(a, step))) {
      merged.last_code[step] = write.text;
      merged.code_updated_at[step] = write.at;
    }
  }
  return merged;
}

/** Merges a device's change into the stored lesson, clamps its time and derives the status. */
export function applyProgressItem(
  stored: LessonProgress | undefined,
  item: ProgressItem,
  { labNumbers, now }: { labNumbers: readonly number[]; now: number },
): LessonProgress {
  const merged = mergeProgress(stored, {
    lesson_id: item.lesson_id,
    status: 'in_progress',
    labs_passed: unionOfLabs(item.labs_passed, []),
    last_code: item.last_code,
    code_updated_at: Object.fromEntries(
      Object.keys(item.last_code).map((step) => [
        step,
        clampTime(item.updated_at, now, stored?.code_updated_at[step]),
      ]),
    ),
    quiz_best: item.quiz_best ?? 0,
    updated_at: clampTime(item.updated_at, now),
  });
  return { ...merged, status: lessonStatus(merged, labNumbers) };
}

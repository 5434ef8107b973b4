import type {
  LessonMarks,
  LessonProgress,
  MarksByLesson,
  ProgressByLesson,
} from '@datacairn/core/progress';
import type { Help } from '@datacairn/core/sync';
import { shallow } from 'zustand/shallow';
import { useWorkStore } from '@/src/stores/work.store';
import {
  labPassed,
  lessonVisited,
  quizTaken,
  type LabRef,
  type LessonRef,
  type QuizResult,
} from './edits';
import { record } from './record';
import type { Work } from './work';

function haveSameMarks(a: ProgressByLesson, b: ProgressByLesson): boolean {
  return (
    Object.keys(a).length === Object.keys(b).length &&
    Object.values(a).every((lesson) => {
      const other = b[lesson.lesson_id];
      if (lesson === other) return true;
      return (
        lesson.status === other?.status &&
        lesson.quiz_best === other.quiz_best &&
        shallow(lesson.labs_passed, other.labs_passed)
      );
    })
  );
}

let compared: ProgressByLesson = {};
let marks = compared;

/** Keeps its identity while only code changes, so that a keystroke redraws no other screen. */
function selectMarks({ lessons }: Work): MarksByLesson {
  if (compared !== lessons && !haveSameMarks(compared, lessons)) marks = lessons;
  compared = lessons;
  return marks;
}

export function useProgress(): MarksByLesson {
  return useWorkStore(selectMarks);
}

export function useLessonProgress(lessonId: string): LessonMarks | undefined {
  return useProgress()[lessonId];
}

function lastLessonId(lessons: ProgressByLesson): string | undefined {
  let last: LessonProgress | undefined;
  for (const lesson of Object.values(lessons)) {
    if (!last || Date.parse(lesson.updated_at) > Date.parse(last.updated_at)) last = lesson;
  }
  return last?.lesson_id;
}

/** Where the learner left off, on whichever device. */
export function useLastLessonId(): string | undefined {
  return useWorkStore((state) => lastLessonId(state.lessons));
}

/** Marks the lesson as begun, and as the place to continue from. */
export function visitLesson(lesson: LessonRef): void {
  if (lastLessonId(useWorkStore.getState().lessons) !== lesson.id) record(lessonVisited(lesson));
}

export function passLab(lesson: LessonRef, lab: LabRef, help: Help): void {
  record(labPassed(lesson, lab, help));
}

export function recordQuiz(lesson: LessonRef, result: QuizResult): void {
  record(quizTaken(lesson, result));
}

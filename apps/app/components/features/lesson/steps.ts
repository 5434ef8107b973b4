import type { CourseLesson } from '@datacairn/core/api';
import type { Lab } from '@datacairn/core/content';
import { QUIZ_PASS_MARK, type LessonMarks } from '@datacairn/core/progress';

/** In a link, stands for the step at which the learner left off. */
export const RESUME_STEP = 'resume';

/** `name` is the step's part of the address; the text has none. */
export type Step = { name: string | undefined; isPassed: boolean } & (
  { kind: 'text' | 'quiz' } | { kind: 'lab'; lab: Lab }
);

export function stepsOf(lesson: CourseLesson, marks: LessonMarks | undefined): Step[] {
  const passed = marks?.labs_passed ?? [];
  return [
    { kind: 'text', name: undefined, isPassed: passed.length > 0 },
    ...lesson.labs.map((lab): Step => ({
      kind: 'lab',
      name: `lab-${lab.order}`,
      lab,
      isPassed: passed.includes(lab.number),
    })),
    { kind: 'quiz', name: 'quiz', isPassed: (marks?.quiz_best ?? 0) >= QUIZ_PASS_MARK },
  ];
}

/** The first step still to do. Someone who has typed in a lab has read the text. */
export function stepToResume(steps: readonly Step[], hasTyped: boolean): Step | undefined {
  return steps.find(({ kind, isPassed }) => !isPassed && !(kind === 'text' && hasTyped));
}

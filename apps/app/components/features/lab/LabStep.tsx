import type { Course, CourseLesson } from '@datacairn/core/api';
import type { Lab } from '@datacairn/core/content';
import type { PropsWithChildren, ReactNode } from 'react';

import { datasetOf } from '@/src/queries/dataset';
import { useDeviceState } from '@/src/storage/use-device-state';
import { passLab, useLessonProgress } from '@/src/sync/progress';
import { useSavedCode } from '@/src/sync/use-saved-code';

import { attemptSchema, FRESH_ATTEMPT } from './attempt';
import { LabLayout } from './components/LabLayout';
import { LabCodeContext } from './hooks/use-lab-code';

interface LabStepProps {
  course: Course;
  lesson: CourseLesson;
  lab: Lab;
  onContinue: () => void;
}

function SavedCode({
  lesson,
  lab,
  children,
}: PropsWithChildren<Pick<LabStepProps, 'lesson' | 'lab'>>): ReactNode {
  return <LabCodeContext value={useSavedCode(lesson, lab)}>{children}</LabCodeContext>;
}

/** A lab as a step of its lesson: code, opened hints and the pass are all kept. */
export function LabStep({ course, lesson, lab, onContinue }: LabStepProps): ReactNode {
  const [attempt, setAttempt] = useDeviceState(`attempt.${lab.id}`, attemptSchema, FRESH_ATTEMPT);
  const passedBefore = useLessonProgress(lesson.id)?.labs_passed.includes(lab.number) ?? false;
  return (
    <SavedCode key={lab.id} lesson={lesson} lab={lab}>
      <LabLayout
        {...{ lab, attempt, setAttempt, passedBefore, onContinue }}
        dataset={datasetOf(course, lesson)}
        onPassed={(help) => passLab(lesson, lab, help)}
      />
    </SavedCode>
  );
}

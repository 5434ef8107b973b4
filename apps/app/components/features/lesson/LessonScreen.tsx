import type { Course } from '@datacairn/core/api';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/boundary/NotFoundScreen';
import { useWorkStore } from '@/src/stores/work.store';
import { useLessonProgress } from '@/src/sync/progress';
import type { RouteProps } from '@/src/types/routes';

import { LessonFrame } from './components/LessonFrame';
import { RESUME_STEP, stepsOf, stepToResume } from './steps';

interface LessonScreenProps {
  course: Course;
  lessonSlug: string;
  stepName: string | undefined;
}

export function LessonScreen({ course, lessonSlug, stepName }: LessonScreenProps): ReactNode {
  const navigation = useNavigation<RouteProps<'Lesson'>['navigation']>();
  const lesson = course.lessons.find(({ slug }) => slug === lessonSlug);
  const lessonId = lesson?.id ?? '';
  const marks = useLessonProgress(lessonId);
  const hasTyped = useWorkStore(
    (work) => Object.keys(work.lessons[lessonId]?.last_code ?? {}).length > 0,
  );
  const steps = lesson ? stepsOf(lesson, marks) : [];
  const name = stepName === RESUME_STEP ? stepToResume(steps, hasTyped)?.name : stepName;
  const current = steps.find((step) => step.name === name);

  useEffect(() => {
    if (name !== stepName) navigation.setParams({ step: name });
  }, [navigation, name, stepName]);

  return lesson && current ? (
    <LessonFrame {...{ course, lesson, steps, current }} />
  ) : (
    <NotFoundScreen />
  );
}

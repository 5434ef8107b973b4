import type { ReactNode } from 'react';

import { CourseGate } from '@/components/features/course/CourseGate';
import { LessonScreen } from '@/components/features/lesson/LessonScreen';
import type { RouteProps } from '@/src/types/routes';

export function LessonRoute({ route: { params } }: RouteProps<'Lesson'>): ReactNode {
  return (
    <CourseGate slug={params.course}>
      {(course) => (
        <LessonScreen course={course} lessonSlug={params.lesson} stepName={params.step} />
      )}
    </CourseGate>
  );
}

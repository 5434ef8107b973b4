import type { ReactNode } from 'react';

import { CourseGate } from '@/components/features/course/CourseGate';
import { CourseScreen } from '@/components/features/course/CourseScreen';
import type { RouteProps } from '@/src/types/routes';

export function CourseRoute({ route: { params } }: RouteProps<'Course'>): ReactNode {
  return (
    <CourseGate slug={params.course}>{(course) => <CourseScreen course={course} />}</CourseGate>
  );
}

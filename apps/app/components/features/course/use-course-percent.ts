import { coursePercent } from '@datacairn/core/progress';

import { useWorkStore } from '@/src/stores/work.store';

export function useCoursePercent(course: { lessons: readonly { id: string }[] }): number {
  const lessonIds = course.lessons.map(({ id }) => id);
  return useWorkStore((work) => coursePercent(lessonIds, work.lessons));
}

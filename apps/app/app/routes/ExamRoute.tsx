import type { ReactNode } from 'react';

import { CourseGate } from '@/components/features/course/CourseGate';
import { ExamScreen } from '@/components/features/exam/ExamScreen';
import { LapsedExam } from '@/components/features/exam/LapsedExam';
import type { RouteProps } from '@/src/types/routes';

export function ExamRoute({ route: { params } }: RouteProps<'Exam'>): ReactNode {
  return (
    <CourseGate
      slug={params.course}
      whenLocked={(courseId, paywall) => <LapsedExam courseId={courseId} paywall={paywall} />}
    >
      {(course) => <ExamScreen course={course} />}
    </CourseGate>
  );
}

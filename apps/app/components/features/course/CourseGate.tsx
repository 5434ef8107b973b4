import type { Course } from '@datacairn/core/api';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/boundary/NotFoundScreen';
import { PaywallScreen } from '@/components/features/paywall/PaywallScreen';
import { SimplePage } from '@/components/layout/SimplePage';
import { QueryState } from '@/components/ui/QueryState';
import { useGoHome } from '@/src/hooks/use-go-back';
import { useCatalogue } from '@/src/queries/catalogue';
import { useCourse } from '@/src/queries/course';

interface CourseGateProps {
  slug: string;
  /** For a screen that may outlast a lapse. */
  whenLocked?: (courseId: string, paywall: ReactNode) => ReactNode;
  children: (course: Course) => ReactNode;
}

/** Loads a course for the screens inside it, or shows why it cannot be opened. */
export function CourseGate({ slug, whenLocked, children }: CourseGateProps): ReactNode {
  const goHome = useGoHome();
  const catalogue = useCatalogue();
  const listed = catalogue.data?.courses.find((course) => course.slug === slug);
  const course = useCourse(listed?.locked ? undefined : listed?.id);

  // After a lapse the steps behind this one are locked too, so closing leaves them all.
  const paywall = <PaywallScreen courseSlug={slug} onClose={goHome} />;
  if (listed?.locked) return whenLocked?.(listed.id, paywall) ?? paywall;
  if (course.data) return children(course.data);
  if (catalogue.data && !listed && !catalogue.isFetching) return <NotFoundScreen />;
  return (
    <SimplePage>
      <QueryState query={listed ? course : catalogue} />
    </SimplePage>
  );
}

import type { CatalogueCourse } from '@datacairn/core/api';
import { useEffect } from 'react';
import { z } from 'zod';

import { useCatalogue } from '@/src/queries/catalogue';
import { useDeviceState } from '@/src/storage/use-device-state';

const slugSchema = z.string().nullable();

/** The course that led to the Paywall, remembered over the trip to the checkout and back. */
export function useWantedCourse(
  slug: string | undefined,
  isReturning: boolean,
): CatalogueCourse | undefined {
  const [remembered, remember] = useDeviceState('wanted-course', slugSchema, null);
  useEffect(() => {
    if (slug) remember(slug);
  }, [slug, remember]);
  const wanted = slug ?? (isReturning ? remembered : null);
  return useCatalogue().data?.courses.find((course) => course.slug === wanted);
}

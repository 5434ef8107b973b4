import type { CatalogueCourse } from '@datacairn/core/api';
import type { CourseArea } from '@datacairn/core/content';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Text } from '@/components/ui/Text';
import { useBreakpoint } from '@/src/hooks/use-breakpoint';
import { useCertifiedCourseIds } from '@/src/queries/certificates';

import { CourseTile } from './CourseTile';

const GUTTER = 20;
const GAP = 12;

export interface Shelf {
  area: CourseArea;
  courses: CatalogueCourse[];
}

/** One area's courses: a carousel on a phone, and a grid where there is room. */
export function AreaShelf({ area, courses }: Shelf): ReactNode {
  const { t } = useTranslation();
  const breakpoint = useBreakpoint();
  const certifiedIds = useCertifiedCourseIds();
  const { width } = useWindowDimensions();
  const slideWidth = courses.length > 1 ? width * 0.82 : width - 2 * GUTTER;

  const tiles = courses.map((course) => (
    <View
      key={course.id}
      className={{ phone: 'web:snap-start', tablet: 'w-1/2 p-2', wide: 'w-1/3 p-2' }[breakpoint]}
      style={breakpoint === 'phone' ? { width: slideWidth } : undefined}
    >
      <CourseTile course={course} isCertified={certifiedIds.includes(course.id)} />
    </View>
  ));

  return (
    <View>
      <Column className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="section" heading={2}>
          {t(`area.${area}`)}
        </Text>
        <Text variant="small" className="text-ink-muted">
          {t('catalogue.courses', { count: courses.length })}
        </Text>
      </Column>
      {breakpoint === 'phone' ? (
        // A horizontal FlashList stays blank from right to left.
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          decelerationRate="fast"
          snapToInterval={slideWidth + GAP}
          className="web:snap-x web:snap-mandatory web:scroll-px-[20px]"
          contentContainerStyle={{
            paddingHorizontal: GUTTER,
            gap: GAP,
            paddingTop: 12,
            paddingBottom: 32,
          }}
        >
          {tiles}
        </ScrollView>
      ) : (
        <Column className="pb-8 pt-1">
          <View className="-mx-2 flex-row flex-wrap">{tiles}</View>
        </Column>
      )}
    </View>
  );
}

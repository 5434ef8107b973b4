import { COURSE_AREAS } from '@datacairn/core/content';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { useBottomClearance } from '@/components/layout/use-bottom-clearance';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { useCatalogue } from '@/src/queries/catalogue';

import { AreaShelf, type Shelf } from './components/AreaShelf';
import { CatalogueHeader } from './components/CatalogueHeader';

// What is in view is drawn first and the rest soon after, so that Find and the Tab key reach it all.
const DRAW_DISTANCE = 6000;

export function CatalogueScreen(): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useBottomClearance();
  const catalogue = useCatalogue();
  const courses = catalogue.data?.courses;
  const shelves = useMemo(
    () =>
      COURSE_AREAS.map((area): Shelf => ({
        area,
        courses: courses?.filter((course) => course.area === area) ?? [],
      })).filter((shelf) => shelf.courses.length > 0),
    [courses],
  );

  const placeholder = courses ? (
    <EmptyState
      icon="book-open"
      message={t('catalogue.empty')}
      action={{ label: t('common.retry'), onPress: () => void catalogue.refetch() }}
    />
  ) : (
    <QueryState query={catalogue} blocks={[190, 220, 220]} />
  );

  return (
    <Screen>
      <FlashList
        data={shelves}
        renderItem={({ item }) => <AreaShelf {...item} />}
        keyExtractor={(shelf) => shelf.area}
        getItemType={(shelf) => shelf.area}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={<CatalogueHeader courses={courses ?? []} />}
        ListEmptyComponent={<Column>{placeholder}</Column>}
      />
    </Screen>
  );
}

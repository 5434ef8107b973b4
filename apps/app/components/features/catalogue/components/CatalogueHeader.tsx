import type { CatalogueCourse } from '@datacairn/core/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StreakBadge } from '@/components/features/practice/StreakBadge';
import { Column } from '@/components/layout/Column';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useCertifiedCourseIds } from '@/src/queries/certificates';
import { useProfile } from '@/src/stores/session.store';
import { useLastLessonId, useProgress } from '@/src/sync/progress';

import { nextUp } from '../next-up';
import { NextUpCard } from './NextUpCard';

export function CatalogueHeader({ courses }: { courses: CatalogueCourse[] }): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const progress = useProgress();
  const lastLessonId = useLastLessonId();
  const certifiedCourseIds = useCertifiedCourseIds();
  const name = profile?.display_name ?? '';
  const next = nextUp(courses, {
    goal: profile?.goal ?? 'beginner',
    progress,
    lastLessonId,
    certifiedCourseIds,
  });
  const freeCourse = courses.find(({ id, is_free }) => is_free && !certifiedCourseIds.includes(id));

  return (
    <Column className="gap-5 pb-8 pt-5">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} size={50} />
        <View className="flex-1">
          <Text variant="small" className="text-ink-muted">
            {lastLessonId ? t('catalogue.welcomeBack') : t('catalogue.welcome')}
          </Text>
          <Text variant="card" heading={1} numberOfLines={1}>
            {name}
          </Text>
        </View>
        <View>
          <StreakBadge />
        </View>
      </View>
      {next && <NextUpCard next={next} freeCourse={freeCourse} />}
    </Column>
  );
}

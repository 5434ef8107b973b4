import type { Profile } from '@datacairn/core/api';
import { countDone } from '@datacairn/core/progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Mountains } from '@/components/brand/Mountains';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useBreakpoint } from '@/src/hooks/use-breakpoint';
import { useFormat } from '@/src/i18n/use-format';
import { useCertifiedCourseIds } from '@/src/queries/certificates';
import { useHasPro } from '@/src/queries/entitlement';
import { useProgress } from '@/src/sync/progress';

export function Identity({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isTablet = useBreakpoint() === 'tablet';
  const hasPro = useHasPro();
  const progress = useProgress();
  const name = profile.display_name ?? '';
  const totals = [
    { label: t('profile.lessonsDone'), count: countDone(Object.keys(progress), progress) },
    {
      label: t('profile.labsPassed'),
      count: Object.values(progress).flatMap((lesson) => lesson.labs_passed).length,
    },
    { label: t('profile.certificates'), count: useCertifiedCourseIds().length },
  ];

  return (
    <View className="gap-5">
      <View className="items-center gap-1">
        <View className="h-[220px] w-full overflow-hidden rounded-card border border-line">
          <Mountains banner={isTablet} />
        </View>
        <View className="-mt-[72px] rounded-full bg-page p-[6px]">
          <Avatar name={name} size={118} />
        </View>
        <Text variant="title" heading={1} dir="auto" className="max-w-full text-center">
          {name}
        </Text>
        <Text variant="small" language="en" className="max-w-full text-center text-ink-muted">
          {profile.email}
        </Text>
        <Badge
          className="mt-2 self-center"
          tone={hasPro ? 'brand' : 'neutral'}
          icon={hasPro ? 'star' : undefined}
          label={hasPro ? t('plan.pro') : t('plan.free')}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {totals.map(({ label, count }) => (
          <View
            key={label}
            accessible
            className="min-w-[5.5rem] grow rounded-input bg-sunken px-1.5 py-3"
          >
            <Text variant="title" className="text-center">
              {format.number(count)}
            </Text>
            <Text variant="caption" className="text-center text-ink-muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

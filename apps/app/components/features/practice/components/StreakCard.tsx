import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { useStreak } from '../hooks/use-streak';
import { WeekStrip } from './WeekStrip';

export function StreakCard(): ReactNode {
  const { t } = useTranslation();
  const { current, longest, activeDays, today } = useStreak();
  const nudge = current > 0 ? t('streak.keep') : t('streak.begin');

  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconDisc icon="zap" tone={current > 0 ? 'streak' : 'neutral'} size={56} />
        <View className="flex-1">
          <Text variant="eyebrow" heading={2} className="text-ink-muted">
            {t('streak.title')}
          </Text>
          <Text variant="title">{t('streak.days', { count: current })}</Text>
        </View>
      </View>
      <WeekStrip today={today} activeDays={activeDays} />
      <Text variant="small" className="text-ink-muted">
        {activeDays.has(today) ? t('streak.kept') : nudge}
      </Text>
      {longest > current && (
        <Badge tone="neutral" icon="award" label={t('streak.longest', { count: longest })} />
      )}
    </Card>
  );
}

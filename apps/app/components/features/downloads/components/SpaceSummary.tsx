import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/src/i18n/use-format';
import { classes } from '@/src/lib/classes';
import type { SpaceUsed } from '@/src/offline/space';

const PARTS = [
  { name: 'engines', colour: 'bg-accent' },
  { name: 'data', colour: 'bg-streak' },
  { name: 'lessons', colour: 'bg-outline' },
] as const;

export function SpaceSummary({ space }: { space: SpaceUsed }): ReactNode {
  const { t } = useTranslation();
  const { megabytes } = useFormat();
  const parts = PARTS.filter(({ name }) => space[name] > 0);

  return (
    <Card>
      <Text variant="eyebrow" className="text-ink-muted">
        {t('storage.used')}
      </Text>
      <Text variant="display">{megabytes(space.engines + space.data + space.lessons)}</Text>
      <View aria-hidden className="h-3 flex-row gap-0.5 overflow-hidden rounded-full">
        {parts.map(({ name, colour }) => (
          <View key={name} className={classes('min-w-1.5', colour)} style={{ flex: space[name] }} />
        ))}
      </View>
      {parts.map(({ name, colour }) => (
        <View key={name} className="flex-row items-center gap-3">
          <View className={classes('h-3 w-3 rounded-full', colour)} />
          <Text className="flex-1">{t(`storage.${name}`)}</Text>
          <Text typeface="bold">{megabytes(space[name])}</Text>
        </View>
      ))}
    </Card>
  );
}

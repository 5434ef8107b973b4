import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SimplePage } from '@/components/layout/SimplePage';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';

const TOPICS = [
  ['account', 'user'],
  ['work', 'code'],
  ['certificates', 'award'],
  ['payments', 'credit-card'],
  ['crashes', 'activity'],
  ['deletion', 'trash-2'],
] as const;

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SimplePage title={t('privacy.title')}>
      <Text variant="lead" className="text-ink-muted">
        {t('privacy.lead')}
      </Text>
      {TOPICS.map(([topic, icon]) => (
        <View key={topic} className="flex-row gap-4">
          <IconDisc icon={icon} />
          <View className="flex-1 gap-1">
            <Text typeface="heavy" heading={2}>
              {t(`privacy.heading.${topic}`)}
            </Text>
            <Text className="text-ink-muted">{t(`privacy.text.${topic}`)}</Text>
          </View>
        </View>
      ))}
    </SimplePage>
  );
}

import type { LocalisedText } from '@datacairn/core/locale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckedItem } from '@/components/ui/CheckedItem';
import { ContentText } from '@/components/ui/ContentText';
import { Text } from '@/components/ui/Text';

export function Outcomes({ outcomes }: { outcomes: LocalisedText[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Text variant="eyebrow" heading={2} className="pb-1 text-ink-muted">
        {t('course.outcomes')}
      </Text>
      {outcomes.map((outcome) => (
        <CheckedItem key={outcome.en}>
          <ContentText text={outcome} />
        </CheckedItem>
      ))}
    </View>
  );
}

import type { Lab } from '@datacairn/core/content';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LeftToRight } from '@/components/ui/LeftToRight';
import { Text } from '@/components/ui/Text';

export function ExpectedColumns({ lab }: { lab: Lab }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Text variant="small" className="text-ink-muted">
        {t('lab.expectedColumns')}
      </Text>
      <LeftToRight className="shrink flex-row flex-wrap gap-1.5">
        {lab.expected.columns.map((name, index) => (
          <Text
            key={index}
            variant="code"
            className="shrink rounded-lg border border-line bg-card px-2"
          >
            {name}
          </Text>
        ))}
      </LeftToRight>
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';

interface QuestionCounterProps {
  index: number;
  answered: number;
  total: number;
}

export function QuestionCounter({ index, answered, total }: QuestionCounterProps): ReactNode {
  const { t } = useTranslation();
  const figure = t('question.answered', { answered, total });
  return (
    <View className="gap-2">
      <Badge aria-live="polite" label={t('question.counter', { number: index + 1, total })} />
      <ProgressBar percent={(100 * answered) / total} label={figure} figure={figure} />
    </View>
  );
}

import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Rise } from '@/components/ui/Rise';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/src/i18n/use-format';
import { classes } from '@/src/lib/classes';
import { haptic } from '@/src/lib/haptics';

interface ScoreProps {
  score: number;
  isPassed: boolean;
  title: string;
  message: string;
}

export function Score({ score, isPassed, title, message }: ScoreProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  useEffect(() => haptic(isPassed ? 'success' : 'error'), [isPassed]);
  return (
    <Rise className="gap-1 pt-4">
      <Text variant="eyebrow" className="text-center text-ink-muted">
        {t('question.score')}
      </Text>
      <Text
        variant="display"
        className={classes(
          'pb-3 text-center text-[3.5rem] leading-[4.5rem]',
          isPassed && 'text-brand',
        )}
      >
        {format.percent(score)}
      </Text>
      <Notice tone={isPassed ? 'brand' : 'warning'} title={title} message={message} />
    </Rise>
  );
}

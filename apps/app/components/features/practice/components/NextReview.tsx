import { dayNumber } from '@datacairn/core/practice';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/src/i18n/use-format';
import { useToday } from '../hooks/use-today';

export function NextReview({ day }: { day: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isTomorrow = dayNumber(day) - dayNumber(useToday()) === 1;
  return (
    <Text className="text-center text-ink-muted">
      {isTomorrow
        ? t('practice.nextTomorrow')
        : t('practice.nextOn', { date: format.date(parseISO(day)) })}
    </Text>
  );
}

import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { classes } from '@/src/lib/classes';
import { localDay } from '@/src/sync/edits';

interface WeekStripProps {
  today: string;
  activeDays: ReadonlySet<string>;
}

export function WeekStrip({ today, activeDays }: WeekStripProps): ReactNode {
  const { t } = useTranslation();
  const first = startOfWeek(parseISO(today));
  const days = Array.from({ length: daysInWeek }, (_, index) => {
    const date = addDays(first, index);
    const day = localDay(date.getTime());
    return {
      day,
      name: format(date, 'EEEE'),
      letter: format(date, 'EEEEE'),
      isActive: activeDays.has(day),
    };
  });

  return (
    <View role="list" aria-label={t('streak.week')} className="flex-row gap-[6px]">
      {days.map(({ day, name, letter, isActive }) => (
        <View
          key={day}
          accessible
          role="listitem"
          aria-label={
            isActive ? t('streak.dayActive', { day: name }) : t('streak.dayIdle', { day: name })
          }
          className={classes(
            'min-h-[48px] flex-1 items-center justify-center gap-0.5 rounded-option border-[1.5px]',
            isActive ? 'bg-streak-tint' : 'bg-sunken',
            day === today ? 'border-streak' : 'border-transparent',
          )}
        >
          <Text
            aria-hidden
            variant="caption"
            className={isActive ? 'text-streak' : 'text-ink-muted'}
          >
            {letter}
          </Text>
          <View className="h-4 justify-center">
            {isActive ? (
              <Icon name="check" size={16} colour="streak" />
            ) : (
              <View className="h-1 w-1 rounded-full bg-outline" />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

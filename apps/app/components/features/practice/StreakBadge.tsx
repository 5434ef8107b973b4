import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/src/i18n/use-format';
import { classes } from '@/src/lib/classes';
import { TONES } from '@/src/theme/tones';
import { useStreak } from './hooks/use-streak';

/** Lights up once today counts, and leads to Practice. */
export function StreakBadge(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { current, activeDays, today } = useStreak();
  const tone = TONES[activeDays.has(today) ? 'streak' : 'neutral'];
  const openPractice = (): void => navigation.navigate('Tabs', { screen: 'Practice' });

  return (
    <Touchable
      aria-label={t('streak.badge', { count: current })}
      onPress={openPractice}
      className={classes('min-h-11 flex-row items-center gap-1.5 rounded-full px-4', tone.tint)}
    >
      <Icon name="zap" size={18} colour={tone.colour} />
      <Text typeface="heavy" className={tone.text}>
        {format.number(current)}
      </Text>
    </Touchable>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useTimeLeft } from '@/src/exam/use-time-left';
import { classes } from '@/src/lib/classes';
import { TONES } from '@/src/theme/tones';

const WARN_BELOW_MS = 5 * 60_000;

export function Countdown({ endsAt }: { endsAt: string }): ReactNode {
  const { t } = useTranslation();
  const left = useTimeLeft(endsAt);
  const isShort = left < WARN_BELOW_MS;
  const tone = TONES[isShort ? 'warning' : 'brand'];
  const seconds = Math.floor(left / 1000);
  const time = [Math.floor(seconds / 60), seconds % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
  return (
    <View
      accessible
      role="timer"
      aria-label={t('exam.timeLeft', { time })}
      className={classes(
        'flex-row items-center justify-center gap-[6px] rounded-full px-[12px] py-[8px]',
        tone.tint,
      )}
    >
      <Icon name={isShort ? 'alert-triangle' : 'clock'} size={18} colour={tone.colour} />
      <Text variant="lead" typeface="monoBold" language="en" className={tone.text}>
        {time}
      </Text>
    </View>
  );
}

/** Speaks up as time runs short, since a screen reader is not told of each tick. */
export function TimeNotice({ endsAt }: { endsAt: string }): ReactNode {
  const { t } = useTranslation();
  const left = useTimeLeft(endsAt);
  return (
    left < WARN_BELOW_MS && (
      <Notice
        tone="warning"
        icon="clock"
        message={left > 0 ? t('exam.timeShort') : t('exam.timeUp')}
      />
    )
  );
}

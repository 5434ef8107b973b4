import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBreakpoint } from '@/src/hooks/use-breakpoint';
import { classes } from '@/src/lib/classes';
import { TONES } from '@/src/theme/tones';

import { useStepLabel } from '../hooks/use-step-label';
import type { StepPosition } from '../types';

export function StepPills({ steps, current, onOpen }: StepPosition): ReactNode {
  const { t } = useTranslation();
  const describe = useStepLabel();
  const isPhone = useBreakpoint() === 'phone';
  return (
    <View role="group" aria-label={t('lesson.outline')} className="flex-row gap-[6px]">
      {steps.map((step) => {
        const { label, icon } = describe(step);
        const tone = step.isPassed || step === current ? TONES.brand : TONES.neutral;
        const caption = isPhone ? step.kind === 'lab' && step.lab.order : label;
        return (
          <Touchable
            key={label}
            aria-label={step.isPassed ? t('lesson.stepDone', { step: label }) : label}
            aria-current={step === current ? 'step' : undefined}
            onPress={() => onOpen(step)}
            className="min-h-[44px] grow justify-center rounded-full"
          >
            <View
              className={classes(
                'min-h-[34px] flex-row items-center justify-center gap-1 rounded-full border-2 px-[10px]',
                tone.tint,
                step === current ? 'border-brand' : 'border-transparent',
              )}
            >
              <Icon name={icon} size={15} colour={tone.colour} />
              {caption !== false && (
                <Text variant="caption" className={tone.text}>
                  {caption}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

import { useStepLabel } from '../hooks/use-step-label';
import type { StepPosition } from '../types';

export function Outline({ steps, current, onOpen }: StepPosition): ReactNode {
  const { t } = useTranslation();
  const describe = useStepLabel();
  return (
    <View className="gap-1">
      {steps.map((step) => {
        const { label, icon } = describe(step);
        return (
          <ListRow
            key={label}
            aria-current={step === current ? 'step' : undefined}
            className={step === current ? 'border-2 border-brand' : 'border-2 border-transparent'}
            leading={<IconDisc icon={icon} size={36} tone={step.isPassed ? 'brand' : 'neutral'} />}
            detail={step.isPassed ? t('course.status.done') : undefined}
            onPress={() => onOpen(step)}
          >
            <Text typeface="bold">{label}</Text>
          </ListRow>
        );
      })}
    </View>
  );
}

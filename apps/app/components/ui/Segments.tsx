import type { ReactNode } from 'react';
import { View } from 'react-native';

import { classes } from '@/src/lib/classes';

import { ActionFill } from './ActionFill';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentsProps<Value>): ReactNode {
  return (
    <View
      role="tablist"
      aria-label={label}
      className={classes('flex-row flex-wrap rounded-panel bg-sunken p-[4px]', className)}
    >
      {options.map((option) => {
        const isActive = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isActive}
            feedback="tab"
            onPress={() => onChange(option.value)}
            className={classes(
              'min-h-[44px] min-w-[44px] grow items-center justify-center rounded-option px-[4px]',
              isActive && 'bg-action',
            )}
          >
            {isActive && <ActionFill radius={12} />}
            <Text
              variant="small"
              typeface="bold"
              className={isActive ? 'text-white' : 'text-ink-muted'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { classes } from '@/src/lib/classes';

interface ChipsProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Only the chosen chip spells out its label. */
  compact?: boolean;
}

/** A quiet row of choices, of which one is on. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  compact = false,
}: ChipsProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      className="shrink grow-0"
    >
      {options.map((option) => {
        const isOn = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isOn}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-11 justify-center rounded-full web:-outline-offset-4"
          >
            <View
              className={classes(
                'min-h-8 flex-row items-center justify-center gap-1.5 rounded-full border px-3',
                isOn ? 'border-brand bg-brand-tint' : 'border-transparent',
              )}
            >
              {option.icon && (
                <Icon name={option.icon} size={16} colour={isOn ? 'brand' : 'ink-muted'} />
              )}
              {(isOn || !compact) && (
                <Text variant="caption" className={isOn ? 'text-brand' : 'text-ink-muted'}>
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

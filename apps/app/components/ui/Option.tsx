import type { ReactNode } from 'react';
import { View } from 'react-native';

import { classes } from '@/src/lib/classes';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  plain: {
    frame: 'border-line bg-card web:hover:border-outline',
    marker: 'border-outline bg-card',
  },
  brand: { frame: 'border-brand bg-brand-tint', marker: 'border-brand bg-brand' },
  outlined: { frame: 'border-brand bg-card', marker: 'border-brand bg-brand' },
  danger: { frame: 'border-danger bg-danger-tint', marker: 'border-danger bg-danger' },
};

interface OptionProps extends TouchableProps {
  selected: boolean;
  /** One of several that may be chosen together: a square marker and a checkbox's role. */
  multiple?: boolean;
  letter?: string;
  /** Takes the letter's place in the marker. */
  icon?: IconName;
  /** Overrides the look that being selected gives, to mark an answer right or wrong. */
  look?: keyof typeof LOOKS;
}

export function Option({
  selected,
  multiple = false,
  letter,
  icon,
  look = selected ? 'brand' : 'plain',
  className,
  children,
  ...rest
}: OptionProps): ReactNode {
  const markerIcon = icon ?? (selected && !letter ? 'check' : undefined);
  const isPlain = look === 'plain';
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      className={classes(
        'flex-row items-center gap-3 rounded-option border-2 p-4',
        LOOKS[look].frame,
        className,
      )}
      {...rest}
    >
      <View
        aria-hidden
        className={classes(
          'h-8 w-8 items-center justify-center border-2',
          multiple ? 'rounded-lg' : 'rounded-full',
          LOOKS[look].marker,
        )}
      >
        {markerIcon ? (
          <Icon name={markerIcon} size={16} colour={isPlain ? 'ink-muted' : 'page'} />
        ) : (
          <Text
            variant="small"
            typeface="bold"
            className={isPlain ? 'text-ink-muted' : 'text-page'}
          >
            {letter}
          </Text>
        )}
      </View>
      <View className="flex-1">{children}</View>
    </Touchable>
  );
}

import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { classes } from '@/src/lib/classes';
import type { Tone } from '@/src/theme/tones';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface EmptyStateProps extends ViewProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  action?: ButtonProps;
}

/** Stands where content would: says why there is none and what to do next. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  className,
  ...rest
}: EmptyStateProps): ReactNode {
  return (
    <View
      className={classes('w-full max-w-md items-center gap-3 self-center px-4 py-10', className)}
      {...rest}
    >
      <IconDisc icon={icon} tone={tone} size={72} />
      {title !== undefined && (
        <Text variant="card" className="text-center">
          {title}
        </Text>
      )}
      <Text className="text-center text-ink-muted">{message}</Text>
      {action && <Button size="small" className="mt-2" {...action} />}
    </View>
  );
}

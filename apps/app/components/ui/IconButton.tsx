import type { ReactNode } from 'react';

import { classes } from '@/src/lib/classes';
import type { ColourToken } from '@/src/theme/colours';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  colour?: ColourToken;
}

export function IconButton({
  icon,
  label,
  colour,
  className,
  ...rest
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      className={classes(
        'h-[48px] w-[48px] items-center justify-center rounded-full bg-sunken',
        rest.disabled && 'opacity-40',
        className,
      )}
      {...rest}
    >
      <Icon name={icon} colour={colour} />
    </Touchable>
  );
}

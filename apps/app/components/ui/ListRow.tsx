import type { ReactNode } from 'react';
import { View } from 'react-native';

import { classes } from '@/src/lib/classes';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends TouchableProps {
  leading: ReactNode;
  detail?: string;
}

/** A row that leads somewhere. Its children are its title. */
export function ListRow({
  leading,
  detail,
  className,
  children,
  ...rest
}: ListRowProps): ReactNode {
  return (
    <Touchable
      className={classes(
        'min-h-14 flex-row items-center gap-3 rounded-panel p-2.5 web:hover:bg-sunken',
        className,
      )}
      {...rest}
    >
      {leading}
      <View className="flex-1 items-start">
        <View className="max-w-full">{children}</View>
        {detail !== undefined && (
          <Text variant="small" className="max-w-full text-ink-muted">
            {detail}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={20} colour="ink-muted" />
    </Touchable>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

/** A line of a checklist. */
export function CheckedItem({
  icon = 'check',
  children,
}: {
  icon?: IconName;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="flex-row gap-3">
      <View className="h-6 justify-center">
        <Icon name={icon} size={18} colour="brand" />
      </View>
      <View className="shrink">{children}</View>
    </View>
  );
}

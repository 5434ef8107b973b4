import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Wordmark } from '@/components/brand/Logo';
import { ActionFill } from '@/components/ui/ActionFill';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { classes } from '@/src/lib/classes';

import { useTabs } from './use-tabs';

export function Sidebar(props: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const tabs = useTabs(props);
  return (
    <View role="navigation" aria-label={t('tabs.label')} className="w-60 flex-row bg-page">
      <View className="flex-1 gap-8 px-4" style={{ paddingTop: props.insets.top + 24 }}>
        <View className="px-2">
          <Wordmark />
        </View>
        <View role="tablist" className="gap-2">
          {tabs.map(({ key, label, icon, isActive, open }) => (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isActive}
              feedback="tab"
              onPress={open}
              className={classes(
                'min-h-[3.25rem] flex-row items-center gap-3 rounded-full px-5',
                isActive ? 'bg-action' : 'web:hover:bg-sunken',
              )}
            >
              {isActive && <ActionFill />}
              <Icon name={icon} colour={isActive ? 'white' : 'ink-muted'} />
              <Text
                typeface="bold"
                className={classes('flex-1', isActive ? 'text-white' : 'text-ink-muted')}
              >
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
      <View className="w-px bg-line" />
    </View>
  );
}

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Slide } from '@/components/motion';
import { ActionFill } from '@/components/ui/ActionFill';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsKeyboardOpen } from '@/src/hooks/use-is-keyboard-open';
import { useDirection } from '@/src/i18n/use-locale';
import { useScheme } from '@/src/theme/colours';
import { useFloatingShadow } from '@/src/theme/shadows';

import { useTabs } from './use-tabs';

const MAX_WIDTH = 480;
/** What four labels need; a small phone gives up its margins for it. */
const LABELS_WIDTH = 366;
const LEAST_MARGIN = 4;
/** Padding and border, on each side. */
const INSET = 7;

export function FloatingTabBar(props: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const tabs = useTabs(props);
  const scheme = useScheme();
  const shadow = useFloatingShadow();
  const room = useWindowDimensions().width;
  const width = Math.min(Math.max(room * 0.9, LABELS_WIDTH), room - 2 * LEAST_MARGIN, MAX_WIDTH);
  const tabWidth = (width - 2 * INSET) / tabs.length;
  const offset = props.state.index * tabWidth * (useDirection() === 'rtl' ? -1 : 1);

  if (useIsKeyboardOpen()) return null;
  return (
    <View
      role="navigation"
      aria-label={t('tabs.label')}
      className="absolute self-center rounded-[37px]"
      style={[shadow, { width, bottom: props.insets.bottom + 12 }]}
    >
      <View className="absolute inset-0 overflow-hidden rounded-[37px]">
        <BlurView tint={scheme} intensity={60} style={StyleSheet.absoluteFill} />
      </View>
      <View className="h-[74px] rounded-[37px] border border-line bg-glass p-[6px]">
        <View className="absolute inset-[6px] flex-row">
          <Slide width={tabWidth} offset={offset}>
            <ActionFill />
          </Slide>
        </View>
        <View role="tablist" className="flex-1 flex-row">
          {tabs.map(({ key, label, icon, isActive, open }) => (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isActive}
              feedback="tab"
              onPress={open}
              className="flex-1 items-center justify-center gap-[2px] rounded-full"
            >
              <Icon name={icon} size={24} colour={isActive ? 'white' : 'ink-muted'} />
              <Text
                variant="caption"
                numberOfLines={1}
                allowFontScaling={false}
                className={`text-[12px] leading-[16px] ${isActive ? 'text-white' : 'text-ink-muted'}`}
              >
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** The editor's keys, for screens that are likely to have a keyboard. */
export const Shortcuts = memo(function Shortcuts({
  withCheck = false,
}: {
  withCheck?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const isApple =
    Platform.OS === 'web' ? navigator.userAgent.includes('Mac') : Platform.OS === 'ios';
  const modifier = isApple ? 'Cmd' : 'Ctrl';
  const shortcuts = [
    { keys: `${modifier}+Enter`, action: t('workbench.keys.run') },
    ...(withCheck ? [{ keys: `${modifier}+Shift+Enter`, action: t('workbench.keys.check') }] : []),
    { keys: 'Esc, Tab', action: t('workbench.keys.leave') },
  ];
  return (
    <View className="flex-1 flex-row flex-wrap gap-x-4 gap-y-1">
      {shortcuts.map(({ keys, action }) => (
        <View key={keys} className="flex-row items-center gap-1.5">
          <Text variant="code" className="rounded-md bg-sunken px-1.5 text-xs leading-5">
            {keys}
          </Text>
          <Text variant="caption" typeface="regular" className="text-ink-muted">
            {action}
          </Text>
        </View>
      ))}
    </View>
  );
});

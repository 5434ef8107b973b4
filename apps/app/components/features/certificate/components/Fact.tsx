import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface FactProps {
  label: string;
  value: string;
  /** A code or a link, which stays left to right. */
  isLiteral?: boolean;
  canCopy?: boolean;
}

export function Fact({ label, value, isLiteral = false, canCopy = false }: FactProps): ReactNode {
  const { t } = useTranslation();
  const [isCopied, setIsCopied] = useState(false);
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1 items-start">
        <Text variant="small" className="text-ink-muted">
          {label}
        </Text>
        <Text
          selectable
          typeface={isLiteral ? 'monoBold' : 'bold'}
          language={isLiteral ? 'en' : undefined}
          className="max-w-full"
        >
          {value}
        </Text>
      </View>
      {canCopy && (
        <IconButton
          icon={isCopied ? 'check' : 'copy'}
          colour={isCopied ? 'brand' : 'ink'}
          label={
            isCopied
              ? t('certificateScreen.copied', { field: label })
              : t('certificateScreen.copy', { field: label })
          }
          onPress={() => void setStringAsync(value).then(setIsCopied)}
        />
      )}
    </View>
  );
}

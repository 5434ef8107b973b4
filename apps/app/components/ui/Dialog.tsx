import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';

import { useDirection } from '@/src/i18n/use-locale';

import { Directed } from './Directed';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** A tap beside it, as to put a keyboard away, must not cost what was typed. */
  holdsInput?: boolean;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, onClose, holdsInput, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const direction = useDirection();
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <Directed direction={direction} className="flex-1 items-center justify-center">
          <View
            aria-hidden
            className="absolute inset-0 bg-black/60"
            onStartShouldSetResponder={() => true}
            onResponderRelease={holdsInput ? () => Keyboard.dismiss() : onClose}
          />
          <View className="max-h-[88%] w-[90%] max-w-md overflow-hidden rounded-dialog border border-line bg-card">
            <View className="flex-row items-center gap-3 px-[24px] pb-[12px] pt-[24px] sm:px-8 sm:pt-8">
              <Text variant="section" heading={2} className="flex-1">
                {title}
              </Text>
              <IconButton icon="x" label={t('common.close')} onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 px-[24px] pb-[24px] pt-[4px] sm:px-8 sm:pb-8"
            >
              {children}
            </ScrollView>
          </View>
        </Directed>
      </KeyboardAvoidingView>
    </Modal>
  );
}

import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToast } from '@/src/stores/toast.store';
import { useFloatingShadow } from '@/src/theme/shadows';

import { Notice } from './Notice';
import { Rise } from './Rise';

const SHOWN_FOR_MS = 5000;

export function ToastHost(): ReactNode {
  const toast = useToast((state) => state.toast);
  const { top } = useSafeAreaInsets();
  const shadow = useFloatingShadow();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      className="pointer-events-none absolute w-[90%] max-w-md self-center"
      style={{ top: top + 12 }}
    >
      <Rise key={toast.message}>
        <Notice
          tone={toast.tone}
          message={toast.message}
          className="border border-line"
          style={shadow}
        />
      </Rise>
    </View>
  );
}

import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The outermost frame of a route: clear of the status bar, the notch and the keyboard. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View
        role="main"
        className="flex-1"
        style={{ paddingTop: top, paddingHorizontal: Math.max(left, right) }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

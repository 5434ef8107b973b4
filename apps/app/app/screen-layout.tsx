import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CrashBoundary } from '@/components/boundary/CrashBoundary';
import { useGoHome } from '@/src/hooks/use-go-back';

function ScreenBoundary({ children }: { children: ReactNode }): ReactNode {
  return <CrashBoundary onLeave={useGoHome()}>{children}</CrashBoundary>;
}

/** A screen that fails takes no other with it. */
export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}

/** On the web an inactive tab only lies behind the open one, where the Tab key would still reach it. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}

export function tabLayout(props: { children: ReactNode }): ReactElement {
  return <TabScene>{screenLayout(props)}</TabScene>;
}

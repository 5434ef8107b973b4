import { PRODUCT_NAME } from '@datacairn/core/brand';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type DocumentTitleOptions,
} from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { SyncBanner } from '@/components/features/downloads/SyncBanner';
import { Directed } from '@/components/ui/Directed';
import { ToastHost } from '@/components/ui/ToastHost';
import { useLanguageReady } from '@/src/i18n/use-language';
import { useDirection, useLocale } from '@/src/i18n/use-locale';
import { EngineHost } from '@/src/lab/EngineHost';
import { useColours, useScheme } from '@/src/theme/colours';
import { useApplyTheme } from '@/src/theme/use-apply-theme';

import { LINKING } from './linking';
import { RootNavigator } from './RootNavigator';

const DOCUMENT_TITLE: DocumentTitleOptions = {
  formatter: (options) =>
    typeof options?.title === 'string' ? `${options.title} · ${PRODUCT_NAME}` : PRODUCT_NAME,
};

/** The navigator in its theme, language and direction, with all that floats above it. */
export function Shell(): ReactNode {
  const isDark = useScheme() === 'dark';
  const { page } = useColours();
  const locale = useLocale();
  const direction = useDirection();
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: page } };
  }, [isDark, page]);

  useApplyTheme();
  useLayoutEffect(() => {
    if (Platform.OS === 'web')
      Object.assign(document.documentElement, { lang: locale, dir: direction });
  }, [locale, direction]);

  if (!useLanguageReady()) return null;
  return (
    <Directed direction={direction} className="flex-1 bg-page">
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationContainer
        linking={LINKING}
        theme={theme}
        direction={direction}
        documentTitle={DOCUMENT_TITLE}
        onReady={hideSplash}
      >
        <RootNavigator />
      </NavigationContainer>
      <SyncBanner />
      <ToastHost />
      <EngineHost />
    </Directed>
  );
}

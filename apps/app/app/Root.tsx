import '../global.css';
import '@/src/theme/web.css';
import '@/src/lib/zod-settings';

import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/boundary/CrashBoundary';
import { queryClient } from '@/src/queries/client';
import { ServicesContext, type AppServices } from '@/src/services/app-services';

import { GestureRoot } from './GestureRoot';
import { Shell } from './Shell';
import { useStartUp } from './use-start-up';

void preventAutoHideAsync();
// In Google's pop-up window, this hands the reply to the page that opened it.
maybeCompleteAuthSession();

export function Root({ services }: { services: AppServices }): ReactNode {
  const isStarted = useStartUp(services);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureRoot>
          <SafeAreaProvider>
            <CrashBoundary>{isStarted && <Shell />}</CrashBoundary>
          </SafeAreaProvider>
        </GestureRoot>
      </QueryClientProvider>
    </ServicesContext>
  );
}

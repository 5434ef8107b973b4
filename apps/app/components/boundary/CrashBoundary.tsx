import { hide as hideSplash } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useServices } from '@/src/services/app-services';
import { AnonymousError } from '@/src/services/crash-report';

interface CrashBoundaryProps {
  /** Leads away from a screen that would only fail again. */
  onLeave?: () => void;
  children: ReactNode;
}

export function CrashBoundary({ onLeave, children }: CrashBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      onError={(error) => {
        // A fault at start-up would otherwise stay behind the splash screen for good.
        hideSplash();
        crashReporter?.report(new AnonymousError(error));
      }}
      fallbackRender={({ resetErrorBoundary }) => (
        <View role="main" className="flex-1 items-center justify-center bg-page">
          <EmptyState
            role="alert"
            icon="alert-triangle"
            tone="warning"
            title={t('crash.title')}
            message={t('crash.message')}
            className="pb-3"
            action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
          />
          {onLeave && (
            <Button variant="ghost" size="small" label={t('common.home')} onPress={onLeave} />
          )}
        </View>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/src/hooks/use-error-message';
import { needsConnection } from '@/src/services/failure';

import { EmptyState } from './EmptyState';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const describe = useErrorMessage();
  return (
    <EmptyState
      role="alert"
      tone="warning"
      icon={needsConnection(error) ? 'wifi-off' : 'alert-triangle'}
      message={describe(error)}
      action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: () => void onRetry() }}
    />
  );
}

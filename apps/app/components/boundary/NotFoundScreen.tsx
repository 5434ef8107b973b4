import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SimplePage } from '@/components/layout/SimplePage';
import { EmptyState } from '@/components/ui/EmptyState';
import { useGoHome } from '@/src/hooks/use-go-back';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const goHome = useGoHome();
  return (
    <SimplePage title={t('notFound.title')}>
      <EmptyState
        icon="compass"
        message={t('notFound.message')}
        action={{ label: t('common.home'), onPress: goHome }}
      />
    </SimplePage>
  );
}

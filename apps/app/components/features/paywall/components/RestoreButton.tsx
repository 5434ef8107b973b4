import { hasPro } from '@datacairn/core/access';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useErrorMessage } from '@/src/hooks/use-error-message';
import { queryClient } from '@/src/queries/client';
import { entitlementQuery } from '@/src/queries/entitlement';
import { useServices } from '@/src/services/app-services';
import { useOnline } from '@/src/stores/connection.store';
import { showToast } from '@/src/stores/toast.store';
import { clock } from '@/src/sync/clock';

export function RestoreButton(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const describe = useErrorMessage();
  const online = useOnline();
  const restore = useMutation({
    mutationFn: billing.restore,
    onSuccess(entitlement) {
      queryClient.setQueryData(entitlementQuery.queryKey, entitlement);
      if (!hasPro(entitlement, new Date(clock.now())))
        showToast(t('paywall.nothingToRestore'), 'warning');
    },
    onError: (error) => showToast(describe(error), 'warning'),
  });
  return (
    <Button
      variant="ghost"
      size="small"
      label={t('paywall.restore')}
      disabled={!online}
      busy={restore.isPending}
      onPress={() => restore.mutate()}
    />
  );
}

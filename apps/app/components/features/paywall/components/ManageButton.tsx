import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useErrorMessage } from '@/src/hooks/use-error-message';
import { useServices } from '@/src/services/app-services';
import { useOnline } from '@/src/stores/connection.store';
import { showToast } from '@/src/stores/toast.store';

export function ManageButton(look: Pick<ButtonProps, 'variant' | 'size'>): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const describe = useErrorMessage();
  const online = useOnline();
  const manage = useMutation({
    mutationFn: billing.openManage,
    onError: (error) => showToast(describe(error), 'warning'),
  });
  return (
    <Button
      {...look}
      label={t('paywall.manage')}
      disabled={!online}
      busy={manage.isPending}
      onPress={() => manage.mutate()}
    />
  );
}

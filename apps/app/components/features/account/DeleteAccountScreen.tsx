import { wouldRenew } from '@datacairn/core/access';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ManageButton } from '@/components/features/paywall/components/ManageButton';
import { SimplePage } from '@/components/layout/SimplePage';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useEntitlement } from '@/src/queries/entitlement';
import { useOnline } from '@/src/stores/connection.store';
import { showToast } from '@/src/stores/toast.store';
import { deleteAccount } from '@/src/sync/session';

/** The same in every language. */
const CONFIRMATION = 'DELETE';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const entitlement = useEntitlement();
  const [typed, setTyped] = useState('');
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('deleteAccount.done')),
    onError: () => void entitlement.refetch(),
  });

  return (
    <SimplePage title={t('deleteAccount.title')}>
      <Notice
        role="note"
        tone="danger"
        icon="alert-triangle"
        title={t('deleteAccount.warning')}
        message={t('privacy.text.deletion')}
      />
      {entitlement.data && wouldRenew(entitlement.data) ? (
        <>
          <Notice tone="warning" icon="credit-card" message={t('errors.subscription_renews')} />
          <ManageButton />
        </>
      ) : (
        <>
          <TextField
            label={t('deleteAccount.field')}
            hint={t('deleteAccount.instruction', { word: CONFIRMATION })}
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
          <Button
            variant="danger"
            icon="trash-2"
            label={t('deleteAccount.confirm')}
            disabled={!online || typed.trim().toUpperCase() !== CONFIRMATION}
            busy={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
          <ErrorNotice error={deletion.error} />
        </>
      )}
      {!online && <Notice tone="warning" icon="cloud-off" message={t('common.needsConnection')} />}
    </SimplePage>
  );
}

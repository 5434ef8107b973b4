import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useTicking } from '@/src/hooks/use-ticking';
import type { SentCode } from '@/src/stores/sign-in.store';
import { showToast } from '@/src/stores/toast.store';

import { useRequestCode } from '../hooks/use-request-code';

const WAIT_SECONDS = 30;

export function ResendButton({ email, sentAt }: SentCode): ReactNode {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  useTicking();
  const seconds = WAIT_SECONDS - Math.floor(Math.abs(Date.now() - sentAt) / 1000);

  return (
    <>
      <Button
        variant="ghost"
        size="small"
        className="self-center bg-transparent"
        label={seconds > 0 ? t('signInCode.resendIn', { seconds }) : t('signInCode.resend')}
        disabled={seconds > 0}
        busy={requestCode.isPending}
        onPress={() =>
          requestCode.mutate(email, { onSuccess: () => showToast(t('signInCode.resent')) })
        }
      />
      <ErrorNotice error={requestCode.error} />
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Text } from '@/components/ui/Text';
import { Failure } from '@/src/services/failure';

import { useGoogleSignIn } from '../hooks/use-google-sign-in';

interface GoogleButtonProps {
  clientId: string;
  /** The address has an account that only an e-mail code may open. */
  onCodeRequired: (email: string) => void;
}

export function GoogleButton({ clientId, onCodeRequired }: GoogleButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isReady, signIn } = useGoogleSignIn(clientId);

  function onError(error: Error): void {
    if (error instanceof Failure && error.reply?.email) onCodeRequired(error.reply.email);
  }

  return (
    <>
      <View className="flex-row items-center gap-4">
        <View className="h-px flex-1 bg-line" />
        <Text variant="eyebrow" className="text-ink-muted">
          {t('welcome.or')}
        </Text>
        <View className="h-px flex-1 bg-line" />
      </View>
      <Button
        variant="secondary"
        label={t('welcome.google')}
        disabled={!isReady}
        busy={signIn.isPending}
        onPress={() => signIn.mutate(undefined, { onError })}
      />
      <ErrorNotice error={signIn.error} />
    </>
  );
}

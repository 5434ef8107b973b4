import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '@datacairn/core/names';
import { useMutation } from '@tanstack/react-query';
import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotFoundScreen } from '@/components/boundary/NotFoundScreen';
import { EntryFrame } from '@/components/layout/EntryFrame';
import { Button } from '@/components/ui/Button';
import { FieldNote } from '@/components/ui/FieldNote';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { useErrorMessage } from '@/src/hooks/use-error-message';
import { useGoBack } from '@/src/hooks/use-go-back';
import { failureCode } from '@/src/services/failure';
import { useSignInStore } from '@/src/stores/sign-in.store';
import { signInWithCode } from '@/src/sync/session';

import { CodeBoxes } from './components/CodeBoxes';
import { ResendButton } from './components/ResendButton';

export function SignInCodeScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const describe = useErrorMessage();
  const noteId = useId();
  const sent = useSignInStore((store) => store.sent);
  const [code, setCode] = useState('');
  const signIn = useMutation({
    mutationFn: signInWithCode,
    onError: (error) => failureCode(error) === 'invalid_code' && setCode(''),
  });

  function enter(entered: string): void {
    setCode(entered);
    if (signIn.isPending || !sent) return;
    if (entered.length === SIGN_IN_CODE_LENGTH) signIn.mutate({ email: sent.email, code: entered });
    else signIn.reset();
  }

  if (!sent) return <NotFoundScreen />;
  return (
    <EntryFrame
      start={
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          className="bg-card"
          onPress={goBack}
        />
      }
    >
      <View className="flex-row items-center gap-3">
        <IconDisc icon="shield" className="rounded-panel" />
        <Text variant="hero" heading={1} className="flex-1">
          {t('signInCode.title')}
        </Text>
      </View>
      <View className="items-start pb-2">
        <Text variant="lead" className="text-ink-muted">
          {t('signInCode.sentTo')}
        </Text>
        <Text variant="lead" typeface="bold" language="en" className="max-w-full text-brand">
          {sent.email}
        </Text>
      </View>
      <CodeBoxes
        label={t('signInCode.label')}
        code={code}
        isWrong={failureCode(signIn.error) === 'invalid_code'}
        describedBy={noteId}
        onChange={enter}
      />
      <View className="items-center">
        <FieldNote
          id={noteId}
          hint={t('signInCode.expiry', { count: SIGN_IN_CODE_MINUTES })}
          error={signIn.error ? describe(signIn.error) : undefined}
        />
      </View>
      <Button
        size="large"
        label={t('signInCode.confirm')}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        busy={signIn.isPending}
        onPress={() => enter(code)}
      />
      <ResendButton {...sent} />
    </EntryFrame>
  );
}

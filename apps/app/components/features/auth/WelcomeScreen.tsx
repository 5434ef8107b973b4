import { emailSchema } from '@datacairn/core/api';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { z } from 'zod';

import { Wordmark } from '@/components/brand/Logo';
import { LanguagePill } from '@/components/features/language/LanguagePill';
import { EntryFrame } from '@/components/layout/EntryFrame';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useErrorMessage } from '@/src/hooks/use-error-message';
import { useServerConfig } from '@/src/queries/server-config';
import { useServices } from '@/src/services/app-services';
import { useSessionStore } from '@/src/stores/session.store';
import { useSignInStore } from '@/src/stores/sign-in.store';

import { GoogleButton } from './components/GoogleButton';
import { useRequestCode } from './hooks/use-request-code';

const resolver = zodResolver(z.object({ email: emailSchema }));
const CLIENT = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describe = useErrorMessage();
  const { ExtraSignIn } = useServices();
  const googleClientId = useServerConfig()?.google_client_ids[CLIENT];
  const hasExpired = useSessionStore((store) => store.expired);
  const requestCode = useRequestCode();
  const form = useForm({
    resolver,
    defaultValues: { email: useSignInStore.getState().sent?.email ?? '' },
  });

  function submit(): void {
    if (requestCode.isPending) return;
    void form.handleSubmit(({ email }) =>
      requestCode.mutate(email, { onSuccess: () => navigation.navigate('SignInCode') }),
    )();
  }

  const refusal = requestCode.error ? describe(requestCode.error) : undefined;
  return (
    <EntryFrame end={<LanguagePill />}>
      <Wordmark />
      <Text variant="display" heading={1}>
        {t('welcome.headline')}
      </Text>
      <Text variant="lead" className="text-ink-muted">
        {t('welcome.lead')}
      </Text>
      {hasExpired && <Notice tone="warning" message={t('errors.unauthorised')} />}
      <FormField
        control={form.control}
        name="email"
        className="pt-2"
        label={t('welcome.email')}
        placeholder={t('welcome.emailExample')}
        error={form.formState.errors.email ? t('errors.invalid_email') : refusal}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button
        size="large"
        label={t('welcome.sendCode')}
        trailingIcon="arrow-right"
        busy={requestCode.isPending}
        onPress={submit}
      />
      {googleClientId ? (
        <GoogleButton
          clientId={googleClientId}
          onCodeRequired={(email) => form.setValue('email', email)}
        />
      ) : null}
      {ExtraSignIn && <ExtraSignIn />}
      <Button
        variant="ghost"
        size="small"
        className="self-center"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </EntryFrame>
  );
}

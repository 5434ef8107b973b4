import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { applicationId } from 'expo-application';
import {
  exchangeCodeAsync,
  makeRedirectUri,
  Prompt,
  ResponseType,
  useAuthRequest,
} from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Platform } from 'react-native';

import { useLocale } from '@/src/i18n/use-locale';
import { useServices } from '@/src/services/app-services';
import { Failure } from '@/src/services/failure';
import { exchangeGoogleToken, GOOGLE_REDIRECT_PATH } from '@/src/services/google.service';
import { adoptSession } from '@/src/sync/session';

// Google hands a web page the ID token itself, and an installed app a code to exchange with PKCE.
const IS_INSTALLED = Platform.OS !== 'web';

interface GoogleSignIn {
  isReady: boolean;
  signIn: UseMutationResult<void, Error, void>;
}

export function useGoogleSignIn(clientId: string): GoogleSignIn {
  const { googleEndpoints } = useServices();
  const locale = useLocale();
  const [nonce, setNonce] = useState(randomUUID);
  const redirectUri = makeRedirectUri({
    path: GOOGLE_REDIRECT_PATH,
    native: `${applicationId}:/${GOOGLE_REDIRECT_PATH}`,
  });
  const [request, , prompt] = useAuthRequest(
    {
      clientId,
      redirectUri,
      scopes: ['openid', 'email'],
      prompt: Prompt.SelectAccount,
      responseType: IS_INSTALLED ? ResponseType.Code : ResponseType.IdToken,
      usePKCE: IS_INSTALLED,
      extraParams: { nonce },
    },
    googleEndpoints,
  );

  async function idTokenFrom({
    code,
    id_token,
  }: Record<string, string>): Promise<string | undefined> {
    if (!code || !request?.codeVerifier) return id_token;
    const extraParams = { code_verifier: request.codeVerifier };
    return (await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, googleEndpoints))
      .idToken;
  }

  const signIn = useMutation({
    async mutationFn() {
      const reply = await prompt();
      const isCancelled = !('params' in reply) || reply.params.error === 'access_denied';
      if (isCancelled) return;
      const idToken = reply.type === 'success' ? await idTokenFrom(reply.params) : undefined;
      if (!idToken) throw new Failure('invalid_google_token');
      await adoptSession(await exchangeGoogleToken({ id_token: idToken, nonce, locale }));
    },
    // The server accepts a nonce once.
    onSettled: () => setNonce(randomUUID()),
  });

  return { isReady: request?.extraParams.nonce === nonce, signIn };
}

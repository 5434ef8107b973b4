import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useLocale } from '@/src/i18n/use-locale';
import { authService } from '@/src/services/auth.service';
import { useSignInStore } from '@/src/stores/sign-in.store';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const locale = useLocale();
  return useMutation({
    mutationFn: (email: string) => authService.requestCode({ email, locale }),
    onSuccess: (_, email) => useSignInStore.setState({ sent: { email, sentAt: Date.now() } }),
  });
}

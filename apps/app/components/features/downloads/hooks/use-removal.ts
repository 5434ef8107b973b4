import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '@/src/hooks/use-error-message';
import { showToast } from '@/src/stores/toast.store';

/** Removes downloads and says how that went. */
export function useRemoval<Target = void>(
  remove: (target: Target) => Promise<void>,
): UseMutationResult<void, Error, Target> {
  const { t } = useTranslation();
  const describe = useErrorMessage();
  return useMutation({
    mutationFn: remove,
    onSuccess: () => showToast(t('storage.freed')),
    onError: (error) => showToast(describe(error), 'danger'),
  });
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { failureCode } from '@/src/services/failure';
import { showToast } from '@/src/stores/toast.store';

/** Removes downloads and says how that went. */
export function useRemoval<Target = void>(
  remove: (target: Target) => Promise<void>,
): UseMutationResult<void, Error, Target> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: remove,
    onSuccess: () => showToast(t('storage.freed')),
    onError: (error) => showToast(t(`errors.${failureCode(error)}`), 'danger'),
  });
}

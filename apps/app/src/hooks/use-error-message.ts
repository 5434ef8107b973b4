import { useTranslation } from 'react-i18next';

import { failureCode } from '@/src/services/failure';

/** Puts whatever a call rejected with into a sentence for the learner. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => t(`errors.${failureCode(error)}`);
}

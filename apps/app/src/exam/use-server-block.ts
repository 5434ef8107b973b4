import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { queryClient } from '@/src/queries/client';
import { entitlementQuery } from '@/src/queries/entitlement';
import { examQuery } from '@/src/queries/exam';
import { failureCode, ignoreFailure } from '@/src/services/failure';
import { useOnline } from '@/src/stores/connection.store';
import { useExamStore } from '@/src/stores/exam.store';

const REREAD_EVERY_MS = 2500;

async function rereadState(courseId: string): Promise<void> {
  await queryClient.fetchQuery({ ...entitlementQuery, staleTime: 0 });
  await queryClient.fetchQuery({ ...examQuery(courseId), staleTime: 0 }).catch((error: unknown) => {
    // That the course is locked or gone is an answer too.
    if (!['pro_required', 'not_found'].includes(failureCode(error))) throw error;
  });
  useExamStore.setState({ failedCall: null });
}

/** Why the exam and checkout buttons are disabled, if they are. */
export function useServerBlock(): string | undefined {
  const { t } = useTranslation();
  const online = useOnline();
  const failedCall = useExamStore((store) => store.failedCall);
  const courseId = failedCall?.courseId;

  useEffect(() => {
    if (courseId === undefined || !online) return;
    const timer = setInterval(
      () => void rereadState(courseId).catch(ignoreFailure),
      REREAD_EVERY_MS,
    );
    return () => clearInterval(timer);
  }, [courseId, online]);

  if (!online) return t('common.needsConnection');
  return failedCall
    ? t('common.rechecking', { reason: t(`errors.${failedCall.code}`) })
    : undefined;
}

import { queryClient } from '@/src/queries/client';
import { useSessionStore } from '@/src/stores/session.store';

import { AnonymousError, type CrashReporter } from './crash-report';
import { failureCode } from './failure';

/** Reports handled errors that point to a fault of ours, under the learner's id. Returns how to stop. */
export function watchHandledErrors(reporter: CrashReporter): () => void {
  function reportFault(error: unknown): void {
    if (['unexpected', 'bad_reply'].includes(failureCode(error)))
      reporter.report(new AnonymousError(error));
  }
  const stops = [
    useSessionStore.subscribe(({ session }) => reporter.identify(session?.profile.id)),
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'error')
        reportFault(event.action.error);
    }),
    queryClient.getMutationCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'error')
        reportFault(event.action.error);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

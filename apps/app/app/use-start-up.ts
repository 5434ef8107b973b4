import { useEffect, useState } from 'react';

import { watchExamAnswers } from '@/src/exam/unsent-answers';
import { startDataLayer } from '@/src/offline/data-layer';
import type { AppServices } from '@/src/services/app-services';
import { watchHandledErrors } from '@/src/services/crash-watch';
import { usePreferences } from '@/src/stores/preferences.store';
import { useSessionStore } from '@/src/stores/session.store';
import { useSignInStore } from '@/src/stores/sign-in.store';
import { fonts } from '@/src/theme/fonts';

/** Starts the background work. True once all that the first screen needs is read from the device. */
export function useStartUp({ serverUrl, billing, crashReporter }: AppServices): boolean {
  const [isRead, setIsRead] = useState(false);

  useEffect(() => crashReporter && watchHandledErrors(crashReporter), [crashReporter]);
  useEffect(() => watchExamAnswers(), []);
  useEffect(() => startDataLayer({ apiUrl: `${serverUrl}/api`, billing }), [serverUrl, billing]);
  useEffect(() => {
    const stores = [usePreferences, useSignInStore].map(async (store) => store.persist.rehydrate());
    void Promise.allSettled([fonts.load(), ...stores]).then(() => setIsRead(true));
  }, []);

  return useSessionStore((store) => store.restored) && isRead;
}

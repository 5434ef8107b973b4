import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import { AnonymousError, type CrashReporter } from './crash-report';

function silently(call: () => unknown): void {
  Promise.resolve()
    .then(call)
    .catch(() => undefined);
}

/** Gives no reporter in a build made without Firebase's configuration files. */
export function connectCrashlytics(): CrashReporter | undefined {
  if (getApps().length === 0) return undefined;
  const crashlytics = getCrashlytics();
  // Crashlytics has put in a handler of its own by now, which would send the message too.
  const sendAndCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => sendAndCrash(new AnonymousError(error), isFatal));
  return {
    identify: (userId) => silently(() => setUserId(crashlytics, userId ?? '')),
    report: (error) => silently(() => recordError(crashlytics, error, error.name)),
  };
}

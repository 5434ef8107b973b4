import type { CrashReporter } from './crash-report';

/** Crashlytics has no web client. */
export function connectCrashlytics(): CrashReporter | undefined {
  return undefined;
}

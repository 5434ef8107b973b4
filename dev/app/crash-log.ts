import type { CrashReporter } from '@/src/services/crash-report';

let reportingUserId: string | undefined;

/** Prints what Crashlytics would be sent. */
export const crashLog: CrashReporter = {
  identify(userId) {
    reportingUserId = userId;
  },
  report: ({ name, stack }) =>
    console.info('Crash report', { userId: reportingUserId, name, stack }),
};

import { formatRemark, type Level, type Report } from './report';

/** A mistake in how a command was called, to be shown without a stack trace. */
export class UsageError extends Error {}

function isUsageError(error: unknown): error is Error {
  if (error instanceof UsageError) return true;
  return (
    error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS')
  );
}

/** Runs a command that tells whether it succeeded, and sets the exit code. */
export async function runCommand(usage: string, main: () => Promise<boolean>): Promise<void> {
  try {
    process.exitCode = (await main()) ? 0 : 1;
  } catch (error) {
    if (!isUsageError(error)) throw error;
    console.error(`${error.message}\n\n${usage}`);
    process.exitCode = 2;
  }
}

/** Prints the remarks of these levels, and tells whether the report is free of faults. */
export function printReport(report: Report, levels: Level[] = ['notice', 'fault']): boolean {
  for (const remark of levels.flatMap((level) => report.list(level)))
    console.log(formatRemark(remark));
  return report.list('fault').length === 0;
}

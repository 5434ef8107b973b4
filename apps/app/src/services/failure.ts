import type { ApiErrorBody, ErrorCode } from '@datacairn/core/api';

export type FailureCode =
  | ErrorCode
  /** No network, or something else answered in our server's place, such as a Wi-Fi login page. */
  | 'unreachable'
  | 'timeout'
  | 'cancelled'
  | 'bad_reply'
  | 'storage_full'
  | 'unexpected';

/** Why a request, a download or a save did not go through. Screens translate it by `code`. */
export class Failure extends Error {
  override readonly name = 'Failure';

  constructor(
    readonly code: FailureCode,
    readonly reply?: ApiErrorBody,
  ) {
    super(code);
  }
}

export function failureCode(error: unknown): FailureCode {
  return error instanceof Failure ? error.code : 'unexpected';
}

export function needsConnection(error: unknown): boolean {
  const code = failureCode(error);
  return code === 'unreachable' || code === 'timeout';
}

/** Ends background work that will be tried again anyway. A fault in our own code still surfaces. */
export function ignoreFailure(error: unknown): void {
  if (!(error instanceof Failure)) throw error;
}

/**
 * - `unreachable`: no answer, a 408 or a 5xx. The server may or may not have acted.
 * - `temporary`: a 429, or tokens that can't be read. The same request may work later.
 * - `refused`: the server said no, and will again.
 * - `unauthorized`: the token or the password was not accepted.
 * - `signed_out`, `account_deleted`: this phone's sign-in is over.
 */
export type ApiFailure =
  'unreachable' | 'temporary' | 'refused' | 'unauthorized' | 'signed_out' | 'account_deleted';

interface Details {
  /** The input at fault. */
  field?: string;
  cause?: unknown;
}

/** Its message can be shown to the user. */
export class ApiError extends Error {
  readonly failure: ApiFailure;
  readonly field: string | undefined;

  constructor(failure: ApiFailure, message: string, { field, cause }: Details = {}) {
    super(message, { cause });
    this.failure = failure;
    this.field = field;
  }
}

export function unreachableError(cause?: unknown): ApiError {
  return new ApiError('unreachable', "Can't reach the server, try again", { cause });
}

export function signedOutError(): ApiError {
  return new ApiError('signed_out', 'You’ve been signed out. Sign in again to carry on.');
}

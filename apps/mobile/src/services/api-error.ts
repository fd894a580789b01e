export const UNREACHABLE_MESSAGE = "Can't reach the server, try again";

/**
 * - `temporary`: no answer, or one that asks for patience. The same request may work later.
 * - `refused`: the server said no, and will again.
 * - `unauthorized`: the token or the password was not accepted.
 * - `signed_out`, `account_deleted`: this phone's sign-in is over.
 */
export type ApiFailure =
  'temporary' | 'refused' | 'unauthorized' | 'signed_out' | 'account_deleted';

interface Details {
  /** The input at fault. */
  field?: string;
  cause?: unknown;
}

/** Its message is fit for the screen. */
export class ApiError extends Error {
  readonly failure: ApiFailure;
  readonly field: string | undefined;

  constructor(failure: ApiFailure, message: string, { field, cause }: Details = {}) {
    super(message, { cause });
    this.failure = failure;
    this.field = field;
  }
}

export function signedOutError(): ApiError {
  return new ApiError('signed_out', 'You’ve been signed out. Sign in again to carry on.');
}

export const UNREACHABLE_MESSAGE = "Can't reach the server, try again";

/**
 * - `temporary`: no answer, or one that asks for patience. The same request may work later.
 * - `refused`: the server said no, and will again.
 * - `signed_out`, `account_deleted`: this phone's sign-in is over.
 */
export type ApiFailure = 'temporary' | 'refused' | 'signed_out' | 'account_deleted';

interface Details {
  status?: number;
  /** The input at fault. */
  field?: string;
  cause?: unknown;
}

/** Its message is fit for the screen. */
export class ApiError extends Error {
  readonly failure: ApiFailure;
  readonly status: number | undefined;
  readonly field: string | undefined;

  constructor(failure: ApiFailure, message: string, { status, field, cause }: Details = {}) {
    super(message, { cause });
    this.failure = failure;
    this.status = status;
    this.field = field;
  }
}

export function signedOutError(): ApiError {
  return new ApiError('signed_out', 'You’ve been signed out. Sign in again to carry on.');
}

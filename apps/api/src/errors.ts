/** A refusal. Its message is fit for the screen, and `field` names the input at fault. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly field: string | undefined;

  constructor(status: number, code: string, message: string, field?: string) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
  }
}

export class TooManyTries extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(retryAfterSeconds: number) {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    const wait = minutes === 1 ? '1 minute' : `${minutes} minutes`;
    super(429, 'too_many_tries', `Too many tries. Try again in ${wait}.`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Something that the operator must put right. Its message says how, a sentence a line. */
export class SetupError extends Error {}

export function notFound(message = 'That was not found.'): ApiError {
  return new ApiError(404, 'not_found', message);
}

export function accountDeleted(): ApiError {
  return new ApiError(410, 'account_deleted', 'This account has been deleted.');
}

export function signedOut(): ApiError {
  return new ApiError(401, 'signed_out', 'You have been signed out. Sign in again.');
}

export function wrongCredentials(): ApiError {
  return new ApiError(401, 'wrong_credentials', 'That email and password don’t match.');
}

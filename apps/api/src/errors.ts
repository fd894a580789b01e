import { formatDistanceStrict } from 'date-fns';

/** An expected error. Its message can be shown to the user, and `field` names the input at fault. */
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
    const wait = formatDistanceStrict(retryAfterSeconds * 1000, 0, { roundingMethod: 'ceil' });
    super(429, 'too_many_tries', `Too many tries. Try again in ${wait}.`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** A problem that the operator must fix. Its message says how, with one sentence on each line. */
export class SetupError extends Error {}

export function invalidInput(message: string, field?: string): ApiError {
  return new ApiError(400, 'invalid_input', message, field);
}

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

export function codeNotValid(code: 'reset_code_not_valid' | 'email_code_not_valid'): ApiError {
  const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
  return new ApiError(400, code, message, 'code');
}

export function databaseUnavailable(): ApiError {
  const message = 'The server can’t reach its database just now. Try again in a moment.';
  return new ApiError(503, 'database_unavailable', message);
}

/** For records in a later format. It is temporary, so a phone keeps them and tries again. */
export function serverOutdated(): ApiError {
  const message = 'The server needs an update before it can read these records. Try again later.';
  return new ApiError(503, 'server_outdated', message);
}

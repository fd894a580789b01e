import type { ApiErrorBody } from '@smidgen/core';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../db/errors';
import { ApiError, databaseUnavailable, TooManyTries } from '../errors';
import { describeError, type Logger } from '../logger';

/** How Express and its body parser mark a request that they could not read. */
const unreadableRequestSchema = z.object({
  status: z.int().min(400).max(499),
  type: z.string().optional(),
});

/** Null for an error that nobody expected. */
function refusalOf(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;

  const unreadable = unreadableRequestSchema.safeParse(error).data;
  if (!unreadable) return null;
  if (unreadable.type === 'entity.too.large') {
    return new ApiError(413, 'too_large', 'A request can be at most 1 MB.');
  }
  if (unreadable.type === 'entity.parse.failed') {
    return new ApiError(400, 'malformed_json', 'The request’s body is not valid JSON.');
  }
  return new ApiError(unreadable.status, 'bad_request', 'The request could not be read.');
}

function failureOf(error: unknown): ApiError {
  if (isDatabaseUnavailable(error)) return databaseUnavailable();
  const message = 'Something went wrong on our side. Try again in a moment.';
  return new ApiError(500, 'server_error', message);
}

export function errorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    const refusal = refusalOf(error);
    if (!refusal) logger.error(describeError(error), 'request failed');

    if (response.headersSent) {
      // Express cuts the connection and prints what it is handed, so the real error stays here.
      next(new Error('The answer was cut short.'));
      return;
    }
    if (refusal instanceof TooManyTries) {
      response.set('Retry-After', String(refusal.retryAfterSeconds));
    }
    const { status, code, message, field } = refusal ?? failureOf(error);
    response.status(status).json({ code, message, field } satisfies ApiErrorBody);
  };
}

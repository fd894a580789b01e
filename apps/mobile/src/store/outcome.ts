import { refuse, type Refusal } from '@smidgen/core';
import { ZodError } from 'zod';
import { ApiError } from '../services/api/error';
import type { ErrorReporter } from '../services/error-reporter';
import { WriteError } from '../storage/versioned-storage';

/** How an action ended. Actions never reject. */
export type Outcome<Result = object> = ({ ok: true } & Result) | Refusal;

export const DONE: Outcome = { ok: true };

export function refusalOf(error: unknown): Refusal {
  if (error instanceof ApiError) return refuse(error.message, error.field);
  if (error instanceof WriteError) return refuse(error.message);
  return refuse('Something went wrong on this phone. Try again.');
}

/** Turns an action's error into a refusal, and reports it if it was unexpected. */
export function handleActionError(errors: ErrorReporter, error: unknown): Refusal {
  if (error instanceof ApiError) {
    // Being offline or refused is routine. An answer of the wrong shape is not.
    if (error.cause instanceof ZodError) errors.report('action', error.cause);
  } else if (!(error instanceof WriteError)) {
    // Storage has already reported its own failures.
    errors.report('action', error);
  }
  return refusalOf(error);
}

export function outcomeOf(errors: ErrorReporter, work: Promise<unknown>): Promise<Outcome> {
  return work.then(
    () => DONE,
    (error) => handleActionError(errors, error),
  );
}

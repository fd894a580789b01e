import { refuse, type Refusal } from '@smidgen/core';
import { ApiError } from '../services/api-error';

/** How an action ended. Actions never reject. */
export type Outcome<Result = object> = ({ ok: true } & Result) | Refusal;

export const DONE: Outcome = { ok: true };

const NOT_SAVED_MESSAGE =
  'Couldn’t save on this phone. Its storage may be full: free some space, then try again.';

export function refusalOf(error: unknown): Refusal {
  return error instanceof ApiError ? refuse(error.message, error.field) : refuse(NOT_SAVED_MESSAGE);
}

export function outcomeOf(work: Promise<unknown>): Promise<Outcome> {
  return work.then(() => DONE, refusalOf);
}

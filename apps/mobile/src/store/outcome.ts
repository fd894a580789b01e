import { refuse, type Refusal } from '@smidgen/core';
import { ApiError } from '../services/api-error';
import { WriteError } from './disk/disk';

/** How an action ended. Actions never reject. */
export type Outcome<Result = object> = ({ ok: true } & Result) | Refusal;

export const DONE: Outcome = { ok: true };

export function refusalOf(error: unknown): Refusal {
  if (error instanceof ApiError) return refuse(error.message, error.field);
  if (error instanceof WriteError) return refuse(error.message);
  return refuse('Something went wrong on this phone. Try again.');
}

export function outcomeOf(work: Promise<unknown>): Promise<Outcome> {
  return work.then(() => DONE, refusalOf);
}

import { STALE_SAVE } from '@smidgen/core';
import { z } from 'zod';
import { ApiError, notFound } from '../errors';

/** An id that cannot exist answers like one that does not. */
export function idInPath(text: string): string {
  const id = z.uuid().safeParse(text).data;
  if (!id) throw notFound();
  return id;
}

export function staleSave(subject: string): ApiError {
  const message = `Someone else changed ${subject} after you opened it, so your change was not saved. Check what it says now, then try again.`;
  return new ApiError(409, STALE_SAVE, message);
}

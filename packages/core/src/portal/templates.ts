import { z } from 'zod';
import { wholeNumber, type Instant } from '../model';

export const TEMPLATES_PER_KIND = 100;

/** The error code for a save that would overwrite someone else's newer one. */
export const STALE_SAVE = 'stale_save';

export function staleSaveMessage(subject: string): string {
  return `Someone else changed ${subject} after you opened it, so your change was not saved. Check what it says now, then try again.`;
}

/** `version` is the one that the staff member began to edit. */
export const versionedSchema = z.object({ version: wholeNumber(1, 1_000_000_000) });

/** A protocol or action plan that the clinic keeps for reuse. A patient gets a copy of it. */
export interface Template<Content> {
  id: string;
  version: number;
  updatedAt: Instant;
  content: Content;
}

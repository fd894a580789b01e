import { z } from 'zod';
import { wholeNumber, type Instant } from '../model';

export const TEMPLATES_PER_KIND = 100;

/** The code of the 409 that answers a save over someone else's newer one. */
export const STALE_SAVE = 'stale_save';

/** `version` is the one that the staff member began to edit. */
export const versionedSchema = z.object({ version: wholeNumber(1, 1_000_000_000) });

/** A protocol or action plan that the clinic keeps for reuse. A patient gets a copy of it. */
export interface Template<Content> {
  id: string;
  version: number;
  updatedAt: Instant;
  content: Content;
}

import { z } from 'zod';
import { actionPlanSchema, protocolSchema, wholeNumber, type Instant } from '../model';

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

export const newProtocolTemplateSchema = z.object({ content: protocolSchema });
export const newActionPlanTemplateSchema = z.object({ content: actionPlanSchema });

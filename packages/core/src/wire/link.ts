import { z } from 'zod';
import { asciiDigits } from '../amounts';
import { clinicContactSchema, clinicPlanSchema, patientSchema } from '../model';
import { recordListSchema } from './sync';

export const LINK_CODE_LENGTH = 8;
/** Without the look-alikes 0 and O; 1, I and L; 2 and Z; 5 and S; 8 and B; U and V. */
export const LINK_CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';
export const LINK_CODE_NOT_VALID = 'Code not valid — ask your clinic for a new one.';

const CODE_MESSAGE = `Enter the ${LINK_CODE_LENGTH} letters and digits from your clinic.`;

export const linkCodeSchema = z
  .string(CODE_MESSAGE)
  .normalize('NFKC')
  .overwrite(asciiDigits)
  .overwrite((code) => code.replace(/[\s\-‐‑–—]/g, '').toUpperCase())
  .regex(/^[A-Z0-9]{8}$/, CODE_MESSAGE);

export const linkPreviewRequestSchema = z.object({ code: linkCodeSchema });

export const linkPreviewSchema = z.object({
  clinicName: clinicContactSchema.shape.name,
  /** Dosing will be paused until a first dose at the clinic. */
  startsPaused: z.boolean().default(false),
});
export type LinkPreview = z.infer<typeof linkPreviewSchema>;

/** Each is the user's yes to a question that a refusal asked. That refusal's `field` names it. */
export const linkAnswersSchema = z.object({
  confirmedName: z.boolean().optional(),
  confirmedSecondLink: z.boolean().optional(),
});
export type LinkAnswers = z.infer<typeof linkAnswersSchema>;

/** The patient travels with the code, so that a new one is added and linked in one step. */
export const redeemRequestSchema = linkAnswersSchema.extend({
  code: linkCodeSchema,
  patient: patientSchema,
});
export type RedeemRequest = z.infer<typeof redeemRequestSchema>;

/** `records` holds the patient, the clinic's plan, the link’s log entry and any pause. */
export const redeemedSchema = linkPreviewSchema
  .pick({ clinicName: true })
  .extend(recordListSchema.shape);
export type Redeemed = z.infer<typeof redeemedSchema>;

/** The link that the user saw, so that a late or stale request cannot end a newer one. */
export const unlinkRequestSchema = clinicPlanSchema.pick({ linkId: true });

/** `records` holds the ended plan, its log entry and the medicines handed over to the family. */
export const unlinkedSchema = recordListSchema;
export type Unlinked = z.infer<typeof unlinkedSchema>;

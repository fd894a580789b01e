import { z } from 'zod';
import {
  LIMITS,
  actionPlanSchema,
  idSchema,
  optionalText,
  patientSchema,
  protocolSchema,
  type Day,
  type Instant,
  type StepCopy,
} from '../model';
import { medicationListProblem } from '../reaction';
import { instantOf } from '../time';
import { PHONE_MESSAGE, phoneSchema } from './clinic';
import { clinicMedicationsSchema } from './linked-patient';

export const LINK_CODE_DAYS = 7;
export const OPEN_CODES_PER_CLINIC = 1000;

/** The error code for a link code whose patient already has a link, until that is confirmed. */
export const LINKED_ELSEWHERE = 'linked_elsewhere';

/** It carries the protocol itself, so the patient gets exactly what the staff member saw. */
export const startingPlanSchema = z.object({
  protocol: protocolSchema,
  stepId: idSchema,
  /** Null gives the standard action plan. */
  actionPlan: actionPlanSchema.nullable(),
  medications: clinicMedicationsSchema,
  /** For a patient whose first dose is still to be given at the clinic. */
  startsPaused: z.boolean().default(false),
});
export type StartingPlan = z.infer<typeof startingPlanSchema>;

/** The clinic's own details of a patient. Each can be empty, and none reaches a phone. */
export const patientContactSchema = z.object({
  chartNumber: optionalText(LIMITS.nameCharacters).default(''),
  parentName: optionalText(LIMITS.nameCharacters).default(''),
  parentPhone: z
    .string()
    .trim()
    .pipe(z.union([phoneSchema, z.literal('')], PHONE_MESSAGE))
    .default(''),
});
export type PatientContact = z.infer<typeof patientContactSchema>;

export const newLinkCodeSchema = z
  .object({
    patientName: patientSchema.shape.name,
    birthDate: patientSchema.shape.birthDate,
    ...patientContactSchema.shape,
    ...startingPlanSchema.shape,
    confirmedSecondLink: z.boolean().optional(),
  })
  .refine(({ protocol, stepId }) => protocol.steps.some((step) => step.id === stepId), {
    path: ['stepId'],
    error: 'Choose a starting step from this protocol.',
  })
  .superRefine(({ medications }, context) => {
    const message = medicationListProblem(medications);
    if (message) context.addIssue({ code: 'custom', path: ['medications'], message });
  });
export type NewLinkCode = z.infer<typeof newLinkCodeSchema>;

export type LinkCodeState = 'valid' | 'used' | 'unlinked' | 'expired' | 'revoked';

export interface LinkCodeTimes {
  expiresAt: Instant;
  revokedAt: Instant | null;
  usedAt: Instant | null;
  unlinkedAt: Instant | null;
}

export function linkCodeState(code: LinkCodeTimes, now: Date): LinkCodeState {
  if (code.unlinkedAt) return 'unlinked';
  if (code.usedAt) return 'used';
  if (code.revokedAt) return 'revoked';
  return instantOf(now) < code.expiresAt ? 'valid' : 'expired';
}

export interface IssuedLinkCode extends PatientContact {
  id: string;
  code: string;
  state: LinkCodeState;
  patientName: string;
  birthDate: Day;
  protocolName: string;
  step: StepCopy;
  startsPaused: boolean;
  createdAt: Instant;
  expiresAt: Instant;
  /** The patient who used it, while they are linked. */
  linkId: string | null;
}

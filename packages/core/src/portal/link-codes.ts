import { z } from 'zod';
import {
  actionPlanSchema,
  idSchema,
  patientSchema,
  protocolSchema,
  type Day,
  type Instant,
  type StepCopy,
} from '../model';
import { instantOf } from '../time';
import { clinicMedicationsSchema } from './linked-patient';

export const LINK_CODE_DAYS = 7;

/** It carries the protocol itself, so the patient gets exactly what the staff member saw. */
export const newLinkCodeSchema = z
  .object({
    patientName: patientSchema.shape.name,
    birthDate: patientSchema.shape.birthDate,
    protocol: protocolSchema,
    stepId: idSchema,
    /** Null gives the standard action plan. */
    actionPlan: actionPlanSchema.nullable(),
    medications: clinicMedicationsSchema,
  })
  .refine(({ protocol, stepId }) => protocol.steps.some((step) => step.id === stepId), {
    path: ['stepId'],
    error: 'Choose a starting step from this protocol.',
  });
export type NewLinkCode = z.infer<typeof newLinkCodeSchema>;

export type LinkCodeState = 'valid' | 'used' | 'expired' | 'revoked';

export function linkCodeState(
  code: { usedAt: Instant | null; revokedAt: Instant | null; expiresAt: Instant },
  now: Date,
): LinkCodeState {
  if (code.usedAt) return 'used';
  if (code.revokedAt) return 'revoked';
  return instantOf(now) < code.expiresAt ? 'valid' : 'expired';
}

export interface IssuedLinkCode {
  id: string;
  code: string;
  state: LinkCodeState;
  patientName: string;
  birthDate: Day;
  protocolName: string;
  step: StepCopy;
  createdAt: Instant;
  expiresAt: Instant;
  /** The patient who used it, while they are linked. */
  linkId: string | null;
}

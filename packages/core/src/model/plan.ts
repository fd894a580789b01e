import { z } from 'zod';
import { actionPlanSchema } from './action-plan';
import { daySchema, idSchema, instantSchema } from './fields';
import { LIMITS } from './limits';
import { medicationSchema } from './medication';
import { protocolSchema } from './protocol';

/**
 * Where a patient stands on the standard protocol. It is a record of its own, so that renaming
 * the patient on one phone cannot undo a change of step made on another.
 */
export const standardPlanSchema = z.object({
  patientId: z.uuid(),
  stepId: idSchema,
  stepSince: daySchema,
  /** When the family picked the step. Null once an up-dose or a step down has moved it. */
  pickedAt: instantSchema.nullable(),
  /** The ended clinic link that this choice follows. A later link makes the choice void. */
  followsLinkId: z.uuid().nullable(),
});
export type StandardPlan = z.infer<typeof standardPlanSchema>;

export const clinicContactSchema = z.object({ id: z.uuid(), name: z.string(), phone: z.string() });
export type ClinicContact = z.infer<typeof clinicContactSchema>;

/** All that a clinic sets for one patient. It travels whole, so a phone never holds half a plan. */
export const clinicPlanSchema = z.object({
  patientId: z.uuid(),
  linkId: z.uuid(),
  clinic: clinicContactSchema,
  linkedAt: instantSchema,
  unlinkedAt: instantSchema.nullable(),
  /** Starts at 1 and rises with each change that the clinic saves. */
  version: z.int().positive(),
  protocol: protocolSchema,
  stepId: idSchema,
  stepSince: daySchema,
  /** By food id: when the clinic added it. Its days with no dose count from then. */
  foodAddedOn: z.record(idSchema, daySchema).default({}),
  /** Each `holdAfterDays` that the clinic replaced, oldest first. Past days are judged by these. */
  earlierHoldLimits: z
    .array(z.object({ days: z.int().positive(), until: instantSchema }))
    .default([]),
  /** When the clinic last changed the restart rules. A phone may have dosed since without them. */
  restartRulesChangedAt: instantSchema.nullable().default(null),
  /** Null until the clinic gives one: the standard action plan applies meanwhile. */
  actionPlan: actionPlanSchema.nullable(),
  medications: z.array(medicationSchema).max(LIMITS.medicationsPerPatient),
});
export type ClinicPlan = z.infer<typeof clinicPlanSchema>;

/** The clinic's plan while the link lasts. An ended one stays in the chart. */
export function linkedPlan({ clinicPlan }: { clinicPlan: ClinicPlan | null }): ClinicPlan | null {
  return clinicPlan?.unlinkedAt === null ? clinicPlan : null;
}

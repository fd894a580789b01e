import { z } from 'zod';
import {
  LIMITS,
  actionPlanSchema,
  amountMgSchema,
  idSchema,
  medicationSchema,
  noteSchema,
  protocolSchema,
  type ClinicPlan,
  type Instant,
} from '../model';
import type { PatientRow } from './patient-list';
import { versionedSchema } from './templates';

export interface LinkedPatient extends PatientRow {
  weightKg: number | null;
  plan: ClinicPlan;
  lastSyncAt: Instant | null;
  phoneHasCurrentPlan: boolean;
  /** The step's first day is day 1. */
  dayOnStep: number;
  /** Since the first dose: "60 of 63 days dosed". */
  adherence: { dosedDays: number; totalDays: number };
  hold: { label: string; holdKeys: string[] } | null;
  pause: { since: Instant; note: string } | null;
}

export const clinicMedicationsSchema = z
  .array(medicationSchema)
  .max(LIMITS.medicationsPerPatient, `List at most ${LIMITS.medicationsPerPatient} medications.`)
  .refine(
    (medications) => new Set(medications.map(({ id }) => id)).size === medications.length,
    'Two medications have the same id.',
  );

export const savePatientProtocolSchema = versionedSchema.extend({ protocol: protocolSchema });

/** Null returns the patient to the standard action plan. */
export const savePatientActionPlanSchema = versionedSchema.extend({
  actionPlan: actionPlanSchema.nullable(),
});

export const savePatientMedicationsSchema = versionedSchema.extend({
  medications: clinicMedicationsSchema,
});

/** The note goes into the log, where the family reads it. */
export const clinicNoteSchema = z.object({ note: noteSchema.default('') });

/** `fromMg` and `toMg` are the doses that the staff member confirmed. */
export const changeStepSchema = versionedSchema.extend({
  ...clinicNoteSchema.shape,
  stepId: idSchema,
  fromMg: amountMgSchema,
  toMg: amountMgSchema,
});
export type ClinicStepChange = z.infer<typeof changeStepSchema>;

/** `holdKeys` are those of the hold that was on screen. A hold for days with no dose has none. */
export const releaseHoldSchema = clinicNoteSchema.extend({
  holdKeys: z.array(z.string().max(100), 'Say which hold to release.').max(1000),
});
export type HoldRelease = z.infer<typeof releaseHoldSchema>;

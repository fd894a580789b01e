import { z } from 'zod';
import {
  LIMITS,
  actionPlanSchema,
  hasDistinctIds,
  medicationSchema,
  protocolSchema,
  type ClinicPlan,
  type EntryOf,
  type Instant,
} from '../model';
import type { ClinicChart } from './linked-chart';
import type { ReadablePatientRow } from './patient-list';
import type { StepReadiness } from './readiness';
import type { FollowUp } from './staff-notes';
import { versionedSchema } from './templates';

export interface FamilyPhone {
  /** Empty until its user has said who they are. */
  name: string;
  lastSyncAt: Instant | null;
  hasCurrentPlan: boolean;
}

export interface LinkedPatient extends ReadablePatientRow {
  parentName: string;
  parentPhone: string;
  /** The colours of the patient's initial, as on the family's phones. */
  color: Record<'light' | 'dark', { text: string; fill: string }>;
  weightKg: number | null;
  plan: ClinicPlan;
  /** With the recent entries, so that the portal can run the rules on an order before saving it. */
  chart: ClinicChart;
  lastSyncAt: Instant | null;
  /** The signed-in phones that are still in use. */
  phones: FamilyPhone[];
  /** There is such a phone, and every one has it. */
  phoneHasCurrentPlan: boolean;
  /** The step's first day is day 1. */
  dayOnStep: number;
  readiness: StepReadiness;
  /** Over the whole log: "60 of 63 days dosed". */
  adherence: { dosedDays: number; totalDays: number };
  hold: { label: string; holdKeys: string[] } | null;
  pause: EntryOf<'pause'> | null;
  followUps: FollowUp[];
}

export const clinicMedicationsSchema = z
  .array(medicationSchema)
  .max(LIMITS.medicationsPerPatient, `List at most ${LIMITS.medicationsPerPatient} medications.`)
  .refine(hasDistinctIds, 'Two medications have the same id.');

export const savePatientProtocolSchema = versionedSchema.extend({ protocol: protocolSchema });

/** Null returns the patient to the standard action plan. */
export const savePatientActionPlanSchema = versionedSchema.extend({
  actionPlan: actionPlanSchema.nullable(),
});

export const savePatientMedicationsSchema = versionedSchema.extend({
  medications: clinicMedicationsSchema,
});

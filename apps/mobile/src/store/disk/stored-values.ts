import {
  instantSchema,
  openReactionSchema,
  safetyCheckSchema,
  seenPlanSchema,
} from '@smidgen/core';
import { z } from 'zod';

/** They belong to the phone, whoever is signed in. */
export const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  /** Null until the user sets one: the phone's region decides meanwhile. */
  emergencyNumber: z.string().nullable(),
  disclaimerAcceptedAt: instantSchema.nullable(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  emergencyNumber: null,
  disclaimerAcceptedAt: null,
};

/** What this phone keeps about a patient and never syncs. */
export const patientLocalSchema = z.object({
  openReaction: openReactionSchema.nullable(),
  safetyCheck: safetyCheckSchema.nullable(),
  seenPlan: seenPlanSchema.nullable(),
});
export type PatientLocal = z.infer<typeof patientLocalSchema>;

export const EMPTY_PATIENT_LOCAL: PatientLocal = {
  openReaction: null,
  safetyCheck: null,
  seenPlan: null,
};

export const pullProgressSchema = z.object({
  cursor: z.string().nullable(),
  /** When a pull last reached its final page. */
  completedAt: instantSchema.nullable(),
  /** Patients of whom only a part has come. They stay hidden, so that no rule reads half a log. */
  arrivingPatientIds: z.array(z.string()),
  /** The unreadable keys for which the pull has already begun again. */
  refetchedKeys: z.array(z.string()),
});
export type PullProgress = z.infer<typeof pullProgressSchema>;

export const NOTHING_PULLED: PullProgress = {
  cursor: null,
  completedAt: null,
  arrivingPatientIds: [],
  refetchedKeys: [],
};

/** By patient id: whether the server has yet to hear of the deletion. */
export const deletionsSchema = z.record(z.string(), z.enum(['pending', 'synced']));
export type Deletions = z.infer<typeof deletionsSchema>;

import {
  RESTORE_CHANGES,
  clinicOrdersSchema,
  daySchema,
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
  /** The draft of the guide that has no patient. It is kept only until that guide is left. */
  standardReaction: openReactionSchema.nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  emergencyNumber: null,
  disclaimerAcceptedAt: null,
  standardReaction: null,
};

/** What this phone keeps about a patient and never syncs. */
export const patientLocalSchema = z.object({
  openReaction: openReactionSchema.nullable(),
  safetyCheck: safetyCheckSchema.nullable(),
  seenPlan: seenPlanSchema.nullable(),
  /** The entries whose note from the clinic has been acknowledged. */
  readNoteIds: z.array(z.string()).default([]),
  /** The last day for which someone said that the clinic gave no dose. */
  noOfficeDoseOn: daySchema.nullable().default(null),
});
export type PatientLocal = z.infer<typeof patientLocalSchema>;

export const EMPTY_PATIENT_LOCAL: PatientLocal = {
  openReaction: null,
  safetyCheck: null,
  seenPlan: null,
  readNoteIds: [],
  noOfficeDoseOn: null,
};

export const pullProgressSchema = z.object({
  cursor: z.string().nullable(),
  /** When a pull last reached its final page. */
  completedAt: instantSchema.nullable(),
  /** Partly downloaded patients. They stay hidden, so that no rule reads half a log. */
  arrivingPatientIds: z.array(z.string()),
  /** The unreadable keys for which the pull has already been restarted. */
  refetchedKeys: z.array(z.string()),
  /** The server sent a later format, or a record that this version can't read. */
  needsUpdate: z.boolean().default(false),
  /**
   * The first page that was not read in full, if any. Release 1.0 dropped unknown fields without
   * noting it, so the default reads every page once more.
   */
  rereadFrom: z.object({ cursor: z.string().nullable() }).nullable().default({ cursor: null }),
  /** These three are what the last page said. */
  serverTime: instantSchema.nullable().default(null),
  phoneName: z.string().default(''),
  hasOtherPhones: z.boolean().default(false),
  /** By patient id, from when the server restarts the pull until that pull ends. */
  ordersBeforeRestore: z.record(z.string(), clinicOrdersSchema).nullable().default(null),
  /** By patient id, until the family has contacted the clinic. */
  restoreChanges: z.record(z.string(), z.array(z.enum(RESTORE_CHANGES))).default({}),
  /** By patient id: when the family last said that it had contacted the clinic. */
  restoreHoldEnds: z.record(z.string(), instantSchema).default({}),
  /** By patient id: when a pull last brought an order that may end a block. */
  ordersReceivedAt: z.record(z.string(), instantSchema).default({}),
});
export type PullProgress = z.infer<typeof pullProgressSchema>;

export const NOTHING_PULLED: PullProgress = pullProgressSchema.parse({
  cursor: null,
  completedAt: null,
  arrivingPatientIds: [],
  refetchedKeys: [],
  rereadFrom: null,
});

/** By patient id: whether the server has yet to hear of the deletion. */
export const deletionsSchema = z.record(z.string(), z.enum(['pending', 'synced']));
export type Deletions = z.infer<typeof deletionsSchema>;

/** How an account's last sign-in on this phone ended. */
export const signedOutSchema = z.object({ email: z.string(), wasForced: z.boolean() });
export type SignedOut = z.infer<typeof signedOutSchema>;

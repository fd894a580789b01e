import type { Entry, EntryKind } from './entry';
import type { Instant } from './fields';
import type { OwnMedication } from './medication';
import type { OpenReaction } from './open-reaction';
import type { Patient, Reminder } from './patient';
import type { ClinicPlan, StandardPlan } from './plan';
import type { SafetyCheck } from './safety-check';

/** Everything about one patient that the rules read. */
export interface PatientChart {
  patient: Patient;
  standardPlan: StandardPlan | null;
  clinicPlan: ClinicPlan | null;
  /** Without the removed ones. */
  ownMedications: OwnMedication[];
  /** The removed ones too, since the time of the last change decides today's deadline. */
  reminders: Reminder[];
  /**
   * The recent entries, oldest first, removed ones included: those of the last `RECENT_DAYS` days,
   * all since the `RECENT_DOSES` doses before those, and the `ALWAYS_LOADED_KINDS` that
   * `withoutOutdatedEntries` keeps. More do no harm.
   */
  entries: Entry[];
  /** Since when the subscription has allowed logging without a break. Null while it is locked. */
  unlockedSince: Instant | null;
  /** When the subscription last locked logging. Null where no lock is known. */
  lockedSince: Instant | null;
  /** Left out on the server. */
  phone?: PhoneState;
}

/** What a restore of the server from a backup can change, of all that a clinic owns. */
export const RESTORE_CHANGES = ['link', 'pause', 'plan', 'clinic_dose'] as const;
export type RestoreChange = (typeof RESTORE_CHANGES)[number];

/** What one phone knows about a patient and never syncs. */
export interface PhoneState {
  /** The Reaction Guide's draft, which may have ended. Rules ask `openReactionOf`. */
  reactionDraft: OpenReaction | null;
  /** Storage failed on entries that the rules need, and they have not been fetched again yet. */
  logUnreadable: boolean;
  /** The server sent records that this version of the app can't read. */
  needsUpdate: boolean;
  /** Another phone was in use on the account when this one last synced. */
  hasOtherPhones: boolean;
  /** Any of these holds dosing, until the family says that it has contacted the clinic. */
  restoreChanges: RestoreChange[];
  /** When the family last ended such a hold. */
  restoreHoldEndedAt: Instant | null;
  /** When this phone last received an order from the clinic that may end a block. */
  ordersReceivedAt: Instant | null;
  /** The last one taken on this phone, which may have lapsed. */
  safetyCheck: SafetyCheck | null;
}

/** A chart whose `entries` are the whole log, for whatever counts or lists past days. */
export interface WholeLogChart extends PatientChart {
  hasWholeLog: true;
}

export function withWholeLog(chart: PatientChart, wholeLog: Entry[]): WholeLogChart {
  return { ...chart, entries: wholeLog, hasWholeLog: true };
}

/** Longer than the longest deferral. */
export const RECENT_DAYS = 16;

/** As many as the longest temporary lower dose has. */
export const RECENT_DOSES = 30;

/** The kinds of entry that can decide today's answer however old they are. */
export const ALWAYS_LOADED_KINDS: readonly EntryKind[] = [
  'reaction',
  'clearance',
  'pause',
  'resume',
  'lower_dose',
  'next_visit',
  'link',
  'unlink',
];

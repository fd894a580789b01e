import type { Entry, EntryKind } from './entry';
import type { Instant } from './fields';
import type { OwnMedication } from './medication';
import type { Patient, Reminder } from './patient';
import type { ClinicPlan, StandardPlan } from './plan';

/** Everything about one patient that the rules read. */
export interface Chart {
  patient: Patient;
  standardPlan: StandardPlan | null;
  clinicPlan: ClinicPlan | null;
  /** Without the removed ones. */
  ownMedications: OwnMedication[];
  /** Without the removed ones. */
  reminders: Reminder[];
  /**
   * Oldest first, removed ones included. The rules need not see the whole log: it is enough to
   * give the last `RECENT_DAYS` days, all from the latest dose on, and the `STANDING_KINDS`.
   */
  entries: Entry[];
  /** Since when the subscription has allowed logging without a break. Null while it is locked. */
  unlockedSince: Instant | null;
  /** The Reaction Guide was started on this phone and not ended. */
  reactionOpen: boolean;
  /** Storage failed on entries that the rules need, and they have not been fetched again yet. */
  logUnreadable: boolean;
}

/** Longer than the longest deferral. */
export const RECENT_DAYS = 16;

/** The kinds of entry that can decide today's answer however old they are. */
export const STANDING_KINDS: readonly EntryKind[] = [
  'reaction',
  'clearance',
  'pause',
  'resume',
  'link',
  'unlink',
];

import type { Entry } from './entry';
import type { OwnMedication } from './medication';
import type { Patient, Reminder } from './patient';
import type { StandardPlan } from './plan';

/** A record to add, or to put in place of the one with its id. */
export type Change =
  | { type: 'patient'; data: Patient }
  | { type: 'standardPlan'; data: StandardPlan }
  | { type: 'medication'; data: OwnMedication }
  | { type: 'reminder'; data: Reminder }
  | { type: 'entry'; data: Entry };

/** `message` is fit for the screen. `field` names the input at fault, where there is one. */
export interface Refusal {
  ok: false;
  message: string;
  field?: string;
}

/** What the rules make of something that a user asks to save. */
export type Decision = { ok: true; changes: Change[] } | Refusal;

/** What a decision needs from the world outside. */
export interface RuleContext {
  now: Date;
  newId: () => string;
  /** Who uses this phone, or which staff member is acting. Left out while nobody has said. */
  authorName?: string;
  /** The IANA name of the zone that `now` is in. */
  timeZone?: string;
}

export function saveEntries(...entries: Entry[]): Decision {
  return { ok: true, changes: entries.map((data) => ({ type: 'entry', data })) };
}

export function refuse(message: string, field?: string): Refusal {
  return { ok: false, message, field };
}

import type { Chart, Day, Deferral, Dose, EntryOf } from '../model';
import { dayOf, inZoneOf } from '../time';
import { currentPlan, type Plan } from './current-plan';
import { activeHold, activePause, type Hold } from './holds';
import { doseOn } from './log';
import { unacknowledgedMissedDays } from './missed-days';
import { activeDeferral, deferralEnd, tooSoonUntil } from './waits';

/** A reason, found in the log, not to dose. */
export type Restriction =
  | { kind: 'paused'; pause: EntryOf<'pause'> }
  | { kind: 'on_hold'; hold: Hold }
  | { kind: 'contact_allergist'; missedDays: [Day, Day] }
  | { kind: 'deferred'; deferral: Deferral; until: Date }
  | { kind: 'too_soon'; until: Date };

export type DoseBlock =
  | { kind: 'locked' }
  | { kind: 'already_taken'; dose: Dose }
  | { kind: 'reaction_open' }
  | { kind: 'log_unreadable' }
  | { kind: 'no_plan' }
  | Restriction;

export type DoseGate = { kind: 'open'; plan: Plan } | DoseBlock;

export const CONTACT_ALLERGIST = 'Contact your allergist before next dose';

export const BLOCK_TITLES: Record<DoseBlock['kind'], string> = {
  locked: 'Logging needs a subscription',
  already_taken: 'Today’s dose is already logged',
  reaction_open: 'A reaction is still open',
  log_unreadable: 'Part of the log can’t be read',
  no_plan: 'Choose a plan before the next dose',
  paused: 'Your clinic has paused dosing',
  on_hold: CONTACT_ALLERGIST,
  contact_allergist: CONTACT_ALLERGIST,
  deferred: 'This dose is deferred',
  too_soon: 'Too soon after the last dose',
};

export function restriction(chart: Chart, now: Date): Restriction | null {
  const pause = activePause(chart, now);
  if (pause) return { kind: 'paused', pause };

  const hold = activeHold(chart, now);
  if (hold) return { kind: 'on_hold', hold };

  const missedDays = unacknowledgedMissedDays(chart, now);
  if (missedDays) return { kind: 'contact_allergist', missedDays };

  const deferral = activeDeferral(chart, now);
  if (deferral) return { kind: 'deferred', deferral, until: inZoneOf(deferralEnd(deferral), now) };

  const until = tooSoonUntil(chart, now);
  return until ? { kind: 'too_soon', until } : null;
}

/** May a dose be logged now? Every screen and every save asks here. The first reason wins. */
export function doseGate(chart: Chart, now: Date): DoseGate {
  if (chart.unlockedSince === null) return { kind: 'locked' };

  const dose = doseOn(chart.entries, dayOf(now));
  if (dose) return { kind: 'already_taken', dose };

  if (chart.reactionOpen) return { kind: 'reaction_open' };
  if (chart.logUnreadable) return { kind: 'log_unreadable' };

  const plan = currentPlan(chart);
  if (!plan) return { kind: 'no_plan' };

  return restriction(chart, now) ?? { kind: 'open', plan };
}

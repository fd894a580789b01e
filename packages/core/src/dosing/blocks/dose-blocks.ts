import { max } from 'date-fns/max';
import type {
  Appointment,
  PatientChart,
  Day,
  Deferral,
  Dose,
  EntryOf,
  RestoreChange,
} from '../../model';
import { openReactionOf } from '../../reaction/guide/current-reaction';
import { dayOf, daysBetween, inZoneOf } from '../../time';
import { doseInDoubt, type DoseInDoubt } from '../clock-ahead';
import { activeTreatment, type ActiveTreatment } from '../treatment/active-treatment';
import { activeHold, holdAfterDays, type Hold } from './holds';
import { doseOn, isLogIncomplete } from '../log';
import { unacknowledgedMissedDays } from '../missed/missed-days';
import { activePause } from './pauses';
import { visitToday } from './visits';
import { activeDeferral, endOfDeferral, tooSoonUntil } from './waits';

/** A reason not to dose. */
export type DoseBlock =
  | { kind: 'locked' }
  | { kind: 'dose_in_doubt'; doubt: DoseInDoubt }
  | { kind: 'already_taken'; dose: Dose }
  | { kind: 'reaction_open' }
  | { kind: 'needs_update' }
  | { kind: 'log_unreadable' }
  | { kind: 'server_restored'; changes: RestoreChange[] }
  | { kind: 'no_plan' }
  | { kind: 'paused'; pause: EntryOf<'pause'> }
  | { kind: 'on_hold'; hold: Hold }
  | { kind: 'contact_allergist'; missedDays: [Day, Day] }
  /** With `endsInHold`, the days with no dose will have brought a hold by its end. */
  | { kind: 'deferred'; deferral: Deferral; until: Date; endsInHold: boolean }
  | { kind: 'visit_today'; appointment: Appointment }
  | { kind: 'too_soon'; until: Date };

export type BlockKind = DoseBlock['kind'];

export type DoseGate = { kind: 'open'; treatment: ActiveTreatment } | DoseBlock;

export const CONTACT_ALLERGIST = 'Contact your allergist before next dose';

export const BLOCK_TITLES: Record<BlockKind, string> = {
  locked: 'Logging needs a subscription',
  dose_in_doubt: 'Check when the last dose was given',
  already_taken: 'Today’s dose is already logged',
  reaction_open: 'A reaction is still open',
  needs_update: 'Update Smidgen',
  log_unreadable: 'Part of the log can’t be read',
  server_restored: 'Check with your clinic before the next dose',
  no_plan: 'Choose a plan before the next dose',
  paused: 'Your clinic has paused dosing',
  on_hold: CONTACT_ALLERGIST,
  contact_allergist: CONTACT_ALLERGIST,
  deferred: 'Dosing is deferred',
  visit_today: 'No dose at home today',
  too_soon: 'Too soon after the last dose',
};

/**
 * Every reason not to dose now, in the order in which a screen should give them. Each rule and
 * screen asks here, and names the kinds that don't concern it.
 */
export function doseBlocks(
  chart: PatientChart,
  now: Date,
  ignored: readonly BlockKind[] = [],
): DoseBlock[] {
  const doubt = doseInDoubt(chart, now);
  const dose = doseOn(chart.entries, dayOf(now));
  const changes = chart.phone?.restoreChanges ?? [];
  const pause = activePause(chart, now);
  // Skip the hold check: unreadable doses would look like days without one.
  const holdAt = (time: Date): Hold | null =>
    isLogIncomplete(chart) ? null : activeHold(chart, time);
  const hold = holdAt(now);
  const missedDays = unacknowledgedMissedDays(chart, now);
  const deferral = activeDeferral(chart, now);
  const appointment = visitToday(chart, now);
  const tooSoonEnd = tooSoonUntil(chart, now);

  const blocks: DoseBlock[] = [];
  if (chart.unlockedSince === null) blocks.push({ kind: 'locked' });
  if (doubt) blocks.push({ kind: 'dose_in_doubt', doubt });
  if (dose) blocks.push({ kind: 'already_taken', dose });
  if (openReactionOf(chart, now)) blocks.push({ kind: 'reaction_open' });
  if (chart.phone?.needsUpdate) blocks.push({ kind: 'needs_update' });
  if (chart.phone?.logUnreadable) blocks.push({ kind: 'log_unreadable' });
  if (changes.length > 0) blocks.push({ kind: 'server_restored', changes });
  if (!activeTreatment(chart)) blocks.push({ kind: 'no_plan' });
  if (pause) blocks.push({ kind: 'paused', pause });
  if (hold) blocks.push({ kind: 'on_hold', hold });
  if (missedDays) blocks.push({ kind: 'contact_allergist', missedDays });
  if (deferral) {
    // The wait after a dose can outlast it.
    const until = max([inZoneOf(endOfDeferral(deferral, now), now), tooSoonEnd ?? now]);
    const endsInHold = !hold && holdAt(until) !== null;
    blocks.push({ kind: 'deferred', deferral, until, endsInHold });
  }
  if (appointment) blocks.push({ kind: 'visit_today', appointment });
  if (tooSoonEnd) blocks.push({ kind: 'too_soon', until: tooSoonEnd });

  return blocks.filter(({ kind }) => !ignored.includes(kind));
}

/** The first block, or with none, the treatment to dose by. */
export function doseGate(
  chart: PatientChart,
  now: Date,
  ignored: readonly Exclude<BlockKind, 'no_plan'>[] = [],
): DoseGate {
  const [block] = doseBlocks(chart, now, ignored);
  const treatment = activeTreatment(chart);
  return block ?? (treatment ? { kind: 'open', treatment } : { kind: 'no_plan' });
}

/** A lock hides two blocks: a hold for the empty days that it caused, and the lack of a plan. */
function isHiddenByLock(block: DoseBlock, chart: PatientChart, now: Date): boolean {
  if (block.kind !== 'on_hold' || block.hold.cause !== 'no_dose') return block.kind === 'no_plan';
  if (chart.lockedSince === null) return true;

  const daysBeforeLock = daysBetween(block.hold.since, dayOf(inZoneOf(chart.lockedSince, now)));
  return daysBeforeLock < holdAfterDays(chart);
}

/** The blocks to show, without those that another block makes redundant. */
export function visibleBlocks(chart: PatientChart, now: Date): DoseBlock[] {
  const isLocked = chart.unlockedSince === null;
  const blocks = doseBlocks(chart, now).filter(
    (block) => !(isLocked && isHiddenByLock(block, chart, now)),
  );
  // The end of a hold or a pause acknowledges two Missed days too.
  const isHeld = blocks.some(({ kind }) => kind === 'on_hold' || kind === 'paused');
  return isHeld ? blocks.filter(({ kind }) => kind !== 'contact_allergist') : blocks;
}

/** The reason not to dose that a family must still see while logging is locked. */
export function blockWhileLocked(chart: PatientChart, now: Date): DoseBlock | undefined {
  return visibleBlocks(chart, now).find(
    ({ kind }) => kind !== 'locked' && kind !== 'already_taken',
  );
}

import { activeHold, activePause } from '../../dosing';
import type { EntryOf, LowerDoseStage, RuleContext } from '../../model';
import { dayOf } from '../../time';
import type { ClinicChart } from '../linked-chart';
import {
  clinicEntryBase,
  INVALID_ORDER,
  refuseOrder,
  saveOrder,
  type OrderDecision,
} from './order';
import type { ClinicLowerDose, HoldRelease, PauseOrder, ResumeOrder } from './order-schemas';

export function orderLowerDose(
  chart: ClinicChart,
  { stages, note }: ClinicLowerDose,
  context: RuleContext,
): OrderDecision {
  return saveOrder({ ...clinicEntryBase(chart, context), kind: 'lower_dose', stages, note });
}

function lowerRestart(
  chart: ClinicChart,
  stages: LowerDoseStage[],
  context: RuleContext,
): EntryOf<'lower_dose'>[] {
  if (stages.length === 0) return [];
  return [{ ...clinicEntryBase(chart, context), kind: 'lower_dose', stages }];
}

export function pauseDosing(
  chart: ClinicChart,
  { resumesOn, replacesId, note }: PauseOrder,
  context: RuleContext,
): OrderDecision {
  const pause = activePause(chart, context.now);
  if (pause && pause.id !== replacesId) {
    return refuseOrder('already_paused', 'Dosing is already paused.');
  }
  if (resumesOn !== null && resumesOn <= dayOf(context.now)) {
    return refuseOrder(INVALID_ORDER, 'Choose a day after today.', 'resumesOn');
  }
  return saveOrder({ ...clinicEntryBase(chart, context), kind: 'pause', resumesOn, note });
}

export function resumeDosing(
  chart: ClinicChart,
  { stages, note }: ResumeOrder,
  context: RuleContext,
): OrderDecision {
  if (!activePause(chart, context.now)) {
    return refuseOrder('not_paused', 'Dosing is not paused, so nothing was saved.');
  }
  // The lower dose is written first, so that no phone can pull the resume without it.
  return saveOrder(...lowerRestart(chart, stages, context), {
    ...clinicEntryBase(chart, context),
    kind: 'resume',
    note,
  });
}

/** A reaction that synced or got worse after the staff member looked keeps its hold. */
export function releaseHold(
  chart: ClinicChart,
  seen: HoldRelease,
  context: RuleContext,
): OrderDecision {
  const hold = activeHold(chart, context.now);
  if (!hold) {
    return refuseOrder('not_on_hold', 'Dosing is no longer on hold, so nothing was saved.');
  }

  const holdKeys = hold.keys.filter((key) => seen.holdKeys.includes(key));
  const isTheHoldSeen = hold.keys.length === 0 ? seen.holdKeys.length === 0 : holdKeys.length > 0;
  if (!isTheHoldSeen) {
    const message = 'The hold has changed since you opened this page. Read the log again first.';
    return refuseOrder('hold_changed', message);
  }

  return saveOrder(...lowerRestart(chart, seen.stages, context), {
    ...clinicEntryBase(chart, context),
    kind: 'clearance',
    basis: 'clinic_release',
    holdKeys,
    note: seen.note,
  });
}

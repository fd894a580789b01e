import {
  RECENT_DAYS,
  saveEntries,
  type Decision,
  type PatientChart,
  type RuleContext,
  type SkipReason,
} from '../../model';
import { dayOf, daysBetween, inZoneOf, instantOf } from '../../time';
import {
  matchesAnswers,
  rememberedReasons,
  resultInForce,
  savedDeferral,
} from '../advice/safety-check';
import { startOfNextDay } from '../advice/time-of-day';
import { doseOn, newEntryBase } from '../log';
import { activeTreatment, stepCopy } from '../treatment/active-treatment';
import { givenDoseGate, refuseBlocked } from './log-dose';

/**
 * Makes the log agree with this phone's last check, so that other phones and the clinic know of a
 * Defer result at once. Changed answers change that deferral, or take it back.
 */
export function recordDeferral(chart: PatientChart, context: RuleContext): Decision {
  const { now } = context;
  const check = chart.phone?.safetyCheck;
  const treatment = activeTreatment(chart);
  if (!check?.deferralId || !treatment) return saveEntries();
  // The chart may not reach back to the deferral of an older check.
  if (daysBetween(check.day, dayOf(now)) >= RECENT_DAYS) return saveEntries();

  const saved = savedDeferral(chart);
  if (saved && (saved.removedAt || matchesAnswers(saved, check))) return saveEntries();

  const checkedAt = inZoneOf(check.checkedAt, now);
  const result = resultInForce(chart, checkedAt);
  if (result?.kind !== 'defer') {
    return saved ? saveEntries({ ...saved, removedAt: instantOf(now) }) : saveEntries();
  }

  return saveEntries({
    ...newEntryBase(chart.patient.id, context, checkedAt),
    ...(saved && { createdAt: saved.createdAt, note: saved.note, editedAt: instantOf(now) }),
    id: check.deferralId,
    kind: 'deferral',
    step: stepCopy(treatment.step),
    endsAt: instantOf(result.until),
    reasons: result.reasons,
    skipReason: null,
  });
}

interface SkipInput {
  reason: SkipReason;
  note: string;
}

/** A deferral for the rest of the day. */
export function skipToday(
  chart: PatientChart,
  { reason, note }: SkipInput,
  context: RuleContext,
): Decision {
  const { now } = context;
  const gate = givenDoseGate(chart, now);
  if (gate.kind !== 'open') return refuseBlocked(gate.kind);
  if (doseOn(chart.entries, dayOf(now))) return refuseBlocked('already_taken');

  return saveEntries({
    ...newEntryBase(chart.patient.id, context),
    kind: 'deferral',
    step: stepCopy(gate.treatment.step),
    endsAt: instantOf(startOfNextDay(now)),
    // A "yes" that defers is left out, so that its own wait outlasts midnight.
    reasons: rememberedReasons(chart, now).filter(({ outcome }) => outcome === 'reduce'),
    skipReason: reason,
    note: note.trim(),
  });
}

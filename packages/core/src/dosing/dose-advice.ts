import type { Chart, Dose, EntryOf, StepCopy } from '../model';
import { dayOf, inZoneOf, instantOf } from '../time';
import { stepCopy, type Plan } from './current-plan';
import { resultInForce, type SafetyCheck, type SafetyResult } from './safety-check';

/** What the plan and the safety check said of a dose, as its entry keeps it. */
export type DoseAdvice = Pick<Dose, 'step' | 'advisedMg' | 'reasons' | 'flags'>;

export interface TimeAndCheck {
  givenAt: Date;
  /** The last one taken on this phone. */
  check: SafetyCheck | null;
}

function adviceFrom(step: StepCopy, result: SafetyResult | null): DoseAdvice {
  const usual: DoseAdvice = { step, advisedMg: step.plannedMg, reasons: [], flags: [] };
  switch (result?.kind) {
    case 'reduce':
      return { ...usual, advisedMg: result.doseMg, reasons: result.reasons };
    case 'defer':
      return { ...usual, reasons: result.reasons, flags: ['told_to_defer'] };
    default:
      return usual;
  }
}

function stepChangeSince(chart: Chart, time: Date, now: Date): EntryOf<'step_change'> | undefined {
  return chart.entries
    .filter((entry) => entry.kind === 'step_change')
    .find(({ deviceTime }) => deviceTime > instantOf(time) && deviceTime <= instantOf(now));
}

/** For a dose recorded afterwards: the step at its time, and any result that was in force then. */
export function givenDoseAdvice(
  chart: Chart,
  plan: Plan,
  { givenAt, check }: TimeAndCheck,
  now: Date,
): DoseAdvice {
  const step = stepChangeSince(chart, givenAt, now)?.from ?? stepCopy(plan.step);
  const advice = adviceFrom(step, resultInForce(check, chart, inZoneOf(givenAt, now)));
  return { ...advice, flags: ['unchecked', ...advice.flags] };
}

/** A check speaks for today and for the current step, and not for a dose dated before either. */
export function checkedDoseAdvice(
  chart: Chart,
  plan: Plan,
  dose: TimeAndCheck,
  now: Date,
): DoseAdvice {
  const isToday = dayOf(inZoneOf(dose.givenAt, now)) === dayOf(now);
  if (!isToday || stepChangeSince(chart, dose.givenAt, now)) {
    return givenDoseAdvice(chart, plan, dose, now);
  }
  return adviceFrom(stepCopy(plan.step), resultInForce(dose.check, chart, now));
}

import {
  refuse,
  saveEntries,
  type Chart,
  type Decision,
  type Moment,
  type Refusal,
} from '../model';
import { currentPlan, stepCopy } from './current-plan';
import {
  checkedDoseAdvice,
  givenDoseAdvice,
  type DoseAdvice,
  type TimeAndCheck,
} from './dose-advice';
import { judgeAmount, type DoseInput } from './dose-input';
import { judgeDoseTime, timeRefusal } from './dose-time';
import { BLOCK_TITLES, doseGate, type DoseBlock } from './gate';
import { newEntryBase } from './log';
import { CHECK_EXPIRED, resultInForce, type SafetyCheck } from './safety-check';

export function refuseBlocked(kind: DoseBlock['kind']): Refusal {
  return refuse(`${BLOCK_TITLES[kind]}.`);
}

export function saveDose(
  chart: Chart,
  input: DoseInput,
  advice: DoseAdvice,
  moment: Moment,
): Decision {
  const { givenAt, takenMg, note } = input;
  const badTime = timeRefusal(givenAt, moment.now);
  if (badTime) return badTime;

  const base = newEntryBase(chart.patient.id, moment, givenAt);
  const timing = judgeDoseTime(chart, { givenAt, day: base.day }, moment.now);
  if (!timing.ok) return timing;

  const amount = judgeAmount(input, advice.step.plannedMg, advice.advisedMg);
  if (!amount.ok) return amount;

  const flags = [...advice.flags, ...amount.flags, ...timing.flags];
  const { status } = amount;
  return saveEntries({ ...base, ...advice, kind: 'dose', status, takenMg, flags, note });
}

/** A dose given after the safety check. */
export function logDose(chart: Chart, input: DoseInput & TimeAndCheck, moment: Moment): Decision {
  const gate = doseGate(chart, moment.now);
  if (gate.kind !== 'open') return refuseBlocked(gate.kind);

  const result = resultInForce(input.check, chart, moment.now);
  if (!result) return refuse(CHECK_EXPIRED);
  if (result.kind === 'defer') return refuseBlocked('deferred');

  return saveDose(chart, input, checkedDoseAdvice(chart, gate.plan, input, moment.now), moment);
}

/** A dose that is recorded afterwards, without the questions. */
export function recordGivenDose(
  chart: Chart,
  input: DoseInput & TimeAndCheck,
  moment: Moment,
): Decision {
  const plan = currentPlan(chart);
  if (chart.unlockedSince === null) return refuseBlocked('locked');
  if (chart.reactionOpen) return refuseBlocked('reaction_open');
  if (!plan) return refuseBlocked('no_plan');

  return saveDose(chart, input, givenDoseAdvice(chart, plan, input, moment.now), moment);
}

export function recordDeferral(chart: Chart, check: SafetyCheck | null, moment: Moment): Decision {
  const plan = currentPlan(chart);
  if (chart.unlockedSince === null) return refuseBlocked('locked');
  if (!plan) return refuseBlocked('no_plan');

  const result = resultInForce(check, chart, moment.now);
  if (result?.kind !== 'defer') return refuse(CHECK_EXPIRED);

  return saveEntries({
    ...newEntryBase(chart.patient.id, moment),
    kind: 'deferral',
    step: stepCopy(plan.step),
    deferHours: result.hours,
    reasons: result.reasons,
  });
}

import {
  refuse,
  saveEntries,
  type Chart,
  type Decision,
  type Dose,
  type EntryOf,
  type Moment,
  type Refusal,
  type StepCopy,
} from '../model';
import { instantOf } from '../time';
import { currentPlan, stepCopy, type Plan } from './current-plan';
import { judgeAmount, type DoseInput } from './dose-input';
import { judgeDoseTime, timeRefusal } from './dose-time';
import { BLOCK_TITLES, doseGate, type DoseBlock } from './gate';
import { newEntryBase } from './log';
import { CHECK_EXPIRED, resultInForce, type SafetyCheck } from './safety-check';

export function refuseBlocked(kind: DoseBlock['kind']): Refusal {
  return refuse(`${BLOCK_TITLES[kind]}.`);
}

type DoseAdvice = Pick<Dose, 'step' | 'advisedMg' | 'reasons' | 'flags'>;

export function saveDose(
  chart: Chart,
  input: DoseInput,
  advice: DoseAdvice,
  moment: Moment,
): Decision {
  const { givenAt, takenMg, note } = input;
  const badTime = timeRefusal(givenAt, moment.now, moment.now);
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
export function logDose(
  chart: Chart,
  input: DoseInput & { check: SafetyCheck | null },
  moment: Moment,
): Decision {
  const gate = doseGate(chart, moment.now);
  if (gate.kind !== 'open') return refuseBlocked(gate.kind);

  const result = resultInForce(input.check, chart, moment.now);
  if (!result) return refuse(CHECK_EXPIRED);
  if (result.kind === 'defer') return refuseBlocked('deferred');

  const step = stepCopy(gate.plan.step);
  const advice =
    result.kind === 'reduce'
      ? { advisedMg: result.doseMg, reasons: result.reasons }
      : { advisedMg: step.plannedMg, reasons: [] };
  return saveDose(chart, input, { ...advice, step, flags: [] }, moment);
}

/** The step that applied at a recent time, which is not today's if it has changed since. */
export function stepAt(chart: Chart, plan: Plan, time: Date, now: Date): StepCopy {
  const nextChange = chart.entries
    .filter((entry) => entry.kind === 'step_change')
    .find(({ deviceTime }) => deviceTime > instantOf(time) && deviceTime <= instantOf(now));
  return nextChange?.from ?? stepCopy(plan.step);
}

/** A dose that was given before anyone opened the app, and so without the safety check. */
export function recordGivenDose(chart: Chart, input: DoseInput, moment: Moment): Decision {
  const plan = currentPlan(chart);
  if (chart.unlockedSince === null) return refuseBlocked('locked');
  if (chart.reactionOpen) return refuseBlocked('reaction_open');
  if (!plan) return refuseBlocked('no_plan');

  const step = stepAt(chart, plan, input.givenAt, moment.now);
  const advice: DoseAdvice = { step, advisedMg: step.plannedMg, reasons: [], flags: ['unchecked'] };
  return saveDose(chart, input, advice, moment);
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

export type ExtraDoseInput = Pick<EntryOf<'extra_dose'>, 'circumstance' | 'note'> & {
  givenAt: Date;
};

export function recordExtraDose(chart: Chart, input: ExtraDoseInput, moment: Moment): Decision {
  const { circumstance, note, givenAt } = input;
  const badTime = timeRefusal(givenAt, moment.now, moment.now);
  if (badTime) return badTime;

  const base = newEntryBase(chart.patient.id, moment, givenAt);
  return saveEntries({ ...base, kind: 'extra_dose', circumstance, note });
}

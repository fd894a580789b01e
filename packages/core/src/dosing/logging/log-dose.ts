import {
  refuse,
  saveEntries,
  type PatientChart,
  type Decision,
  type RuleContext,
  type Refusal,
} from '../../model';
import {
  checkedDoseAdvice,
  givenDoseAdvice,
  officeDoseAdvice,
  type DoseAdvice,
} from '../advice/dose-advice';
import { CHECK_EXPIRED, isCheckCurrent, resultInForce } from '../advice/safety-check';
import { newEntryBase } from '../log';
import { BLOCK_TITLES, doseGate, type BlockKind, type DoseGate } from '../blocks/dose-blocks';
import { checkAmounts, type DoseInput } from './dose-input';
import { checkDoseTime, earliestDoseTime, timeRefusal } from './dose-time';

/** These advise against a dose, and don't stop anyone from recording what has happened. */
const ADVICE_ONLY = [
  'dose_in_doubt',
  'already_taken',
  'reaction_open',
  'needs_update',
  'log_unreadable',
  'server_restored',
  'paused',
  'on_hold',
  'contact_allergist',
  'deferred',
  'visit_today',
  'too_soon',
] as const;

/** Whether what has already happened, such as a dose, can be recorded now. */
export function givenDoseGate(chart: PatientChart, now: Date): DoseGate {
  return doseGate(chart, now, ADVICE_ONLY);
}

export function refuseBlocked(kind: BlockKind): Refusal {
  return refuse(`${BLOCK_TITLES[kind]}.`);
}

export function saveDose(
  chart: PatientChart,
  input: DoseInput,
  advice: DoseAdvice,
  context: RuleContext,
): Decision {
  const { givenAt, note } = input;
  const badTime = timeRefusal(givenAt, context.now, earliestDoseTime(chart, context.now));
  if (badTime) return badTime;

  const base = newEntryBase(chart.patient.id, context, givenAt);
  const timing = checkDoseTime(chart, { ...base, place: advice.place }, context.now);
  if (!timing.ok) return timing;

  const given = checkAmounts(input, advice);
  if (!given.ok) return given;

  const { lowerDose } = advice;
  return saveEntries({
    ...base,
    kind: 'dose',
    stepNumber: advice.stepNumber,
    place: advice.place,
    questionCount: advice.questionCount,
    reasons: advice.reasons,
    lowerDose: lowerDose && {
      percentOfDose: lowerDose.percentOfDose,
      doseNumber: lowerDose.doseNumber,
      doseCount: lowerDose.doseCount,
    },
    status: given.status,
    foods: given.foods,
    flags: [...advice.flags, ...timing.flags, ...given.flags],
    timeZone: context.timeZone ?? null,
    originalTime: null,
    duplicateOf: null,
    note,
  });
}

/** A dose given after the safety check. */
export function logDose(chart: PatientChart, input: DoseInput, context: RuleContext): Decision {
  const gate = doseGate(chart, context.now);
  if (gate.kind !== 'open') return refuseBlocked(gate.kind);

  if (resultInForce(chart, context.now)?.kind === 'defer') return refuseBlocked('deferred');
  if (!isCheckCurrent(chart, context.now)) return refuse(CHECK_EXPIRED);

  const advice = checkedDoseAdvice(chart, gate.treatment, input.givenAt, context.now);
  return saveDose(chart, input, advice, context);
}

/** A dose that is recorded afterwards, without the questions. */
export function recordGivenDose(
  chart: PatientChart,
  input: DoseInput,
  context: RuleContext,
): Decision {
  const gate = givenDoseGate(chart, context.now);
  if (gate.kind !== 'open') return refuseBlocked(gate.kind);

  const advice = givenDoseAdvice(chart, gate.treatment, input.givenAt, context.now);
  return saveDose(chart, input, advice, context);
}

/** The family's record of a dose at the clinic. Without `amounts`, it is the step's full dose. */
export function recordOfficeDose(
  chart: PatientChart,
  input: Partial<DoseInput> & { givenAt: Date },
  context: RuleContext,
): Decision {
  const gate = givenDoseGate(chart, context.now);
  if (gate.kind !== 'open') return refuseBlocked(gate.kind);

  const advice = officeDoseAdvice(gate.treatment.step);
  const dose = { amounts: advice.amounts, note: '', isConfirmed: false, ...input };
  return saveDose(chart, dose, advice, context);
}

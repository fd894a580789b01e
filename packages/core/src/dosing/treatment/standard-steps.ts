import {
  refuse,
  type Change,
  type PatientChart,
  type Day,
  type Decision,
  type RuleContext,
} from '../../model';
import { dayOf, inZoneOf, instantOf, shiftDay } from '../../time';
import {
  activeTreatment,
  isLowerStep,
  stepCopy,
  type NumberedStep,
  type ActiveTreatment,
} from './active-treatment';
import { fullDoseAdvice } from '../advice/dose-advice';
import { PLAN_CHANGED } from '../logging/dose-input';
import { earliestDoseTime, timeRefusal } from '../logging/dose-time';
import { doseBlocks, type DoseBlock } from '../blocks/dose-blocks';
import { doseOn, entriesInForce, newEntryBase } from '../log';
import { refuseBlocked, saveDose } from '../logging/log-dose';

type UpDoseStatus =
  | { kind: 'ready'; from: Day; next: NumberedStep }
  | { kind: 'waiting'; from: Day; afterReaction: boolean }
  | { kind: 'blocked'; block: DoseBlock }
  | { kind: 'top_step' };

/** For a plan in standard mode. A moderate or severe reaction starts the count of days again. */
export function upDoseStatus(
  chart: PatientChart,
  treatment: ActiveTreatment,
  now: Date,
): UpDoseStatus {
  const next = treatment.steps[treatment.steps.indexOf(treatment.step) + 1];
  if (!next) return { kind: 'top_step' };

  const reaction = entriesInForce(chart.entries, now).findLast(
    (entry) =>
      entry.kind === 'reaction' && entry.holdCause !== null && entry.day >= treatment.stepSince,
  );
  const from = shiftDay(reaction?.day ?? treatment.stepSince, treatment.step.minDays);
  if (dayOf(now) < from) return { kind: 'waiting', from, afterReaction: reaction !== undefined };

  const [block] = doseBlocks(chart, now, ['already_taken', 'too_soon', 'visit_today']);
  if (block) return { kind: 'blocked', block };

  return { kind: 'ready', from, next };
}

export const CHOOSE_LOWER_STEP = 'Choose a lower step.';

export function lowerSteps(treatment: ActiveTreatment): NumberedStep[] {
  return treatment.steps.filter((step) => isLowerStep(step, treatment.step));
}

interface StepMove {
  to: NumberedStep;
  at: Date;
  note: string;
}

/** The same on every phone, so that a move which both parents record is one entry. */
function stepChangeId({ patient, entries }: PatientChart, day: Day, to: NumberedStep): string {
  const prefix = `${patient.id}-${day}-${to.id}`;
  const earlierTries = entries.filter(
    ({ kind, id }) => kind === 'step_change' && id.startsWith(`${prefix}-`),
  );
  return `${prefix}-${earlierTries.length + 1}`;
}

function moveStep(
  chart: PatientChart,
  treatment: ActiveTreatment,
  { to, at, note }: StepMove,
  context: RuleContext,
): Change[] {
  const patientId = chart.patient.id;
  const base = newEntryBase(patientId, context, at);
  const followsLinkId = chart.clinicPlan?.linkId ?? null;
  return [
    {
      type: 'standardPlan',
      data: { patientId, stepId: to.id, stepSince: base.day, pickedAt: null, followsLinkId },
    },
    {
      type: 'entry',
      data: {
        ...base,
        id: stepChangeId(chart, base.day, to),
        kind: 'step_change',
        from: stepCopy(treatment.step),
        to: stepCopy(to),
        previousPlan: chart.standardPlan,
        note,
      },
    },
  ];
}

interface StepInput {
  /** The step that the user confirmed. */
  toStepId: string;
  note: string;
}

/** The first dose of a step is given in a clinic. It is that day's dose, unless one was given at home. */
export function recordUpDose(
  chart: PatientChart,
  { toStepId, note, givenAt }: StepInput & { givenAt: Date },
  context: RuleContext,
): Decision {
  const treatment = activeTreatment(chart);
  if (treatment?.mode !== 'standard') return refuse(PLAN_CHANGED);

  const status = upDoseStatus(chart, treatment, context.now);
  if (status.kind === 'blocked') return refuseBlocked(status.block.kind);
  if (status.kind !== 'ready' || status.next.id !== toStepId) return refuse(PLAN_CHANGED);

  const badTime = timeRefusal(givenAt, context.now, earliestDoseTime(chart, context.now));
  if (badTime) return badTime;

  const day = dayOf(inZoneOf(givenAt, context.now));
  if (day < status.from) {
    return refuse(
      `That is before the ${treatment.step.minDays} days on this step were up.`,
      'givenAt',
    );
  }

  const move = moveStep(chart, treatment, { to: status.next, at: givenAt, note }, context);
  const logged = doseOn(chart.entries, day);
  if (logged?.place === 'home' || logged?.author === 'clinic') return { ok: true, changes: move };

  // Each phone's dose has its own id, so that an undo removes only the ones that it has seen.
  const doseId = context.newId();
  const advice = fullDoseAdvice(status.next);
  const dose = saveDose(
    { ...chart, entries: chart.entries.filter((entry) => entry !== logged) },
    { amounts: advice.amounts, givenAt, note: logged?.note ?? '', isConfirmed: false },
    { ...advice, place: 'clinic', flags: ['up_dose'] },
    { ...context, newId: () => doseId },
  );
  if (!dose.ok) return dose;

  const changes = [...dose.changes, ...move];
  // The family had logged the visit's dose at the old step. The up-dose is that same dose.
  if (logged) {
    const data = { ...logged, removedAt: instantOf(context.now), duplicateOf: doseId };
    changes.push({ type: 'entry', data });
  }
  return { ok: true, changes };
}

export function recordStepDown(
  chart: PatientChart,
  input: StepInput,
  context: RuleContext,
): Decision {
  const treatment = activeTreatment(chart);
  if (treatment?.mode !== 'standard') return refuse(PLAN_CHANGED);

  const to = lowerSteps(treatment).find(({ id }) => id === input.toStepId);
  if (!to) return refuse(CHOOSE_LOWER_STEP, 'toStepId');

  const changes = moveStep(chart, treatment, { to, at: context.now, note: input.note }, context);
  return { ok: true, changes };
}

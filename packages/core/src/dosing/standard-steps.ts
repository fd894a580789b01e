import { refuse, type Change, type Chart, type Day, type Decision, type Moment } from '../model';
import { dayOf, inZoneOf, shiftDay } from '../time';
import { currentPlan, stepCopy, type NumberedStep, type Plan } from './current-plan';
import { timeRefusal } from './dose-time';
import { restriction, type DoseBlock } from './gate';
import { doseOn, entriesInForce, newEntryBase } from './log';
import { refuseBlocked, saveDose } from './log-dose';

export type UpDoseStatus =
  | { kind: 'ready'; from: Day; next: NumberedStep }
  | { kind: 'waiting'; from: Day; afterReaction: boolean }
  | { kind: 'blocked'; block: DoseBlock }
  | { kind: 'top_step' };

const STEP_CHANGED = 'The plan has changed. Please look at it again.';

/** For a plan in standard mode. A moderate or severe reaction starts the count of days again. */
export function upDoseStatus(chart: Chart, plan: Plan, now: Date): UpDoseStatus {
  const next = plan.steps[plan.steps.indexOf(plan.step) + 1];
  if (!next) return { kind: 'top_step' };

  const reaction = entriesInForce(chart.entries, now).findLast(
    (entry) => entry.kind === 'reaction' && entry.holdCause !== null && entry.day >= plan.stepSince,
  );
  const from = shiftDay(reaction?.day ?? plan.stepSince, plan.step.minDays);
  if (dayOf(now) < from) return { kind: 'waiting', from, afterReaction: reaction !== undefined };

  if (chart.unlockedSince === null) return { kind: 'blocked', block: { kind: 'locked' } };
  if (chart.reactionOpen) return { kind: 'blocked', block: { kind: 'reaction_open' } };
  if (chart.logUnreadable) return { kind: 'blocked', block: { kind: 'log_unreadable' } };
  const block = restriction(chart, now);
  if (block && block.kind !== 'too_soon') return { kind: 'blocked', block };

  return { kind: 'ready', from, next };
}

export function lowerSteps(plan: Plan): NumberedStep[] {
  return plan.steps.filter(({ doseMg }) => doseMg < plan.step.doseMg);
}

interface StepMove {
  to: NumberedStep;
  at: Date;
  note: string;
}

function moveStep(chart: Chart, plan: Plan, { to, at, note }: StepMove, moment: Moment): Change[] {
  const patientId = chart.patient.id;
  const base = newEntryBase(patientId, moment, at);
  const followsLinkId = chart.clinicPlan?.linkId ?? null;
  return [
    {
      type: 'standardPlan',
      data: { patientId, stepId: to.id, stepSince: base.day, pickedAt: null, followsLinkId },
    },
    {
      type: 'entry',
      data: { ...base, kind: 'step_change', from: stepCopy(plan.step), to: stepCopy(to), note },
    },
  ];
}

export interface StepInput {
  /** The step that the user confirmed. */
  toStepId: string;
  note: string;
}

/** The first dose of a step is given in a clinic. It is that day's dose, unless one is logged. */
export function recordUpDose(
  chart: Chart,
  { toStepId, note, givenAt }: StepInput & { givenAt: Date },
  moment: Moment,
): Decision {
  const plan = currentPlan(chart);
  if (plan?.mode !== 'standard') return refuse(STEP_CHANGED);

  const status = upDoseStatus(chart, plan, moment.now);
  if (status.kind === 'blocked') return refuseBlocked(status.block.kind);
  if (status.kind !== 'ready' || status.next.id !== toStepId) return refuse(STEP_CHANGED);

  const badTime = timeRefusal(givenAt, moment.now);
  if (badTime) return badTime;

  const day = dayOf(inZoneOf(givenAt, moment.now));
  if (day < status.from) {
    return refuse(`That is before the ${plan.step.minDays} days on this step were up.`, 'givenAt');
  }

  const move = moveStep(chart, plan, { to: status.next, at: givenAt, note }, moment);
  if (doseOn(chart.entries, day)) return { ok: true, changes: move };

  const { doseMg } = status.next;
  const dose = saveDose(
    chart,
    { takenMg: doseMg, givenAt, note: '', confirmedAbove: false },
    { step: stepCopy(status.next), advisedMg: doseMg, reasons: [], flags: ['up_dose'] },
    moment,
  );
  return dose.ok ? { ok: true, changes: [...dose.changes, ...move] } : dose;
}

export function recordStepDown(chart: Chart, input: StepInput, moment: Moment): Decision {
  const plan = currentPlan(chart);
  if (plan?.mode !== 'standard') return refuse(STEP_CHANGED);

  const to = lowerSteps(plan).find(({ id }) => id === input.toStepId);
  if (!to) return refuse('Choose a lower step.', 'toStepId');

  const changes = moveStep(chart, plan, { to, at: moment.now, note: input.note }, moment);
  return { ok: true, changes };
}

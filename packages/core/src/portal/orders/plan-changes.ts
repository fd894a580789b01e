import { plannedMgOf } from '../../amounts';
import { stepCopy } from '../../dosing';
import {
  protocolSchema,
  type ClinicPlan,
  type Day,
  type EntryOf,
  type RuleContext,
  type StepCopy,
  type StepFood,
} from '../../model';
import { medicationListProblem } from '../../reaction';
import { dayOf, instantOf } from '../../time';
import { isEqual, type RecordContent } from '../../wire';
import { clinicTreatment, type ClinicChart } from '../linked-chart';
import { STALE_SAVE, staleSaveMessage } from '../templates';
import {
  clinicEntryBase,
  entryChanges,
  INVALID_ORDER,
  refuseOrder,
  type OrderDecision,
  type OrderRefusal,
} from './order';
import type { ClinicStepChange, ConfirmedStep, StepChoice } from './order-schemas';
import { stepsWithChoice } from './step-choice';

type PlanEdit = Pick<ClinicPlan, 'version'> &
  Partial<Pick<ClinicPlan, 'protocol' | 'actionPlan' | 'medications'>>;

type PlanDecision = { ok: true; plan: ClinicPlan } | OrderRefusal;

const STALE_PLAN = refuseOrder(STALE_SAVE, staleSaveMessage('this patient’s plan'));

export function currentStepOf(clinicPlan: ClinicPlan): StepCopy {
  return stepCopy(clinicTreatment({ clinicPlan }).step);
}

/** What a food is called, and how it is measured, is no part of the dose. */
export function isSameDose(a: { foods: StepFood[] }, b: { foods: StepFood[] }): boolean {
  const dosesByFood = (foods: StepFood[]): object =>
    Object.fromEntries(foods.map(({ id, plannedMg, route }) => [id, { plannedMg, route }]));
  return isEqual(dosesByFood(a.foods), dosesByFood(b.foods));
}

/** For a plan's `foodAddedOn`: each food that the patient was not eating before begins on `day`. */
function foodsAddedOn(day: Day, before: StepFood[], after: StepFood[]): ClinicPlan['foodAddedOn'] {
  const added = after.filter((food) => !before.some(({ id }) => id === food.id));
  return Object.fromEntries(added.map(({ id }) => [id, day]));
}

export function changesStep(before: ClinicPlan, after: ClinicPlan): boolean {
  return after.stepId !== before.stepId || !isSameDose(currentStepOf(before), currentStepOf(after));
}

export function stepChangeEntry(
  chart: ClinicChart,
  after: ClinicPlan,
  note: string,
  context: RuleContext,
): EntryOf<'step_change'> {
  return {
    ...clinicEntryBase(chart, context),
    kind: 'step_change',
    from: currentStepOf(chart.clinicPlan),
    to: currentStepOf(after),
    previousPlan: null,
    note,
  };
}

function earlierHoldLimits(
  before: ClinicPlan,
  after: ClinicPlan,
  now: Date,
): ClinicPlan['earlierHoldLimits'] {
  const days = before.protocol.holdAfterDays;
  if (days === after.protocol.holdAfterDays) return before.earlierHoldLimits;
  return [...before.earlierHoldLimits, { days, until: instantOf(now) }];
}

/** Whatever changes the daily dose is logged as a step change, an edit of the current step too. */
export function planChanges(
  chart: ClinicChart,
  edited: ClinicPlan,
  { since, note }: { since: Day; note: string },
  context: RuleContext,
): RecordContent[] {
  const before = chart.clinicPlan;
  // A new version would make the phone announce a change where there is none.
  if (isEqual(edited, before)) return [];

  const keepsRestartRules = isEqual(edited.protocol.restartRules, before.protocol.restartRules);
  const after = {
    ...edited,
    version: before.version + 1,
    earlierHoldLimits: earlierHoldLimits(before, edited, context.now),
    restartRulesChangedAt: keepsRestartRules
      ? before.restartRulesChangedAt
      : instantOf(context.now),
  };
  if (!changesStep(before, after)) return [{ type: 'clinicPlan', data: after }];

  const change = stepChangeEntry(chart, after, note, context);
  const added = foodsAddedOn(since, change.from.foods, change.to.foods);
  const foodAddedOn = { ...before.foodAddedOn, ...added };
  return [
    { type: 'clinicPlan', data: { ...after, stepSince: since, foodAddedOn } },
    { type: 'entry', data: change },
  ];
}

export function editPlan(chart: ClinicChart, edit: PlanEdit, context: RuleContext): OrderDecision {
  if (edit.version !== chart.clinicPlan.version) return STALE_PLAN;

  const edited = { ...chart.clinicPlan, ...edit };
  if (!edited.protocol.steps.some(({ id }) => id === edited.stepId)) {
    const message = 'The patient’s current step can’t be deleted. Change their step first.';
    return refuseOrder('current_step_deleted', message, 'protocol.steps');
  }
  // A stored medication that needs correcting must not block other changes.
  const problem = medicationListProblem(
    edited.medications.filter(
      (it) => !chart.clinicPlan.medications.some((was) => isEqual(was, it)),
    ),
  );
  if (problem) return refuseOrder(INVALID_ORDER, problem, 'medications');

  const since = dayOf(context.now);
  return { ok: true, changes: planChanges(chart, edited, { since, note: '' }, context) };
}

export function planWithChoice(
  before: ClinicPlan,
  choice: StepChoice,
  { newId }: RuleContext,
): PlanDecision {
  const { stepId } = choice;
  if (!before.protocol.steps.some(({ id }) => id === stepId)) {
    return refuseOrder(INVALID_ORDER, 'Choose a step of this protocol.', 'stepId');
  }

  const protocol = { ...before.protocol, steps: stepsWithChoice(before, choice, newId) };
  if (!protocol.steps.some(({ id }) => id === stepId)) {
    const message = 'Keep at least one food. To stop them all, pause dosing.';
    return refuseOrder(INVALID_ORDER, message, 'stepId');
  }
  const problem = protocolSchema.safeParse(protocol).error?.issues[0];
  if (problem) return refuseOrder(INVALID_ORDER, problem.message, 'stepId');
  return { ok: true, plan: { ...before, protocol, stepId } };
}

/** The plan on the step that staff chose, if its doses are the ones that they confirmed. */
export function planOnStep(
  before: ClinicPlan,
  choice: ConfirmedStep,
  context: RuleContext,
): PlanDecision {
  if (choice.version !== before.version) return STALE_PLAN;
  const chosen = planWithChoice(before, choice, context);
  if (!chosen.ok) return chosen;

  const doses = [before, chosen.plan].map((it) => plannedMgOf(currentStepOf(it)));
  if (!isEqual(doses, [choice.fromMg, choice.toMg])) {
    const message =
      'The doses that you confirmed are not those of the plan. Reload, and try again.';
    return refuseOrder('doses_not_confirmed', message);
  }
  return chosen;
}

export function lowerDoseEnd(
  chart: ClinicChart,
  { endsLowerDose }: ConfirmedStep,
  context: RuleContext,
): RecordContent[] {
  if (!endsLowerDose) return [];
  return entryChanges([{ ...clinicEntryBase(chart, context), kind: 'lower_dose', stages: [] }]);
}

export function changeStep(
  chart: ClinicChart,
  order: ClinicStepChange,
  context: RuleContext,
): OrderDecision {
  const chosen = planOnStep(chart.clinicPlan, order, context);
  if (!chosen.ok) return chosen;
  if (!changesStep(chart.clinicPlan, chosen.plan)) {
    return refuseOrder('same_step', 'The patient is already on this step.', 'stepId');
  }
  const facts = { since: dayOf(context.now), note: order.note };
  const changes = [
    ...planChanges(chart, chosen.plan, facts, context),
    ...lowerDoseEnd(chart, order, context),
  ];
  return { ok: true, changes };
}

import { isDeepStrictEqual } from 'node:util';
import { dayOf, type ClinicPlan, type ClinicStepChange, type StepCopy } from '@smidgen/core';
import { ApiError } from '../../errors';
import { serverEntryBase } from '../../services/links/server-chart';
import type { ServerChange } from '../../services/sync/write-as-server';
import { staleSave } from '../refusals';
import { stepOf } from '../steps';
import type { CurrentChart } from './current-charts';

type PlanPart = 'protocol' | 'stepId' | 'actionPlan' | 'medications';
type PlanEdit = Pick<ClinicPlan, 'version'> & Partial<Pick<ClinicPlan, PlanPart>>;

function isSameDose(a: StepCopy, b: StepCopy): boolean {
  return a.plannedMg === b.plannedMg && a.food === b.food && a.route === b.route;
}

/** Whatever changes the daily dose is logged as a step change, an edit of the current step too. */
export function editPlan({ chart, now }: CurrentChart, edit: PlanEdit, note = ''): ServerChange[] {
  const before = chart.clinicPlan;
  if (edit.version !== before.version) throw staleSave('this patient’s plan');
  if (edit.protocol && !edit.protocol.steps.some(({ id }) => id === before.stepId)) {
    const message = 'The patient’s current step can’t be deleted. Change their step first.';
    throw new ApiError(409, 'current_step_deleted', message, 'protocol.steps');
  }
  // A new version would make the phone announce a change where there is none.
  if (isDeepStrictEqual({ ...before, ...edit }, before)) return [];

  const after = { ...before, ...edit, version: before.version + 1 };
  const [from, to] = [stepOf(before), stepOf(after)];
  if (after.stepId === before.stepId && isSameDose(from, to)) {
    return [{ type: 'clinicPlan', data: after }];
  }

  const base = serverEntryBase(chart, 'clinic', now);
  return [
    { type: 'clinicPlan', data: { ...after, stepSince: dayOf(now) } },
    { type: 'entry', data: { ...base, kind: 'step_change', from, to, note } },
  ];
}

export function changeStep(
  current: CurrentChart,
  { version, stepId, fromMg, toMg, note }: ClinicStepChange,
): ServerChange[] {
  const plan = current.chart.clinicPlan;
  const changes = editPlan(current, { version, stepId }, note);

  if (stepId === plan.stepId) {
    throw new ApiError(409, 'same_step', 'The patient is already on this step.', 'stepId');
  }
  if (stepOf(plan).plannedMg !== fromMg || stepOf({ ...plan, stepId }).plannedMg !== toMg) {
    const message =
      'The doses that you confirmed are not those of the plan. Reload, and try again.';
    throw new ApiError(409, 'doses_not_confirmed', message);
  }
  return changes;
}

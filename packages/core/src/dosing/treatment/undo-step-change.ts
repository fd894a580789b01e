import { addHours } from 'date-fns/addHours';
import isEqual from 'fast-deep-equal';
import {
  entrySchema,
  refuse,
  saveEntries,
  type Change,
  type Decision,
  type Entry,
  type PatientChart,
  type RuleContext,
  type StandardPlan,
} from '../../model';
import { inZoneOf, instantOf } from '../../time';
import { isUpDose } from '../intake';
import { activeTreatment, isLowerStep } from './active-treatment';
import { latestStepChange, stepChanges, type StepChange } from './step-changes';
import { isDoseOf } from './up-dose-entry';

const UNDO_HOURS = 24;

export interface UndoableStepChange {
  change: StepChange;
  isUpDose: boolean;
  previousPlan: StandardPlan;
  until: Date;
}

/** The family's last up-dose or step down, for 24 hours from when it was recorded. */
export function undoableStepChange(chart: PatientChart, now: Date): UndoableStepChange | null {
  const treatment = activeTreatment(chart);
  const change = latestStepChange(chart);
  if (treatment?.mode !== 'standard' || !change?.previousPlan) return null;

  const isStillInForce =
    chart.standardPlan?.pickedAt === null && treatment.step.number === change.to.number;
  const until = addHours(inZoneOf(change.createdAt, now), UNDO_HOURS);
  if (!isStillInForce || now >= until) return null;

  return { change, isUpDose: isUpDose(change), previousPlan: change.previousPlan, until };
}

interface UndoInput {
  changeId: string;
  /** Whether the patient did eat the higher dose. It then stays in the log. */
  wasDoseGiven: boolean;
}

/** The entries that keep the log true to what the patient ate, once the change is gone. */
function doseCorrections(
  chart: PatientChart,
  change: StepChange,
  wasDoseGiven: boolean,
  context: RuleContext,
): Entry[] {
  const doses = chart.entries.filter((entry) => entry.kind === 'dose');
  const upDoses = doses.filter((dose) => isDoseOf(change, dose));

  if (!wasDoseGiven) {
    const removed = upDoses.map((dose) => ({ ...dose, removedAt: instantOf(context.now) }));
    // Sync never revives a removed entry, so the dose that it replaced comes back as a copy.
    const restored = doses
      .filter(({ duplicateOf }) => upDoses.some(({ id }) => id === duplicateOf))
      .map((dose) => ({ ...dose, id: context.newId(), removedAt: null, duplicateOf: null }));
    return [...removed, ...restored];
  }
  if (upDoses.length > 0) return [];

  // On a day already dosed at home, the change of step was the only record of the up-dose.
  const extra = { kind: 'extra_dose', id: `extra-${change.id}`, circumstance: 'second_dose' };
  return [entrySchema.parse({ ...change, ...extra })];
}

/** Brings back the step before, with its count of days. */
export function undoStepChange(
  chart: PatientChart,
  { changeId, wasDoseGiven }: UndoInput,
  context: RuleContext,
): Decision {
  const undoable = undoableStepChange(chart, context.now);
  if (undoable?.change.id !== changeId) return refuse('This change can no longer be undone.');

  const { change, previousPlan } = undoable;
  const entries = [
    { ...change, removedAt: instantOf(context.now) },
    ...doseCorrections(chart, change, wasDoseGiven, context),
  ];
  const entryChanges = entries.map((data): Change => ({ type: 'entry', data }));
  return { ok: true, changes: [{ type: 'standardPlan', data: previousPlan }, ...entryChanges] };
}

/** Of two changes from the same plan the lower stays, or if they are to one step, the earlier. */
function givesWayTo(change: StepChange, other: StepChange): boolean {
  if (!isEqual(other.previousPlan, change.previousPlan)) return false;
  if (other.to.number === change.to.number) return other.day < change.day;
  return isLowerStep(other.to, change.to);
}

/**
 * Where two phones each changed the step from the same plan, sync keeps the lower step. This undoes
 * the other change, so that the log leads to the step that stayed. Its dose was still given.
 */
export function undoCrossedStepChange(chart: PatientChart, context: RuleContext): Decision {
  const changes = stepChanges(chart).filter(({ previousPlan }) => previousPlan !== null);
  const crossed = changes.find((change) => changes.some((other) => givesWayTo(change, other)));
  if (!crossed) return saveEntries();

  return saveEntries(
    { ...crossed, removedAt: instantOf(context.now) },
    ...doseCorrections(chart, crossed, isUpDose(crossed), context),
  );
}

import { max } from 'date-fns/max';
import {
  currentDoseAdvice,
  latestDose,
  nextDoseAdvice,
  startOfNextDay,
  visibleBlocks,
  visitDoseIds,
  type DoseAdvice,
  type DoseBlock,
} from '../../dosing';
import { byTime, type Dose, type StepFood } from '../../model';
import { dayOf, timeOnDay } from '../../time';
import type { RecordContent } from '../../wire';
import { clinicTreatment, type ClinicChart } from '../linked-chart';

/** The chart once an order has been saved. */
export function chartAfter(chart: ClinicChart, changes: RecordContent[]): ClinicChart {
  const written = changes.filter((change) => change.type === 'entry').map(({ data }) => data);
  const entries = new Map([...chart.entries, ...written].map((entry) => [entry.id, entry]));
  return {
    ...chart,
    clinicPlan: changes.find((change) => change.type === 'clinicPlan')?.data ?? chart.clinicPlan,
    entries: [...entries.values()].sort(byTime),
  };
}

/** What a synced phone says of the next dose, before its safety check. */
export interface DosingOutlook {
  blocks: DoseBlock[];
  /** Whether someone must act before there is a next dose. */
  isStopped: boolean;
  advice: DoseAdvice;
}

/** A wait that ends later on a dosed day would read as the time for a second dose. */
function blocksOnNextDose(chart: ClinicChart, now: Date): DoseBlock[] {
  const blocks = visibleBlocks(chart, now);
  const isDosed = blocks.some(({ kind }) => kind === 'already_taken');
  const endsToday = (block: DoseBlock): boolean =>
    'until' in block && block.until <= startOfNextDay(now);
  return isDosed ? blocks.filter((block) => !endsToday(block)) : blocks;
}

export function dosingOutlook(chart: ClinicChart, now: Date): DosingOutlook {
  const treatment = clinicTreatment(chart);
  const blocks = blocksOnNextDose(chart, now);
  const resumesOn = blocks.find((block) => block.kind === 'paused')?.pause.resumesOn;
  const isHeld = blocks.some(({ kind }) => kind === 'on_hold' || kind === 'reaction_open');

  const deferral = blocks.find((block) => block.kind === 'deferred');
  const waitEnd = max([
    resumesOn ? timeOnDay(resumesOn, '00:00', now) : now,
    deferral?.until ?? now,
  ]);
  // The empty days of a pause or a deferral can bring in a restart rule.
  const advice =
    dayOf(waitEnd) > dayOf(now)
      ? currentDoseAdvice(chart, treatment, waitEnd)
      : nextDoseAdvice(chart, treatment, now);
  return {
    blocks,
    isStopped: isHeld || resumesOn === null || deferral?.endsInHold === true,
    advice,
  };
}

/** The step's foods that the patient has yet to start, or to start again. */
export function foodsNotInLastDose(chart: ClinicChart, now: Date): StepFood[] {
  const lastFoodIds = latestDose(chart.entries, now)?.foods.map(({ id }) => id) ?? [];
  return clinicTreatment(chart).step.foods.filter(({ id }) => !lastFoodIds.includes(id));
}

/** The last dose, if the patient reacted to it at a visit and the step has as much of every food. */
export function reactedDoseWithinStep(chart: ClinicChart, now: Date): Dose | null {
  const dose = latestDose(chart.entries, now);
  if (!dose || !visitDoseIds(chart.entries, 'reacted').includes(dose.id)) return null;

  const { foods } = clinicTreatment(chart).step;
  const isWithinStep = dose.foods.every(({ id, takenMg }) =>
    foods.some((food) => food.id === id && food.plannedMg >= takenMg),
  );
  return isWithinStep ? dose : null;
}

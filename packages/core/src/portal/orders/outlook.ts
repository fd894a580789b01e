import {
  currentDoseAdvice,
  nextDoseAdvice,
  startOfNextDay,
  visibleBlocks,
  type DoseAdvice,
  type DoseBlock,
} from '../../dosing';
import { byTime } from '../../model';
import { timeOnDay } from '../../time';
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

  // The empty days of a pause can bring in a restart rule.
  const advice = resumesOn
    ? currentDoseAdvice(chart, treatment, timeOnDay(resumesOn, '00:00', now))
    : nextDoseAdvice(chart, treatment, now);
  return { blocks, isStopped: isHeld || resumesOn === null, advice };
}

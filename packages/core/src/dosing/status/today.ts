import type { PatientChart } from '../../model';
import { dayOf } from '../../time';
import { unfinishedDoseIds } from '../log';
import { unexcusedMissedEntries } from '../missed/missed-days';
import { dosedStatus, type DayStatus } from './day-status';
import { visibleBlocks, type BlockKind, type DoseBlock } from '../blocks/dose-blocks';
import { doseConcern } from './dose-concern';

/** The day's dose, or what matters more than it. */
export type TodayStatus =
  DayStatus | Exclude<BlockKind, 'already_taken' | 'on_hold'> | 'call_allergist';

export const STATUS_LABELS: Record<TodayStatus, string> = {
  due: 'Due',
  missed: 'Missed',
  taken: 'Taken',
  reduced: 'Reduced',
  partial: 'Partly given',
  clinic: 'At the clinic',
  extra: 'Extra dose',
  kept_dosing: 'Not logged',
  none: 'No dose',
  reaction_open: 'Reaction',
  paused: 'Paused',
  held: 'On hold',
  call_allergist: 'Call the allergist',
  contact_allergist: 'Two days missed',
  deferred: 'Deferred',
  visit_today: 'Visit today',
  too_soon: 'Too soon',
  dose_in_doubt: 'Check the last dose',
  locked: 'Locked',
  no_plan: 'No plan',
  needs_update: 'Update needed',
  log_unreadable: 'Log incomplete',
  server_restored: 'Check with the clinic',
};

/** Whether a dose may be given now. A Missed day can still be dosed until it ends. */
export function mayDose(status: TodayStatus): boolean {
  return status === 'due' || status === 'missed';
}

/** These matter more than the day's dose, so they still show once it is logged. */
const URGENT: BlockKind[] = ['reaction_open', 'paused', 'on_hold'];

function statusOf(block: DoseBlock, { entries }: PatientChart): TodayStatus {
  if (block.kind === 'already_taken') {
    return dosedStatus(block.dose, !unfinishedDoseIds(entries).has(block.dose.id));
  }
  return block.kind === 'on_hold' ? 'held' : block.kind;
}

/** The one status that the Patient List, Today and the portal show. */
export function todayStatus(chart: PatientChart, now: Date): TodayStatus {
  const blocks = visibleBlocks(chart, now);
  const urgent = blocks.find(({ kind }) => URGENT.includes(kind));
  if (urgent) return statusOf(urgent, chart);
  if (doseConcern(chart, now)) return 'call_allergist';

  const block = blocks.find(({ kind }) => kind !== 'locked') ?? blocks[0];
  if (block) return statusOf(block, chart);

  const today = dayOf(now);
  const isMissed = unexcusedMissedEntries(chart.entries, now, today).some(
    ({ day }) => day === today,
  );
  return isMissed ? 'missed' : 'due';
}

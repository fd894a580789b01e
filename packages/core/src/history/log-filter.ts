import type { EntryKind } from '../model';
import { reactedAtVisit, type LogItem } from './log-items';

export const LOG_FILTERS = ['all', 'doses', 'deferrals', 'reactions', 'missed', 'plan'] as const;
export type LogFilter = (typeof LOG_FILTERS)[number];

export const LOG_FILTER_LABELS: Record<LogFilter, string> = {
  all: 'All',
  doses: 'Doses',
  deferrals: 'Deferrals',
  reactions: 'Reactions',
  missed: 'Missed',
  plan: 'Plan changes',
};

const FILTER_OF_KIND: Record<EntryKind, LogFilter> = {
  dose: 'doses',
  dose_outcome: 'doses',
  extra_dose: 'doses',
  deferral: 'deferrals',
  reaction: 'reactions',
  missed: 'missed',
  acknowledgement: 'missed',
  step_change: 'plan',
  lower_dose: 'plan',
  visit: 'plan',
  next_visit: 'plan',
  visit_cancelled: 'plan',
  clearance: 'plan',
  pause: 'plan',
  resume: 'plan',
  link: 'plan',
  unlink: 'plan',
  added_note: 'all',
};

/** A dose that came with a visit or a change of step is found as a dose and as a plan change. */
export function matchesFilter(item: LogItem, filter: LogFilter): boolean {
  const filters = [item.entry, ...item.related].map(({ kind }) => FILTER_OF_KIND[kind]);
  if (item.isUpDose) filters.push('doses');
  if (reactedAtVisit(item)) filters.push('reactions');
  return filter === 'all' || filters.includes(filter);
}

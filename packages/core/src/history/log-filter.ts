import type { Entry, EntryKind } from '../model';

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

const LOG_FILTER_KINDS: Record<Exclude<LogFilter, 'all'>, EntryKind[]> = {
  doses: ['dose', 'extra_dose'],
  deferrals: ['deferral'],
  reactions: ['reaction'],
  missed: ['missed', 'acknowledgement'],
  plan: ['step_change', 'clearance', 'pause', 'resume', 'link', 'unlink'],
};

export function matchesFilter(entry: Entry, filter: LogFilter): boolean {
  return filter === 'all' || LOG_FILTER_KINDS[filter].includes(entry.kind);
}

import {
  isInPeriod,
  logItems,
  matchesFilter,
  type LogItem,
  type PatientLogQuery,
} from '@smidgen/core';
import { serverChart } from '../../family/links/server-chart';
import type { Link } from '../patients/find-links';
import type { WholeLog } from './read-log';

/** Newest first. */
export function matchingItems(
  { patient, plan }: Link,
  { entries, now }: WholeLog,
  query: PatientLogQuery,
): LogItem[] {
  const { filter } = query;
  if (filter === 'staff_notes') return [];
  return logItems(serverChart(patient, plan, entries), now, 'clinic').filter(
    (item) => matchesFilter(item, filter) && isInPeriod(item.entry.day, query),
  );
}

import sortedLastIndex from 'lodash/sortedLastIndex.js';

/** Two instants or two days. Both sort as text. */
export interface Span {
  from: string;
  /** Null while it has no end. */
  until: string | null;
}

/** Sorts after every instant and every day. */
const NO_END = '9999';

/**
 * Reads the spans once. It then gives, for any point, the latest end among the spans that have
 * begun by then, or '' if none has. That keeps work on a ten-year log from growing quadratically.
 */
export function latestEndLookup(spans: Span[]): (point: string) => string {
  const sorted = [...spans].sort((a, b) => (a.from < b.from ? -1 : 1));
  const starts = sorted.map(({ from }) => from);
  const latestEnds: string[] = [];
  for (const { until } of sorted) {
    const previous = latestEnds.at(-1) ?? '';
    const end = until ?? NO_END;
    latestEnds.push(end > previous ? end : previous);
  }
  return (point) => latestEnds[sortedLastIndex(starts, point) - 1] ?? '';
}

/** For spans of days, with both ends included. */
export function coveredDaysLookup(spans: Span[]): (day: string) => boolean {
  const latestEnd = latestEndLookup(spans);
  return (day) => day <= latestEnd(day);
}

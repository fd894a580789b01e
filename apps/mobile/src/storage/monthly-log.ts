import { entryKey, type Day, type Entry, type MonthlyLog, type PatientChart } from '@smidgen/core';
import type { CarryOver } from './carry-over';
import { ALWAYS_LOADED_BUCKETS, LOG_BUCKETS, isEarlierYear } from './names';
import { entriesOf, type Bucket } from './stored-record';

/** One patient's records, as far as they have been read. */
export interface LoadedRecords {
  /** By bucket name. */
  buckets: ReadonlyMap<string, Bucket>;
  carryOver: CarryOver | null;
  /** Older months are still being read. */
  loading: boolean;
}

const entriesByBucket = new WeakMap<Bucket, Entry[]>();

/** A view of the loaded buckets that reads a month only when it is asked for. */
export function monthlyLogOf(
  chart: PatientChart,
  { buckets, carryOver, loading }: LoadedRecords,
): MonthlyLog {
  const names = [...buckets.keys()].filter((name) => name.startsWith(LOG_BUCKETS));

  function entriesIn(month: string): Entry[] {
    const bucket = buckets.get(LOG_BUCKETS + month);
    if (!bucket) return [];
    const entries = entriesByBucket.get(bucket) ?? entriesOf([bucket]);
    entriesByBucket.set(bucket, entries);
    return entries;
  }

  function alwaysLoaded(cutoff: Day): Entry[] {
    const years = [...buckets].filter(([name]) => name.startsWith(ALWAYS_LOADED_BUCKETS));
    // While the earlier years are being read, the carry-over is all that there is of them.
    if (carryOver && (loading || carryOver.year <= cutoff)) {
      const laterYears = years.filter(([name]) => !isEarlierYear(name, carryOver.year));
      return entriesOf([carryOver.records, ...laterYears.map(([, bucket]) => bucket)]);
    }
    return entriesOf(years.map(([, bucket]) => bucket));
  }

  function findEntry(id: string): Entry | undefined {
    for (const bucket of buckets.values()) {
      const record = bucket.get(entryKey(id))?.record;
      if (record?.type === 'entry') return record.data;
    }
    return undefined;
  }

  const months = names.map((name) => name.slice(LOG_BUCKETS.length)).sort();
  return { chart, alwaysLoaded, months, entriesIn, findEntry };
}

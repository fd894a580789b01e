import { byTime, outdatedEntries, recordKey } from '@smidgen/core';
import { z } from 'zod';
import { entriesOf, parseBucket, toStoredJson, type Bucket } from './stored-record';

/**
 * Copies of the few entries from before `year` that can still decide a dose. The rules read it in
 * place of those years' buckets, so that a start does not slow down as the log grows.
 */
export interface CarryOver {
  year: string;
  records: Bucket;
}

export function carryOverFrom(earlierYears: Bucket[], year: string): CarryOver {
  const outdated = outdatedEntries(entriesOf(earlierYears).sort(byTime), `${year}-01-01`);
  const kept = earlierYears
    .flatMap((bucket) => [...bucket])
    .filter(([, { record }]) => record.type === 'entry' && !outdated.has(record.data));
  return { year, records: new Map(kept) };
}

export function carryOverJson({ year, records }: CarryOver): unknown {
  return { year, records: [...records.values()].map(toStoredJson) };
}

const carryOverSchema = z.object({ year: z.string(), records: z.unknown() });

export function parseCarryOver(data: unknown, version: number): CarryOver {
  const { year, records } = carryOverSchema.parse(data);
  const parsed = parseBucket(records, version);
  return { year, records: new Map(parsed.map((stored) => [recordKey(stored.record), stored])) };
}

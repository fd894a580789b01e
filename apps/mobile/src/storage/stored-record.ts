import {
  RECORD_FORMAT,
  instantSchema,
  isStillReplaced,
  syncRecordSchema,
  upgradeRecord,
  type Conflict,
  type Entry,
  type SyncRecord,
} from '@smidgen/core';
import { z } from 'zod';
import { hasUnknownFields, isObject, withUnknownFields } from './unknown-fields';

interface ParsedRecord {
  record: SyncRecord;
  /** The data with the fields that this version doesn't know, if it has any. */
  fullData?: unknown;
  /** It arrived in a later format, so this version holds only a part of it and may not edit it. */
  isReadOnly?: true;
}

/** The sync state is stored with the record, so that one write saves it and queues it. */
const storedJsonSchema = z.object({
  record: z.unknown(),
  isReadOnly: z.literal(true).optional(),
  syncState: z.enum(['pending', 'synced', 'needs_attention']),
  serverTime: instantSchema.nullable(),
  /** Why the server refused it. */
  refusal: z.string().nullable(),
  unsent: z.unknown().optional(),
  conflicts: z.array(z.object({ partName: z.string(), replaced: z.unknown() })).optional(),
});
type StoredJson = z.infer<typeof storedJsonSchema>;

export interface StoredRecord
  extends ParsedRecord, Pick<StoredJson, 'syncState' | 'serverTime' | 'refusal'> {
  /** This phone's version from before a pull was merged into `record`. It is what gets pushed. */
  unsent?: ParsedRecord;
  /** What two phones both changed, until the user dismisses the notice. */
  conflicts?: Conflict[];
}

/** The records that are stored together, by `recordKey`. */
export type Bucket = ReadonlyMap<string, StoredRecord>;

/** Upgrades a record of an earlier format first. Null if this version can't read it. */
export function parseRecord(json: unknown, format: number): ParsedRecord | null {
  const upgraded = format < RECORD_FORMAT ? upgradeRecord(json, format) : json;
  const record = syncRecordSchema.safeParse(upgraded).data;
  if (!record) return null;

  if (format > RECORD_FORMAT) return { record, isReadOnly: true };
  if (format === RECORD_FORMAT && isObject(json) && hasUnknownFields(json.data, record.data)) {
    return { record, fullData: json.data };
  }
  return { record };
}

/** The record as it is stored and pushed: with its unknown fields. */
export function fullRecord({ record, fullData }: ParsedRecord): unknown {
  return fullData ? { ...record, data: fullData } : record;
}

export function toStoredJson({ record, fullData, unsent, ...state }: StoredRecord): StoredJson {
  return {
    record: fullRecord({ record, fullData }),
    unsent: unsent && fullRecord(unsent),
    ...state,
  };
}

function mustParse(json: unknown, format: number): ParsedRecord {
  const parsed = parseRecord(json, format);
  if (!parsed) throw new Error('A stored record does not fit its schema.');
  return parsed;
}

function fromStoredJson(json: unknown, format: number): StoredRecord {
  const { record, unsent, conflicts, ...state } = storedJsonSchema.parse(json);
  const stored: StoredRecord = { ...state, ...mustParse(record, format) };
  if (unsent) stored.unsent = mustParse(unsent, format);
  if (conflicts) {
    stored.conflicts = conflicts.map(({ partName, replaced }) => ({
      partName,
      replaced: mustParse(replaced, format).record,
    }));
  }
  return stored;
}

const bucketSchema = z.array(z.unknown());

/** Throws if this version can't read it. */
export function parseBucket(data: unknown, version: number): StoredRecord[] {
  return bucketSchema.parse(data).map((json) => fromStoredJson(json, version));
}

/** A new version of `source`, with the fields of that one which this app doesn't know. */
export function withUnknownFieldsOf(source: ParsedRecord, record: SyncRecord): ParsedRecord {
  if (!source.fullData) return { record };
  return { record, fullData: withUnknownFields(record.data, source.fullData, source.record.data) };
}

/** `next` takes the place of `earlier`. It keeps the conflicts that still apply, the latest for each part. */
export function withConflicts(
  next: StoredRecord,
  earlier: StoredRecord,
  found: Conflict[],
): StoredRecord {
  const all = [...(earlier.conflicts ?? []), ...found];
  if (all.length === 0) return next;
  const latest = new Map(all.map((conflict) => [conflict.partName, conflict]));
  const conflicts = [...latest.values()].filter((each) => isStillReplaced(each, next.record));
  return { ...next, conflicts };
}

export function asPending(stored: StoredRecord): StoredRecord {
  return { ...stored, syncState: 'pending', refusal: null };
}

export function entriesOf(buckets: Iterable<Bucket>): Entry[] {
  const entries: Entry[] = [];
  for (const bucket of buckets) {
    for (const { record } of bucket.values()) {
      if (record.type === 'entry') entries.push(record.data);
    }
  }
  return entries;
}

import {
  instantSchema,
  syncRecordSchema,
  type Change,
  type Entry,
  type SyncRecord,
} from '@smidgen/core';
import { z } from 'zod';

/** The sync state lives in the record, so that one write saves it and queues it. */
export const storedRecordSchema = z.object({
  record: syncRecordSchema,
  syncState: z.enum(['pending', 'synced', 'needs_attention']),
  serverTime: instantSchema.nullable(),
  /** Why the server refused it. */
  refusal: z.string().nullable(),
});
export type StoredRecord = z.infer<typeof storedRecordSchema>;

/** The records that are stored together, by `recordKey`. */
export type Page = ReadonlyMap<string, StoredRecord>;

/** Unique among one patient's records. A patient has one plan of each type. */
export function recordKey({ type, data }: Change | SyncRecord): string {
  return 'id' in data ? `${type}/${data.id}` : type;
}

export function asPending(stored: StoredRecord): StoredRecord {
  return { ...stored, syncState: 'pending', refusal: null };
}

export function entriesOf(pages: Iterable<Page>): Entry[] {
  const entries: Entry[] = [];
  for (const page of pages) {
    for (const { record } of page.values()) {
      if (record.type === 'entry') entries.push(record.data);
    }
  }
  return entries;
}

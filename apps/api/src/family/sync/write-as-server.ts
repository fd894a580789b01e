import {
  editsAfter,
  instantOf,
  isServerOwned,
  nextRevision,
  recordIdOf,
  recordKey,
  type RecordContent,
  type ServerRecord,
  type SyncRecord,
} from '@smidgen/core';
import type { AccountRecords } from '../../db/repositories';
import { byKey } from './merge-records';

/** Writes what a clinic or a link changes. Each record gets a revision above the stored one. */
export async function writeAsServer(
  account: AccountRecords,
  changes: RecordContent[],
  now: Date,
): Promise<ServerRecord[]> {
  const drafts = changes.map((change): SyncRecord => ({ ...change, revision: 0 }));
  const found = await account.find(drafts.map(recordIdOf));
  const stored = byKey(found.records);

  const records = drafts.map((draft): ServerRecord => {
    const earlier = stored.get(recordKey(draft));
    const record = { ...draft, revision: nextRevision(earlier?.record.revision, now) };
    // A phone may be editing its own record at the same time.
    if (earlier && !isServerOwned(record)) record.edits = editsAfter(earlier.record, record);
    return { record, serverTime: earlier?.serverTime ?? instantOf(now) };
  });
  await account.write(records);
  return records;
}

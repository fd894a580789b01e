import {
  instantOf,
  nextRevision,
  recordIdOf,
  type Change,
  type ClinicPlan,
  type ServerRecord,
  type SyncRecord,
} from '@smidgen/core';
import type { AccountRecords } from '../../repositories';
import { byKey, keyOf } from './record-key';

export type ServerChange = Change | { type: 'clinicPlan'; data: ClinicPlan };

/** Writes what a clinic or a link changes. Each record gets a revision above the stored one. */
export async function writeAsServer(
  account: AccountRecords,
  changes: ServerChange[],
  now: Date,
): Promise<ServerRecord[]> {
  const drafts = changes.map((change): SyncRecord => ({ ...change, revision: 0 }));
  const found = await account.find(drafts.map(recordIdOf));
  const stored = byKey(found.records);

  const records = drafts.map((draft): ServerRecord => {
    const earlier = stored.get(keyOf(draft));
    return {
      record: { ...draft, revision: nextRevision(earlier?.record.revision, now) },
      serverTime: earlier?.serverTime ?? instantOf(now),
    };
  });
  await account.write(records);
  return records;
}

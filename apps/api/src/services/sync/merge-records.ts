import {
  instantOf,
  patientIdOf,
  recordIdOf,
  type Instant,
  type OwnRecord,
  type PushResult,
  type ServerRecord,
} from '@smidgen/core';
import type { AccountRecords, EntryVersion } from '../../repositories';
import { isEditOf, mergeRecord, saySame } from './merge-record';
import { byKey, keyOf, patientKeyOf } from './record-key';
import { hasLimit, noRoomFor, takesRoom } from './record-limits';

/** The records that a push touches, as they will be once it is written. */
interface Draft {
  records: Map<string, ServerRecord>;
  deletedPatientIds: string[];
  toWrite: Map<string, ServerRecord>;
  versions: EntryVersion[];
}

async function readDraft(account: AccountRecords, pushed: OwnRecord[]): Promise<Draft> {
  const ids = new Set([...pushed.map(recordIdOf), ...pushed.map(patientIdOf)]);
  const limitedTypes = new Set(pushed.map((record) => record.type).filter(hasLimit));

  const { records, deletedPatientIds } = await account.find([...ids]);
  const counted = limitedTypes.size > 0 ? await account.list([...limitedTypes]) : [];
  return {
    records: byKey([...records, ...counted]),
    deletedPatientIds,
    toWrite: new Map(),
    versions: [],
  };
}

function put(draft: Draft, stored: ServerRecord): void {
  draft.records.set(keyOf(stored.record), stored);
  draft.toWrite.set(keyOf(stored.record), stored);
}

function whyRefused(draft: Draft, pushed: OwnRecord): string | null {
  if (pushed.type !== 'patient' && !draft.records.has(patientKeyOf(pushed))) {
    return 'The server does not have this patient.';
  }
  const stored = draft.records.get(keyOf(pushed))?.record;
  if (stored && !isEditOf(stored, pushed)) return 'Another record already has this id.';
  if (stored && (takesRoom(stored) || stored.revision >= pushed.revision)) return null;
  return noRoomFor(pushed, draft.records.values());
}

function mergeInto(draft: Draft, pushed: OwnRecord, now: Instant): PushResult {
  if (draft.deletedPatientIds.includes(patientIdOf(pushed))) return { outcome: 'patient_deleted' };

  const message = whyRefused(draft, pushed);
  if (message) return { outcome: 'refused', message };

  const stored = draft.records.get(keyOf(pushed));
  if (!stored) {
    put(draft, { record: pushed, serverTime: now });
    return { outcome: 'stored', serverTime: now };
  }

  const { serverTime } = stored;
  const { current, version } = mergeRecord(stored.record, pushed, now);
  if (version) draft.versions.push(version);
  if (current.revision > stored.record.revision || !saySame(current, stored.record)) {
    put(draft, { record: current, serverTime });
  }
  if (saySame(current, pushed)) return { outcome: 'stored', serverTime };
  return { outcome: 'superseded', current: { record: current, serverTime } };
}

/** Patients come before their records, and removals free their room before it is asked for. */
function turnOf(record: OwnRecord): number {
  if (record.type === 'patient') return 0;
  return takesRoom(record) ? 2 : 1;
}

/** Stores what a phone sent, and answers for each record in the order given. */
export async function mergeRecords(
  account: AccountRecords,
  pushed: OwnRecord[],
  now: Date,
): Promise<PushResult[]> {
  const draft = await readDraft(account, pushed);

  const results: PushResult[] = [];
  const inTurn = [...pushed.entries()].sort(([, a], [, b]) => turnOf(a) - turnOf(b));
  for (const [position, record] of inTurn) {
    results[position] = mergeInto(draft, record, instantOf(now));
  }

  await account.write([...draft.toWrite.values()]);
  await account.keepVersions(draft.versions);
  return results;
}

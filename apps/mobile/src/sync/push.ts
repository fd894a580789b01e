import { patientIdOf, type PushResult, type SyncRecord } from '@smidgen/core';
import type { AccountApi } from '../services/api-client';
import { ApiError } from '../services/api-error';
import type { AccountFolder } from '../store/disk/account-folder';
import type { StoredRecord } from '../store/disk/stored-record';
import type { Session } from '../store/session';
import { inBatches } from './batches';
import { asSynced } from './merge';

/** Resolves to whether there was anything to send. */
export async function push(session: Session): Promise<boolean> {
  const { folder, server } = session;
  const deletions = folder.pendingDeletions();
  for (const patientId of deletions) {
    await server.deletePatient(patientId);
    await session.write(() => folder.markDeleted(patientId, 'synced'));
  }

  const pending = folder.unsynced().filter(({ syncState }) => syncState === 'pending');
  for (const batch of inBatches(pending.map(({ record }) => record))) {
    const results = await send(server, batch);
    await session.write(() => storeResults(folder, batch, results));
  }
  return deletions.length + pending.length > 0;
}

async function send(server: AccountApi, batch: SyncRecord[]): Promise<PushResult[]> {
  try {
    return (await server.push(batch)).results;
  } catch (error) {
    if (!(error instanceof ApiError && error.failure === 'refused')) throw error;
    return batch.map(() => ({ outcome: 'refused', message: error.message }));
  }
}

async function storeResults(
  folder: AccountFolder,
  batch: SyncRecord[],
  results: PushResult[],
): Promise<void> {
  const settled: StoredRecord[] = [];
  const deletedPatientIds = new Set<string>();

  for (const [index, sent] of batch.entries()) {
    const result = results[index];
    const held = folder.find(sent);
    // The answer is about the version that was sent, so an edit made since then stays pending.
    if (!result || held?.record.revision !== sent.revision) continue;

    switch (result.outcome) {
      case 'stored':
        settled.push(asSynced({ record: sent, serverTime: result.serverTime }));
        break;
      case 'superseded':
        settled.push(asSynced(result.current));
        break;
      case 'refused':
        settled.push({ ...held, syncState: 'needs_attention', refusal: result.message });
        break;
      case 'patient_deleted':
        deletedPatientIds.add(patientIdOf(sent));
        break;
    }
  }

  await folder.saveEach(settled);
  for (const patientId of deletedPatientIds) await folder.markDeleted(patientId, 'synced');
}

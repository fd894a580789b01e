import { RECORD_FORMAT, patientIdOf, type Instant, type PushResponse } from '@smidgen/core';
import type { AccountApi } from '../services/api/client';
import { ApiError } from '../services/api/error';
import type { AccountStorage } from '../storage/account-storage';
import type { StoredRecord } from '../storage/stored-record';
import { inBatches, pushedJson } from './batches';
import { parseServerRecord, takeTheirs } from './merge';
import type { SyncSession } from './sync-session';

/** Resolves to whether there was anything to send. */
export async function push(session: SyncSession): Promise<boolean> {
  const { storage, server } = session;
  const deletions = storage.pendingDeletions();
  for (const patientId of deletions) {
    await server.deletePatient(patientId);
    await session.write(() => storage.markDeleted(patientId, 'synced'));
  }

  const pending = storage.unsynced().filter(({ syncState }) => syncState === 'pending');
  for (const batch of inBatches(pending)) {
    const response = await send(server, batch);
    await session.write(() => storeResults(storage, batch, response));
  }
  return deletions.length + pending.length > 0;
}

async function send(server: AccountApi, batch: StoredRecord[]): Promise<PushResponse> {
  try {
    return await server.push(batch.map(pushedJson));
  } catch (error) {
    if (!(error instanceof ApiError && error.failure === 'refused')) throw error;
    const { message } = error;
    return { format: RECORD_FORMAT, results: batch.map(() => ({ outcome: 'refused', message })) };
  }
}

async function storeResults(
  storage: AccountStorage,
  batch: StoredRecord[],
  { format, results }: PushResponse,
): Promise<void> {
  const updated: StoredRecord[] = [];
  const deletedPatientIds = new Set<string>();

  for (const [index, { record: sent }] of batch.entries()) {
    const result = results[index];
    const stored = storage.find(sent);
    // The answer is about the version that was sent, so an edit made since then stays pending.
    if (!result || stored?.record.revision !== sent.revision) continue;

    switch (result.outcome) {
      case 'stored':
        updated.push(asSynced(stored, result.serverTime));
        break;
      case 'superseded': {
        const current = parseServerRecord(result.current, format);
        // The pull meets the same version, and asks for an update if it can't be read.
        updated.push(
          current ? takeTheirs(current, stored) : asSynced(stored, result.current.serverTime),
        );
        break;
      }
      case 'refused':
        updated.push({ ...stored, syncState: 'needs_attention', refusal: result.message });
        break;
      case 'patient_deleted':
        deletedPatientIds.add(patientIdOf(sent));
        break;
    }
  }

  await storage.saveEach(updated);
  for (const patientId of deletedPatientIds) await storage.markDeleted(patientId, 'synced');
}

function asSynced(stored: StoredRecord, serverTime: Instant): StoredRecord {
  const synced: StoredRecord = { ...stored, syncState: 'synced', serverTime, refusal: null };
  delete synced.unsent;
  return synced;
}

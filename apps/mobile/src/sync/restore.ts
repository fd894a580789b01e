import { changedOrders, clinicOrders, isServerOwned, type ClinicOrders } from '@smidgen/core';
import { asPending, type StoredRecord } from '../storage/stored-record';
import type { SyncSession } from './sync-session';

// A server that was restored from a backup restarts the pull. Each step here can be run again, so
// the app may be killed between any two writes.

/** The server gives no record this revision, so any version that it still has replaces it. */
const UNCONFIRMED = 0;

/** The server may have lost it. The phone sends its own again, and waits to be sent a clinic's. */
function asUnconfirmed(stored: StoredRecord): StoredRecord {
  if (!isServerOwned(stored.record)) return asPending({ ...stored, unsent: undefined });
  return { ...stored, record: { ...stored.record, revision: UNCONFIRMED } };
}

export async function startRestore(session: SyncSession, now: Date): Promise<void> {
  const { storage } = session;
  if (!storage.progress.ordersBeforeRestore) {
    const ordersBeforeRestore: Record<string, ClinicOrders> = {};
    for (const patientId of storage.patients.keys()) {
      const chart = await session.chartOf(patientId, now);
      if (chart?.clinicPlan) ordersBeforeRestore[patientId] = clinicOrders(chart, now);
    }
    await storage.saveProgress({ ordersBeforeRestore });
  }

  for (const patient of storage.patients.values()) {
    for (const bucket of patient.buckets.values()) {
      await patient.save([...bucket.values()].map(asUnconfirmed));
    }
  }
}

/** Drops the clinic's records that the server no longer has, and notes what that changed. */
export async function finishRestore(session: SyncSession, now: Date): Promise<void> {
  const { storage } = session;
  for (const patient of storage.patients.values()) {
    await patient.removeWhere((record) => isServerOwned(record) && record.revision === UNCONFIRMED);
  }

  const restoreChanges = { ...storage.progress.restoreChanges };
  for (const [patientId, before] of Object.entries(storage.progress.ordersBeforeRestore ?? {})) {
    const chart = await session.chartOf(patientId, now);
    const changes = chart ? changedOrders(before, clinicOrders(chart, now)) : [];
    if (changes.length > 0) restoreChanges[patientId] = changes;
  }
  await storage.saveProgress({ ordersBeforeRestore: null, restoreChanges });
}

import {
  instantOf,
  mayEndBlock,
  missedEntriesInDoubt,
  patientIdOf,
  type Instant,
  type PullResponse,
} from '@smidgen/core';
import type { AccountStorage } from '../storage/account-storage';
import { PLAN_BUCKET } from '../storage/names';
import type { StoredRecord } from '../storage/stored-record';
import { parseRecordList, recordsToStore } from './merge';
import { finishRestore, startRestore } from './restore';
import type { SyncServices, SyncSession } from './sync-session';

export async function pull(session: SyncSession, services: SyncServices): Promise<void> {
  const { storage } = session;
  if (storage.needsRefetch()) await session.write(() => startRefetch(storage));
  await pullNewPages(session, services);
  await rereadPages(session, services);
  // A record that could not be read would be taken for one that the server lost.
  if (storage.progress.ordersBeforeRestore && !storage.needsUpdate()) {
    await session.write(() => finishRestore(session, services.clock.now()));
  }
}

function fetchPage(
  { storage, server }: SyncSession,
  { locale }: SyncServices,
  cursor: string | null,
): Promise<PullResponse> {
  return server.pull({ cursor, timeZone: locale.timeZone, needsUpdate: storage.needsUpdate() });
}

function startRefetch(storage: AccountStorage): Promise<void> {
  return storage.saveProgress({
    cursor: null,
    completedAt: null,
    refetchedKeys: storage.unreadableKeys(),
    rereadFrom: storage.progress.needsUpdate ? { cursor: null } : null,
  });
}

async function pullNewPages(session: SyncSession, services: SyncServices): Promise<void> {
  const { storage } = session;
  const { clock } = services;
  for (let hasMore = true; hasMore;) {
    const page = await fetchPage(session, services, storage.progress.cursor);
    await session.write(async () => {
      if (page.restarted) await startRestore(session, clock.now());
      // If the app is killed between the two, the page is just fetched again.
      await storePage(storage, page, clock.now());
      await storeCursor(storage, page, clock.now());
    });
    hasMore = page.hasMore;
  }
}

/**
 * Fetches again from the first page that was not read in full. Until the app is updated it stops
 * at that page, so an outdated phone fetches one extra page in each pull.
 */
async function rereadPages(session: SyncSession, services: SyncServices): Promise<void> {
  const { storage } = session;
  while (storage.progress.rereadFrom) {
    const page = await fetchPage(session, services, storage.progress.rereadFrom.cursor);
    const isComplete = await session.write(() => storePage(storage, page, services.clock.now()));
    if (!isComplete) return;
    await session.write(() => storeRereadCursor(storage, page));
  }
}

/** Stores what this version can read, and resolves to whether that was all of the page. */
async function storePage(storage: AccountStorage, page: PullResponse, now: Date): Promise<boolean> {
  const { records, isComplete } = parseRecordList(page);
  if (!isComplete) await storage.markNeedsUpdate();

  const patientIds = [...new Set(records.map(({ record }) => patientIdOf(record)))];
  // The server still has a patient whom this phone knows as deleted, so it must be told again.
  for (const id of patientIds) {
    if (storage.isDeleted(id)) await storage.markDeleted(id, 'pending');
  }
  for (const id of page.deletedPatientIds) await storage.markDeleted(id, 'synced');

  await markPartlyDownloaded(storage, patientIds);
  const { otherPhoneUsedAt } = page;
  if (otherPhoneUsedAt) await dropMissedEntriesInDoubt(storage, records, otherPhoneUsedAt, now);
  const changed = recordsToStore(records, storage);
  await markOrdersReceived(storage, changed, now);
  await storage.saveEach(changed);
  return isComplete;
}

async function dropMissedEntriesInDoubt(
  storage: AccountStorage,
  pulled: StoredRecord[],
  otherPhoneUsedAt: Instant,
  now: Date,
): Promise<void> {
  for (const [patientId, patient] of storage.patients) {
    // One with a server time must stay, since no later pull would bring it back.
    const neverSent = patient.unsynced().filter(({ serverTime }) => serverTime === null);
    const unsent = neverSent.map(({ record }) => record);
    if (unsent.length === 0) continue;

    const received = recordsToStore(pulled, storage)
      .map(({ record }) => record)
      .filter((record) => patientIdOf(record) === patientId);
    const ids = missedEntriesInDoubt(unsent, received, otherPhoneUsedAt, now).map(({ id }) => id);
    if (ids.length === 0) continue;
    await patient.removeWhere(({ type, data }) => type === 'entry' && ids.includes(data.id));
  }
}

async function markOrdersReceived(
  storage: AccountStorage,
  changed: StoredRecord[],
  now: Date,
): Promise<void> {
  const orders = changed.map(({ record }) => record).filter(mayEndBlock);
  if (orders.length === 0) return;
  const ordersReceivedAt = { ...storage.progress.ordersReceivedAt };
  for (const order of orders) ordersReceivedAt[patientIdOf(order)] = instantOf(now);
  await storage.saveProgress({ ordersReceivedAt });
}

async function markPartlyDownloaded(storage: AccountStorage, patientIds: string[]): Promise<void> {
  const { arrivingPatientIds } = storage.progress;
  const isKnown = (id: string): boolean =>
    arrivingPatientIds.includes(id) || storage.patients.get(id)?.buckets.has(PLAN_BUCKET) === true;

  const newPatientIds = patientIds.filter((id) => !isKnown(id));
  if (newPatientIds.length === 0) return;
  await storage.saveProgress({ arrivingPatientIds: [...arrivingPatientIds, ...newPatientIds] });
}

function storeCursor(storage: AccountStorage, page: PullResponse, now: Date): Promise<void> {
  const { cursor, serverTime, phoneName, otherPhoneUsedAt } = page;
  if (page.hasMore) return storage.saveProgress({ cursor });
  return storage.saveProgress({
    cursor,
    serverTime,
    phoneName,
    hasOtherPhones: otherPhoneUsedAt !== null,
    completedAt: instantOf(now),
    arrivingPatientIds: [],
    refetchedKeys: storage.unreadableKeys(),
  });
}

function storeRereadCursor(storage: AccountStorage, page: PullResponse): Promise<void> {
  if (page.hasMore) return storage.saveProgress({ rereadFrom: { cursor: page.cursor } });
  return storage.saveProgress({ rereadFrom: null, needsUpdate: false, arrivingPatientIds: [] });
}

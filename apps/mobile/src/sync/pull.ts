import { instantOf, patientIdOf, type PullResponse } from '@smidgen/core';
import type { AccountFolder } from '../store/disk/account-folder';
import { PLAN_PAGE } from '../store/disk/names';
import type { Session } from '../store/session';
import type { StoreServices } from '../store/store-context';
import { afterServerRestart, newsAmong } from './merge';

export async function pull(session: Session, { clock, locale }: StoreServices): Promise<void> {
  const { folder, server } = session;
  if (folder.needsRefetch()) {
    const refetch = { cursor: null, completedAt: null, refetchedKeys: folder.unreadableKeys() };
    await session.write(() => folder.saveProgress(refetch));
  }

  for (let hasMore = true; hasMore;) {
    const page = await server.pull(folder.progress.cursor, locale.timeZone);
    await session.write(async () => {
      // A kill between the two only fetches the page again.
      await storePage(folder, page);
      await storeCursor(folder, page, clock.now());
    });
    hasMore = page.hasMore;
  }
}

async function storePage(folder: AccountFolder, page: PullResponse): Promise<void> {
  if (page.restarted) await queueEverythingAgain(folder);

  const patientIds = [...new Set(page.records.map(({ record }) => patientIdOf(record)))];
  // The server still has a patient whom this phone knows as deleted, so it must be told again.
  for (const id of patientIds) {
    if (folder.isDeleted(id)) await folder.markDeleted(id, 'pending');
  }
  for (const id of page.deletedPatientIds) await folder.markDeleted(id, 'synced');

  await hideNewcomers(folder, patientIds);
  await folder.saveEach(newsAmong(page.records, folder));
}

async function queueEverythingAgain(folder: AccountFolder): Promise<void> {
  for (const file of folder.files.values()) {
    for (const page of file.pages.values()) {
      await file.save([...page.values()].map(afterServerRestart));
    }
  }
}

async function hideNewcomers(folder: AccountFolder, patientIds: string[]): Promise<void> {
  const { arrivingPatientIds } = folder.progress;
  const isKnown = (id: string): boolean =>
    arrivingPatientIds.includes(id) || folder.files.get(id)?.pages.has(PLAN_PAGE) === true;

  const newcomers = patientIds.filter((id) => !isKnown(id));
  if (newcomers.length === 0) return;
  await folder.saveProgress({ arrivingPatientIds: [...arrivingPatientIds, ...newcomers] });
}

function storeCursor(folder: AccountFolder, page: PullResponse, now: Date): Promise<void> {
  const { cursor } = page;
  if (page.hasMore) return folder.saveProgress({ cursor });
  return folder.saveProgress({
    cursor,
    completedAt: instantOf(now),
    arrivingPatientIds: [],
    refetchedKeys: folder.unreadableKeys(),
  });
}

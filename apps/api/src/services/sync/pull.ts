import type { PullResponse } from '@smidgen/core';
import type { PullReport, SyncState } from '../../repositories';
import type { Services } from '../services';

const PAGE_RECORDS = 500;
/** The time of the last sync is kept this coarsely, so that a run of pulls writes it once. */
const REPORT_EVERY_MS = 60_000;

export interface PullRequest {
  since?: string;
  timeZone?: string;
}

export function cursorAt({ syncEpoch }: SyncState, counter: number): string {
  return `${syncEpoch}.${counter}`;
}

/** Null for a cursor of another account, or from before a restore from backup. */
function counterOf(cursor: string, state: SyncState): number | null {
  const [, epoch, digits] = /^(.+)\.(\d+)$/.exec(cursor) ?? [];
  const counter = Number(digits);
  return epoch === state.syncEpoch && counter <= state.syncCounter ? counter : null;
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** A phone may know a newer zone than this server does. That must not stop its sync. */
function zoneAfter(reported: string | undefined, stored: string): string {
  return reported && reported !== stored && isTimeZone(reported) ? reported : stored;
}

function isNews(report: PullReport, stored: PullReport, now: Date): boolean {
  if (report.pulledCounter > stored.pulledCounter) return true;
  if (report.timeZone !== stored.timeZone || !stored.lastSyncAt) return true;
  return now.getTime() - Date.parse(stored.lastSyncAt) >= REPORT_EVERY_MS;
}

async function pageAfter(
  { repositories }: Services,
  accountId: string,
  state: SyncState,
  counter: number,
): Promise<Omit<PullResponse, 'restarted'>> {
  if (counter === state.syncCounter) {
    return { records: [], deletedPatientIds: [], cursor: cursorAt(state, counter), hasMore: false };
  }

  const changes = await repositories.records.changesAfter(accountId, counter, PAGE_RECORDS);
  const { records, deletedPatientIds, lastCounter } = changes;
  const isFull = records.length + deletedPatientIds.length === PAGE_RECORDS;
  // Only the next pull proves that the phone has stored a plan, and its clinic waits to see that.
  const needsReceipt = records.some(({ record }) => record.type === 'clinicPlan');
  const reached = isFull ? lastCounter : Math.max(lastCounter, state.syncCounter);

  return {
    records,
    deletedPatientIds,
    cursor: cursorAt(state, reached),
    hasMore: isFull || needsReceipt,
  };
}

export async function pull(
  services: Services,
  { accountId, syncState }: { accountId: string; syncState: SyncState },
  { since, timeZone }: PullRequest,
): Promise<PullResponse> {
  const now = services.clock.now();
  const counter = since ? counterOf(since, syncState) : 0;

  const report = {
    pulledCounter: counter ?? 0,
    lastSyncAt: now.toISOString(),
    timeZone: zoneAfter(timeZone, syncState.timeZone),
  };
  if (isNews(report, syncState, now)) {
    await services.repositories.accounts.reportPull(accountId, report);
  }

  const page = await pageAfter(services, accountId, syncState, counter ?? 0);
  return { ...page, restarted: counter === null };
}

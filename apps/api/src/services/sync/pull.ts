import type { PullResponse, ServerRecord } from '@smidgen/core';
import type { SessionKey, SyncState } from '../../repositories';
import type { Services } from '../services';
import { whySessionEnded } from '../sessions';
import { counterOf, cursorAt, isCursor } from './cursor';
import { isTimeZone } from './time-zone';

const PAGE_RECORDS = 500;

interface PullRequest {
  since?: string;
  timeZone?: string;
}

/** Only the next pull proves that the phone has stored it, and the clinic waits to see that. */
function needsReceipt({ record }: ServerRecord): boolean {
  return record.type === 'entry' ? record.data.author === 'clinic' : record.type === 'clinicPlan';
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
  const reached = isFull ? lastCounter : Math.max(lastCounter, state.syncCounter);

  return {
    records,
    deletedPatientIds,
    cursor: cursorAt(state, reached),
    hasMore: isFull || records.some(needsReceipt),
  };
}

/** Refuses a session that has ended. */
export async function pull(
  services: Services,
  session: SessionKey,
  { since = '', timeZone = '' }: PullRequest,
): Promise<PullResponse> {
  const state = await services.repositories.sessions.reportPull(session, {
    cursor: isCursor(since) ? since : null,
    lastSyncAt: services.clock.now().toISOString(),
    // A phone may know a newer zone than this server does. That must not stop its sync.
    timeZone: isTimeZone(timeZone) ? timeZone : null,
  });
  if (!state) throw await whySessionEnded(services, session);

  const counter = counterOf(since, state);
  const page = await pageAfter(services, session.accountId, state, counter ?? 0);
  return { restarted: counter === null, ...page };
}

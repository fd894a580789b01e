import {
  LIMITS,
  RECORD_FORMAT,
  isPhoneInUse,
  jsonBytes,
  type PullResponse,
  type ServerRecord,
} from '@smidgen/core';
import type { RecordChange, SessionKey, SyncState } from '../../db/repositories';
import type { Services } from '../../services';
import { endedSessionError } from '../account/sessions';
import { counterOf, cursorAt, isCursor } from './cursor';
import { isTimeZone } from './time-zones';

/** Few enough that large records which don't fit in the page cost little to read. */
const CHANGES_PER_READ = 50;

interface PullRequest {
  since?: string;
  timeZone?: string;
  /** The phone has passed records that it could not read. */
  needsUpdate?: boolean;
}

/** The portal shows whether the phone has a clinic's change. Only the next pull proves that. */
function needsReceipt({ record }: ServerRecord): boolean {
  return record.type === 'entry' ? record.data.author === 'clinic' : record.type === 'clinicPlan';
}

/** A page always takes its first change, however large, so that the pull moves on. */
async function readChanges(
  { repositories }: Services,
  accountId: string,
  counter: number,
): Promise<{ changes: RecordChange[]; isFull: boolean }> {
  const changes: RecordChange[] = [];
  let bytes = 0;
  while (changes.length < LIMITS.recordsPerPage) {
    const after = changes.at(-1)?.counter ?? counter;
    const next = await repositories.records.changesAfter(accountId, after, CHANGES_PER_READ);
    for (const change of next) {
      bytes += jsonBytes(change);
      if (bytes > LIMITS.pageBytes && changes.length > 0) return { changes, isFull: true };
      changes.push(change);
    }
    if (next.length < CHANGES_PER_READ) return { changes, isFull: false };
  }
  return { changes, isFull: true };
}

async function pageAfter(
  services: Services,
  accountId: string,
  state: SyncState,
  counter: number,
): Promise<Pick<PullResponse, 'records' | 'deletedPatientIds' | 'cursor' | 'hasMore'>> {
  if (counter === state.syncCounter) {
    return { records: [], deletedPatientIds: [], cursor: cursorAt(state, counter), hasMore: false };
  }

  const { changes, isFull } = await readChanges(services, accountId, counter);
  const records = changes.flatMap((change) => ('stored' in change ? change.stored : []));
  const lastCounter = changes.at(-1)?.counter ?? counter;

  return {
    records,
    deletedPatientIds: changes.flatMap((change) =>
      'stored' in change ? [] : change.deletedPatientId,
    ),
    cursor: cursorAt(state, isFull ? lastCounter : Math.max(lastCounter, state.syncCounter)),
    hasMore: isFull || records.some(needsReceipt),
  };
}

/** Refuses a session that has ended. */
export async function pull(
  services: Services,
  session: SessionKey,
  { since = '', timeZone = '', needsUpdate }: PullRequest,
): Promise<PullResponse> {
  const now = services.clock.now();
  const serverTime = now.toISOString();
  const state = await services.repositories.sessions.reportPull(session, {
    cursor: isCursor(since) && !needsUpdate ? since : null,
    lastSyncAt: serverTime,
    timeZone: isTimeZone(timeZone) ? timeZone : null,
  });
  if (!state) throw await endedSessionError(services, session);

  const counter = counterOf(since, state);
  const { phoneName, otherPhoneUsedAt } = state;
  const isOtherPhoneInUse = otherPhoneUsedAt !== null && isPhoneInUse(otherPhoneUsedAt, now);
  return {
    format: RECORD_FORMAT,
    restarted: counter === null,
    ...(await pageAfter(services, session.accountId, state, counter ?? 0)),
    serverTime,
    phoneName,
    otherPhoneUsedAt: isOtherPhoneInUse ? otherPhoneUsedAt : null,
  };
}

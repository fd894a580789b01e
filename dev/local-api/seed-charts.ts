import { randomUUID } from 'node:crypto';
import type { PullReport } from '@smidgen/api/src/db/repositories';
import { push } from '@smidgen/api/src/family/sync/push';
import type { Services } from '@smidgen/api/src/services';
import { cursorAt } from '@smidgen/api/src/family/sync/cursor';
import type { Entry, PatientChart, ServerRecord } from '@smidgen/core';
import { recordsOf } from '../samples';

function asReceived(chart: PatientChart): ServerRecord[] {
  return recordsOf(chart).map((record) => ({
    record,
    serverTime: record.type === 'entry' ? record.data.createdAt : chart.patient.createdAt,
  }));
}

/** Stores the charts as if the account's first phone had sent each entry when it was made, and has pulled since. */
export async function storeAsSynced(
  { repositories: { records, sessions }, clock }: Services,
  accountId: string,
  charts: PatientChart[],
  report: Partial<PullReport> = {},
): Promise<void> {
  for (const chart of charts) {
    await records.withLock(accountId, (account) => account.write(asReceived(chart)));
  }

  const now = clock.now().toISOString();
  const [signedIn] = await sessions.list(accountId);
  const phone = { accountId, sessionId: signedIn?.id ?? randomUUID() };
  if (!signedIn) await sessions.add(phone, { usedTokenHash: null, successorHashes: [] }, now);

  const firstPull = { cursor: null, lastSyncAt: now, timeZone: 'UTC', ...report };
  const state = await sessions.reportPull(phone, firstPull);
  if (!state) throw new Error('The seeded phone has no session.');
  await sessions.reportPull(phone, { ...firstPull, cursor: cursorAt(state, state.syncCounter) });
}

/** The account's first phone sends its edit of an entry that `storeAsSynced` stored. */
export async function pushEdit(services: Services, accountId: string, data: Entry): Promise<void> {
  const [phone] = await services.repositories.sessions.list(accountId);
  if (!phone) throw new Error('The seeded phone has no session.');
  await push(services, { accountId, sessionId: phone.id }, [{ type: 'entry', revision: 2, data }]);
}

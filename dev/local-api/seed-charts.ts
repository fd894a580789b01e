import { randomUUID } from 'node:crypto';
import type { PullReport } from '@smidgen/api/src/repositories';
import type { Services } from '@smidgen/api/src/services/services';
import { cursorAt } from '@smidgen/api/src/services/sync/cursor';
import type { Chart, ServerRecord } from '@smidgen/core';
import { recordsOf } from '../samples';

function asReceived(chart: Chart): ServerRecord[] {
  return recordsOf(chart).map((record) => ({
    record,
    serverTime: record.type === 'entry' ? record.data.createdAt : chart.patient.createdAt,
  }));
}

/** Stores the charts as if a phone had sent each entry when it was made, and has pulled since. */
export async function storeAsSynced(
  { repositories: { records, sessions }, clock }: Services,
  accountId: string,
  charts: Chart[],
  report: Partial<PullReport> = {},
): Promise<void> {
  for (const chart of charts) {
    await records.withLock(accountId, (account) => account.write(asReceived(chart)));
  }

  const now = clock.now().toISOString();
  const phone = { accountId, sessionId: randomUUID() };
  await sessions.add(phone, { usedTokenHash: null, successorHashes: [] }, now);

  const firstPull = { cursor: null, lastSyncAt: now, timeZone: 'UTC', ...report };
  const state = await sessions.reportPull(phone, firstPull);
  if (!state) throw new Error('The seeded phone has no session.');
  await sessions.reportPull(phone, { ...firstPull, cursor: cursorAt(state, state.syncCounter) });
}

import type { PullReport } from '@smidgen/api/src/repositories';
import type { Services } from '@smidgen/api/src/services/services';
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
  { repositories: { accounts, records }, clock }: Services,
  accountId: string,
  charts: Chart[],
  report: Partial<PullReport> = {},
): Promise<void> {
  for (const chart of charts) {
    await records.withLock(accountId, (account) => account.write(asReceived(chart)));
  }

  const { lastCounter } = await records.changesAfter(accountId, 0, Number.MAX_SAFE_INTEGER);
  const lastSyncAt = clock.now().toISOString();
  await accounts.reportPull(accountId, {
    pulledCounter: lastCounter,
    lastSyncAt,
    timeZone: 'UTC',
    ...report,
  });
}

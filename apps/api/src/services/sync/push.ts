import {
  ownRecordSchema,
  SERVER_ENTRY_KINDS,
  type OwnRecord,
  type PushResult,
} from '@smidgen/core';
import { firstFault } from '../../input';
import type { Services } from '../services';
import { mergeRecords } from './merge-records';

function isServers(record: OwnRecord): boolean {
  if (record.type !== 'entry') return false;
  const entry = record.data;
  if (entry.kind === 'clearance' && entry.basis === 'clinic_release') return true;
  return entry.author === 'clinic' || SERVER_ENTRY_KINDS.includes(entry.kind);
}

type Refused = Extract<PushResult, { outcome: 'refused' }>;

function checkRecord(input: unknown): OwnRecord | Refused {
  const parsed = ownRecordSchema.safeParse(input);
  if (!parsed.success) {
    const { message, field } = firstFault(parsed.error);
    return { outcome: 'refused', message: field ? `${message} (${field})` : message };
  }
  if (isServers(parsed.data)) {
    return { outcome: 'refused', message: 'Only a clinic can make this entry.' };
  }
  return parsed.data;
}

async function store(
  { repositories, clock }: Services,
  accountId: string,
  records: OwnRecord[],
): Promise<PushResult[]> {
  if (records.length === 0) return [];
  const now = clock.now();

  // New entries need no decision. If only some were new, the merge finds those to be repeats.
  if (records.every((record) => record.type === 'entry')) {
    const serverTime = now.toISOString();
    const added = await repositories.records.addNewEntries(accountId, records, serverTime);
    if (added === records.length) return records.map(() => ({ outcome: 'stored', serverTime }));
  }
  return repositories.records.withLock(accountId, (account) => mergeRecords(account, records, now));
}

export async function push(
  services: Services,
  accountId: string,
  inputs: unknown[],
): Promise<PushResult[]> {
  const checked = inputs.map(checkRecord);
  const records = checked.filter((item) => 'type' in item);
  const results = await store(services, accountId, records);

  for (const [position, item] of checked.entries()) {
    if ('outcome' in item) results.splice(position, 0, item);
  }
  return results;
}

import { isServerOwned, ownRecordSchema, type OwnRecord, type PushResult } from '@smidgen/core';
import { z } from 'zod';
import type { EntryRecord, SessionKey } from '../../db/repositories';
import { firstIssue } from '../../http/input';
import type { Services } from '../../services';
import { checkSession } from '../account/authenticate';
import { mergeRecords } from './merge-records';
import { queueAlertMails } from './queue-alert-mails';
import { TOO_LARGE, isTooLarge } from './record-limits';

type Refused = Extract<PushResult, { outcome: 'refused' }>;

const pushedRecordSchema = z.compile(ownRecordSchema);

function checkRecord(input: unknown): OwnRecord | Refused {
  const parsed = pushedRecordSchema.safeParse(input);
  if (!parsed.success) {
    const { message, field } = firstIssue(parsed.error);
    return { outcome: 'refused', message: field ? `${message} (${field})` : message };
  }
  if (isServerOwned(parsed.data)) {
    return { outcome: 'refused', message: 'Only a clinic can make this entry.' };
  }
  return isTooLarge(parsed.data) ? { outcome: 'refused', message: TOO_LARGE } : parsed.data;
}

/** Notes are left out, since they have a limit of their own that only the merge checks. */
function canSkipMerge(record: OwnRecord): record is EntryRecord {
  return record.type === 'entry' && record.data.kind !== 'added_note';
}

async function store(
  services: Services,
  session: SessionKey,
  records: OwnRecord[],
): Promise<PushResult[]> {
  const { repositories, clock } = services;
  const now = clock.now();

  // Fast path: new entries need no merge. If only some were new, the merge sees those as repeats.
  if (records.length > 0 && records.every(canSkipMerge)) {
    const serverTime = now.toISOString();
    const added = await repositories.records.addNewEntries(session, records, serverTime);
    if (added === records.length) return records.map(() => ({ outcome: 'stored', serverTime }));
  }

  const { accountId } = await checkSession(services, session);
  if (records.length === 0) return [];
  return repositories.records.withLock(accountId, (account) => mergeRecords(account, records, now));
}

/** Refuses a session that has ended. */
export async function push(
  services: Services,
  session: SessionKey,
  inputs: unknown[],
): Promise<PushResult[]> {
  const checked = inputs.map(checkRecord);
  const records = checked.filter((item) => 'type' in item);
  const results = await store(services, session, records);
  await queueAlertMails(services, session.accountId, records, results);

  for (const [position, item] of checked.entries()) {
    if ('outcome' in item) results.splice(position, 0, item);
  }
  return results;
}

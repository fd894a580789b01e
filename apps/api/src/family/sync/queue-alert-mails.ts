import { instantOf, needsAlertMail, type OwnRecord, type PushResult } from '@smidgen/core';
import type { Services } from '../../services';

/** Call it before the push is answered: if it fails, the phone sends the reaction again. */
export async function queueAlertMails(
  { repositories, clock }: Services,
  accountId: string,
  records: OwnRecord[],
  results: PushResult[],
): Promise<void> {
  const now = clock.now();
  const reactions = records
    .filter((_record, index) => results[index]?.outcome !== 'refused')
    .filter((record) => record.type === 'entry')
    .map(({ data }) => data)
    .filter((entry) => needsAlertMail(entry, now));
  if (reactions.length === 0) return;
  await repositories.alertMails.queue(accountId, reactions, instantOf(now));
}

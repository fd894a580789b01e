import { inAccountTransaction } from '../../db/account-queue';
import type { Queryable } from '../../db/database';
import { lockAccountLinks } from '../../db/repositories/links';
import type { AccountLinks } from '../../db/repositories';
import { endLink } from '../../family/links/unlink';
import { audit } from '../audit';
import type { StaffContext } from '../context';
import { readCurrentChart, type CurrentChart } from './current-charts';
import { getLink } from './find-links';

export interface LockedPatient extends CurrentChart {
  transaction: Queryable;
  account: AccountLinks;
}

/** Runs `work` while no phone and no colleague can change the patient's records. */
export async function withLockedPatient(
  { database, clinic, clock }: StaffContext,
  linkId: string,
  work: (patient: LockedPatient) => Promise<void>,
): Promise<void> {
  const { accountId } = await getLink(database, clinic.id, linkId);

  await inAccountTransaction(database, accountId, async (transaction) => {
    const account = await lockAccountLinks(transaction, accountId);
    // Read again, since the link may have changed or ended during the wait for the lock.
    const link = await getLink(transaction, clinic.id, linkId);
    const current = await readCurrentChart(transaction, link, clock.now());
    await work({ ...current, transaction, account });
  });
}

export function unlinkPatient(context: StaffContext, linkId: string): Promise<void> {
  return withLockedPatient(context, linkId, async ({ transaction, account, chart, now }) => {
    await endLink(account, chart, 'clinic', now);
    await audit(transaction, context, { action: 'unlinked', linkId });
  });
}

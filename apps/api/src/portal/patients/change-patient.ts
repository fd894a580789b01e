import type { AuditAction, LinkedPatient } from '@smidgen/core';
import { inTransaction, type Queryable } from '../../db/database';
import { lockAccountLinks } from '../../db/repositories/links';
import type { AccountLinks } from '../../repositories';
import { writeAsServer, type ServerChange } from '../../services/sync/write-as-server';
import { audit } from '../audit';
import type { StaffContext } from '../context';
import { readCurrentChart, type CurrentChart } from './current-charts';
import { getLink } from './find-links';
import { readPatient } from './read-patient';

interface LockedPatient extends CurrentChart {
  transaction: Queryable;
  account: AccountLinks;
}

/** Runs and audits `work` while no phone and no colleague can change the patient's records. */
export async function withLockedPatient(
  context: StaffContext,
  linkId: string,
  action: AuditAction,
  work: (patient: LockedPatient) => Promise<unknown>,
): Promise<void> {
  const { database, clinic, clock } = context;
  const { accountId } = await getLink(database, clinic.id, linkId);

  await inTransaction(database, async (transaction) => {
    const account = await lockAccountLinks(transaction, accountId);
    // Read again, since the link may have changed or ended during the wait for the lock.
    const link = await getLink(transaction, clinic.id, linkId);
    const current = await readCurrentChart(transaction, link, clock.now());
    await work({ ...current, transaction, account });
    await audit(transaction, context, { action, linkId });
  });
}

/** Writes what `decide` makes of the freshest chart, and answers with the patient afterwards. */
export async function changePatient(
  context: StaffContext,
  linkId: string,
  action: AuditAction,
  decide: (current: CurrentChart) => ServerChange[],
): Promise<LinkedPatient> {
  await withLockedPatient(context, linkId, action, (patient) =>
    writeAsServer(patient.account, decide(patient), patient.now),
  );
  return readPatient(context, linkId);
}

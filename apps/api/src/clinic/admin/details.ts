import { isEqual, type ClinicAndStaff, type ClinicDetails } from '@smidgen/core';
import { eq } from 'drizzle-orm';
import { inAccountTransaction } from '../../db/account-queue';
import { inTransaction, type Queryable } from '../../db/database';
import { lockAccountLinks } from '../../db/repositories/links';
import { clinicContact, clinicLinks, clinics, staff } from '../../db/schema';
import { notFound } from '../../errors';
import { findLinkChart } from '../../family/links/server-chart';
import { writeAsServer } from '../../family/sync/write-as-server';
import { audit } from '../audit';
import type { StaffContext } from '../context';

export async function readClinic({ database, clinic }: StaffContext): Promise<ClinicAndStaff> {
  const [details] = await database
    .select({
      name: clinics.name,
      phone: clinics.phone,
      npi: clinics.npi,
      alertEmail: clinics.alertEmail,
    })
    .from(clinics)
    .where(eq(clinics.id, clinic.id));
  if (!details) throw notFound();

  const { id, name, email, role, invitationExpiresAt } = staff;
  const members = await database
    .select({ id, name, email, role, invitationExpiresAt })
    .from(staff)
    .where(eq(staff.clinicId, clinic.id))
    .orderBy(name, email);
  return { clinic: details, staff: members };
}

/** The plan keeps its version, since nothing about dosing changed that a phone should announce. */
async function putContactInPlan(
  transaction: Queryable,
  link: typeof clinicLinks.$inferSelect,
  now: Date,
): Promise<void> {
  const account = await lockAccountLinks(transaction, link.accountId);
  const plan = (await findLinkChart(account, link.patientId))?.clinicPlan;
  if (plan?.linkId !== link.id || plan.unlinkedAt !== null) return;

  // Read under the lock, so that after two concurrent changes every plan has the later one.
  const [clinic] = await transaction
    .select(clinicContact)
    .from(clinics)
    .where(eq(clinics.id, link.clinicId));
  if (!clinic || isEqual(plan.clinic, clinic)) return;
  await writeAsServer(account, [{ type: 'clinicPlan', data: { ...plan, clinic } }], now);
}

export async function changeClinic(context: StaffContext, details: ClinicDetails): Promise<void> {
  const { database, clinic, clock } = context;
  await inTransaction(database, async (transaction) => {
    await transaction.update(clinics).set(details).where(eq(clinics.id, clinic.id));
    await audit(transaction, context, { action: 'changed_clinic' });
  });

  const links = await database
    .select()
    .from(clinicLinks)
    .where(eq(clinicLinks.clinicId, clinic.id));
  for (const link of links) {
    await inAccountTransaction(database, link.accountId, (transaction) =>
      putContactInPlan(transaction, link, clock.now()),
    );
  }
}

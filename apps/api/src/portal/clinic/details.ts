import { isDeepStrictEqual } from 'node:util';
import type { ClinicAndStaff, ClinicContact, ClinicDetails } from '@smidgen/core';
import { eq } from 'drizzle-orm';
import { inTransaction } from '../../db/database';
import { clinicLinks, clinics, staff } from '../../db/schema';
import { notFound } from '../../errors';
import { findLinkChart } from '../../services/links/server-chart';
import { writeAsServer } from '../../services/sync/write-as-server';
import { audit } from '../audit';
import type { StaffContext } from '../context';

export async function readClinic({ database, clinic }: StaffContext): Promise<ClinicAndStaff> {
  const [details] = await database
    .select({ name: clinics.name, phone: clinics.phone, npi: clinics.npi })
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

/** A plan keeps its version, since nothing about dosing changed that a phone should announce. */
async function putContactInPlans(context: StaffContext, clinic: ClinicContact): Promise<void> {
  const { database, repositories, clock } = context;
  const links = await database
    .select()
    .from(clinicLinks)
    .where(eq(clinicLinks.clinicId, clinic.id));

  for (const link of links) {
    await repositories.links.withLock(link.accountId, async (account) => {
      const plan = (await findLinkChart(account, link.patientId))?.clinicPlan;
      const isStillLinked = plan?.linkId === link.id && plan.unlinkedAt === null;
      if (!isStillLinked || isDeepStrictEqual(plan.clinic, clinic)) return;
      await writeAsServer(
        account,
        [{ type: 'clinicPlan', data: { ...plan, clinic } }],
        clock.now(),
      );
    });
  }
}

export async function changeClinic(context: StaffContext, details: ClinicDetails): Promise<void> {
  const { id } = context.clinic;
  await inTransaction(context.database, async (transaction) => {
    await transaction.update(clinics).set(details).where(eq(clinics.id, id));
    await audit(transaction, context, { action: 'changed_clinic' });
  });
  await putContactInPlans(context, { id, ...details });
}

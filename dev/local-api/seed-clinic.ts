import { randomInt, randomUUID } from 'node:crypto';
import type { Database } from '@smidgen/api/src/db/database';
import { clinicLinks, linkCodes, staff } from '@smidgen/api/src/db/schema';
import { createClinic } from '@smidgen/api/src/clinic/admin/create-clinic';
import type { StaffContext } from '@smidgen/api/src/clinic/context';
import { newCodeRow } from '@smidgen/api/src/clinic/link-codes';
import type { PullReport } from '@smidgen/api/src/db/repositories';
import type { Services } from '@smidgen/api/src/services';
import {
  newLinkCodeSchema,
  type NewClinic,
  type PatientChart,
  type PatientContact,
  type SignedIn,
  type StaffInvitation,
} from '@smidgen/core';
import { aClinicPlan } from '../samples';
import { addAccount, SEEDED_PASSWORD } from './seed';
import { storeAsSynced } from './seed-charts';

/** Adds the member, or puts the one with this email back as given. Their password is the seeded one. */
export async function addStaff(
  context: Omit<StaffContext, 'staff'>,
  facts: Partial<StaffInvitation> = {},
): Promise<StaffContext> {
  const { name = 'Nina Park', email = `${randomUUID()}@example.com`, role = 'member' } = facts;
  const passwordHash = await context.passwords.hash(SEEDED_PASSWORD);
  const member = {
    name,
    email,
    role,
    passwordHash,
    invitationHash: null,
    invitationExpiresAt: null,
  };

  const [stored] = await context.database
    .insert(staff)
    .values({ ...member, clinicId: context.clinic.id })
    .onConflictDoUpdate({ target: staff.email, set: member })
    .returning({ id: staff.id });
  if (!stored) throw new Error('The staff member was not stored.');
  return { ...context, staff: { id: stored.id, name, email, role } };
}

/** Returns the context of the clinic's admin. */
export async function addClinic(
  services: Services,
  database: Database,
  { admin, ...facts }: Partial<NewClinic> & { admin?: Partial<StaffInvitation> } = {},
): Promise<StaffContext> {
  const { name, phone } = aClinicPlan().clinic;
  const details = { name, phone, npi: String(randomInt(1e9, 2e9)), ...facts };
  const clinic = await createClinic(database, details, services.clock.now());
  return addStaff(
    { ...services, database, clinic },
    { name: 'Dr. Asha Rao', ...admin, role: 'admin' },
  );
}

/** Stores the used code and the link behind a stored chart's clinic plan. */
export async function addLink(
  { database, clinic }: StaffContext,
  accountId: string,
  { patient, clinicPlan }: PatientChart,
  contact: Partial<PatientContact> = {},
): Promise<void> {
  if (!clinicPlan) return;
  const { linkId, linkedAt, protocol, stepId, actionPlan, medications } = clinicPlan;
  const { name: patientName, birthDate } = patient;
  const content = { ...contact, patientName, birthDate, protocol, stepId, actionPlan, medications };

  const link = { id: linkId, clinicId: clinic.id, accountId, patientId: patient.id };
  const code = newCodeRow(clinic.id, newLinkCodeSchema.parse(content), new Date(linkedAt));
  await database.insert(linkCodes).values({ ...code, ...link, usedAt: linkedAt });
  await database.insert(clinicLinks).values(link);
}

/** A new account. Those of its patients who have a clinic plan are linked to this clinic. */
export async function addLinkedFamily(
  context: StaffContext,
  charts: PatientChart[],
  report: Partial<PullReport> = {},
): Promise<SignedIn> {
  const ofThisClinic = charts.map(({ clinicPlan, ...chart }) => ({
    ...chart,
    clinicPlan: clinicPlan && { ...clinicPlan, clinic: context.clinic },
  }));
  const family = await addAccount(context);
  await storeAsSynced(context, family.account.id, ofThisClinic, report);
  for (const chart of ofThisClinic) await addLink(context, family.account.id, chart);
  return family;
}

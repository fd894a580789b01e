import { inviteStaffSchema, newClinicSchema, npiSchema, type StaffInvitation } from '@smidgen/core';
import { and, eq, isNotNull } from 'drizzle-orm';
import { z } from 'zod';
import { inTransaction } from '../db/database';
import { auditEvents, clinicLinks, clinics, staff } from '../db/schema';
import { SetupError } from '../errors';
import { parseInput } from '../http/input';
import { saveInvitation, sendInvitation } from '../clinic/access/invitations';
import { createClinic } from '../clinic/admin/create-clinic';
import type { PortalServices } from '../clinic/context';
import type { Mail } from '../mailer';

const adminSchema = z
  .object({ adminName: inviteStaffSchema.shape.name, adminEmail: inviteStaffSchema.shape.email })
  .transform(({ adminName, adminEmail }): StaffInvitation => ({
    name: adminName,
    email: adminEmail,
    role: 'admin',
  }));

async function sendAdminInvitation(services: PortalServices, mail: Mail): Promise<void> {
  await sendInvitation(services, mail).catch(() => {
    throw new SetupError(
      'The clinic exists, but the email was not sent: check SMTP_URL, then run invite-admin.',
    );
  });
}

export async function createClinicWithAdmin(
  services: PortalServices,
  options: unknown,
): Promise<string> {
  const details = parseInput(newClinicSchema, options);
  const admin = parseInput(adminSchema, options);

  const mail = await inTransaction(services.database, async (transaction) => {
    const clinic = await createClinic(transaction, details, services.clock.now());
    return saveInvitation(transaction, services, clinic, admin);
  });
  await sendAdminInvitation(services, mail);
  return `Created ${details.name}, and invited ${admin.email} as its admin.`;
}

/** False unless someone with this email has joined the clinic. */
function promoteMember(
  { database, clock }: PortalServices,
  clinicId: string,
  email: string,
): Promise<boolean> {
  return inTransaction(database, async (transaction) => {
    const [member] = await transaction
      .update(staff)
      .set({ role: 'admin' })
      .where(
        and(eq(staff.clinicId, clinicId), eq(staff.email, email), isNotNull(staff.passwordHash)),
      )
      .returning();
    if (!member) return false;

    await transaction.insert(auditEvents).values({
      clinicId,
      at: clock.now().toISOString(),
      staffName: 'Smidgen’s operator',
      action: 'changed_role',
      subject: member.name,
    });
    return true;
  });
}

export async function inviteAdmin(services: PortalServices, options: unknown): Promise<string> {
  const { npi } = parseInput(z.object({ npi: npiSchema }), options);
  const admin = parseInput(adminSchema, options);

  const [clinic] = await services.database.select().from(clinics).where(eq(clinics.npi, npi));
  if (!clinic) throw new SetupError(`No clinic has the NPI ${npi}.`);
  if (await promoteMember(services, clinic.id, admin.email)) {
    return `${admin.email} already has a login, and is now an admin of ${clinic.name}.`;
  }

  await sendAdminInvitation(
    services,
    await saveInvitation(services.database, services, clinic, admin),
  );
  return `Invited ${admin.email} as an admin of ${clinic.name}.`;
}

async function describeClinic(
  { database }: PortalServices,
  clinic: typeof clinics.$inferSelect,
): Promise<string> {
  const members = await database
    .select()
    .from(staff)
    .where(eq(staff.clinicId, clinic.id))
    .orderBy(staff.email);
  const admins = members.filter(({ role }) => role === 'admin');

  const lines = [
    clinic.name,
    `NPI: ${clinic.npi}`,
    `Phone: ${clinic.phone}`,
    `Patients: ${await database.$count(clinicLinks, eq(clinicLinks.clinicId, clinic.id))}`,
    `Staff: ${members.length}`,
    ...admins.map(
      ({ email, passwordHash }) => `Admin: ${email}${passwordHash ? '' : ' (invited)'}`,
    ),
  ];
  if (clinic.restoredAt) lines.push(`Not yet checked after the restore of ${clinic.restoredAt}`);
  return lines.join('\n  ');
}

export async function listClinics(services: PortalServices): Promise<string> {
  const paragraphs = [];
  for (const clinic of await services.database.select().from(clinics).orderBy(clinics.name)) {
    paragraphs.push(await describeClinic(services, clinic));
  }
  return paragraphs.join('\n\n') || 'There are no clinics yet. Add one with create-clinic.';
}

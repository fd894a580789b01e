import { inviteStaffSchema, newClinicSchema, npiSchema, type StaffInvitation } from '@smidgen/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { inTransaction } from '../db/database';
import { clinics } from '../db/schema';
import { SetupError } from '../errors';
import { parseInput } from '../input';
import { saveInvitation, sendInvitation } from '../portal/access/invitations';
import { createClinic } from '../portal/clinic/create-clinic';
import type { PortalServices } from '../portal/context';
import type { Mail } from '../services/mailer';

const adminSchema = z
  .object({ adminName: inviteStaffSchema.shape.name, adminEmail: inviteStaffSchema.shape.email })
  .transform(({ adminName, adminEmail }): StaffInvitation => ({
    name: adminName,
    email: adminEmail,
    role: 'admin',
  }));

async function sendOrExplain(services: PortalServices, mail: Mail): Promise<void> {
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
  await sendOrExplain(services, mail);
  return `Created ${details.name}, and invited ${admin.email} as its admin.`;
}

export async function inviteAdmin(services: PortalServices, options: unknown): Promise<string> {
  const { npi } = parseInput(z.object({ npi: npiSchema }), options);
  const admin = parseInput(adminSchema, options);

  const [clinic] = await services.database.select().from(clinics).where(eq(clinics.npi, npi));
  if (!clinic) throw new SetupError(`No clinic has the NPI ${npi}.`);

  await sendOrExplain(services, await saveInvitation(services.database, services, clinic, admin));
  return `Invited ${admin.email} as an admin of ${clinic.name}.`;
}

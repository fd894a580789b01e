import type {
  ClinicContact,
  InvitationPreview,
  StaffInvitation,
  StaffSession,
} from '@smidgen/core';
import { addDays } from 'date-fns';
import { and, eq, gt, isNull, lte, or, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { staff } from '../../db/schema';
import { ApiError } from '../../errors';
import { sendOrRefuse, type Mail } from '../../mailer';
import { hashToken, randomToken } from '../../auth/secrets';
import type { PortalServices } from '../context';
import { findLogin, startSession, type StartedSession } from './sessions';

const INVITATION_DAYS = 7;

function invitationMail({ name, email }: StaffInvitation, clinicName: string, link: URL): Mail {
  const paragraphs = [
    `Hello ${name},`,
    `You are invited to join ${clinicName} on Smidgen. Choose your password here:`,
    link.href,
    `The link works once, for the next ${INVITATION_DAYS} days.`,
  ];
  return { to: email, subject: 'Your invitation to Smidgen', text: paragraphs.join('\n\n') };
}

/**
 * Returns the mail to send. The invitation replaces an earlier one to the same email, if that
 * was this clinic's or has expired.
 */
export async function saveInvitation(
  transaction: Queryable,
  { clock, settings }: PortalServices,
  clinic: ClinicContact,
  invitee: StaffInvitation,
): Promise<Mail> {
  const token = randomToken();
  const invitation = {
    ...invitee,
    clinicId: clinic.id,
    invitationHash: hashToken(token),
    invitationExpiresAt: addDays(clock.now(), INVITATION_DAYS).toISOString(),
  };
  const hasExpired = lte(staff.invitationExpiresAt, clock.now().toISOString());
  const { rowCount } = await transaction
    .insert(staff)
    .values(invitation)
    .onConflictDoUpdate({
      target: staff.email,
      set: invitation,
      setWhere: and(isNull(staff.passwordHash), or(eq(staff.clinicId, clinic.id), hasExpired)),
    });
  if (!rowCount) {
    throw new ApiError(409, 'email_taken', 'This email already has a portal login.', 'email');
  }

  // A browser sends no fragment to a server, so the token reaches no proxy's log.
  const link = new URL(`/accept-invitation#${token}`, settings.publicUrl);
  return invitationMail(invitee, clinic.name, link);
}

export function sendInvitation(services: PortalServices, mail: Mail): Promise<void> {
  const message = 'The invitation is saved, but its email could not be sent. Send it again later.';
  return sendOrRefuse(services, mail, message);
}

function isInvitedWith({ clock }: PortalServices, token: string): SQL | undefined {
  return and(
    eq(staff.invitationHash, hashToken(token)),
    gt(staff.invitationExpiresAt, clock.now().toISOString()),
  );
}

function invitationNotValid(): ApiError {
  const message = 'This invitation has expired or was already used. Ask your admin for a new one.';
  return new ApiError(410, 'invitation_not_valid', message);
}

async function getInvitee(services: PortalServices, token: string): Promise<StaffSession> {
  const login = await findLogin(services, isInvitedWith(services, token));
  if (!login) throw invitationNotValid();
  return login.session;
}

export async function previewInvitation(
  services: PortalServices,
  token: string,
): Promise<InvitationPreview> {
  const invitee = await getInvitee(services, token);
  return { name: invitee.staff.name, email: invitee.staff.email, clinicName: invitee.clinic.name };
}

export async function acceptInvitation(
  services: PortalServices,
  token: string,
  password: string,
): Promise<StartedSession> {
  const invitee = await getInvitee(services, token);
  const passwordHash = await services.passwords.hash(password);
  const { rowCount } = await services.database
    .update(staff)
    .set({ passwordHash, invitationHash: null, invitationExpiresAt: null })
    .where(isInvitedWith(services, token));
  if (!rowCount) throw invitationNotValid();
  return startSession(services, { session: invitee, passwordHash }, 'joined');
}

import { z } from 'zod';
import { LIMITS, requiredText, type ClinicContact, type Instant } from '../model';
import { emailSchema, newPasswordSchema } from '../wire';

export const STAFF_IDLE_MINUTES = 30;

const STAFF_ROLES = ['admin', 'member'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

const roleSchema = z.enum(STAFF_ROLES, 'Choose a role.');
const staffNameSchema = requiredText(LIMITS.nameCharacters, 'Enter a name.');

export const inviteStaffSchema = z.object({
  name: staffNameSchema,
  email: emailSchema,
  role: roleSchema,
});
export type StaffInvitation = z.infer<typeof inviteStaffSchema>;

export const changeRoleSchema = z.object({ role: roleSchema });

export const invitationTokenSchema = z.object({
  token: z.string().regex(/^[\w-]{1,200}$/, 'This invitation link is not complete.'),
});

export const acceptInvitationSchema = invitationTokenSchema.extend({ password: newPasswordSchema });

export interface InvitationPreview {
  name: string;
  email: string;
  clinicName: string;
}

export interface StaffMember extends StaffInvitation {
  id: string;
  /** Null once the invitation was accepted. */
  invitationExpiresAt: Instant | null;
}

export interface StaffSession {
  staff: Omit<StaffMember, 'invitationExpiresAt'>;
  clinic: ClinicContact;
}

/** Open invitations count too. */
export const STAFF_PER_CLINIC = 500;

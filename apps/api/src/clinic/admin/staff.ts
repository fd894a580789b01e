import { STAFF_PER_CLINIC, type StaffInvitation, type StaffRole } from '@smidgen/core';
import { and, eq, isNotNull, ne, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { staff } from '../../db/schema';
import { ApiError, notFound } from '../../errors';
import { saveInvitation, sendInvitation } from '../access/invitations';
import { audit } from '../audit';
import { withLockedClinic, type StaffContext } from '../context';

const NO_SUCH_MEMBER = 'This person is no longer on your staff.';

function isMember({ clinic }: StaffContext, id: string): SQL | undefined {
  return and(eq(staff.clinicId, clinic.id), eq(staff.id, id));
}

export async function inviteStaff(context: StaffContext, invitee: StaffInvitation): Promise<void> {
  const mail = await withLockedClinic(context, async (transaction) => {
    const others = and(eq(staff.clinicId, context.clinic.id), ne(staff.email, invitee.email));
    if ((await transaction.$count(staff, others)) >= STAFF_PER_CLINIC) {
      const message = `A clinic can have at most ${STAFF_PER_CLINIC} staff. Remove someone first.`;
      throw new ApiError(409, 'too_many_staff', message);
    }
    const detail = `Role: ${invitee.role}`;
    await audit(transaction, context, { action: 'invited_staff', subject: invitee.name, detail });
    return saveInvitation(transaction, context, context.clinic, invitee);
  });
  await sendInvitation(context, mail);
}

export async function inviteAgain(context: StaffContext, id: string): Promise<void> {
  const [invitee] = await context.database
    .select({ name: staff.name, email: staff.email, role: staff.role })
    .from(staff)
    .where(isMember(context, id));
  if (!invitee) throw notFound(NO_SUCH_MEMBER);
  await inviteStaff(context, invitee);
}

/** Undoes a change that leaves no admin. The lock stops two admins from removing each other. */
function withLastAdminCheck(
  context: StaffContext,
  change: (transaction: Queryable) => Promise<void>,
): Promise<void> {
  const { clinic } = context;
  return withLockedClinic(context, async (transaction) => {
    await change(transaction);

    const admins = await transaction.$count(
      staff,
      and(eq(staff.clinicId, clinic.id), eq(staff.role, 'admin'), isNotNull(staff.passwordHash)),
    );
    if (admins === 0) {
      const message = 'A clinic needs at least one admin. Make someone else an admin first.';
      throw new ApiError(409, 'last_admin', message);
    }
  });
}

export function changeRole(context: StaffContext, id: string, role: StaffRole): Promise<void> {
  return withLastAdminCheck(context, async (transaction) => {
    const [changed] = await transaction
      .update(staff)
      .set({ role })
      .where(isMember(context, id))
      .returning();
    if (!changed) throw notFound(NO_SUCH_MEMBER);
    await audit(transaction, context, {
      action: 'changed_role',
      subject: changed.name,
      detail: `Role: ${role}`,
    });
  });
}

/** Their sessions are deleted with them, so their access ends at once. */
export function removeStaff(context: StaffContext, id: string): Promise<void> {
  return withLastAdminCheck(context, async (transaction) => {
    const [removed] = await transaction.delete(staff).where(isMember(context, id)).returning();
    if (!removed) throw notFound(NO_SUCH_MEMBER);
    await audit(transaction, context, { action: 'removed_staff', subject: removed.name });
  });
}

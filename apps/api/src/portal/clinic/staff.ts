import type { StaffInvitation, StaffRole } from '@smidgen/core';
import { and, eq, isNotNull, type SQL } from 'drizzle-orm';
import { inTransaction, type Queryable } from '../../db/database';
import { staff } from '../../db/schema';
import { ApiError, notFound } from '../../errors';
import { saveInvitation, sendInvitation } from '../access/invitations';
import { audit } from '../audit';
import type { StaffContext } from '../context';
import { withLockedClinic } from './lock-clinic';

const NO_SUCH_MEMBER = 'This person is no longer on your staff.';

function isMember({ clinic }: StaffContext, id: string): SQL | undefined {
  return and(eq(staff.clinicId, clinic.id), eq(staff.id, id));
}

export async function inviteStaff(context: StaffContext, invitee: StaffInvitation): Promise<void> {
  const mail = await inTransaction(context.database, async (transaction) => {
    await audit(transaction, context, { action: 'invited_staff', subject: invitee.name });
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
function keepingAnAdmin(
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
  return keepingAnAdmin(context, async (transaction) => {
    const [changed] = await transaction
      .update(staff)
      .set({ role })
      .where(isMember(context, id))
      .returning();
    if (!changed) throw notFound(NO_SUCH_MEMBER);
    await audit(transaction, context, { action: 'changed_role', subject: changed.name });
  });
}

/** Their sessions go with the row, so their access ends at once. */
export function removeStaff(context: StaffContext, id: string): Promise<void> {
  return keepingAnAdmin(context, async (transaction) => {
    const [removed] = await transaction.delete(staff).where(isMember(context, id)).returning();
    if (!removed) throw notFound(NO_SUCH_MEMBER);
    await audit(transaction, context, { action: 'removed_staff', subject: removed.name });
  });
}

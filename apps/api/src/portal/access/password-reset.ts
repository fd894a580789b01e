import type { ResetConfirmation } from '@smidgen/core';
import { and, eq, isNotNull } from 'drizzle-orm';
import { inTransaction } from '../../db/database';
import { createResetCodeRepository } from '../../db/repositories/reset-codes';
import { staff, staffResetCodes, staffSessions } from '../../db/schema';
import { resetCodeNotValid, sendResetCode, spendResetCode } from '../../services/reset-codes';
import { audit } from '../audit';
import type { PortalServices } from '../context';
import { findLogin, type Login } from './sessions';

/** Someone who was only invited has no password, and a reset must not revive a lapsed invitation. */
function findMember(services: PortalServices, email: string): Promise<Login | undefined> {
  return findLogin(services, and(eq(staff.email, email), isNotNull(staff.passwordHash)));
}

export async function requestReset(services: PortalServices, email: string): Promise<void> {
  const codes = createResetCodeRepository(services.database, staffResetCodes);
  const login = await findMember(services, email);
  if (login) await sendResetCode(services, codes, login.session.staff);
}

export async function confirmReset(
  services: PortalServices,
  { email, code, password }: ResetConfirmation,
): Promise<void> {
  const codes = createResetCodeRepository(services.database, staffResetCodes);
  const session = (await findMember(services, email))?.session;
  if (!session || !(await spendResetCode(services, codes, session.staff, code))) {
    throw resetCodeNotValid();
  }

  const passwordHash = await services.passwords.hash(password);
  await inTransaction(services.database, async (transaction) => {
    await transaction.update(staff).set({ passwordHash }).where(eq(staff.id, session.staff.id));
    await transaction.delete(staffSessions).where(eq(staffSessions.staffId, session.staff.id));
    await audit(transaction, { ...services, ...session }, { action: 'reset_password' });
  });
}

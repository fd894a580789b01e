import type { ResetConfirmation, StaffSession } from '@smidgen/core';
import { and, eq, isNotNull } from 'drizzle-orm';
import { inTransaction } from '../../db/database';
import {
  createResetCodeRepository,
  markCodeUsed,
  type CodeUse,
} from '../../db/repositories/reset-codes';
import { staff, staffResetCodes, staffSessions } from '../../db/schema';
import { codeNotValid } from '../../errors';
import { checkRepeatedReset, checkResetCode, sendResetCode } from '../../auth/reset-codes';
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

async function savePassword(
  services: PortalServices,
  session: StaffSession,
  password: string,
  use: CodeUse,
): Promise<boolean> {
  const { id } = session.staff;
  const passwordHash = await services.passwords.hash(password);
  return inTransaction(services.database, async (transaction) => {
    if (!(await markCodeUsed(transaction, staffResetCodes, id, use))) return false;

    await transaction.update(staff).set({ passwordHash }).where(eq(staff.id, id));
    await transaction.delete(staffSessions).where(eq(staffSessions.staffId, id));
    await audit(transaction, { ...services, ...session }, { action: 'reset_password' });
    return true;
  });
}

export async function confirmReset(
  services: PortalServices,
  { email, code, password }: ResetConfirmation,
): Promise<void> {
  const session = (await findMember(services, email))?.session;
  if (!session) throw codeNotValid('reset_code_not_valid');

  const codes = createResetCodeRepository(services.database, staffResetCodes);
  const use = await checkResetCode(services, codes, session.staff, code);
  if (!(await savePassword(services, session, password, use))) {
    await checkRepeatedReset(services, password, await findMember(services, email));
  }
}

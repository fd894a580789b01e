import {
  STAFF_IDLE_MINUTES,
  type AuditAction,
  type Credentials,
  type StaffSession,
} from '@smidgen/core';
import { subMinutes } from 'date-fns';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { inTransaction } from '../../db/database';
import { clinicContact, clinics, staff, staffSessions } from '../../db/schema';
import { wrongCredentials } from '../../errors';
import { hashToken, randomToken } from '../../auth/secrets';
import { audit } from '../audit';
import type { PortalServices } from '../context';

export interface Login {
  session: StaffSession;
  passwordHash: string | null;
}

export interface StartedSession {
  token: string;
  session: StaffSession;
}

const sessionFields = {
  staff: { id: staff.id, name: staff.name, email: staff.email, role: staff.role },
  clinic: clinicContact,
};

/** A session that was last used at or before this time has ended. */
export function staffIdleCutoff(now: Date): string {
  return subMinutes(now, STAFF_IDLE_MINUTES).toISOString();
}

export async function findLogin(
  { database }: PortalServices,
  condition: SQL | undefined,
): Promise<Login | undefined> {
  const [found] = await database
    .select({ ...sessionFields, passwordHash: staff.passwordHash })
    .from(staff)
    .innerJoin(clinics, eq(clinics.id, staff.clinicId))
    .where(condition);
  if (!found) return undefined;

  const { passwordHash, ...session } = found;
  return { session, passwordHash };
}

export function startSession(
  services: PortalServices,
  { session, passwordHash }: Login,
  action: AuditAction,
): Promise<StartedSession> {
  const staffId = session.staff.id;
  const token = randomToken();

  return inTransaction(services.database, async (transaction) => {
    // A reset or a removal may have come while the password was being checked.
    const [member] = await transaction
      .select()
      .from(staff)
      .where(eq(staff.id, staffId))
      .for('share');
    if (member?.passwordHash !== passwordHash) throw wrongCredentials();

    const lastUsedAt = services.clock.now().toISOString();
    await transaction
      .insert(staffSessions)
      .values({ tokenHash: hashToken(token), staffId, lastUsedAt });
    await audit(transaction, { ...services, ...session }, { action });
    return { token, session };
  });
}

export async function signIn(
  services: PortalServices,
  { email, password }: Credentials,
): Promise<StartedSession> {
  const login = await findLogin(services, eq(staff.email, email));
  const matches = await services.passwords.matches(password, login?.passwordHash);
  if (!login || !matches) throw wrongCredentials();
  return startSession(services, login, 'signed_in');
}

/** Resets the idle timeout. The role is read each time, so a change takes effect at once. */
export async function renewSession(
  services: PortalServices,
  token: string,
): Promise<StaffSession | undefined> {
  const [session] = await services.database
    .update(staffSessions)
    .set({ lastUsedAt: services.clock.now().toISOString() })
    .from(staff)
    .innerJoin(clinics, eq(clinics.id, staff.clinicId))
    .where(
      and(
        eq(staffSessions.tokenHash, hashToken(token)),
        eq(staffSessions.staffId, staff.id),
        gt(staffSessions.lastUsedAt, staffIdleCutoff(services.clock.now())),
      ),
    )
    .returning(sessionFields);
  return session;
}

export async function endSession({ database }: PortalServices, token: string): Promise<void> {
  await database.delete(staffSessions).where(eq(staffSessions.tokenHash, hashToken(token)));
}

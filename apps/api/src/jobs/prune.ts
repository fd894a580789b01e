import { subHours } from 'date-fns';
import { and, isNull, lte } from 'drizzle-orm';
import { staffIdleCutoff } from '../clinic/access/sessions';
import type { PortalServices } from '../clinic/context';
import {
  deviceSessions,
  emailCodes,
  linkCodes,
  resetCodes,
  staffResetCodes,
  staffSessions,
  throttles,
} from '../db/schema';
import { phoneIdleCutoff } from '../family/account/sessions';

/** An unused code holds a child's name and birth date. Staff can replace it for this long. */
const EXPIRED_LINK_CODE_DAYS = 30;

/** Deletes the codes, sessions and counts of tries whose time has passed. */
export async function pruneExpired({ database, clock }: PortalServices): Promise<void> {
  const now = clock.now();

  for (const codes of [resetCodes, emailCodes, staffResetCodes]) {
    await database.delete(codes).where(lte(codes.expiresAt, now.toISOString()));
  }
  await database.delete(throttles).where(lte(throttles.endsAt, now.toISOString()));
  await database.delete(deviceSessions).where(lte(deviceSessions.lastUsedAt, phoneIdleCutoff(now)));
  await database.delete(staffSessions).where(lte(staffSessions.lastUsedAt, staffIdleCutoff(now)));

  const linkCodeCutoff = subHours(now, EXPIRED_LINK_CODE_DAYS * 24).toISOString();
  await database
    .delete(linkCodes)
    .where(and(isNull(linkCodes.usedAt), lte(linkCodes.expiresAt, linkCodeCutoff)));
}

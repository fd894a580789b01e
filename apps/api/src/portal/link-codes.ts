import { randomInt } from 'node:crypto';
import {
  foldName,
  LINK_CODE_ALPHABET,
  LINK_CODE_DAYS,
  LINK_CODE_LENGTH,
  linkCodeState,
  PORTAL_PAGE_SIZE,
  dayAtOffset,
  type IssuedLinkCode,
  type NewLinkCode,
  type Paged,
} from '@smidgen/core';
import { addHours } from 'date-fns';
import { and, desc, eq } from 'drizzle-orm';
import { inTransaction, type Queryable } from '../db/database';
import { clinicLinks, linkCodes } from '../db/schema';
import { ApiError, notFound } from '../errors';
import { audit } from './audit';
import { withLockedClinic } from './clinic/lock-clinic';
import type { StaffContext } from './context';
import { rowsBefore } from './paging';
import { stepOf } from './steps';

type LinkCodeRow = typeof linkCodes.$inferSelect;
type NewCodeRow = typeof linkCodes.$inferInsert;

/** Nowhere is the day further on than at UTC+14. */
const EASTMOST_OFFSET_MINUTES = 14 * 60;

export function randomCode(): string {
  const randomCharacter = (): string =>
    LINK_CODE_ALPHABET.charAt(randomInt(LINK_CODE_ALPHABET.length));
  return Array.from({ length: LINK_CODE_LENGTH }, randomCharacter).join('');
}

function issued(row: LinkCodeRow, linkId: string | null, now: Date): IssuedLinkCode {
  const { id, code, patientName, birthDate, createdAt, expiresAt, startingPlan } = row;
  return {
    id,
    code,
    state: linkCodeState(row, now),
    patientName,
    birthDate,
    protocolName: startingPlan.protocol.name,
    step: stepOf(startingPlan),
    createdAt,
    expiresAt,
    linkId,
  };
}

export async function listLinkCodes(
  { database, clinic, clock }: StaffContext,
  page: number,
): Promise<Paged<IssuedLinkCode>> {
  const ofClinic = eq(linkCodes.clinicId, clinic.id);
  const found = await database
    .select({ row: linkCodes, linkId: clinicLinks.id })
    .from(linkCodes)
    .leftJoin(clinicLinks, eq(clinicLinks.id, linkCodes.id))
    .where(ofClinic)
    .orderBy(desc(linkCodes.createdAt), linkCodes.id)
    .limit(PORTAL_PAGE_SIZE)
    .offset(rowsBefore(page));

  const rows = found.map(({ row, linkId }) => issued(row, linkId, clock.now()));
  return { rows, total: await database.$count(linkCodes, ofClinic) };
}

async function checkPatient(
  transaction: Queryable,
  { clinic, clock }: StaffContext,
  { patientName, birthDate }: NewLinkCode,
): Promise<void> {
  if (birthDate > dayAtOffset(clock.now(), EASTMOST_OFFSET_MINUTES)) {
    const message = 'The date of birth can’t be in the future.';
    throw new ApiError(400, 'invalid_input', message, 'birthDate');
  }

  // Of two valid codes, the family could enter the one with the older plan.
  const bornThatDay = await transaction
    .select()
    .from(linkCodes)
    .where(and(eq(linkCodes.clinicId, clinic.id), eq(linkCodes.birthDate, birthDate)));
  const theirs = bornThatDay.filter((row) => foldName(row.patientName) === foldName(patientName));
  if (theirs.some((row) => linkCodeState(row, clock.now()) === 'valid')) {
    const message = 'This patient already has a valid code. Hand that one out, or revoke it first.';
    throw new ApiError(409, 'code_exists', message, 'patientName');
  }
}

export function newCodeRow(clinicId: string, input: NewLinkCode, now: Date): NewCodeRow {
  const { patientName, birthDate, ...startingPlan } = input;
  return {
    clinicId,
    code: randomCode(),
    patientName,
    birthDate,
    startingPlan,
    createdAt: now.toISOString(),
    expiresAt: addHours(now, LINK_CODE_DAYS * 24).toISOString(),
  };
}

async function insertWithFreeCode(transaction: Queryable, row: NewCodeRow): Promise<LinkCodeRow> {
  const [inserted] = await transaction
    .insert(linkCodes)
    .values(row)
    .onConflictDoNothing({ target: linkCodes.code })
    .returning();
  return inserted ?? insertWithFreeCode(transaction, { ...row, code: randomCode() });
}

export function issueLinkCode(context: StaffContext, input: NewLinkCode): Promise<IssuedLinkCode> {
  const now = context.clock.now();

  return withLockedClinic(context, async (transaction) => {
    await checkPatient(transaction, context, input);
    const row = await insertWithFreeCode(transaction, newCodeRow(context.clinic.id, input, now));
    await audit(transaction, context, { action: 'created_link_code', linkId: row.id });
    return issued(row, null, now);
  });
}

export function revokeLinkCode(context: StaffContext, id: string): Promise<void> {
  return inTransaction(context.database, async (transaction) => {
    const [revoked] = await transaction
      .update(linkCodes)
      .set({ revokedAt: context.clock.now().toISOString() })
      .where(and(eq(linkCodes.clinicId, context.clinic.id), eq(linkCodes.id, id)))
      .returning({ usedAt: linkCodes.usedAt });
    if (!revoked) throw notFound('This code no longer exists.');
    if (revoked.usedAt) {
      const message = 'This code has already been used. To end the link, unlink the patient.';
      throw new ApiError(409, 'code_used', message);
    }
    await audit(transaction, context, { action: 'revoked_link_code', linkId: id });
  });
}

import { randomInt } from 'node:crypto';
import {
  isSameName,
  LINKED_ELSEWHERE,
  OPEN_CODES_PER_CLINIC,
  patientContactSchema,
  startingPlanSchema,
  LINK_CODE_ALPHABET,
  LINK_CODE_DAYS,
  LINK_CODE_LENGTH,
  linkCodeAuditDetail,
  linkCodeState,
  PORTAL_PAGE_SIZE,
  RECORD_FORMAT,
  dayAtOffset,
  numberedSteps,
  rowsBefore,
  stepCopy,
  type IssuedLinkCode,
  type NewLinkCode,
  type Paged,
} from '@smidgen/core';
import { addHours } from 'date-fns';
import { and, desc, eq, gt, isNull } from 'drizzle-orm';
import { inTransaction, type Queryable } from '../db/database';
import { clinicLinks, linkCodes } from '../db/schema';
import { parseStartingPlan } from '../db/stored-json';
import { ApiError, invalidInput, notFound } from '../errors';
import { audit } from './audit';
import { withLockedClinic, type StaffContext } from './context';

type LinkCodeRow = typeof linkCodes.$inferSelect;
type NewCodeRow = typeof linkCodes.$inferInsert;

/** UTC+14 is the first zone to reach a new date. */
const EASTMOST_OFFSET_MINUTES = 14 * 60;

export function randomCode(): string {
  const randomCharacter = (): string =>
    LINK_CODE_ALPHABET.charAt(randomInt(LINK_CODE_ALPHABET.length));
  return Array.from({ length: LINK_CODE_LENGTH }, randomCharacter).join('');
}

function toIssuedCode(row: LinkCodeRow, linkId: string | null, now: Date): IssuedLinkCode {
  const { id, code, patientName, birthDate, createdAt, expiresAt } = row;
  const { protocol, stepId, startsPaused } = parseStartingPlan(row);
  const step = numberedSteps(protocol).find((it) => it.id === stepId);
  if (!step) throw new Error('A link code starts on a step that its protocol lacks.');
  return {
    id,
    code,
    state: linkCodeState(row, now),
    patientName,
    birthDate,
    ...patientContactSchema.parse(row),
    protocolName: protocol.name,
    step: stepCopy(step),
    startsPaused,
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

  const rows = found.map(({ row, linkId }) => toIssuedCode(row, linkId, clock.now()));
  return { rows, total: await database.$count(linkCodes, ofClinic) };
}

async function checkPatient(
  transaction: Queryable,
  { clinic, clock }: StaffContext,
  { patientName, birthDate, confirmedSecondLink }: NewLinkCode,
): Promise<void> {
  if (birthDate > dayAtOffset(clock.now(), EASTMOST_OFFSET_MINUTES)) {
    const message = 'The date of birth can’t be in the future.';
    throw invalidInput(message, 'birthDate');
  }

  const bornThatDay = await transaction
    .select()
    .from(linkCodes)
    .where(and(eq(linkCodes.clinicId, clinic.id), eq(linkCodes.birthDate, birthDate)));
  const states = bornThatDay
    .filter((row) => isSameName(row.patientName, patientName))
    .map((row) => linkCodeState(row, clock.now()));

  // Of two valid codes, the family could enter the one with the older plan.
  if (states.includes('valid')) {
    const message = 'This patient already has a valid code. Hand that one out, or revoke it first.';
    throw new ApiError(409, 'code_exists', message, 'patientName');
  }
  if (states.includes('used') && !confirmedSecondLink) {
    const message = `${patientName} is already linked. A second parent needs no code: they sign in to the same account. A second link would make two logs, each with its own dose due.`;
    throw new ApiError(409, LINKED_ELSEWHERE, message);
  }
}

async function checkOpenCodeLimit(
  transaction: Queryable,
  { clinic, clock }: StaffContext,
): Promise<void> {
  const isOpen = and(
    eq(linkCodes.clinicId, clinic.id),
    isNull(linkCodes.usedAt),
    isNull(linkCodes.revokedAt),
    gt(linkCodes.expiresAt, clock.now().toISOString()),
  );
  if ((await transaction.$count(linkCodes, isOpen)) >= OPEN_CODES_PER_CLINIC) {
    const message = `A clinic can have at most ${OPEN_CODES_PER_CLINIC} codes waiting. Revoke one first.`;
    throw new ApiError(409, 'too_many_codes', message);
  }
}

export function newCodeRow(clinicId: string, input: NewLinkCode, now: Date): NewCodeRow {
  return {
    clinicId,
    code: randomCode(),
    patientName: input.patientName,
    birthDate: input.birthDate,
    ...patientContactSchema.parse(input),
    format: RECORD_FORMAT,
    startingPlan: startingPlanSchema.parse(input),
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
    await checkOpenCodeLimit(transaction, context);
    await checkPatient(transaction, context, input);
    const row = await insertWithFreeCode(transaction, newCodeRow(context.clinic.id, input, now));
    const issued = toIssuedCode(row, null, now);
    const detail = linkCodeAuditDetail(issued);
    await audit(transaction, context, { action: 'created_link_code', linkId: row.id, detail });
    return issued;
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

import { hash } from 'node:crypto';
import {
  DAY_HAS_PASSED,
  dayOf,
  instantOf,
  type FollowUp,
  type FollowUpDone,
  type NewStaffNote,
} from '@smidgen/core';
import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { staffNotes } from '../../db/schema';
import { invalidInput } from '../../errors';
import { audit } from '../audit';
import type { StaffContext } from '../context';
import { withLockedPatient, type LockedPatient } from './change-patient';

export interface StaffNoteRequest extends NewStaffNote {
  requestId: string;
}

/** The note's id comes from its request, so a retried Save rewrites it and adds no second one. */
export async function saveStaffNote(
  context: StaffContext,
  { transaction, link, now }: LockedPatient,
  { requestId, ...note }: StaffNoteRequest,
): Promise<void> {
  if (note.followUpOn !== null && note.followUpOn < dayOf(now)) {
    throw invalidInput(DAY_HAS_PASSED, 'followUpOn');
  }

  const { staff } = context;
  const id = hash('sha256', `${staff.id} ${link.id} ${requestId}`).slice(0, 32);
  const { rowCount } = await transaction.update(staffNotes).set(note).where(eq(staffNotes.id, id));
  if (rowCount) return;

  const signed = { id, linkId: link.id, staffName: staff.name, createdAt: instantOf(now) };
  await transaction.insert(staffNotes).values({ ...note, ...signed });
  await audit(transaction, context, { action: 'added_staff_note', linkId: link.id });
}

export function addStaffNote(
  context: StaffContext,
  linkId: string,
  note: NewStaffNote,
  requestId: string,
): Promise<void> {
  return withLockedPatient(context, linkId, (patient) =>
    saveStaffNote(context, patient, { ...note, requestId }),
  );
}

function isOpenFollowUp(linkId: string): SQL | undefined {
  const { followUpOn, followUpDoneAt } = staffNotes;
  return and(eq(staffNotes.linkId, linkId), isNotNull(followUpOn), isNull(followUpDoneAt));
}

/** The earliest first. */
export async function listFollowUps(database: Queryable, linkId: string): Promise<FollowUp[]> {
  const notes = await database
    .select()
    .from(staffNotes)
    .where(isOpenFollowUp(linkId))
    .orderBy(staffNotes.followUpOn, staffNotes.createdAt);
  return notes.flatMap(({ id, text, staffName, followUpOn }) =>
    followUpOn ? { id, text, staffName, followUpOn } : [],
  );
}

export function finishFollowUp(
  context: StaffContext,
  linkId: string,
  { noteId }: FollowUpDone,
): Promise<void> {
  return withLockedPatient(context, linkId, async ({ transaction, now }) => {
    const { rowCount } = await transaction
      .update(staffNotes)
      .set({ followUpDoneAt: instantOf(now) })
      .where(and(eq(staffNotes.id, noteId), isOpenFollowUp(linkId)));
    if (rowCount) await audit(transaction, context, { action: 'finished_follow_up', linkId });
  });
}

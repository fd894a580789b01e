import { isEqual, type Review } from '@smidgen/core';
import { eq } from 'drizzle-orm';
import { clinicLinks } from '../../db/schema';
import { audit } from '../audit';
import type { StaffContext } from '../context';
import { withLockedPatient } from './change-patient';
import { saveStaffNote, type StaffNoteRequest } from './staff-notes';

export function markReviewed(
  context: StaffContext,
  linkId: string,
  reviewKeys: Review[],
  staffNote: StaffNoteRequest | null = null,
): Promise<void> {
  return withLockedPatient(context, linkId, async (patient) => {
    const { transaction, link } = patient;
    const reviewMarks = { ...link.reviewMarks };
    for (const [kind, counter] of reviewKeys) {
      // A mark never covers future entries, and a colleague's outdated page cannot lower it.
      const seen = Math.min(counter, link.syncCounter);
      reviewMarks[kind] = Math.max(seen, reviewMarks[kind] ?? 0);
    }
    if (!isEqual(reviewMarks, link.reviewMarks)) {
      await transaction.update(clinicLinks).set({ reviewMarks }).where(eq(clinicLinks.id, linkId));
      await audit(transaction, context, { action: 'marked_reviewed', linkId });
    }
    if (staffNote) await saveStaffNote(context, patient, staffNote);
  });
}

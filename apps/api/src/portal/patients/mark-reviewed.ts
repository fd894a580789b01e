import type { LinkedPatient, Review } from '@smidgen/core';
import { eq } from 'drizzle-orm';
import { clinicLinks } from '../../db/schema';
import type { StaffContext } from '../context';
import { withLockedPatient } from './change-patient';
import { readPatient } from './read-patient';

export async function markReviewed(
  context: StaffContext,
  linkId: string,
  reviews: Review[],
): Promise<LinkedPatient> {
  await withLockedPatient(context, linkId, 'marked_reviewed', ({ transaction, link }) => {
    const reviewMarks = { ...link.reviewMarks };
    for (const [kind, counter] of reviews) {
      // A mark covers nothing that has yet to arrive, and a colleague's older page cannot lower it.
      const seen = Math.min(counter, link.syncCounter);
      reviewMarks[kind] = Math.max(seen, reviewMarks[kind] ?? 0);
    }
    return transaction.update(clinicLinks).set({ reviewMarks }).where(eq(clinicLinks.id, link.id));
  });
  return readPatient(context, linkId);
}

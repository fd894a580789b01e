import type { Entry, Instant } from '@smidgen/core';
import { and, eq, isNotNull } from 'drizzle-orm';
import { inTransaction, type Database } from '../database';
import { clinicAlertMails, clinicLinks, clinics } from '../schema';

export interface AlertMailRepository {
  /** Skips a reaction that was queued before, and one whose patient has no clinic to mail. */
  queue(accountId: string, reactions: Entry[], now: Instant): Promise<void>;
}

export function createAlertMailRepository(database: Database): AlertMailRepository {
  return {
    queue: (accountId, reactions, now) =>
      inTransaction(database, async (transaction) => {
        const links = await transaction
          .select({ id: clinicLinks.id, patientId: clinicLinks.patientId })
          .from(clinicLinks)
          .innerJoin(clinics, eq(clinics.id, clinicLinks.clinicId))
          .where(and(eq(clinicLinks.accountId, accountId), isNotNull(clinics.alertEmail)))
          .for('key share', { of: clinicLinks });

        const mails = links.flatMap((link) =>
          reactions
            .filter(({ patientId }) => patientId === link.patientId)
            .map(({ id }) => ({ linkId: link.id, reactionId: id, createdAt: now, nextTryAt: now })),
        );
        if (mails.length === 0) return;
        await transaction.insert(clinicAlertMails).values(mails).onConflictDoNothing();
      }),
  };
}

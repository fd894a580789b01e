import { instantOf } from '@smidgen/core';
import { addMinutes } from 'date-fns';
import { and, eq, isNotNull, isNull, lte, type SQL } from 'drizzle-orm';
import type { PortalServices } from '../clinic/context';
import { inTransaction } from '../db/database';
import { clinicAlertMails, clinicLinks, clinics } from '../db/schema';
import { describeError } from '../logger';
import type { Mail } from '../mailer';

const LONGEST_RETRY_MINUTES = 30;

type QueuedMail = typeof clinicAlertMails.$inferSelect;

/** Mail is not private, so it names no patient and nothing that happened. */
function alertMail(to: string, publicUrl: string): Mail {
  const paragraphs = [
    'A family has logged something in Smidgen that needs your clinic’s prompt attention.',
    'Sign in to see who it is:',
    new URL('/patients?filter=needs_review', publicUrl).href,
    'If nobody is listed, it has been dealt with, or the family logged it by mistake and took it back.',
  ];
  return { to, subject: 'A patient needs prompt review', text: paragraphs.join('\n\n') };
}

function isMail({ linkId, reactionId }: QueuedMail): SQL | undefined {
  return and(eq(clinicAlertMails.linkId, linkId), eq(clinicAlertMails.reactionId, reactionId));
}

/** Schedules the next try first, so that no other process sends the mail and a crash can't lose it. */
function takeDueMail({
  database,
  clock,
}: PortalServices): Promise<{ mail: QueuedMail; to: string } | null> {
  const now = clock.now();
  const { sentAt, nextTryAt } = clinicAlertMails;

  return inTransaction(database, async (transaction) => {
    const [due] = await transaction
      .select({ mail: clinicAlertMails, to: clinics.alertEmail })
      .from(clinicAlertMails)
      .innerJoin(clinicLinks, eq(clinicLinks.id, clinicAlertMails.linkId))
      .innerJoin(clinics, eq(clinics.id, clinicLinks.clinicId))
      .where(and(isNull(sentAt), lte(nextTryAt, instantOf(now)), isNotNull(clinics.alertEmail)))
      .orderBy(nextTryAt)
      .limit(1)
      .for('update', { of: clinicAlertMails, skipLocked: true });
    if (!due?.to) return null;

    const waitMinutes = Math.min(2 ** due.mail.tries, LONGEST_RETRY_MINUTES);
    await transaction
      .update(clinicAlertMails)
      .set({ tries: due.mail.tries + 1, nextTryAt: instantOf(addMinutes(now, waitMinutes)) })
      .where(isMail(due.mail));
    return { mail: due.mail, to: due.to };
  });
}

/** A failure ends the run, so that a silent mail server never holds up a shutdown for long. */
export async function sendAlertMails(services: PortalServices): Promise<void> {
  const { database, mailer, clock, logger, settings } = services;

  for (let due = await takeDueMail(services); due; due = await takeDueMail(services)) {
    try {
      await mailer.send(alertMail(due.to, settings.publicUrl));
    } catch (error) {
      logger.error(describeError(error), 'alert mail not sent');
      return;
    }
    const sentAt = instantOf(clock.now());
    await database.update(clinicAlertMails).set({ sentAt }).where(isMail(due.mail));
  }
}

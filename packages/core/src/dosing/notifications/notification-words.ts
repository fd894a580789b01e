import { SECOND_DOSE_MINUTES } from '../../clinical';
import { CONTACT_ALLERGIST } from '../blocks/dose-blocks';
import type { TodayStatus } from '../status/today';

// Anyone can read a lock screen, so these give a short name and no food, amount, symptom or medicine.

export interface NotificationWords {
  title: string;
  body: string;
}

export interface Audience {
  name: string;
  /** Another phone may have logged a dose since this one was last opened. */
  hasOtherPhones: boolean;
}

const ASK_FIRST = 'Check that nobody has given the dose.';
const CATCH_UP = 'Open Smidgen to catch up.';

function promptBody({ hasOtherPhones }: Audience, text: string): string {
  return hasOtherPhones ? `${ASK_FIRST} ${text}` : text;
}

/** Null where no reminder should arrive at all. */
export function reminderWords(audience: Audience, status: TodayStatus): NotificationWords | null {
  const { name, hasOtherPhones } = audience;
  switch (status) {
    case 'due':
    case 'missed':
      return {
        title: `Time for ${name}’s dose`,
        body: promptBody(audience, 'Open Smidgen for the safety check first.'),
      };
    case 'contact_allergist':
      return {
        title: CONTACT_ALLERGIST,
        body: `${noDoseText(audience)} two days in a row.${hasOtherPhones ? ` ${CATCH_UP}` : ''}`,
      };
    case 'too_soon':
      return {
        title: `${name}’s dose needs to wait`,
        body: 'It is too soon after the last one. Open Smidgen to see until when.',
      };
    case 'dose_in_doubt':
      return {
        title: `Check ${name}’s last dose`,
        body: 'The clock has changed since it was logged. Open Smidgen before any dose.',
      };
    case 'reaction_open':
      return {
        title: `${name}’s dose needs to wait`,
        body: 'A record is still open. Open Smidgen before any dose.',
      };
    case 'visit_today':
      return visitWords(audience, 'today');
    default:
      return null;
  }
}

function noDoseText({ name, hasOtherPhones }: Audience): string {
  return hasOtherPhones
    ? `This phone knows of no dose for ${name}`
    : `No dose was logged for ${name}`;
}

export function missedWords(audience: Audience, status: TodayStatus): NotificationWords {
  const title = noDoseText(audience);
  const advice = 'Don’t give it near bedtime, and never double up.';
  const contact = audience.hasOtherPhones
    ? `${CATCH_UP} If doses were missed, ${CONTACT_ALLERGIST.toLowerCase()}`
    : CONTACT_ALLERGIST;
  switch (status) {
    case 'due':
    case 'missed':
      return { title, body: promptBody(audience, advice) };
    case 'contact_allergist':
    case 'held':
      return { title, body: `${contact}. Never double up.` };
    default:
      return { title, body: 'Open Smidgen before any dose. Never double up.' };
  }
}

export function deferralEndWords(audience: Audience): NotificationWords {
  return {
    title: `${audience.name}’s wait is over`,
    body: promptBody(audience, 'Open Smidgen and take the safety check again before any dose.'),
  };
}

export function visitWords({ name }: Audience, day: 'today' | 'tomorrow'): NotificationWords {
  return { title: `${name} has a visit ${day}`, body: `Give no dose at home ${day}.` };
}

export function secondDoseWords({ name }: Pick<Audience, 'name'>): NotificationWords {
  return {
    title: `Check on ${name} now`,
    body: `${SECOND_DOSE_MINUTES} minutes have passed. Open the guide for the next step.`,
  };
}

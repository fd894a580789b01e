import { CONTACT_ALLERGIST, type DoseGate } from './gate';

// Anyone can read a lock screen, so these give a first name and no food, amount or symptom.

export interface NotificationWords {
  title: string;
  body: string;
}

/** Null where no reminder should arrive at all. */
export function reminderWords(name: string, gate: DoseGate): NotificationWords | null {
  switch (gate.kind) {
    case 'open':
      return { title: `Time for ${name}’s dose`, body: 'Open Smidgen for the safety check first.' };
    case 'contact_allergist':
      return {
        title: CONTACT_ALLERGIST,
        body: `No dose was logged for ${name} two days in a row.`,
      };
    case 'too_soon':
      return {
        title: `${name}’s dose needs to wait`,
        body: 'The last one was under 12 hours ago. Open Smidgen to see until when.',
      };
    case 'reaction_open':
      return {
        title: `Open Smidgen before ${name}’s dose`,
        body: 'A record that you started needs finishing first.',
      };
    default:
      return null;
  }
}

export function missedWords(name: string, gate: DoseGate): NotificationWords {
  const title = `No dose was logged for ${name}`;
  const advice = 'Don’t give it near bedtime, and never double up.';
  switch (gate.kind) {
    case 'open':
      return { title, body: advice };
    case 'contact_allergist':
    case 'on_hold':
      return { title, body: `${CONTACT_ALLERGIST}. ${advice}` };
    default:
      return { title, body: `Open Smidgen before any dose. ${advice}` };
  }
}

export function deferralEndWords(name: string): NotificationWords {
  return {
    title: `${name}’s wait is over`,
    body: 'Open Smidgen and take the safety check again before any dose.',
  };
}

import {
  countOf,
  entryTime,
  listText,
  MIN_HOURS_BETWEEN_DOSES,
  ruleLabel,
  SKIP_REASON_LABELS,
  takenAmounts,
  type Dose,
  type DoseBlock,
  type EntryOf,
  type ExtraDoseCircumstance,
  type Formats,
  type Hold,
  type RestoreChange,
} from '@smidgen/core';
import type { IconName } from '../../../components';

interface BlockLook {
  tone: 'caution' | 'warning' | 'danger' | 'clinic';
  icon: IconName;
}

export const BLOCK_LOOKS: Record<DoseBlock['kind'], BlockLook> = {
  locked: { tone: 'caution', icon: 'lock-closed' },
  dose_in_doubt: { tone: 'caution', icon: 'time' },
  already_taken: { tone: 'caution', icon: 'hand-left' },
  reaction_open: { tone: 'danger', icon: 'medkit' },
  needs_update: { tone: 'warning', icon: 'cloud-download' },
  log_unreadable: { tone: 'warning', icon: 'cloud-download' },
  server_restored: { tone: 'warning', icon: 'hand-left' },
  no_plan: { tone: 'caution', icon: 'clipboard' },
  paused: { tone: 'warning', icon: 'hand-left' },
  on_hold: { tone: 'warning', icon: 'alert-circle' },
  contact_allergist: { tone: 'danger', icon: 'alert-circle' },
  deferred: { tone: 'caution', icon: 'pause-circle' },
  visit_today: { tone: 'clinic', icon: 'calendar' },
  too_soon: { tone: 'caution', icon: 'time' },
};

export const EXTRA_DOSE_OFFERS: Record<ExtraDoseCircumstance, string> = {
  second_dose: 'An extra dose was given',
  during_deferral: 'A dose was given anyway',
};

function holdReason({ cause, since, foods }: Hold, formats: Formats): string {
  const day = formats.longDate(since);
  const what = foods.length > 0 ? foods.join(' or ') : 'daily dose';
  switch (cause) {
    case 'no_dose':
      return `No ${what} was logged on ${day}, or since. After a break, the usual dose may be too much.`;
    case 'dosed_after_break':
      return `The dose on ${day} followed days with no ${what}, when the usual dose may be too much.`;
    case 'epinephrine':
      return `Epinephrine was used on ${day}.`;
    case 'unlinked_while_paused':
      return 'The clinic had paused dosing when it was unlinked.';
    default:
      return `There was a ${cause} reaction on ${day}.`;
  }
}

function alreadyTakenMessage(dose: Dose, formats: Formats): string {
  const time = entryTime(dose, formats);
  if (dose.place === 'clinic') return `Given at the clinic at ${time}. No dose at home today.`;

  const given = takenAmounts(dose);
  const author = dose.authorName ? `, by ${dose.authorName}` : '';
  return `${formats.dose(given)} ${given.length > 1 ? 'were' : 'was'} given at ${time}${author}. There is only one dose a day, so don’t give another.`;
}

function pauseMessage({ resumesOn, note, authorName }: EntryOf<'pause'>, formats: Formats): string {
  const until = resumesOn ? formats.longDate(resumesOn) : 'they resume it';
  const theirNote = note ? ` ${authorName ?? 'They'} wrote: “${note}”` : '';
  return `Give no dose until ${until}.${theirNote}`;
}

const ENDS_IN_HOLD = 'After so long a break, your allergist must clear the next dose.';

function deferralMessage(
  { deferral, until, endsInHold }: Extract<DoseBlock, { kind: 'deferred' }>,
  formats: Formats,
  now: Date,
): string {
  const { day, reasons, skipReason } = deferral;
  if (skipReason) {
    const when = formats.relativeDay(day, now).toLowerCase();
    const skipped = `Skipped ${when}: ${SKIP_REASON_LABELS[skipReason].toLowerCase()}. Never give extra to make up for it.`;
    return endsInHold ? `${skipped} ${ENDS_IN_HOLD}` : skipped;
  }
  const wait = `${reasons.map(ruleLabel).join(' · ')}\nWait until ${formats.when(until, now)}`;
  return endsInHold
    ? `${wait} at least. ${ENDS_IN_HOLD}`
    : `${wait}, then take the safety check again.`;
}

/** Why there is no dose now, and until when. */
export function blockMessage(block: DoseBlock, formats: Formats, now: Date): string {
  switch (block.kind) {
    case 'locked':
      return 'History and the Reaction Guide stay open.';
    case 'dose_in_doubt':
      return `The phone’s clock said ${formats.longDate(block.doubt.originalDay)} when it was logged, but may have been wrong. Give no dose until you’re sure.`;
    case 'already_taken':
      return alreadyTakenMessage(block.dose, formats);
    case 'reaction_open':
      return 'The Reaction Guide has what to do, and what was done. Once it’s over, end it there.';
    case 'needs_update':
      return 'This version can’t read part of the plan or the log, so it can’t advise a dose. Update it, then open it while you’re online. What you record is still sent, and the Reaction Guide still works.';
    case 'log_unreadable':
      return 'A hold, a deferral or today’s dose could be in that part. Connect to fetch it again before the next dose.';
    case 'server_restored':
      return restoreMessage(block.changes);
    case 'no_plan':
      return 'No clinic is linked now, so there is no dose to show. History and the Reaction Guide are still here.';
    case 'paused':
      return pauseMessage(block.pause, formats);
    case 'on_hold':
      return `${holdReason(block.hold, formats)} Dosing is on hold until your allergist clears it.`;
    case 'contact_allergist': {
      const days = block.missedDays.map(formats.longDate).join(' or ');
      return `No dose was logged on ${days}. Never give extra to catch up.`;
    }
    case 'deferred':
      return deferralMessage(block, formats, now);
    case 'visit_today': {
      const { timeOfDay } = block.appointment;
      const time = timeOfDay ? ` at ${formats.timeOfDay(timeOfDay)}` : '';
      return `There is a visit today${time}. The clinic decides on the day’s dose, so tell them of any illness or dose at home.`;
    }
    case 'too_soon':
      return `There is one dose a day, at least ${countOf(MIN_HOURS_BETWEEN_DOSES, 'hour')} after the last. Wait until ${formats.when(block.until, now)}.`;
  }
}

const CHANGE_NAMES: Record<RestoreChange, string> = {
  link: 'the link to your clinic',
  pause: 'whether dosing is paused',
  plan: 'your clinic’s plan',
  clinic_dose: 'the last dose given at the clinic',
};

/** Why dosing is held after a restore from backup. */
function restoreMessage(changes: RestoreChange[]): string {
  const changed = listText(changes.map((change) => CHANGE_NAMES[change]));
  return `Smidgen’s server was restored from a backup, which changed ${changed}. What this phone shows may no longer be what the clinic ordered, so ask them first. Other phones may not show this, so tell anyone else who gives doses.`;
}

import {
  MIN_HOURS_BETWEEN_DOSES,
  ruleLabel,
  type DoseBlock,
  type ExtraDoseCircumstance,
  type Formats,
  type Hold,
} from '@smidgen/core';
import type { IconName } from '../../components';

interface BlockLook {
  tone: 'caution' | 'warning' | 'danger';
  icon: IconName;
}

export const BLOCK_LOOKS: Record<DoseBlock['kind'], BlockLook> = {
  locked: { tone: 'caution', icon: 'lock-closed' },
  already_taken: { tone: 'caution', icon: 'hand-left' },
  reaction_open: { tone: 'danger', icon: 'medkit' },
  log_unreadable: { tone: 'warning', icon: 'cloud-download' },
  no_plan: { tone: 'caution', icon: 'clipboard' },
  paused: { tone: 'warning', icon: 'hand-left' },
  on_hold: { tone: 'danger', icon: 'alert-circle' },
  contact_allergist: { tone: 'danger', icon: 'alert-circle' },
  deferred: { tone: 'caution', icon: 'pause-circle' },
  too_soon: { tone: 'caution', icon: 'time' },
};

export const EXTRA_DOSE_OFFERS: Record<ExtraDoseCircumstance, string> = {
  second_dose: 'An extra dose was given',
  during_deferral: 'A dose was given anyway',
};

function holdReason({ cause, since }: Hold, formats: Formats): string {
  const day = formats.longDate(since);
  switch (cause) {
    case 'no_dose':
      return `No dose was logged on ${day}, or since. After a break, the usual dose may be too much.`;
    case 'dosed_after_break':
      return `The dose on ${day} followed a break, when the usual dose may be too much.`;
    case 'epinephrine':
      return `Epinephrine was used on ${day}.`;
    case 'unlinked_while_paused':
      return 'The clinic had paused dosing when it was unlinked.';
    default:
      return `There was a ${cause} reaction on ${day}.`;
  }
}

/** Why there is no dose now, and until when. */
export function blockMessage(block: DoseBlock, formats: Formats, now: Date): string {
  switch (block.kind) {
    case 'locked':
      return 'History and the Reaction Guide stay open.';
    case 'already_taken': {
      const { takenMg, deviceTime, utcOffsetMinutes } = block.dose;
      const time = formats.timeAt(deviceTime, utcOffsetMinutes);
      return `${formats.amount(takenMg)} was given at ${time}. There is only one dose a day, so don’t give another.`;
    }
    case 'reaction_open':
      return 'End it in the Reaction Guide before the next dose, or discard it if you were only looking.';
    case 'log_unreadable':
      return 'A hold, a deferral or today’s dose could be in that part. Connect to fetch it again before the next dose.';
    case 'no_plan':
      return 'No clinic is linked now, so there is no dose to show. History and the Reaction Guide are still here.';
    case 'paused': {
      const note = block.pause.note ? ` Their note: “${block.pause.note}”` : '';
      return `Paused on ${formats.longDate(block.pause.day)}. Give no dose until they resume it.${note}`;
    }
    case 'on_hold':
      return `${holdReason(block.hold, formats)} Dosing is on hold until your allergist clears it.`;
    case 'contact_allergist': {
      const days = block.missedDays.map(formats.weekday).join(' or ');
      return `No dose was logged on ${days}. Never give extra to catch up.`;
    }
    case 'deferred': {
      const reasons = block.deferral.reasons.map(ruleLabel).join(' · ');
      return `${reasons}\nWait until ${formats.when(block.until, now)}, then take the safety check again.`;
    }
    case 'too_soon':
      return `Doses stay ${MIN_HOURS_BETWEEN_DOSES} hours apart. Wait until ${formats.when(block.until, now)}.`;
  }
}

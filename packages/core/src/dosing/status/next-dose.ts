import { max } from 'date-fns/max';
import type { Appointment, Day, PatientChart } from '../../model';
import { dayOf, shiftDay, timeOnDay } from '../../time';
import { startOfNextDay } from '../advice/time-of-day';
import { enabledReminders } from '../notifications/reminders';
import { doseBlocks, type DoseBlock } from '../blocks/dose-blocks';
import { activeHold } from '../blocks/holds';
import { nextVisit } from '../blocks/visits';

export type NextDose =
  | { kind: 'at'; time: Date }
  | { kind: 'today' }
  | { kind: 'tomorrow' }
  /** A later day, with no time of its own. */
  | { kind: 'on_day'; day: Day }
  | { kind: 'at_visit'; appointment: Appointment }
  /** The block has no end time: someone must clear it. */
  | { kind: 'on_hold' };

/** Null where time alone does not end it. */
function endOfBlock(block: DoseBlock, now: Date): Date | null {
  if ('until' in block) return block.until;
  if (block.kind === 'already_taken') return startOfNextDay(now);
  if (block.kind !== 'paused' || block.pause.resumesOn === null) return null;
  return timeOnDay(block.pause.resumesOn, '00:00', now);
}

function firstUnblockedTime(chart: PatientChart, now: Date): Date | null {
  const ends = doseBlocks(chart, now, ['locked', 'visit_today']).map((it) => endOfBlock(it, now));
  if (!ends.every((end) => end !== null)) return null;

  const earliest = max([now, ...ends]);
  // A long wait can run into the hold for days with no dose.
  return activeHold(chart, earliest) ? null : earliest;
}

/** A wait that ends before this hour is shown as its day, with no time. */
const MORNING_HOUR = 9;

export function nextDose(chart: PatientChart, now: Date): NextDose {
  const earliest = firstUnblockedTime(chart, now);
  if (!earliest) return { kind: 'on_hold' };

  const day = dayOf(earliest);
  const appointment = nextVisit(chart, now);
  if (appointment?.day === day) return { kind: 'at_visit', appointment };

  const reminder = enabledReminders(chart)
    .map(({ timeOfDay }) => timeOnDay(day, timeOfDay, now))
    .find((time) => time >= earliest);
  if (reminder) return { kind: 'at', time: reminder };

  const today = dayOf(now);
  if (day === today) return earliest > now ? { kind: 'at', time: earliest } : { kind: 'today' };
  if (earliest.getHours() >= MORNING_HOUR) return { kind: 'at', time: earliest };
  return day === shiftDay(today, 1) ? { kind: 'tomorrow' } : { kind: 'on_day', day };
}

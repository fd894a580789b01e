import { millisecondsInHour } from 'date-fns/constants';
import sortedLastIndex from 'lodash/sortedLastIndex.js';
import type { Day, Entry, Instant } from '../../model';
import { shiftDay, startOfDayAt } from '../../time';
import { intakesIn, type Intake } from '../intake';
import { noDosePeriods } from '../blocks/no-dose-periods';
import { latestEndLookup, type Span } from '../blocks/spans';
import { endOfWaitAfter } from '../blocks/waits';

export const MISSED_AFTER_HOURS = 4;

/** A day's deadline, in the fields that its Missed entry has. */
export interface Deadline {
  day: Day;
  deviceTime: Instant;
  utcOffsetMinutes: number;
}

function hoursAfter(instant: Instant, hours: number): Instant {
  return new Date(Date.parse(instant) + hours * millisecondsInHour).toISOString();
}

/** Gives a deadline's new time, or null where the day no longer has one. */
type Delay = (deadline: Deadline) => Instant | null;

/** Puts a deadline off for each block that the log shows, and for the `otherBlocks`. */
export function delayedByLog(entries: Entry[], otherBlocks: Span[] = []): Delay {
  // A hold for days without a dose leaves only its clearance in the log. It began at a midnight.
  const breaks = entries
    .filter((entry) => entry.kind === 'clearance' && entry.holdKeys.length === 0)
    .map(({ day, deviceTime, utcOffsetMinutes }) => ({
      from: startOfDayAt(day, utcOffsetMinutes),
      until: deviceTime,
    }));
  return delayedBy([...noDosePeriods(entries), ...breaks, ...otherBlocks], intakesIn(entries));
}

/**
 * A day is Missed only after four hours in which the dose could have been given. So a block puts
 * the deadline off until four hours after its end, and where that is past midnight there is none.
 * The wait after each of the `intakes`, which are oldest first, is such a block too.
 */
export function delayedBy(blocked: Span[], intakes: Intake[] = []): Delay {
  const latestEnd = latestEndLookup(blocked);
  const intakeTimes = intakes.map(({ deviceTime }) => deviceTime);

  function blockedUntil(time: Instant): Instant {
    const lastIntake = intakes[sortedLastIndex(intakeTimes, time) - 1];
    const endOfWait = lastIntake ? endOfWaitAfter(lastIntake) : '';
    const endOfBlock = latestEnd(time);
    return endOfWait > endOfBlock ? endOfWait : endOfBlock;
  }

  return function delay(deadline): Instant | null {
    const { day, deviceTime, utcOffsetMinutes } = deadline;
    const midnight = startOfDayAt(shiftDay(day, 1), utcOffsetMinutes);
    // A block that begins once the day is over did not prevent its dose.
    const endOfDay = new Date(Date.parse(midnight) - 1).toISOString();
    const freeSince = blockedUntil(deviceTime < endOfDay ? deviceTime : endOfDay);

    if (freeSince <= hoursAfter(deviceTime, -MISSED_AFTER_HOURS)) return deviceTime;
    if (freeSince > hoursAfter(midnight, -MISSED_AFTER_HOURS)) return null;
    return delay({ ...deadline, deviceTime: hoursAfter(freeSince, MISSED_AFTER_HOURS) });
  };
}

import {
  HOLD_AFTER_DAYS,
  activeHold,
  activePause,
  weekStatuses,
  type DayStatus,
  type Hold,
} from '../dosing';
import type { Chart, Day, EntryOf, Instant } from '../model';
import { dayOf, daysBetween, inZoneOf } from '../time';
import type { PatientRow, PortalDayStatus } from './patient-list';

/** A family that opens the app once a day has always synced today or yesterday. */
const SILENT_AFTER_DAYS = 2;

/** Where a patient stands, as far as a clinic can know from what has synced. */
export interface PatientStanding {
  hold: Hold | null;
  pause: EntryOf<'pause'> | null;
  lastHeardDay: Day;
  /** Null unless the phone has gone silent. */
  silentDays: number | null;
}

export function patientStanding(chart: Chart, lastHeardAt: Instant, now: Date): PatientStanding {
  const lastHeardDay = dayOf(inZoneOf(lastHeardAt, now));
  const daysUnheard = daysBetween(lastHeardDay, dayOf(now));
  const pause = activePause(chart, now);

  function knownHold(): Hold | null {
    const hold = activeHold(chart, now);
    if (hold?.cause !== 'no_dose') return hold;
    // A pause explains empty days, and a phone that has not synced may hold doses for them.
    return !pause && daysBetween(hold.since, lastHeardDay) >= HOLD_AFTER_DAYS ? hold : null;
  }

  const silentDays = daysUnheard >= SILENT_AFTER_DAYS ? daysUnheard : null;
  return { hold: knownHold(), pause, lastHeardDay, silentDays };
}

/** The week as the phone shows it, but for the days on which it may hold entries yet to sync. */
export function knownWeek(
  chart: Chart,
  { hold, pause, lastHeardDay, silentDays }: PatientStanding,
  now: Date,
): Pick<PatientRow, 'today' | 'lastSevenDays'> {
  const wasHeardToday = lastHeardDay >= dayOf(now);

  function knownStatus(day: Day, status: DayStatus): PortalDayStatus {
    if (day < lastHeardDay || wasHeardToday) return status;
    if (status === 'due') return silentDays === null ? status : 'unknown';
    if (status === 'held') return hold || pause ? status : 'unknown';
    return status === 'none' ? 'unknown' : status;
  }

  const lastSevenDays = weekStatuses(chart, now).map(({ day, status }) => ({
    day,
    status: knownStatus(day, status),
  }));
  return { today: lastSevenDays.at(-1)?.status ?? 'unknown', lastSevenDays };
}

import type { Day, Entry, EntryOf, Instant, PatientChart } from '../../model';
import { dayOf, startOfDayAt } from '../../time';

interface PauseEnd {
  day: Day;
  deviceTime: Instant;
}

interface LoggedPause {
  pause: EntryOf<'pause'>;
  /** Its end date, or the entry that ended it sooner. Null while it waits for a resume. */
  end: PauseEnd | null;
  /** Whether the clinic ends it. An unlink does not let dosing go on. */
  isResumed: boolean;
}

function beginsOrEndsPause({ kind, removedAt }: Entry): boolean {
  return removedAt === null && (kind === 'pause' || kind === 'resume' || kind === 'unlink');
}

function endOf(pause: EntryOf<'pause'>, next: Entry | undefined): Omit<LoggedPause, 'pause'> {
  const { resumesOn, utcOffsetMinutes } = pause;
  const endedByNext = { end: next ?? null, isResumed: next?.kind === 'resume' };
  if (resumesOn === null) return endedByNext;

  const end = { day: resumesOn, deviceTime: startOfDayAt(resumesOn, utcOffsetMinutes) };
  return next && next.deviceTime < end.deviceTime ? endedByNext : { end, isResumed: true };
}

export function pausesIn(entries: Entry[]): LoggedPause[] {
  const changes = entries.filter(beginsOrEndsPause);
  return changes.flatMap((pause, index) =>
    pause.kind === 'pause' ? { pause, ...endOf(pause, changes[index + 1]) } : [],
  );
}

/** Each time that the clinic let dosing go on by that day, with a resume or with an end date. */
export function resumptionsBy(entries: Entry[], day: Day): PauseEnd[] {
  return pausesIn(entries).flatMap(({ end, isResumed }) =>
    end && isResumed && end.day <= day ? end : [],
  );
}

export function activePause(chart: PatientChart, now: Date): EntryOf<'pause'> | null {
  const latest = chart.entries.findLast(beginsOrEndsPause);
  if (latest?.kind !== 'pause') return null;
  return latest.resumesOn === null || dayOf(now) < latest.resumesOn ? latest : null;
}

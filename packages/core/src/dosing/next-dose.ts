import { max } from 'date-fns/max';
import type { Chart } from '../model';
import { dayOf, shiftDay, timeOnDay } from '../time';
import { currentPlan } from './current-plan';
import { restriction } from './gate';
import { doseOn } from './log';
import { enabledReminders } from './reminders';
import { tooSoonUntil } from './waits';

export type NextDose =
  | { kind: 'at'; time: Date }
  | { kind: 'today' }
  | { kind: 'tomorrow' }
  /** It waits on a person and not on the clock. */
  | { kind: 'on_hold' };

export function nextDose(chart: Chart, now: Date): NextDose {
  const block = restriction(chart, now);
  if (chart.reactionOpen || chart.logUnreadable || !currentPlan(chart)) return { kind: 'on_hold' };
  if (block && block.kind !== 'deferred' && block.kind !== 'too_soon') return { kind: 'on_hold' };

  const today = dayOf(now);
  const freeDay = doseOn(chart.entries, today) ? shiftDay(today, 1) : today;
  const earliest = max([
    now,
    timeOnDay(freeDay, '00:00', now),
    block?.until ?? now,
    tooSoonUntil(chart, now) ?? now,
  ]);

  const reminder = enabledReminders(chart)
    .map(({ timeOfDay }) => timeOnDay(dayOf(earliest), timeOfDay, now))
    .find((time) => time >= earliest);
  if (reminder) return { kind: 'at', time: reminder };

  const isDeferredPastToday = block?.kind === 'deferred' && dayOf(block.until) > today;
  if (freeDay !== today && !isDeferredPastToday) return { kind: 'tomorrow' };
  return block ? { kind: 'at', time: earliest } : { kind: 'today' };
}

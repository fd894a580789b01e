import {
  aChart,
  aClinicPlan,
  byMonth,
  dailyDoses,
  deferredAt,
  lowerDoseAt,
  missedAt,
  noteAddedAt,
  pausedAt,
  reactionAt,
  reducedAt,
  releasedAt,
  resumedAt,
  takenAt,
  treatmentLog,
} from '@smidgen/dev/samples';
import { subDays } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayStatuses, isDosed } from '../dosing';
import { dayOf, daysFromTo } from '../time';
import { currentStreak } from './current-streak';
import { logItems } from './log-items';
import { monthCalendar } from './month-calendar';
import { itemOfEntry, itemsSince, latestItems, monthOf } from './monthly-log';

const NOW = new Date('2027-01-07T20:00');

/** Notes which months are read. */
function logOf(entries, facts = {}) {
  const log = byMonth(aChart({ entries, ...facts }));
  const monthsRead = new Set();
  function entriesIn(month) {
    monthsRead.add(month);
    return log.entriesIn(month);
  }
  return { ...log, monthsRead, entriesIn };
}

const EVENTS = [deferredAt, missedAt, pausedAt, resumedAt, lowerDoseAt, reactionAt, reducedAt];

/** Runs of doses, each followed by an event and some empty days. */
const charts = fc
  .array(fc.tuple(fc.nat(40), fc.constantFrom(...EVENTS), fc.constantFrom(0, 0, 2, 5, 70)), {
    minLength: 1,
    maxLength: 8,
  })
  .map((runs) => {
    let daysAgo = 0;
    const entries = runs.flatMap(([doseCount, eventAt, emptyDays]) => {
      const time = subDays(NOW, daysAgo + emptyDays);
      daysAgo += emptyDays + 1 + doseCount;
      return [...dailyDoses(doseCount, subDays(time, 1)), eventAt(time)];
    });
    return aChart({ entries, clinicPlan: aClinicPlan() });
  });
const months = fc.nat(300).map((days) => monthOf(subDays(NOW, days).toISOString()));

test('a month’s calendar has the statuses that the whole log gives', () => {
  const property = fc.property(charts, months, (chart, month) => {
    const days = monthCalendar(byMonth(chart), month, NOW).days.filter(({ status }) => status);

    expect(days.map(({ status }) => status)).toEqual(
      days.map(({ day }) => day).map(dayStatuses(chart, NOW)),
    );
  });
  fc.assert(property, { seed: 7 });
});

test('the latest months have the rows that the whole log gives', () => {
  const property = fc.property(charts, months, (chart, month) => {
    const wholeLog = logItems(chart, NOW, 'family');

    expect(itemsSince(byMonth(chart), month, NOW)).toEqual(
      wholeLog.filter(({ entry }) => entry.day >= month),
    );
  });
  fc.assert(property, { seed: 7 });
});

test('the streak is the one that the whole log gives', () => {
  const property = fc.property(charts, (chart) => {
    const statuses = daysFromTo(chart.entries[0].day, dayOf(NOW)).map(dayStatuses(chart, NOW));
    const sinceMissed = statuses.slice(statuses.lastIndexOf('missed') + 1);

    expect(currentStreak(byMonth(chart), NOW)).toBe(sinceMissed.filter(isDosed).length);
  });
  fc.assert(property, { seed: 7 });
});

test('a streak that was never broken counts every year', () => {
  expect(currentStreak(logOf(dailyDoses(800, NOW)), NOW)).toBe(800);
});

test('a short streak is counted without reading earlier years', () => {
  const earlier = dailyDoses(800, subDays(NOW, 11));
  const log = logOf([...earlier, missedAt(subDays(NOW, 10)), ...dailyDoses(10, NOW)]);

  currentStreak(log, NOW);

  expect([...log.monthsRead].sort()).toEqual(['2026-11', '2026-12', '2027-01']);
});

test('a month of a ten-year log is drawn from the months beside it', () => {
  const log = logOf(dailyDoses(3650, NOW));

  monthCalendar(log, '2021-08', NOW);

  expect([...log.monthsRead]).toEqual(['2021-07', '2021-08', '2021-09']);
});

test('the calendar counts the days dosed', () => {
  const log = logOf(treatmentLog(64, NOW));

  expect(monthCalendar(log, '2026-12', NOW).counts).toMatchObject({ dosed: 30, days: 31 });
});

test('an entry dated 2000 adds no months to the calendar', () => {
  const log = logOf([takenAt(new Date('2000-01-01T12:00')), takenAt(NOW)], { addedAt: NOW });

  expect(monthCalendar(log, '2027-01', NOW).hasEarlierDays).toBe(false);
});

test('a filter reaches back until it finds its entries', () => {
  const deferral = deferredAt(subDays(NOW, 900));
  const log = logOf([deferral, ...dailyDoses(899, NOW)]);

  expect(latestItems(log, { filter: 'deferrals', count: 20 }, NOW)).toMatchObject({
    items: [{ entry: deferral }],
    hasMore: false,
  });
});

test('today’s note on an old entry does not stand alone among the latest', () => {
  const doses = dailyDoses(400, NOW);
  const log = logOf([...doses, noteAddedAt(NOW, doses[0])]);

  const { items } = latestItems(log, { filter: 'all', count: 20 }, NOW);

  expect(new Set(items.map(({ entry }) => entry.kind))).toEqual(new Set(['dose']));
});

test('today’s note on an old reaction does not bring its hold back', () => {
  const holds = [300, 200].flatMap((days) => {
    const reaction = reactionAt(subDays(NOW, days), { tier: 'moderate' });
    return [reaction, releasedAt(subDays(NOW, days - 1), reaction)];
  });
  const log = logOf([...dailyDoses(400, NOW), ...holds, noteAddedAt(NOW, holds[0])]);

  expect(itemsSince(log, '2027-01', NOW)).toMatchObject(Array(7).fill({ doseFlags: [] }));
});

test('an old entry has today’s note', () => {
  const doses = dailyDoses(400, NOW);
  const note = noteAddedAt(NOW, doses[0]);

  expect(itemOfEntry(logOf([...doses, note]), doses[0], NOW).addedNotes).toEqual([note]);
});

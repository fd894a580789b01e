import { aChart, at, contextAt, deferredAt, saved, takenAt } from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { instantOf } from '../time';
import { confirmDoseDay, correctClockAheadEntries } from './clock-ahead';
import { weekStatuses } from './status/day-status';
import { todayStatus } from './status/today';

const chartWith = (...entries) => aChart({ addedAt: at('Tue 08:00'), entries });

function corrected(chart, { now, lastSync = now, arrival = null }) {
  const serverTimes = {
    atLastSync: instantOf(at(lastSync)),
    atArrivalOf: () => arrival && instantOf(at(arrival)),
  };
  return saved(chart, correctClockAheadEntries(chart, serverTimes, at(now)));
}

describe('a dose logged on Tuesday while the clock said Thursday', () => {
  const chart = chartWith(takenAt(at('Thu 19:00')));
  const clockMended = corrected(chart, { now: 'Tue 19:30', arrival: 'Tue 19:00' });

  test('moves to when the server received it, and is flagged', () => {
    expect(clockMended.entries).toMatchObject([
      { deviceTime: instantOf(at('Tue 19:00')), day: '2027-01-05', flags: ['clock_ahead'] },
    ]);
  });

  test('stops a second dose on Tuesday', () => {
    expect(todayStatus(clockMended, at('Tue 19:30'))).toBe('taken');
  });

  test('does not stand in for Thursday’s, even if the app is not opened before', () => {
    const thursday = corrected(chart, { now: 'Thu 20:00', arrival: 'Tue 19:00' });

    expect(todayStatus(thursday, at('Thu 20:00'))).toBe('due');
  });

  test('stays today’s dose while the clock is still ahead', () => {
    const times = { now: 'Thu 19:30', lastSync: 'Tue 19:30', arrival: 'Tue 19:00' };

    expect(corrected(chart, times)).toEqual(chart);
  });
});

test.each([
  ['the last sync', { lastSync: 'Thu 18:00' }],
  ['its arrival on the server', { lastSync: 'Tue 08:00', arrival: 'Thu 19:00' }],
])('a clock that is set back leaves a dose alone where %s bears its time out', (_, times) => {
  const chart = chartWith(takenAt(at('Thu 19:00')));

  expect(corrected(chart, { now: 'Tue 19:30', ...times })).toEqual(chart);
});

describe('an unsent dose of Thursday, on a phone whose clock goes back to Tuesday', () => {
  const dose = takenAt(at('Thu 19:00'));
  const found = corrected(chartWith(dose), { now: 'Tue 19:30', lastSync: 'Tue 08:00' });
  const thursday = at('Thu 20:00');
  const confirmed = (day) => saved(found, confirmDoseDay(found, day, contextAt(thursday)));

  test('moves to when it was found, and is flagged', () => {
    expect(found.entries).toMatchObject([
      { deviceTime: instantOf(at('Tue 19:30')), flags: ['clock_ahead'] },
    ]);
  });

  test('stops a second dose on Tuesday', () => {
    expect(todayStatus(found, at('Tue 19:30'))).toBe('taken');
  });

  test('is Tuesday’s in the week strip too', () => {
    expect(weekStatuses(found, at('Tue 19:30')).at(-1).status).toBe('taken');
  });

  test('is asked about on Thursday, if the phone is still offline', () => {
    expect(todayStatus(found, thursday)).toBe('dose_in_doubt');
  });

  test('leaves Thursday due if the family says Tuesday', () => {
    expect(todayStatus(confirmed('2027-01-05'), thursday)).toBe('due');
  });

  test('gets its own time back if the family says Thursday', () => {
    expect(confirmed('2027-01-07').entries).toMatchObject([{ deviceTime: dose.deviceTime }]);
  });

  test('is not asked about once Wednesday has a dose', () => {
    const entries = [...found.entries, takenAt(at('Wed 19:00'))];

    expect(todayStatus({ ...found, entries }, thursday)).toBe('due');
  });

  test.each([
    ['Wed 10:00', 'due'],
    ['Thu 10:00', 'dose_in_doubt'],
  ])('that the server first has on %s leaves Thursday %s', (arrival, status) => {
    expect(todayStatus(corrected(found, { now: arrival, arrival }), thursday)).toBe(status);
  });
});

test('a dose that is found ahead on the morning of its own day does not pass for that day’s', () => {
  const chart = chartWith(takenAt(at('Thu 19:00')));

  const found = corrected(chart, { now: 'Thu 08:00', lastSync: 'Tue 08:00' });

  expect(todayStatus(found, at('Thu 08:00'))).toBe('dose_in_doubt');
});

test('two days’ doses under one wrong clock stay a day apart', () => {
  const chart = chartWith(takenAt(at('Thu 19:00')), takenAt(at('Fri 19:00')));

  const found = corrected(chart, { now: 'Wed 19:30', lastSync: 'Tue 08:00' });

  expect(found.entries.map(({ day }) => day)).toEqual(['2027-01-05', '2027-01-06']);
});

test('a dose on each day since the last sync shows that the clock is behind now', () => {
  const chart = chartWith(...['Tue', 'Wed', 'Thu'].map((day) => takenAt(at(`${day} 19:00`))));

  expect(corrected(chart, { now: 'Tue 19:30', lastSync: 'Tue 08:00' })).toEqual(chart);
});

test('a clock that is a few minutes fast changes nothing', () => {
  const chart = chartWith(takenAt(at('Tue 19:10')));

  expect(corrected(chart, { now: 'Tue 19:30', arrival: 'Tue 19:00' })).toEqual(chart);
});

test('a deferral that is moved back keeps its length', () => {
  const chart = chartWith(deferredAt(at('Thu 19:00'), 24));

  expect(corrected(chart, { now: 'Tue 19:30', arrival: 'Tue 19:00' }).entries).toMatchObject([
    { endsAt: instantOf(at('Wed 19:00')) },
  ]);
});

test.each([
  ['Wed 19:29', 'deferred'],
  ['Wed 19:30', 'due'],
])('a day’s deferral that is found ahead on Tuesday at 19:30 reads, at %s, %s', (time, status) => {
  const chart = chartWith(deferredAt(at('Thu 19:00'), 24));

  const offline = corrected(chart, { now: 'Tue 19:30', lastSync: 'Tue 08:00' });

  expect(todayStatus(offline, at(time))).toBe(status);
});

import { TZDate } from '@date-fns/tz';
import { expect, test } from 'vitest';
import { dayOf, daysFromTo, instantOf, timeOnDay } from './days';

test.each([
  ['Pacific/Pago_Pago', '2027-01-03'],
  ['Asia/Kolkata', '2027-01-04'],
  ['Pacific/Kiritimati', '2027-01-05'],
])('in %s, 10:30 UTC on 4 January falls on %s', (zone, day) => {
  expect(dayOf(new TZDate('2027-01-04T10:30Z', zone))).toBe(day);
});

test.each([
  ['2027-01-31', '23:00', 'Pacific/Kiritimati', '2027-01-31T09:00:00.000Z'],
  ['2027-03-01', '00:00', 'America/Los_Angeles', '2027-03-01T08:00:00.000Z'],
  ['2027-09-05', '00:00', 'America/Santiago', '2027-09-05T04:00:00.000Z'],
])('%s at %s in %s is %s', (day, time, zone, instant) => {
  const now = new TZDate('2027-01-04T10:30Z', zone);

  expect(instantOf(timeOnDay(day, time, now))).toBe(instant);
});

test('a run of days includes both ends and a leap day', () => {
  expect(daysFromTo('2028-02-28', '2028-03-01')).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

import { removed, takenAt } from '@smidgen/dev/samples';
import { addYears, subDays } from 'date-fns';
import { expect, test } from 'vitest';
import { zonesOfLatestDoses } from './linked-chart';

const now = new Date('2027-03-01T12:00');
const inDenver = takenAt(subDays(now, 1), { timeZone: 'America/Denver' });
const timeZone = 'Europe/London';

test.each([
  ['a later dose', takenAt(now, { timeZone }), timeZone],
  ['a removed dose', removed(takenAt(now, { timeZone })), 'America/Denver'],
  ['a dose at the clinic', takenAt(now, { timeZone, place: 'clinic' }), 'America/Denver'],
  ['a dose dated far ahead', takenAt(addYears(now, 1), { timeZone }), 'America/Denver'],
])('the likeliest zone after a dose in Denver and %s in London', (_case, dose, zone) => {
  expect(zonesOfLatestDoses([inDenver, dose], now)[0]).toBe(zone);
});

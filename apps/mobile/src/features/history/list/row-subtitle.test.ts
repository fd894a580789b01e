import { createExportFormats, loneItem } from '@smidgen/core';
import { missedAt, plain, reactionAt, takenAt } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { rowSubtitle } from './row-subtitle';

const at = (time) => new Date(`2027-01-${time}`);
const now = at('14T20:00');
const synced = { syncState: 'synced', serverTime: now.toISOString() };
const context = { sync: synced, hasOtherPhones: false, now, formats: createExportFormats() };

test.each([
  ['Today 7:04 PM · synced 8:00 PM', takenAt(at('14T19:04')), {}],
  ['Yesterday 7:04 PM', takenAt(at('13T19:04')), {}],
  ['Yesterday 7:04 PM · Family', takenAt(at('13T19:04')), { hasOtherPhones: true }],
  ['Tuesday · Smidgen', missedAt(at('12T23:00')), {}],
  ['Tuesday 7:20 PM · Mild', reactionAt(at('12T19:20'), { symptoms: ['itchy_mouth'] }), {}],
  [
    'Sat Jan 2, 7:04 PM · pending sync',
    takenAt(at('02T19:04')),
    { sync: { syncState: 'pending' } },
  ],
])('a row reads "%s"', (text, entry, facts) => {
  const subtitle = rowSubtitle(loneItem(entry), { ...context, ...facts });

  expect(plain(subtitle)).toBe(text);
});

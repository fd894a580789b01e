import { at } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { createFormats } from './formats';

const formats = createFormats({ locale: 'en-US', decimalMark: '.' });
const plain = (text) => text.replace(/\s/g, ' ');

test('a time follows the phone’s 24-hour setting', () => {
  const clock24 = createFormats({ locale: 'en-US', uses24HourClock: true, decimalMark: '.' });

  expect(clock24.timeOfDay('00:05')).toBe('00:05');
});

test('an entry’s time reads as the clock did where it was made', () => {
  expect(plain(formats.timeAt('2027-01-05T06:00:00.000Z', -480))).toBe('10:00 PM');
});

test.each([
  ['Thu 19:04', '7:04 PM'],
  ['Fri 07:04', 'tomorrow at 7:04 AM'],
  ['Wed 07:04', 'yesterday at 7:04 AM'],
  ['Sun 18:10', 'Sunday at 6:10 PM'],
])('on Thursday, %s is worded as "%s"', (time, words) => {
  expect(plain(formats.when(at(time), at('Thu 12:00')))).toBe(words);
});

test.each([
  ['Thu 12:00', 'just now'],
  ['Thu 10:30', '90 minutes ago'],
  ['Thu 09:00', '3 hours ago'],
  ['Mon 12:00', '3 days ago'],
  ['Mon 19:00', '3 days ago'],
])('at noon on Thursday, %s is %s', (time, words) => {
  expect(plain(formats.ago(at(time), at('Thu 12:00')))).toBe(words);
});

test.each([
  ['th-TH', '14 Mar 2019'],
  ['ar-EG', '14 Mar 2019'],
  ['fa-IR', '14 Mar 2019'],
  ['en-AU', '14 Mar 2019'],
  ['es-US', 'Mar 14, 2019'],
  ['en-US-u-ca-buddhist', 'Mar 14, 2019'],
])('a phone set to %s writes a date as %s', (locale, words) => {
  expect(createFormats({ locale, decimalMark: '.' }).date('2019-03-14')).toBe(words);
});

test.each([
  [true, '19:04'],
  [false, '7:04 pm'],
])('an Arabic phone whose 24-hour setting is %s writes %s', (uses24HourClock, words) => {
  const arabic = createFormats({ locale: 'ar-EG', uses24HourClock, decimalMark: '.' });

  expect(plain(arabic.timeOfDay('19:04'))).toBe(words);
});

import { TZDate } from '@date-fns/tz';
import { expect, test } from 'vitest';
import { instantOf } from '../time';
import { periodEndNotice } from './period-end';

// In Chicago, the period ends on the evening of March 6.
const endingSoon = (state) => ({ state, renewsAt: '2027-03-07T02:00:00.000Z' });
const inChicago = (time) => new TZDate(time, 'America/Chicago');
const NOW = inChicago('2027-02-10T12:00:00Z');

test('the notice comes at noon on the phone, 5 days before the last day', () => {
  const notice = periodEndNotice(endingSoon('active'), NOW);

  expect(instantOf(notice.at)).toBe('2027-03-01T18:00:00.000Z');
});

test.each([
  ['trial', 'Your free month ends in 5 days'],
  ['active', 'Your subscription ends in 5 days'],
  ['cancelled', undefined],
  ['past_due', undefined],
])('in the state %s, the notice is %s', (state, title) => {
  expect(periodEndNotice(endingSoon(state), NOW)?.title).toBe(title);
});

test('there is no second notice', () => {
  expect(periodEndNotice(endingSoon('active'), inChicago('2027-03-01T18:00:00Z'))).toBeNull();
});

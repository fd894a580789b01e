import { addHours, addMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import { accessAt } from './access';
import { confirmSubscription } from './known-subscription';

const CONFIRMED = new Date('2027-01-07T12:00:00Z');
const LAPSE = addHours(CONFIRMED, 72);

function known(facts = {}) {
  const subscription = {
    state: 'active',
    plan: 'monthly',
    renewsAt: '2027-02-01T12:00:00.000Z',
    unlockedSince: '2027-01-01T12:00:00.000Z',
    ...facts,
  };
  return confirmSubscription(null, subscription, CONFIRMED);
}

const failing = { ...known(), lastCallFailed: true };

test.each([
  ['trial', null],
  ['active', null],
  ['none', 'none'],
  ['past_due', 'past_due'],
  ['cancelled', 'cancelled'],
])('the state %s gives the lock %s', (state, lock) => {
  expect(accessAt(known({ state }), CONFIRMED)).toMatchObject({ state, lock, locked: !!lock });
});

test('a phone that has never heard from Billing is locked', () => {
  expect(accessAt(null, CONFIRMED).lock).toBe('unconfirmed');
});

test('when Billing fails, the last state holds for 3 days and then counts as none', () => {
  expect(accessAt(failing, LAPSE).state).toBe('active');
  expect(accessAt(failing, addMinutes(LAPSE, 1))).toMatchObject({ state: 'none', locked: true });
});

test('an old state holds until a call has really failed', () => {
  expect(accessAt(known(), addHours(CONFIRMED, 240))).toMatchObject({
    locked: false,
    warning: null,
  });
});

test('failing calls bring a warning two days before the lapse', () => {
  expect(accessAt(failing, addHours(CONFIRMED, 23)).warning).toBeNull();
  expect(accessAt(failing, addHours(CONFIRMED, 24)).warning).toEqual({
    kind: 'unconfirmed',
    endsAt: LAPSE.toISOString(),
  });
});

test.each([
  ['trial', 121, undefined],
  ['trial', 120, 'trial_ending'],
  ['active', 1, undefined],
])('a period of %s with %i hours left gives the warning %s', (state, hours, kind) => {
  const renewsAt = addHours(CONFIRMED, hours).toISOString();

  expect(accessAt(known({ state, renewsAt }), CONFIRMED).warning?.kind).toBe(kind);
});

test('after a lapse, logging counts as unlocked from when Billing answered again', () => {
  const answered = addHours(LAPSE, 30);
  const recovered = confirmSubscription(failing, failing.subscription, answered);
  const later = confirmSubscription(recovered, failing.subscription, addHours(answered, 5));

  expect(accessAt(later, addHours(answered, 5)).unlockedSince).toBe(answered.toISOString());
});

test('a lapse under a clock set ahead does not end in the future once it is set back', () => {
  const ahead = confirmSubscription(failing, failing.subscription, addHours(LAPSE, 1000));
  const back = confirmSubscription(ahead, failing.subscription, CONFIRMED);

  expect(accessAt(back, CONFIRMED).unlockedSince).toBe(CONFIRMED.toISOString());
});

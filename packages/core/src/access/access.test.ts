import { addHours, addMinutes } from 'date-fns';
import { expect, test } from 'vitest';
import { accessAt } from './access';
import { confirmSubscription, knownSubscriptionSchema, withFailedCall } from './known-subscription';

const CONFIRMED = new Date('2027-01-07T12:00:00Z');
const LAPSE = addHours(CONFIRMED, 72);

function known(facts = {}) {
  const subscription = {
    state: 'active',
    plan: 'monthly',
    renewsAt: '2027-02-01T12:00:00.000Z',
    unlockedSince: '2027-01-01T12:00:00.000Z',
    trialAvailable: false,
    prices: { currency: 'USD', monthly: 4.99, yearly: 49.99 },
    billingContact: 'billing@example.com',
    ...facts,
  };
  return confirmSubscription(null, subscription, CONFIRMED);
}

const failing = withFailedCall(known(), CONFIRMED);
const foundLocked = (failed) => withFailedCall(failed, addMinutes(LAPSE, 1));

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

test('the 3 days count from the first failed call, however long the app was closed', () => {
  const opened = addHours(CONFIRMED, 240);
  const failed = withFailedCall(known(), opened);

  expect(accessAt(failed, addHours(opened, 72)).locked).toBe(false);
  expect(accessAt(failed, addHours(opened, 73)).locked).toBe(true);
});

test('later failures do not start the 3 days again', () => {
  const failedAgain = withFailedCall(failing, addHours(CONFIRMED, 48));

  expect(accessAt(failedAgain, addMinutes(LAPSE, 1)).locked).toBe(true);
});

test('a call that failed under a clock set ahead gives no extra days once it is set back', () => {
  const ahead = withFailedCall(known(), addHours(CONFIRMED, 1000));

  expect(accessAt(withFailedCall(ahead, CONFIRMED), addMinutes(LAPSE, 1)).locked).toBe(true);
});

test('a lapse that release 1.0 stored still holds', () => {
  const stored = { ...known(), firstFailedAt: undefined, lastCallFailed: true };

  expect(accessAt(knownSubscriptionSchema.parse(stored), addMinutes(LAPSE, 1)).locked).toBe(true);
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
  ['trial', 120, 'period_ending'],
  ['active', 121, undefined],
  ['active', 120, 'period_ending'],
])('a period of %s with %i hours left gives the warning %s', (state, hours, kind) => {
  const renewsAt = addHours(CONFIRMED, hours).toISOString();

  expect(accessAt(known({ state, renewsAt }), CONFIRMED).warning?.kind).toBe(kind);
});

test('after a lapse, logging counts as unlocked from when Billing answered again', () => {
  const answered = addHours(LAPSE, 30);
  const recovered = confirmSubscription(foundLocked(failing), failing.subscription, answered);
  const later = confirmSubscription(recovered, failing.subscription, addHours(answered, 5));

  expect(accessAt(later, addHours(answered, 5)).unlockedSince).toBe(answered.toISOString());
});

test('a lapse under a clock set ahead does not end in the future once it is set back', () => {
  const ahead = confirmSubscription(
    foundLocked(failing),
    failing.subscription,
    addHours(LAPSE, 1000),
  );
  const back = confirmSubscription(ahead, failing.subscription, CONFIRMED);

  expect(accessAt(back, CONFIRMED).unlockedSince).toBe(CONFIRMED.toISOString());
});

const OLD_LOCK = { lockedSince: '2026-12-20T12:00:00.000Z' };

test('the start of the last lock is known after it has ended', () => {
  expect(accessAt(known(OLD_LOCK), CONFIRMED)).toMatchObject(OLD_LOCK);
});

test('a lapse is not taken to have begun with an old lock', () => {
  const lapsed = foundLocked(withFailedCall(known(OLD_LOCK), CONFIRMED));
  const answered = addHours(LAPSE, 1);
  const confirmed = confirmSubscription(lapsed, lapsed.subscription, answered);

  expect(accessAt(lapsed, answered).lockedSince).toBeNull();
  expect(accessAt(confirmed, answered).lockedSince).toBeNull();
});

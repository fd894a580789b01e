import {
  aChart,
  aReminder,
  actionDoneAt,
  deferredAt,
  openReactionAt,
  pausedAt,
  reactionAt,
  takenAt,
} from '@smidgen/dev/samples';
import { createFakeNotifier } from '@smidgen/dev/stand-ins/fake-notifier';
import { createMovableClock } from '@smidgen/dev/stand-ins/movable-clock';
import { expect, test, vi } from 'vitest';
import { matchNotifications } from './match-notifications';

const today = (time: string) => new Date(`2027-01-07T${time}`);
const chart = aChart({ reminders: [aReminder('19:00')] });
const familyOf = (...charts) => ({ charts, subscription: null });

/** Its clock never moves, so it fires nothing, like an Android phone that is running late. */
async function scheduledAtNoon() {
  const notifier = createFakeNotifier(createMovableClock(today('12:00'), { frozen: true }));
  await matchNotifications(notifier, familyOf(chart), today('12:00'));
  return notifier;
}

const timesOf = (notifier) => notifier.pending().map(({ time }) => time);

test('a second run leaves the same notifications pending', async () => {
  const notifier = await scheduledAtNoon();
  const scheduled = notifier.pending();

  await matchNotifications(notifier, familyOf(chart), today('12:05'));

  expect(notifier.pending()).toEqual(scheduled);
});

test('an alert that the phone is late to show stays pending', async () => {
  const notifier = await scheduledAtNoon();

  await matchNotifications(notifier, familyOf(chart), today('23:10'));

  expect(timesOf(notifier)).toContainEqual(today('23:00'));
});

test.each([
  takenAt(today('19:05')),
  deferredAt(today('19:05')),
  pausedAt(today('19:05')),
  reactionAt(today('19:05'), { tier: 'severe', holdCause: 'severe' }),
])('a late reminder is cancelled once a $kind is logged', async (entry) => {
  const notifier = await scheduledAtNoon();

  await matchNotifications(notifier, familyOf({ ...chart, entries: [entry] }), today('19:05'));

  expect(timesOf(notifier)).not.toContainEqual(today('19:00'));
});

test('a pending reminder gets new words when the log changes what it should say', async () => {
  const notifier = await scheduledAtNoon();

  await matchNotifications(
    notifier,
    familyOf({ ...chart, entries: [openReactionAt(today('18:00'))] }),
    today('18:05'),
  );

  expect(notifier.pending()[0]).toMatchObject({ title: 'Maya’s dose needs to wait' });
});

test('one notification that the phone refuses does not stop the others', async () => {
  const notifier = createFakeNotifier(createMovableClock(today('12:00'), { frozen: true }));
  vi.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('The time has passed'));

  await matchNotifications(notifier, familyOf(chart), today('12:00'));

  expect(timesOf(notifier)).toContainEqual(today('23:00'));
});

test.each([
  ['stays in the tray while the dose is due', [], 1],
  ['leaves the tray once the dose is logged', [takenAt(today('19:05'))], 0],
])('a reminder that has fired %s', async (_, entries, count) => {
  const notifier = createFakeNotifier(createMovableClock(today('19:00'), { frozen: true }));
  await matchNotifications(notifier, familyOf(chart), today('12:00'));
  notifier.fireDue();

  await matchNotifications(notifier, familyOf({ ...chart, entries }), today('19:06'));

  expect(notifier.fired).toHaveLength(count);
});

const epinephrine = actionDoneAt(today('18:00'), { medicationKind: 'epinephrine' });
const injected = openReactionAt(today('18:00'), { tier: 'severe', actionsDone: [epinephrine] });

test.each([
  ['Undo', { actionsDone: [] }],
  ['End', { openUntil: null }],
])('the second-dose timer is cancelled at %s', async (_, change) => {
  const notifier = await scheduledAtNoon();
  await matchNotifications(notifier, familyOf({ ...chart, entries: [injected] }), today('18:00'));
  expect(timesOf(notifier)).toContainEqual(today('18:05'));

  const entries = [{ ...injected, ...change }];
  await matchNotifications(notifier, familyOf({ ...chart, entries }), today('18:02'));

  expect(timesOf(notifier)).not.toContainEqual(today('18:05'));
});

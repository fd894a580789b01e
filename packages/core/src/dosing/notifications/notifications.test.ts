import { TZDate } from '@date-fns/tz';
import {
  THEO,
  aChart,
  aReminder,
  at,
  deferredAt,
  extraDoseAt,
  pausedAt,
  aClinicPlan,
  aProtocol,
  actionDoneAt,
  missedAt,
  nextVisitSetAt,
  openReactionAt,
  reactionAt,
  sampleId,
  takenAt,
} from '@smidgen/dev/samples';
import { format } from 'date-fns';
import { expect, test } from 'vitest';
import { plannedNotifications, staysInTray } from './notifications';

function remindedAt(time, facts = {}) {
  return aChart({ addedAt: at('Mon 07:00'), reminders: [aReminder(time)], ...facts });
}

function timetable(charts, now) {
  return plannedNotifications(charts, now).map((it) => `${format(it.at, 'EEE HH:mm')} ${it.kind}`);
}

function wordsAt(chart, time) {
  return plannedNotifications([chart], at('Mon 23:58')).find((it) => +it.at === +at(time));
}

const newYork = (...fields) => new TZDate(...fields, 'America/New_York');

test('after a dose, three days are scheduled and the hold that would follow is not', () => {
  const chart = remindedAt('19:00', { entries: [takenAt(at('Mon 18:55'))] });

  expect(timetable([chart], at('Mon 18:56'))).toEqual([
    'Tue 19:00 reminder',
    'Tue 23:00 missed',
    'Wed 19:00 reminder',
    'Wed 23:00 missed',
    'Thu 19:00 reminder',
    'Thu 23:00 missed',
  ]);
});

test('one patient’s dose leaves the other’s notifications for today', () => {
  const maya = remindedAt('19:00', { entries: [takenAt(at('Mon 18:55'))] });
  const theo = remindedAt('19:00', { patient: THEO });

  const today = plannedNotifications([maya, theo], at('Mon 18:56')).filter(
    (it) => it.at < at('Tue 00:00'),
  );

  expect(today.map(({ title }) => title)).toEqual([
    'Time for Theo’s dose',
    'No dose was logged for Theo',
  ]);
});

test('yesterday’s alert is still scheduled just after midnight', () => {
  expect(timetable([remindedAt('21:30')], at('Tue 00:10'))[0]).toBe('Tue 01:30 missed');
});

test('a dose just after midnight stops yesterday’s alert', () => {
  const chart = remindedAt('21:30', { entries: [takenAt(at('Tue 00:20'))] });

  expect(timetable([chart], at('Tue 00:21'))[0]).toBe('Wed 21:30 reminder');
});

test.each([
  ['a hold', { entries: [reactionAt(at('Mon 08:00'), { tier: 'moderate' })] }],
  ['a pause', { entries: [pausedAt(at('Mon 08:00'))] }],
  ['a lock', { unlockedSince: null }],
  ['a log that can’t be read', { phone: { logUnreadable: true } }],
])('nothing is scheduled in %s', (_, facts) => {
  expect(timetable([remindedAt('19:00', facts)], at('Mon 09:00'))).toEqual([]);
});

test('a deferral silences the reminders in it, and its end is marked', () => {
  const chart = remindedAt('19:00', { entries: [deferredAt(at('Mon 19:05'))] });

  expect(timetable([chart], at('Mon 19:06'))[0]).toBe('Tue 19:05 deferral_end');
});

test('the end of a deferral is not marked at night', () => {
  const chart = remindedAt('19:00', { entries: [deferredAt(at('Mon 19:05'), 3)] });

  expect(timetable([chart], at('Mon 19:06'))[0]).toBe('Tue 19:00 reminder');
});

test('after two empty days the reminder says to contact the allergist', () => {
  const chart = remindedAt('19:00', { entries: [takenAt(at('Mon 19:00'))] });

  expect(wordsAt(chart, 'Thu 19:00').title).toBe('Contact your allergist before next dose');
});

test('a reminder under 12 hours after a dose says to wait', () => {
  const chart = remindedAt('08:00', { entries: [takenAt(at('Mon 23:55'))] });

  expect(wordsAt(chart, 'Tue 08:00').title).toBe('Maya’s dose needs to wait');
});

test('after a late dose, the next alert comes four hours after the 12 hours are up', () => {
  const chart = remindedAt('07:00', { entries: [takenAt(at('Mon 23:30'))] });

  expect(timetable([chart], at('Tue 08:00'))[0]).toBe('Tue 15:30 missed');
});

test.each([
  ['no dose', true, []],
  ['a dose given anyway', false, [extraDoseAt(at('Tue 17:00'), 'during_deferral')]],
])('after a deferral with %s, an alert says that nothing was logged: %s', (_, isSent, doses) => {
  const chart = remindedAt('19:00', { entries: [deferredAt(at('Mon 18:00')), ...doses] });

  expect(timetable([chart], at('Tue 17:01')).includes('Tue 23:00 missed')).toBe(isSent);
});

test('a missed-dose alert gives the first name and warns against bedtime and doubling', () => {
  const patient = { name: 'Maya Ellis' };
  const chart = remindedAt('19:00', { patient, entries: [takenAt(at('Mon 19:00'))] });

  expect(wordsAt(chart, 'Tue 23:00')).toMatchObject({
    title: 'No dose was logged for Maya',
    body: 'Don’t give it near bedtime, and never double up.',
  });
});

test('the soonest 60 are kept for all patients together', () => {
  const charts = Array.from({ length: 20 }, () =>
    remindedAt('19:00', { patient: { id: sampleId() } }),
  );

  const scheduled = timetable(charts, at('Mon 09:00'));

  expect([scheduled.length, scheduled.at(-1)]).toEqual([60, 'Tue 19:00 reminder']);
});

test('a 19:00 reminder stays at 19:00 over a clock change, 23 hours after the one before', () => {
  const now = newYork(2027, 2, 13, 9);

  const [first, second] = plannedNotifications([remindedAt('19:00', { addedAt: now })], now).filter(
    ({ kind }) => kind === 'reminder',
  );

  expect([first.at.getHours(), (second.at - first.at) / 3_600_000]).toEqual([19, 23]);
});

test.each([
  ['02:30', newYork(2027, 2, 13, 20), 'Sun 03:30 reminder'],
  ['01:30', newYork(2027, 10, 6, 20), 'Sun 01:30 reminder'],
])('a %s reminder fires once on the night of a clock change', (time, now, expected) => {
  const scheduled = timetable([remindedAt(time, { addedAt: now })], now);

  expect(scheduled.filter((line) => /^Sun .* reminder/.test(line))).toEqual([expected]);
});

const dosedOnMonday = (facts) =>
  remindedAt('19:00', { entries: [takenAt(at('Mon 19:00'))], ...facts });

test('a protocol that holds after 6 days has reminders for all 6', () => {
  const clinicPlan = aClinicPlan({ protocol: aProtocol({ holdAfterDays: 6 }) });

  expect(timetable([dosedOnMonday({ clinicPlan })], at('Mon 19:01')).at(-1)).toBe(
    'Sun 23:00 missed',
  );
});

test('reminders start again on the day that a pause ends, with the app unopened', () => {
  const entries = [{ ...pausedAt(at('Mon 08:00')), resumesOn: '2027-01-10' }];

  expect(timetable([remindedAt('19:00', { entries })], at('Mon 09:00'))[0]).toBe(
    'Sun 19:00 reminder',
  );
});

test('sisters who share a first name are told apart', () => {
  const sofia = remindedAt('18:00', { patient: { name: 'Ana Sofia' } });
  const lucia = remindedAt('19:00', { patient: { ...THEO, name: 'Ana Lucia' } });

  const [first, second] = plannedNotifications([sofia, lucia], at('Mon 09:00'));

  expect([first.title, second.title]).toEqual([
    'Time for Ana Sofia’s dose',
    'Time for Ana Lucia’s dose',
  ]);
});

test('with several phones, a reminder says to check that nobody has given the dose', () => {
  const chart = dosedOnMonday({ phone: { hasOtherPhones: true } });

  expect(wordsAt(chart, 'Tue 19:00').body).toMatch(/^Check that nobody has given the dose/);
});

test('with several phones, an alert says that this phone knows of none', () => {
  const chart = dosedOnMonday({ phone: { hasOtherPhones: true } });

  expect(wordsAt(chart, 'Tue 23:00').title).toBe('This phone knows of no dose for Maya');
});

test('with several phones, a second day’s alert says to catch up before calling the allergist', () => {
  const chart = dosedOnMonday({ phone: { hasOtherPhones: true } });

  expect(wordsAt(chart, 'Wed 23:00').body).toMatch(/^Open Smidgen to catch up\. If /);
});

test('a parent in London gets no alert before the deadline at home, nor at 04:00', () => {
  const scheduled = timetable([dosedOnMonday()], at('Tue 13:00', 'Europe/London'));

  expect(scheduled).toEqual(['Tue 19:00 reminder', 'Wed 19:00 reminder', 'Thu 19:00 reminder']);
});

const visitOnWednesday = remindedAt('19:00', {
  entries: [
    nextVisitSetAt(at('Mon 09:00'), { day: '2027-01-06', timeOfDay: '10:00' }),
    takenAt(at('Tue 08:00')),
  ],
});

test('the evening before a visit and on its day, all say not to dose at home', () => {
  const planned = plannedNotifications([visitOnWednesday], at('Tue 09:00'));

  expect(planned.filter((it) => it.at < at('Thu 00:00'))).toMatchObject([
    { at: at('Tue 18:00'), body: 'Give no dose at home tomorrow.' },
    { at: at('Wed 07:00'), body: 'Give no dose at home today.' },
    { at: at('Wed 19:00'), body: 'Give no dose at home today.' },
  ]);
});

test.each([
  ['Tue 20:00', true],
  ['Thu 08:00', false],
])('at %s, whether the notice of Wednesday’s visit stays in the tray is %s', (time, stays) => {
  const notice = { kind: 'visit', patientId: visitOnWednesday.patient.id };

  expect(staysInTray(notice, [visitOnWednesday], at(time))).toBe(stays);
});

const missedMonday = missedAt(at('Mon 23:00'));

test.each([
  ['stays in the tray before its entry is saved', [], true],
  ['stays in the tray while the day is Missed', [missedMonday], true],
  ['leaves the tray once a dose arrives', [missedMonday, takenAt(at('Mon 19:00'))], false],
])('last night’s missed-dose alert %s', (_, entries, stays) => {
  const chart = remindedAt('19:00', { entries });
  const alert = { kind: 'missed', patientId: chart.patient.id };

  expect(staysInTray(alert, [chart], at('Tue 08:00'))).toBe(stays);
});

const epinephrine = actionDoneAt(at('Mon 19:20'), { medicationKind: 'epinephrine' });
const injected = openReactionAt(at('Mon 19:20'), { tier: 'severe', actionsDone: [epinephrine] });

test('the timer sounds 5 minutes after epinephrine and names no medicine, in a lock too', () => {
  const chart = aChart({ unlockedSince: null, entries: [injected] });

  expect(plannedNotifications([chart], at('Mon 19:21'))).toMatchObject([
    {
      kind: 'second_dose',
      at: new Date(+at('Mon 19:25')),
      title: 'Check on Maya now',
      body: '5 minutes have passed. Open the guide for the next step.',
    },
  ]);
});

test('the end of the subscription is announced once, however many patients there are', () => {
  const subscription = { state: 'active', renewsAt: '2027-02-04T17:00:00.000Z' };

  const planned = plannedNotifications(
    [aChart(), aChart({ patient: THEO })],
    at('Thu 09:00'),
    subscription,
  );

  expect(planned).toMatchObject([{ kind: 'period_end', patientId: null }]);
});

test('a reaction after the day’s dose does not bring its reminder back', () => {
  const entries = [takenAt(at('Mon 18:00')), openReactionAt(at('Mon 18:20'))];

  expect(timetable([remindedAt('19:00', { entries })], at('Mon 18:21'))[0]).toBe(
    'Tue 19:00 reminder',
  );
});

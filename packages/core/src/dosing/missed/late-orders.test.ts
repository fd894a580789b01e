import {
  aChart,
  aClinicPlan,
  aPhoneState,
  aProtocol,
  aReminder,
  at,
  aThreeFoodProtocol,
  byMonth,
  entryBaseAt,
  nextVisitSetAt,
  pausedAt,
  reactionAt,
  releasedAt,
  resumedAt,
  takenAt,
  THREE_FOOD_STEP,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { currentStreak } from '../../history/current-streak';
import { instantOf } from '../../time';
import { recordMissedDays } from './record-missed';

const [TUESDAY, WEDNESDAY] = ['2027-01-05', '2027-01-06'];

function missedDays({ entries, received, now = received, clinicPlan = aClinicPlan() }) {
  const chart = aChart({
    clinicPlan,
    reminders: [aReminder('19:00')],
    entries: [takenAt(at('Mon 08:00')), ...entries],
    phone: aPhoneState({ ordersReceivedAt: instantOf(at(received)) }),
  });
  return recordMissedDays(chart, at(now)).changes.map(({ data }) => data.day);
}

const reaction = reactionAt(at('Mon 09:00'), { tier: 'moderate' });
const release = releasedAt(at('Tue 10:00'), reaction);
const pauseEndedOnTuesday = [pausedAt(at('Mon 09:00')), resumedAt(at('Tue 10:00'))];

test.each([
  ['a hold that was released', [reaction, release]],
  ['a pause that was ended', pauseEndedOnTuesday],
  [
    'a pause that was given an end date',
    [pausedAt(at('Mon 09:00')), { ...pausedAt(at('Tue 10:00')), resumesOn: WEDNESDAY }],
  ],
])('no day is Missed while the phone still shows %s', (_, entries) => {
  expect(missedDays({ entries, received: 'Thu 09:00' })).toEqual([]);
});

test.each([
  ['before', 'Mon 07:00'],
  ['after', 'Mon 09:00'],
])('a day is not Missed while the phone still shows a visit, set %s the last dose', (_, setAt) => {
  const entries = [
    nextVisitSetAt(at(setAt), { day: TUESDAY, timeOfDay: null }),
    nextVisitSetAt(at('Mon 15:00'), null),
  ];

  expect(missedDays({ entries, received: 'Wed 09:00' })).toEqual([]);
});

test('no day is Missed while the phone still holds by a limit that was raised', () => {
  const clinicPlan = aClinicPlan({
    protocol: aProtocol({ holdAfterDays: 7 }),
    earlierHoldLimits: [{ days: 2, until: instantOf(at('Tue 10:00')) }],
  });

  expect(missedDays({ entries: [], clinicPlan, received: 'Sat 09:00' })).toEqual([
    TUESDAY,
    WEDNESDAY,
  ]);
});

test.each([
  ['Wed 12:00', [WEDNESDAY]],
  ['Wed 20:30', []],
])('a resume that arrives on %s leaves %j Missed', (received, days) => {
  expect(missedDays({ entries: pauseEndedOnTuesday, received, now: 'Thu 09:00' })).toEqual(days);
});

test('another phone’s dose shows that the family knew of a resume', () => {
  const entries = [...pauseEndedOnTuesday, takenAt(at('Tue 19:00'))];

  expect(missedDays({ entries, received: 'Thu 09:00' })).toEqual([WEDNESDAY]);
});

test('a dose that staff recorded does not show that any phone knew of a resume', () => {
  const officeDose = takenAt(at('Tue 11:00'), { author: 'clinic', place: 'clinic' });
  const entries = [...pauseEndedOnTuesday, officeDose];

  expect(missedDays({ entries, received: 'Thu 09:00' })).toEqual([]);
});

test('no day is Missed in a hold for empty days, which counts from the resume and not its arrival', () => {
  const times = { received: 'Sat 09:00', now: 'Sun 09:00' };

  expect(missedDays({ entries: pauseEndedOnTuesday, ...times })).toEqual([]);
});

test('no day is Missed while the phone still shows a hold that counted from an earlier resume', () => {
  const clinicPlan = aClinicPlan({ protocol: aThreeFoodProtocol({ holdAfterDays: 2 }) });
  const entries = [
    ...pauseEndedOnTuesday,
    takenAt(at('Thu 19:00'), { step: THREE_FOOD_STEP, takenMg: { egg: 0 } }),
    { ...release, ...entryBaseAt(at('Fri 10:00'), 'clinic'), holdKeys: [] },
  ];

  expect(missedDays({ entries, clinicPlan, received: 'Sat 09:00' })).toEqual([]);
});

test('a pause whose end date has passed excuses no day, though a resume arrives later', () => {
  const entries = [
    { ...pausedAt(at('Mon 09:00')), resumesOn: WEDNESDAY },
    resumedAt(at('Tue 10:00')),
  ];

  expect(missedDays({ entries, received: 'Thu 09:00' })).toEqual([WEDNESDAY]);
});

test('the days before a resume arrived do not break the streak', () => {
  const entries = [takenAt(at('Mon 08:00')), ...pauseEndedOnTuesday, takenAt(at('Thu 19:00'))];

  expect(currentStreak(byMonth(aChart({ entries })), at('Thu 20:00'))).toBe(2);
});

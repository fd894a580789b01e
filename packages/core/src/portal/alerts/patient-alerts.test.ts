import {
  aChart,
  aClinicPlan,
  aStepCopy,
  at,
  aThreeFoodProtocol,
  clearedAt,
  dailyDoses,
  deferredAt,
  lowerDoseAt,
  missedAt,
  nextVisitSetAt,
  noteAddedAt,
  pausedAt,
  plain,
  reactionAt,
  stepChangedAt,
  takenAt,
  THREE_FOOD_STEP,
  unlinkedAt,
  visitAt,
  visitCancelledAt,
} from '@smidgen/dev/samples';
import { addMinutes, subDays } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { instantOf, inZoneOf } from '../../time';
import { patientListKeys } from '../patient-list';
import { patientRow } from '../patient-row';

const NOW = at('Thu 12:00');

/** The entries synced in the order given, and staff have reviewed the first few. */
function rowOf(entries, { reviewed = 0, plan = {} } = {}) {
  const chart = aChart({ clinicPlan: aClinicPlan(plan), entries });
  const link = {
    ...chart.patient,
    chartNumber: '',
    lastSeenAt: instantOf(NOW),
    reviewMarks: { reaction: reviewed },
    nextFollowUpOn: null,
  };
  const counters = new Map(entries.map(({ id }, index) => [id, index + 1]));
  return patientRow({ link, chart, counters }, NOW);
}

function labelOf(kind, entries, facts) {
  const alert = rowOf(entries, facts).alerts.find((it) => it.kind === kind);
  return alert && plain(alert.label);
}

function reactionTo(dose, minutes = 20, symptom = 'itchy_mouth') {
  return reactionAt(addMinutes(inZoneOf(dose.deviceTime, NOW), minutes), { symptoms: [symptom] });
}

test.each([
  ['a cut to 12 mg', stepChangedAt(at('Wed 10:00'), { to: aStepCopy(3, { plannedMg: 12 }) })],
  ['a lower dose', lowerDoseAt(at('Wed 10:00'))],
  ['a pause', pausedAt(at('Wed 10:00'))],
  [
    'a visit is set for that day',
    nextVisitSetAt(at('Wed 10:00'), { day: '2027-01-06', timeOfDay: null }),
  ],
])('a full dose is flagged after %s, and not before it', (_order, order) => {
  const labels = ['Wed 08:00', 'Wed 19:00'].map((time) =>
    labelOf('crossed_order', [order, takenAt(at(time))]),
  );

  expect(labels).toEqual([undefined, 'A dose crossed an order']);
});

test.each([
  ['two days running', [deferredAt(at('Tue 08:00')), deferredAt(at('Wed 09:00'))], 2],
  ['until tomorrow, since yesterday', [deferredAt(at('Wed 19:00'), 48)], 2],
  ['until this evening, since yesterday', [deferredAt(at('Wed 19:00'), 24)], null],
  [
    'around a dose',
    [deferredAt(at('Mon 08:00'), 3), takenAt(at('Tue 19:00')), deferredAt(at('Wed 08:00'), 3)],
    null,
  ],
])('deferrals %s are an alert of $2 days', (_case, entries, days) => {
  expect(labelOf('deferred', entries)).toBe(days ? `${days} days deferred in a row` : undefined);
});

describe('a reviewed reaction', () => {
  const reaction = reactionAt(at('Mon 19:00'));
  const note = noteAddedAt(at('Wed 09:00'), reaction);

  test('comes back when a note is added to it', () => {
    expect(labelOf('reaction', [reaction, note], { reviewed: 1 })).toBe(
      'Note added to a reviewed reaction',
    );
  });

  test('is reviewed along with the notes that it already has', () => {
    expect(rowOf([reaction, note]).alerts[0].reviewKeys).toEqual(['reaction:2']);
  });
});

test.each([
  [[1, 3, 5, 7], 'Symptoms after 4 of the last 7 doses'],
  [[0, 3, 5, 7], undefined],
])('symptoms after doses %j of eight give the alert %s', (indexes, label) => {
  const doses = dailyDoses(8, at('Wed 19:00'));
  const reactions = indexes.map((index) => reactionTo(doses[index]));

  expect(labelOf('frequent_symptoms', [...doses, ...reactions])).toBe(label);
});

test.each([
  [120, 13, 'Late vomiting, 2 times in 14 days'],
  [480, 13, 'Late vomiting, 2 times in 14 days'],
  [119, 13, undefined],
  [481, 13, undefined],
  [180, 14, undefined],
])(
  'late vomiting today, and %i minutes after a dose %i days ago: %s',
  (minutes, daysAgo, label) => {
    const [earlier, today] = [takenAt(subDays(at('Thu 08:00'), daysAgo)), takenAt(at('Thu 08:00'))];
    const vomits = [
      reactionTo(earlier, minutes, 'vomited_once'),
      reactionTo(today, 180, 'vomited_once'),
    ];

    expect(labelOf('late_vomiting', [earlier, today, ...vomits])).toBe(label);
  },
);

test.each([
  [13, 0, undefined],
  [14, 0, 'Step interval complete'],
  [4, 4, undefined],
  [14, 2, '14 full doses, 2 with symptoms'],
])(
  'three weeks on a step with %i full doses, %i with symptoms: %s',
  (count, withSymptoms, label) => {
    const doses = dailyDoses(count, at('Wed 19:00'));
    const entries = [...doses, ...doses.slice(0, withSymptoms).map((dose) => reactionTo(dose))];

    expect(labelOf('step_complete', entries, { plan: { stepSince: '2026-12-17' } })).toBe(label);
  },
);

test.each([
  ['2027-01-06', [], 'Visit not recorded'],
  ['2027-01-07', [], undefined],
  ['2027-01-07', [takenAt(at('Thu 11:00'), { place: 'clinic' })], 'Visit not recorded'],
  ['2027-01-07', [visitCancelledAt(at('Thu 11:00'))], 'Family says the visit did not happen'],
])('a visit that was planned for %s gives the alert $2', (day, entries, label) => {
  const planned = nextVisitSetAt(at('Mon 09:00'), { day, timeOfDay: null });

  expect(labelOf('visit_passed', [planned, ...entries])).toBe(label);
});

test.each([
  ['was still to come', '2027-01-06', [], 'Visit not recorded'],
  ['had passed', '2027-01-04', [], undefined],
  ['was an earlier clinic’s', '2027-01-06', [unlinkedAt(at('Mon 12:00'))], undefined],
])('a visit that %s when the link began gives the alert $3', (_case, day, entries, label) => {
  const planned = nextVisitSetAt(at('Mon 09:00'), { day, timeOfDay: null });
  const plan = { linkedAt: instantOf(at('Tue 09:00')) };

  expect(labelOf('visit_passed', [planned, ...entries], { plan })).toBe(label);
});

test.each([
  ['nothing', [], 'Visit not recorded'],
  ['a visit', [visitAt(at('Thu 10:00'))], undefined],
  [
    'an undone visit',
    [visitAt(at('Thu 10:00'), { removedAt: instantOf(NOW) })],
    'Visit not recorded',
  ],
])('an office dose that only the family logged, followed by %s', (_case, later, label) => {
  const dose = takenAt(at('Wed 11:00'), { place: 'clinic' });

  expect(labelOf('visit_passed', [dose, ...later])).toBe(label);
});

test('a visit that was called off and then set again for that day is still to come', () => {
  const appointment = { day: '2027-01-07', timeOfDay: null };
  const entries = [
    nextVisitSetAt(at('Mon 09:00'), appointment),
    visitCancelledAt(at('Thu 09:00')),
    nextVisitSetAt(at('Thu 10:00'), appointment),
  ];

  expect(labelOf('visit_passed', entries)).toBeUndefined();
});

test('an up-dose at the clinic that the family logged is not more than advised', () => {
  const upDose = takenAt(at('Thu 10:00'), { place: 'clinic', takenMg: 40 });

  expect(labelOf('excess_dose', [upDose])).toBeUndefined();
});

test.each([
  ['kept_dosing', 'Family says it kept dosing'],
  ['allergist_cleared', 'Family says a hold was cleared'],
])('the clinic is told when a family lifts a hold as %s', (basis, label) => {
  const claim = clearedAt(at('Wed 19:00'), basis);

  expect(labelOf('hold_lifted', [claim])).toBe(label);
});

test('a hold for one food names it', () => {
  const doses = dailyDoses(5, at('Wed 19:00'), { step: THREE_FOOD_STEP, takenMg: { egg: 0 } });

  expect(labelOf('hold', doses, { plan: { protocol: aThreeFoodProtocol() } })).toBe(
    'No Egg for 3 days or more · on hold',
  );
});

test('a mild reaction outranks a missed day, in order and in colour', () => {
  const [reacted, missed] = [reactionAt, missedAt].map((entryAt) =>
    rowOf([entryAt(at('Wed 23:00'))]),
  );

  expect(patientListKeys(reacted).urgency).toBeLessThan(patientListKeys(missed).urgency);
  expect([reacted.alerts[0].tone, missed.alerts[0].tone]).toEqual(['mild', 'routine']);
});

test('two phones’ entries of one reaction are one to review', () => {
  const kept = reactionAt(at('Thu 08:00'), { tier: 'severe' });
  const duplicate = { ...kept, id: 'second', duplicateOf: kept.id, removedAt: kept.createdAt };

  expect(labelOf('reaction', [kept, duplicate])).toBe('1 reaction to review');
});

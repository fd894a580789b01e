import {
  aChart,
  aClinicPlan,
  aFood,
  aThreeFoodProtocol,
  at,
  contextAt,
  dailyDoses,
  linkedAt,
  lowerDoseAt,
  nextVisitSetAt,
  pausedAt,
  stepChangedAt,
  takenAt,
  visitAt,
} from '@smidgen/dev/samples';
import { subDays } from 'date-fns';
import { describe, expect, test } from 'vitest';
import {
  activeTreatment,
  countedDoses,
  givenDoseAdvice,
  nextVisit,
  todayStatus,
} from '../../dosing';
import { logItems } from '../../history';
import { instantOf } from '../../time';
import { recordVisitSchema } from './order-schemas';
import { chartAfter, dosingOutlook } from './outlook';
import { undoableVisit, undoVisit } from './undo-visit';
import { firstDosePauseId, recordVisit } from './visits';

const NOW = at('Thu 11:05');
const TODAYS_VISIT = { day: '2027-01-07', timeOfDay: '10:00' };
const UP_TO_40 = { version: 1, stepId: 'step-5', fromMg: 20, toMg: 40, watchedMinutes: 60 };

function aPatient(...entries) {
  const planned = nextVisitSetAt(at('Mon 09:00'), TODAYS_VISIT);
  const log = [planned, ...dailyDoses(3, at('Wed 19:00')), ...entries];
  return aChart({ clinicPlan: aClinicPlan(), entries: log });
}

function decide(chart, facts = {}) {
  const visit = {
    outcome: 'tolerated',
    at: instantOf(at('Thu 10:05')),
    dose: UP_TO_40,
    nextVisit: null,
  };
  const context = { ...contextAt(NOW), authorName: 'Nina Park' };
  return recordVisit(chart, recordVisitSchema.parse({ ...visit, ...facts }), context);
}

const afterVisit = (chart, facts) => chartAfter(chart, decide(chart, facts).changes);
const nextMg = (chart) => dosingOutlook(chart, NOW).advice.amounts[0].mg;

test.each([
  ['tolerated', UP_TO_40, 'clinic', 40],
  ['reacted', UP_TO_40, 'clinic', 20],
  ['not_dosed', null, 'due', 20],
])('a visit with the outcome %s decides today and the next dose', (outcome, dose, today, mg) => {
  const chart = afterVisit(aPatient(), { outcome, dose });

  expect([todayStatus(chart, NOW), nextMg(chart)]).toEqual([today, mg]);
});

test.each([
  ['tolerated', 'clinic'],
  ['reacted', 'held'],
])(
  'after a week with no dose, a visit with the outcome %s leaves the status %s',
  (outcome, status) => {
    const onHold = aChart({ clinicPlan: aClinicPlan(), entries: [takenAt(subDays(NOW, 8))] });

    expect(todayStatus(afterVisit(onHold, { outcome }), NOW)).toBe(status);
  },
);

test('after a week with no dose, a smaller one that the family logs at the clinic keeps the hold', () => {
  const entries = [takenAt(subDays(NOW, 8)), takenAt(NOW, { place: 'clinic', takenMg: 5 })];

  expect(todayStatus(aChart({ clinicPlan: aClinicPlan(), entries }), at('Fri 19:00'))).toBe('held');
});

test('the outlook after an office dose names no later time that day', () => {
  expect(dosingOutlook(afterVisit(aPatient(), {}), NOW).blocks).toMatchObject([
    { kind: 'already_taken' },
  ]);
});

test('the log has the dose that was tried, also where the patient reacted to it', () => {
  const chart = afterVisit(aPatient(), { outcome: 'reacted' });

  expect(countedDoses(chart.entries).at(-1)).toMatchObject({
    place: 'clinic',
    deviceTime: instantOf(at('Thu 10:05')),
    foods: [{ takenMg: 40, takenQuantity: 4 }],
  });
});

test('after a reaction, a food that staff dropped stops and the others stay on the old step', () => {
  const chart = aChart({ clinicPlan: aClinicPlan({ protocol: aThreeFoodProtocol() }) });
  const dose = { ...UP_TO_40, fromMg: [240, 25, 400], toMg: [320, 40], droppedFoodIds: ['egg'] };

  const { advice } = dosingOutlook(afterVisit(chart, { outcome: 'reacted', dose }), NOW);

  expect(advice.amounts.map(({ mg }) => mg)).toEqual([240, 25]);
});

test('after a reaction to a food that replaced the only one, the old step stays', () => {
  const walnut = aFood({ id: 'walnut', name: 'Walnut', plannedMg: 5 });
  const chart = aPatient();
  const droppedFoodIds = activeTreatment(chart).step.foods.map(({ id }) => id);
  const dose = { ...UP_TO_40, toMg: 5, droppedFoodIds, addedLadders: [[walnut]] };

  expect(nextMg(afterVisit(chart, { outcome: 'reacted', dose }))).toBe(20);
});

test('the note is signed, and reaches the family once', () => {
  const { entries } = afterVisit(aPatient(), { note: 'No dose at home tonight' });

  expect(entries.filter(({ note }) => note)).toMatchObject([
    { kind: 'visit', authorName: 'Nina Park' },
  ]);
});

test('the family’s own record of the office dose is the same dose', () => {
  const chart = afterVisit(aPatient(takenAt(at('Thu 10:10'), { place: 'clinic' })), {});

  expect(countedDoses(chart.entries).filter(({ day }) => day === '2027-01-07')).toHaveLength(1);
});

test('a visit sets the next one', () => {
  const appointment = { day: '2027-01-21', timeOfDay: null };

  expect(nextVisit(afterVisit(aPatient(), { nextVisit: appointment }), NOW)).toEqual(appointment);
});

test('a visit can call off the next one that the family had entered before linking', () => {
  const appointment = { day: '2027-01-21', timeOfDay: null };
  const link = linkedAt(at('Thu 09:00'));
  const chart = aChart({
    clinicPlan: aClinicPlan({ linkedAt: link.deviceTime }),
    entries: [{ ...nextVisitSetAt(at('Mon 09:00'), appointment), author: 'family' }, link],
  });

  expect(nextVisit(afterVisit(chart, { nextVisit: null }), NOW)).toBeNull();
});

test('recording yesterday’s visit leaves the one that is planned for today', () => {
  const chart = afterVisit(aPatient(), { at: instantOf(at('Wed 10:00')) });

  expect(todayStatus(chart, NOW)).toBe('visit_today');
});

test('a step that is recorded a day late began on the day of the visit', () => {
  const chart = afterVisit(aPatient(), { at: instantOf(at('Wed 10:00')) });

  expect(chart.clinicPlan.stepSince).toBe('2027-01-06');
});

test.each([
  ['a later change of step', stepChangedAt(at('Wed 15:00')), 20],
  ['a later visit', visitAt(at('Wed 15:00')), 20],
  ['an earlier change of step', stepChangedAt(at('Mon 15:00')), 40],
])('with %s, a visit that is recorded late leaves the dose at $2 mg', (_order, order, mg) => {
  const chart = afterVisit(aPatient(order), { at: instantOf(at('Tue 10:00')) });

  expect(nextMg(chart)).toBe(mg);
});

test.each([
  [false, 20],
  [true, 40],
])('with endsLowerDose %s, an order for half leaves %i mg on the new step', (endsLowerDose, mg) => {
  const lowered = aPatient(lowerDoseAt(at('Thu 08:00')));

  expect(nextMg(afterVisit(lowered, { dose: { ...UP_TO_40, endsLowerDose } }))).toBe(mg);
});

test.each([
  [{ at: instantOf(at('Thu 11:30')) }, 'That time is still to come.'],
  [{ at: '2026-01-07T15:00:00Z' }, 'Choose a day in the last 14 days.'],
  [{ nextVisit: TODAYS_VISIT }, 'Choose a day after this visit.'],
  [{ nextVisit: { day: '2026-01-21', timeOfDay: null } }, 'a day that has passed'],
])('a visit with %j is refused', (facts, message) => {
  expect(decide(aPatient(), facts).message).toContain(message);
});

test('a colleague can’t record the same visit again', () => {
  const chart = afterVisit(aPatient(), { outcome: 'reacted' });

  expect(decide(chart, { outcome: 'reacted' }).code).toBe('visit_recorded');
});

describe('the pause that waits for a first dose', () => {
  const clinicPlan = aClinicPlan();

  function waiting(id = firstDosePauseId(clinicPlan.linkId)) {
    return aChart({ clinicPlan, entries: [{ ...pausedAt(subDays(NOW, 7)), id }] });
  }

  test.each([
    ['a tolerated dose', {}, 'clinic'],
    ['a reaction', { outcome: 'reacted' }, 'paused'],
    ['no dose', { outcome: 'not_dosed', dose: null }, 'paused'],
    ['a dose that two empty days followed', { at: instantOf(subDays(NOW, 3)) }, 'due'],
    ['a dose that three empty days followed', { at: instantOf(subDays(NOW, 4)) }, 'paused'],
  ])('after a visit with %s, leaves today as $2', (_case, visit, status) => {
    expect(todayStatus(afterVisit(waiting(), visit), NOW)).toBe(status);
  });

  test('is the only pause that a visit ends', () => {
    expect(todayStatus(afterVisit(waiting('for-illness'), {}), NOW)).toBe('paused');
  });

  test('comes back when the visit is undone', () => {
    const chart = afterVisit(waiting(), {});

    const { changes } = undoVisit(chart, { visitId: undoableVisit(chart, NOW).id }, contextAt(NOW));

    expect(todayStatus(chartAfter(chart, changes), NOW)).toBe('paused');
  });
});

describe('undoing a visit', () => {
  function undone(before = aPatient(), dose = UP_TO_40, now = NOW) {
    const chart = afterVisit(before, { dose, nextVisit: { day: '2027-01-21', timeOfDay: null } });
    const visitId = undoableVisit(chart, NOW).id;
    return chartAfter(chart, undoVisit(chart, { visitId }, contextAt(now)).changes);
  }

  test('brings back the old dose, and the visit that was planned', () => {
    const chart = undone();

    expect([nextMg(chart), todayStatus(chart, NOW)]).toEqual([20, 'visit_today']);
  });

  test('keeps the days on the old step', () => {
    expect(undone().clinicPlan).toMatchObject({ stepId: 'step-4', stepSince: '2026-12-29' });
  });

  test.each([
    ['kept', { keptFoodIds: ['cashew'], toMg: [320, 25, 600] }],
    ['dropped', { droppedFoodIds: ['egg'], toMg: [320, 40] }],
    ['added', { addedLadders: [[aFood({ id: 'sesame' })]], toMg: [320, 40, 600, 20] }],
  ])('brings back every step as it was before a food was %s', (_choice, foods) => {
    const clinicPlan = aClinicPlan({ protocol: aThreeFoodProtocol() });
    const dose = { ...UP_TO_40, fromMg: [240, 25, 400], ...foods };

    expect(undone(aChart({ clinicPlan }), dose).clinicPlan).toEqual({ ...clinicPlan, version: 3 });
  });

  test('is not offered once the plan has been changed again', () => {
    const chart = afterVisit(aPatient(), {});
    const changed = { ...chart, clinicPlan: { ...chart.clinicPlan, version: 3 } };

    expect(undoableVisit(changed, NOW)).toBeNull();
  });

  test('is not offered under a later link, which has a plan of its own', () => {
    const clinicPlan = aClinicPlan({ linkedAt: instantOf(at('Thu 12:00')) });

    expect(
      undoableVisit({ ...afterVisit(aPatient(), {}), clinicPlan }, at('Thu 13:00')),
    ).toBeNull();
  });

  test('gives the old step to a dose from before the undoing that is recorded afterwards', () => {
    const chart = undone(aPatient(), UP_TO_40, at('Fri 09:00'));

    const advice = givenDoseAdvice(chart, activeTreatment(chart), at('Thu 19:00'), at('Fri 10:00'));

    expect(advice.amounts).toMatchObject([{ mg: 20 }]);
  });

  test('lets it be recorded again', () => {
    expect(nextMg(afterVisit(undone(), { dose: { ...UP_TO_40, version: 3 } }))).toBe(40);
  });

  test('leaves no change of step to read in the log', () => {
    const kinds = logItems(undone(), NOW, 'family').map(({ entry }) => entry.kind);

    expect(kinds).not.toContain('step_change');
  });

  test('is not offered after 24 hours', () => {
    expect(undoableVisit(afterVisit(aPatient(), {}), at('Fri 11:06'))).toBeNull();
  });
});

import {
  THREE_FOOD_STEP,
  aChart,
  aClinicPlan,
  aProtocol,
  aStepCopy,
  aThreeFoodProtocol,
  at,
  clearedAt,
  dailyDoses,
  deferredAt,
  doseOutcomeAt,
  entryBaseAt,
  lowerDoseAt,
  pausedAt,
  reducedAt,
  removed,
  resumedAt,
  stepChangedAt,
  takenAt,
  visitAt,
} from '@smidgen/dev/samples';
import { addDays, subDays } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { RECENT_DOSES } from '../../model';
import { instantOf } from '../../time';
import { isLoweredWhileLocked, lowerDoseInForce, orderedLowerDose } from './lower-dose';
import { restartRuleAfter } from './restarts';

const stage = (percentOfDose, doseCount) => ({ percentOfDose, doseCount });

/** As "50%, 1 of 2". */
function lowerDoseOn(weekday, entries, protocol = aProtocol(), facts = {}) {
  const chart = aChart({ clinicPlan: aClinicPlan({ protocol }), entries, ...facts });
  const lower = lowerDoseInForce(chart, at(`${weekday} 18:00`));
  return lower ? `${lower.percentOfDose}%, ${lower.doseNumber} of ${lower.doseCount}` : 'full';
}

describe('an order of 50% for 2 doses', () => {
  const order = lowerDoseAt(at('Mon 10:00'));
  const byFamily = (time, stages) => ({ ...lowerDoseAt(at(time), stages), author: 'family' });
  const linkEntry = (kind) => ({ ...entryBaseAt(at('Tue 09:00'), 'clinic'), kind });

  test.each([
    ['days with no dose', [], '50%, 1 of 2'],
    ['one lower dose', [reducedAt(at('Mon 19:00'))], '50%, 2 of 2'],
    ['two lower doses', [reducedAt(at('Mon 19:00')), reducedAt(at('Wed 19:00'))], 'full'],
    ['a dose from before it', [reducedAt(at('Mon 08:00'))], '50%, 1 of 2'],
    [
      'a dose that a fast clock may have dated after it',
      [reducedAt(at('Mon 10:30'))],
      '50%, 1 of 2',
    ],
    [
      'a dose that followed it at once',
      [
        reducedAt(at('Mon 10:30'), {
          lowerDose: { percentOfDose: 50, doseNumber: 1, doseCount: 2 },
        }),
      ],
      '50%, 2 of 2',
    ],
    ['a deleted dose', [removed(reducedAt(at('Mon 19:00')))], '50%, 1 of 2'],
    [
      'one dose that two phones logged',
      [reducedAt(at('Mon 19:00')), reducedAt(at('Mon 19:05'))],
      '50%, 2 of 2',
    ],
    ['a full dose from a phone that lacked it', [takenAt(at('Mon 19:00'))], '50%, 1 of 2'],
    ['a full dose at the clinic', [takenAt(at('Tue 10:00'), { place: 'clinic' })], '50%, 1 of 2'],
    ['a change of step', [stepChangedAt(at('Tue 09:00'))], '50%, 1 of 2'],
    ['an unlink', [linkEntry('unlink')], 'full'],
    ['a link to a new clinic', [linkEntry('link')], 'full'],
    ['a later order', [lowerDoseAt(at('Tue 09:00'), [stage(75, 1)])], '75%, 1 of 1'],
    ['its cancellation', [lowerDoseAt(at('Tue 09:00'), [])], 'full'],
    [
      'a higher one that the family recorded',
      [byFamily('Mon 11:00', [stage(75, 3)])],
      '50%, 1 of 3',
    ],
    [
      'a lower one that the family recorded',
      [byFamily('Mon 11:00', [stage(25, 1)])],
      '25%, 1 of 2',
    ],
  ])('after %s, gives $2', (_, entries, expected) => {
    expect(lowerDoseOn('Thu', [order, ...entries])).toBe(expected);
  });

  test('replaces one that the family recorded earlier', () => {
    expect(lowerDoseOn('Mon', [byFamily('Mon 09:00', [stage(25, 5)]), order])).toBe('50%, 1 of 2');
  });

  test('that one parent recorded is not replaced by the other parent’s', () => {
    const both = [byFamily('Mon 10:00', order.stages), byFamily('Mon 11:00', [stage(75, 1)])];

    expect(lowerDoseOn('Mon', both)).toBe('50%, 1 of 2');
  });

  test('applies on a phone whose clock is behind the server’s', () => {
    expect(lowerDoseOn('Mon', [lowerDoseAt(at('Mon 18:30'))])).toBe('50%, 1 of 2');
  });

  test('is not used up by a dose with a food left out', () => {
    const noEgg = reducedAt(at('Mon 19:00'), { step: THREE_FOOD_STEP, takenMg: { egg: 0 } });

    expect(lowerDoseOn('Tue', [order, noEgg], aThreeFoodProtocol())).toBe('50%, 1 of 2');
  });

  test.each([
    ['spat_out', '50%, 1 of 2'],
    ['fine', '50%, 2 of 2'],
  ])('after a dose that was answered with %s, gives %s', (outcome, expected) => {
    const dose = reducedAt(at('Mon 19:00'));
    const answer = doseOutcomeAt(at('Mon 19:05'), dose, outcome);

    expect(lowerDoseOn('Tue', [order, dose, answer])).toBe(expected);
  });

  test('is not used up by a dose whose second entry says that it was spat out', () => {
    const dose = reducedAt(at('Mon 19:00'));
    const duplicate = removed(reducedAt(at('Mon 19:02'), { duplicateOf: dose.id }));
    const answer = doseOutcomeAt(at('Mon 19:05'), duplicate, 'spat_out');

    expect(lowerDoseOn('Tue', [order, dose, duplicate, answer])).toBe('50%, 1 of 2');
  });

  test('is used up by half of a later step', () => {
    const halfOfForty = reducedAt(at('Tue 19:00'), { step: aStepCopy(5, { plannedMg: 40 }) });

    expect(lowerDoseOn('Wed', [order, halfOfForty])).toBe('50%, 2 of 2');
  });

  test('stays over once its doses are too old to be among the recent entries', () => {
    const lastYear = lowerDoseAt(subDays(at('Mon 10:00'), 365));

    expect(lowerDoseOn('Thu', [lastYear, ...dailyDoses(RECENT_DOSES, at('Wed 19:00'))])).toBe(
      'full',
    );
  });
});

test.each([
  [[], '25%, 1 of 4'],
  [[5], '50%, 2 of 4'],
  [[5, 10], '50%, 3 of 4'],
  [[5, 10, 10], '75%, 4 of 4'],
  [[5, 10, 10, 15], 'full'],
])('an order in three stages gives, after doses of %j mg, %s', (amountsMg, expected) => {
  const order = lowerDoseAt(at('Mon 10:00'), [stage(25, 1), stage(50, 2), stage(75, 1)]);
  const doses = amountsMg.map((takenMg, day) =>
    takenAt(addDays(at('Mon 19:00'), day), { takenMg }),
  );

  expect(lowerDoseOn('Sat', [order, ...doses])).toBe(expected);
});

describe('restart rules of 75% for 1 dose after 1 day, and 50% for 2 after 2 days', () => {
  const restartRules = [
    { afterDays: 2, ...stage(50, 2) },
    { afterDays: 1, ...stage(75, 1) },
  ];
  const protocol = aProtocol({ restartRules });
  const monday = takenAt(at('Mon 19:00'));
  const restartAt = (time, takenMg = 10) =>
    takenAt(at(time), { advisedMg: 10, takenMg, lowerDose: { ...stage(50, 2), doseNumber: 1 } });
  const clearance = (basis) => clearedAt(at('Sat 09:00'), basis);

  function officeVisit(outcome) {
    const dose = takenAt(at('Thu 10:00'), { place: 'clinic', author: 'clinic' });
    return [dose, visitAt(at('Thu 10:00'), { outcome, doseId: dose.id })];
  }

  test.each([
    [0, undefined],
    [1, 75],
    [2, 50],
    [9, 50],
  ])('%i days with no dose bring %s percent', (days, percentOfDose) => {
    expect(restartRuleAfter(protocol, days)?.percentOfDose).toBe(percentOfDose);
  });

  test.each([
    ['no empty day', 'Tue', [], 'full'],
    ['one empty day', 'Wed', [], '75%, 1 of 1'],
    ['two deferred days', 'Thu', [deferredAt(at('Tue 12:00'), 48)], '50%, 1 of 2'],
    ['a pause', 'Thu', [pausedAt(at('Tue 09:00')), resumedAt(at('Thu 09:00'))], '50%, 1 of 2'],
    ['a hold that was cleared', 'Sat', [clearance('allergist_cleared')], '50%, 1 of 2'],
    ['"We kept dosing"', 'Sat', [clearance('kept_dosing')], 'full'],
    ['the first restart dose', 'Fri', [restartAt('Thu 19:00')], '50%, 2 of 2'],
    ['both restart doses', 'Sat', [restartAt('Thu 19:00'), restartAt('Fri 19:00')], 'full'],
    ['a shorter break within the restart', 'Sat', [restartAt('Thu 19:00')], '50%, 2 of 2'],
    ['as long a break within the restart', 'Sun', [restartAt('Thu 19:00')], '50%, 1 of 2'],
    ['a full dose given against the rule', 'Fri', [restartAt('Thu 19:00', 20)], '50%, 1 of 2'],
    ['a full dose from before the rule was made', 'Fri', [takenAt(at('Thu 19:00'))], 'full'],
    ['a dose tolerated at the clinic', 'Fri', officeVisit('tolerated'), 'full'],
    ['a reaction to a dose at the clinic', 'Fri', officeVisit('reacted'), '50%, 1 of 2'],
    [
      'another phone’s doses fill the break',
      'Fri',
      [...dailyDoses(2, at('Wed 19:00')), restartAt('Thu 19:00')],
      'full',
    ],
    [
      'a break and a lower order',
      'Thu',
      [lowerDoseAt(at('Thu 09:00'), [stage(25, 1)])],
      '25%, 1 of 2',
    ],
    [
      'a break and a higher order',
      'Thu',
      [lowerDoseAt(at('Thu 09:00'), [stage(80, 3)])],
      '50%, 1 of 3',
    ],
  ])('after %s, %s has $3', (_, weekday, entries, expected) => {
    expect(lowerDoseOn(weekday, [monday, ...entries], protocol)).toBe(expected);
  });

  test('an order still runs beneath a restart that cuts more', () => {
    const entries = [monday, lowerDoseAt(at('Thu 09:00'), [stage(80, 3)])];
    const chart = aChart({ clinicPlan: aClinicPlan({ protocol }), entries });

    expect(orderedLowerDose(chart, at('Thu 18:00')).percentOfDose).toBe(80);
  });

  test('a protocol with none never lowers the dose', () => {
    expect(lowerDoseOn('Thu', [monday])).toBe('full');
  });

  test('the food with the longest gap decides', () => {
    const noEgg = dailyDoses(2, at('Wed 19:00'), { step: THREE_FOOD_STEP, takenMg: { egg: 0 } });
    const entries = [takenAt(at('Mon 19:00'), { step: THREE_FOOD_STEP }), ...noEgg];

    expect(lowerDoseOn('Thu', entries, aThreeFoodProtocol({ restartRules }))).toBe('50%, 1 of 2');
  });

  test('a food that the clinic has just added has had no break', () => {
    const foodAddedOn = { cashew: '2027-01-07', egg: '2027-01-07' };
    const threeFoods = aThreeFoodProtocol({ restartRules });
    const clinicPlan = aClinicPlan({ protocol: threeFoods, foodAddedOn });
    const peanutOnly = dailyDoses(5, at('Wed 19:00'));

    expect(lowerDoseOn('Thu', peanutOnly, threeFoods, { clinicPlan })).toBe('full');
  });
});

describe('while logging is locked, the dose', () => {
  const protocol = aProtocol({ restartRules: [{ afterDays: 2, ...stage(50, 2) }] });

  function isLowered(plan = {}, orders = []) {
    const chart = aChart({
      clinicPlan: aClinicPlan({ protocol, ...plan }),
      entries: [takenAt(at('Mon 19:00')), ...orders],
      unlockedSince: null,
      lockedSince: instantOf(at('Tue 09:00')),
    });
    return isLoweredWhileLocked(chart, at('Fri 18:00'));
  }

  test('is not lowered by the days that could not be logged', () => {
    expect(isLowered()).toBe(false);
  });

  test('is lowered by an order', () => {
    expect(isLowered({}, [lowerDoseAt(at('Fri 10:00'))])).toBe(true);
  });

  test('is lowered by a step down', () => {
    expect(isLowered({ stepId: 'step-3' })).toBe(true);
  });
});

import {
  CASHEW_MILK,
  PEANUT_PUFFS,
  THREE_FOOD_STEP,
  aChart,
  aClinicPlan,
  aStepCopy,
  at,
  deferredAt,
  doseOutcomeAt,
  linkedAt,
  lowerDoseAt,
  nextVisitSetAt,
  pausedAt,
  reactionAt,
  reducedAt,
  removed,
  resumedAt,
  stepChangedAt,
  takenAt,
  visitAt,
  visitCancelledAt,
} from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { doseFlags } from './dose-flags';

function flagsOf(dose, others, plan = {}) {
  const chart = aChart({ clinicPlan: aClinicPlan(plan), entries: [...others, dose] });
  return doseFlags(chart, at('Fri 09:00')).get(dose.id);
}

const thursday = (facts = {}) => takenAt(at('Thu 19:00'), facts);
const cutTo12 = (time) => stepChangedAt(at(time), { to: aStepCopy(3, { plannedMg: 12 }) });
const visitPlanned = nextVisitSetAt(at('Wed 10:00'), { day: '2027-01-07', timeOfDay: null });

test.each([
  ['a deferral', [deferredAt(at('Thu 18:00'))], ['during_deferral']],
  ['a deferral that had ended', [deferredAt(at('Thu 16:00'), 3)], []],
  ['a deferral that was deleted', [removed(deferredAt(at('Thu 18:00')))], []],
  ['a deferral that came after it', [deferredAt(at('Thu 20:00'))], []],
  [
    'a short deferral within a long one',
    [deferredAt(at('Thu 08:00')), deferredAt(at('Thu 09:00'), 3)],
    ['during_deferral'],
  ],
  ['a pause', [pausedAt(at('Thu 10:00'))], ['during_pause']],
  [
    'a pause that ended by its date',
    [{ ...pausedAt(at('Tue 10:00')), resumesOn: '2027-01-07' }],
    [],
  ],
  ['a visit that day', [visitPlanned], ['on_visit_day']],
  ['a visit that was called off', [visitPlanned, visitCancelledAt(at('Thu 12:00'))], []],
  ['a severe reaction', [reactionAt(at('Wed 20:00'), { tier: 'severe' })], ['during_hold']],
  ['a dose 20 minutes before', [takenAt(at('Thu 18:40'))], ['too_soon']],
  ['a cut to 12 mg', [cutTo12('Thu 10:00')], ['above_order']],
  ['a cut that came after it', [cutTo12('Thu 20:00')], []],
  ['a rise to 40 mg', [stepChangedAt(at('Thu 10:00'))], []],
  ['a lower dose', [lowerDoseAt(at('Thu 10:00'))], ['above_order']],
  [
    'a lower dose that was over',
    [lowerDoseAt(at('Tue 10:00')), reducedAt(at('Tue 19:00')), reducedAt(at('Wed 19:00'))],
    [],
  ],
  ['an earlier clinic’s cut', [cutTo12('Mon 10:00'), linkedAt(at('Tue 10:00'))], []],
])('20 mg from a phone that did not know of %s has the flags $2', (_, others, flags) => {
  expect(flagsOf(thursday(), others)).toEqual(flags);
});

test.each([
  ['too_soon', 'the dose before was deleted', [removed(takenAt(at('Thu 18:40')))]],
  ['during_pause', 'the pause had ended', [pausedAt(at('Wed 10:00')), resumedAt(at('Thu 10:00'))]],
  ['during_hold', 'another phone had logged the empty days', [takenAt(at('Wed 19:00'))]],
])('the flag %s goes where %s', (flag, _, others) => {
  expect(flagsOf(thursday({ flags: [flag] }), others)).toEqual([]);
});

test('a dose above an order that its phone had is flagged once', () => {
  const dose = thursday({ advisedMg: 10, takenMg: 20, flags: ['above_advised'] });

  expect(flagsOf(dose, [lowerDoseAt(at('Thu 10:00'))])).toEqual(['above_advised']);
});

test('a food that the clinic had dropped crosses its order', () => {
  const to = { number: 4, foods: [PEANUT_PUFFS, CASHEW_MILK] };

  const flags = flagsOf(thursday({ step: THREE_FOOD_STEP }), [
    stepChangedAt(at('Thu 10:00'), { to }),
  ]);

  expect(flags).toEqual(['above_order']);
});

test.each([
  [6, []],
  [7, ['above_order']],
])('under half of a step that was cut to 12 mg, %d mg is flagged %j', (advisedMg, flags) => {
  const orders = [cutTo12('Thu 10:00'), lowerDoseAt(at('Thu 10:05'))];

  expect(flagsOf(thursday({ advisedMg }), orders)).toEqual(flags);
});

test.each([
  ['to a lower step', [], ['above_order']],
  ['to the same step, which was cut later', [cutTo12('Thu 20:00')], []],
])('20 mg from a phone that did not know of a link %s has the flags $2', (_, changes, flags) => {
  const link = linkedAt(at('Thu 10:00'));

  expect(flagsOf(thursday(), [link, ...changes], { stepId: 'step-3' })).toEqual(flags);
});

test('an up-dose from a phone that did not know of the link is not the clinic’s order', () => {
  const link = linkedAt(at('Wed 10:00'));
  const upDose = stepChangedAt(at('Wed 10:05'), { author: 'family' });
  const dose = thursday({ step: aStepCopy(6, { plannedMg: 80 }) });

  expect(flagsOf(dose, [link, upDose], { stepId: 'step-6' })).toEqual([]);
});

describe('40 mg on the step of a visit that was then undone', () => {
  const step = aStepCopy(5, { plannedMg: 40 });
  const link = linkedAt(at('Mon 10:00'));
  const undone = [link, removed(visitAt(at('Wed 20:00'))), stepChangedAt(at('Wed 20:00'))];

  test('is above the order', () => {
    expect(flagsOf(thursday({ step }), undone)).toEqual(['above_order']);
  });

  test('is within it, once the visit is recorded again', () => {
    const officeDose = takenAt(at('Wed 16:00'), { step, place: 'clinic' });
    const again = [officeDose, visitAt(at('Wed 16:00'), { doseId: officeDose.id })];

    expect(flagsOf(thursday({ step }), [...undone, ...again])).toEqual([]);
  });
});

test('a full dose is above an order whose last dose, by its second entry, was spat out', () => {
  const half = reducedAt(at('Wed 19:00'));
  const duplicate = removed(reducedAt(at('Wed 19:02'), { duplicateOf: half.id }));
  const answer = doseOutcomeAt(at('Wed 19:05'), duplicate, 'spat_out');
  const before = [lowerDoseAt(at('Tue 10:00')), reducedAt(at('Tue 19:00'))];

  expect(flagsOf(thursday(), [...before, half, duplicate, answer])).toEqual(['above_order']);
});

test('a morning dose at the clinic, after a late one at home, is not flagged', () => {
  const atClinic = takenAt(at('Thu 08:00'), { place: 'clinic' });

  expect(flagsOf(atClinic, [takenAt(at('Wed 20:30'))])).toEqual([]);
});

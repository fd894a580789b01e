import { aFood, aMeasure, plain } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { protocolConcerns } from './protocol-concerns';

function step(id, plannedMg, facts = {}) {
  return { id, foods: [aFood({ plannedMg, ...facts })], minDays: 14, notes: '' };
}

function concerns(saved, edited, currentStepId) {
  return protocolConcerns(saved, edited, currentStepId).map(plain);
}

test('a step that is exactly double raises no concern', () => {
  expect(concerns([], [step('a', 3), step('b', 6)])).toEqual([]);
});

test('a step that is more than double names both doses', () => {
  expect(concerns([], [step('a', 3), step('b', 7)])).toEqual([
    'Step 2 (7 mg) is more than double step 1 (3 mg).',
  ]);
});

test('a first step left in mg on a ladder of mcg is pointed out', () => {
  expect(concerns([], [step('a', 2), step('b', 0.004)])).toEqual([
    'Step 2 (4 mcg) is lower than step 1 (2 mg).',
  ]);
});

test('a steep rise that is already saved is not asked about again', () => {
  const steps = [step('a', 3), step('b', 7)];

  expect(concerns(steps, steps)).toEqual([]);
});

test('removing a step can leave a steep rise', () => {
  const [first, second, third] = [step('a', 3), step('b', 6), step('c', 12)];

  expect(concerns([first, second, third], [first, third])).toEqual([
    'Step 2 (12 mg) is more than double step 1 (3 mg).',
  ]);
});

test.each([
  [{ plannedMg: 2 }, '2 mg (Peanut, oral)'],
  [{ name: 'Egg' }, '3 mg (Egg, oral)'],
  [{ route: 'sublingual' }, '3 mg (Peanut, sublingual)'],
])('changing the current step by %o names the old and new dose', (change, after) => {
  expect(concerns([step('a', 3)], [step('a', 3, change)], 'a')).toEqual([
    `The patient’s daily dose changes from 3 mg (Peanut, oral) to ${after}.`,
  ]);
});

test('a new measure for the current step is shown beside its dose', () => {
  const [before, after] = [
    step('a', 3, { measure: aMeasure(0.3, 'mL') }),
    step('a', 3, { measure: aMeasure(3, 'mL') }),
  ];

  expect(concerns([before], [after], 'a')).toEqual(['The family will measure 3 mg as “3 mL”.']);
});

test('a duplicated step whose dose changed but whose measure did not is pointed out', () => {
  const edited = [
    step('a', 3, { measure: { kind: 'text', text: '1 mL' } }),
    step('b', 6, { measure: { kind: 'text', text: '1 mL' } }),
  ];

  expect(concerns([], edited)).toEqual(['Step 2 is 6 mg, but “1 mL” was the measure for 3 mg.']);
});

const inMixB = (id, plannedMg, mL) => step(id, plannedMg, { measure: aMeasure(mL, 'mL', 'mix B') });

test('a step whose ratio differs from the others of its preparation is asked about', () => {
  expect(concerns([], [inMixB('a', 10, 10), inMixB('b', 20, 2), inMixB('c', 40, 4)])).toEqual([
    'Step 1 has 10 mL of mix B as 10 mg. By step 2’s figures it would hold 100 mg.',
  ]);
});

test('a rounded quantity is not another ratio', () => {
  expect(concerns([], [inMixB('a', 12, 0.7), inMixB('b', 20, 1.2)])).toEqual([]);
});

test('another preparation may have another ratio', () => {
  const inMixC = step('b', 20, { measure: aMeasure(0.2, 'mL', 'mix C') });

  expect(concerns([], [inMixB('a', 10, 1), inMixC])).toEqual([]);
});

test('a ratio that was confirmed is not asked about again', () => {
  const steps = [inMixB('a', 10, 1), inMixB('b', 20, 3)];

  expect(concerns(steps, steps)).toEqual([]);
});

test('a food that is new to the current step is said to start at home', () => {
  expect(concerns([step('a', 3)], [step('a', 3, { id: 'egg', name: 'Egg' })], 'a')).toContain(
    'The family will start Egg at home. To give the first dose at the clinic, add it in Record visit.',
  );
});

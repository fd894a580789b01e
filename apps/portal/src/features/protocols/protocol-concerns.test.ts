import { expect, test } from 'vitest';
import { protocolConcerns } from './protocol-concerns';

function step(id, doseMg, facts = {}) {
  return {
    id,
    doseMg,
    food: 'Peanut',
    route: 'oral',
    minDays: 14,
    measure: '',
    notes: '',
    ...facts,
  };
}

function concerns(saved, edited, currentStepId) {
  return protocolConcerns(saved, edited, currentStepId).map((text) =>
    text.replaceAll('\u00a0', ' '),
  );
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
  [{ doseMg: 2 }, '2 mg (Peanut, oral)'],
  [{ food: 'Egg' }, '3 mg (Egg, oral)'],
  [{ route: 'sublingual' }, '3 mg (Peanut, sublingual)'],
])('changing the current step by %o names the old and new dose', (change, after) => {
  expect(concerns([step('a', 3)], [step('a', 3, change)], 'a')).toEqual([
    `The patient’s daily dose changes from 3 mg (Peanut, oral) to ${after}.`,
  ]);
});

test('a new measure for the current step is shown beside its dose', () => {
  const [before, after] = [step('a', 3, { measure: '0.3 mL' }), step('a', 3, { measure: '3 mL' })];

  expect(concerns([before], [after], 'a')).toEqual(['The family will measure 3 mg as “3 mL”.']);
});

test('a duplicated step whose dose changed but whose measure did not is pointed out', () => {
  const edited = [step('a', 3, { measure: '1 mL' }), step('b', 6, { measure: '1 mL' })];

  expect(concerns([], edited)).toEqual(['Step 2 is 6 mg, but “1 mL” was the measure for 3 mg.']);
});

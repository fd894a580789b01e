import { aMedication, CETIRIZINE, plain } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { STANDARD_ACTION_PLAN } from '../../clinical';
import { guideSteps } from './guide-steps';

const standardSteps = (tier, ...medications) => guideSteps(STANDARD_ACTION_PLAN, tier, medications);

function stepsOf(tier, action, medications = []) {
  const base = { id: 'action', detail: '', role: 'medication', medicationId: null };
  const tiers = {
    ...STANDARD_ACTION_PLAN.tiers,
    [tier]: { symptoms: [], actions: [{ ...base, ...action }] },
  };
  return guideSteps({ ...STANDARD_ACTION_PLAN, tiers }, tier, medications);
}

test('the epinephrine step carries the prescribed dose', () => {
  const [first] = standardSteps('severe', aMedication({ dose: 0.3 }));

  expect(plain(first.title)).toBe('Use epinephrine 0.3 mg now');
});

test('with no epinephrine recorded, the step has no number', () => {
  expect(standardSteps('severe', CETIRIZINE)[0].title).toBe('Use epinephrine now');
});

test('a second nasal dose goes into the same nostril', () => {
  const steps = standardSteps('severe', aMedication({ name: 'Spray', dose: 2, route: 'nasal' }));

  const second = steps.find(({ role }) => role === 'second_epinephrine');
  expect(plain(second.medicine)).toBe('Spray 2 mg, into the same nostril');
});

test('a liquid shows its name and strength with its mL', () => {
  const [, antihistamine] = standardSteps('mild', CETIRIZINE);

  expect(plain(antihistamine.medicine)).toBe('Cetirizine 5 mL (strength 1 mg/mL), by mouth');
});

test('an antihistamine that is not recorded is only given if prescribed', () => {
  expect(standardSteps('mild')[1].medicine).toMatch(/^Only if prescribed/);
});

test('a clinic’s own words for epinephrine follow the app’s', () => {
  const [first] = stepsOf('severe', { text: 'Use the blue pen', medicationKind: 'epinephrine' });

  expect(first).toMatchObject({ title: 'Use epinephrine now', detail: 'Use the blue pen' });
});

test('an action that names one of two antihistamines gets that one', () => {
  const second = { ...CETIRIZINE, id: 'second', name: 'Loratadine' };
  const action = { text: 'Give it', medicationKind: 'antihistamine', medicationId: 'second' };

  expect(stepsOf('mild', action, [CETIRIZINE, second])[0].medicine).toMatch(/^Loratadine/);
});

test('a medicine of the kind "other" never stands in for one that the plan meant', () => {
  const vitamin = aMedication({ kind: 'other', name: 'Vitamin D' });

  const [step] = stepsOf('mild', { text: 'Give the steroid', medicationKind: 'other' }, [vitamin]);

  expect(step.medicine).not.toContain('Vitamin D');
});

test('an action whose medicine was removed never shows another’s dose', () => {
  const action = { text: 'Give loratadine', medicationKind: 'antihistamine', medicationId: 'gone' };

  expect(stepsOf('mild', action, [CETIRIZINE])[0].medicine).toBe(
    'Only if prescribed. This medicine is no longer listed.',
  );
});

test.each(['mild', 'moderate'])(
  'a %s action that gives epinephrine keeps its own words',
  (tier) => {
    const action = { text: 'Only if the hives spread', medicationKind: 'epinephrine' };

    const [step] = stepsOf(tier, action, [aMedication({ name: 'Pen' })]);

    expect(step.title).toBe('Only if the hives spread');
    expect(plain(step.medicine)).toBe('Epinephrine: Pen 0.15 mg, into the outer thigh');
  },
);

test('a stored epinephrine dose that can’t be right is not shown', () => {
  const [step] = standardSteps('severe', aMedication({ dose: 3, unit: 'mL', route: 'oral' }));

  expect(step).toMatchObject({
    title: 'Use epinephrine now',
    medicine: 'Epinephrine, as prescribed',
    logText: 'Gave epinephrine',
  });
});

test('a dose has the phone’s decimal mark', () => {
  const [step] = guideSteps(STANDARD_ACTION_PLAN, 'severe', [aMedication()], ',');

  expect(plain(step.title)).toBe('Use epinephrine 0,15 mg now');
});

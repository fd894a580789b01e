import { aMedication } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { STANDARD_ACTION_PLAN } from '../clinical';
import { guideSteps } from './guide-steps';

const cetirizine = aMedication({
  kind: 'antihistamine',
  name: 'Cetirizine',
  dose: 5,
  unit: 'mL',
  route: 'oral',
  strength: '1 mg/mL',
});

const plain = (text) => text.replaceAll('\u00A0', ' ');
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
  expect(standardSteps('severe', cetirizine)[0].title).toBe('Use epinephrine now');
});

test('a second nasal dose goes into the same nostril', () => {
  const steps = standardSteps('severe', aMedication({ name: 'Spray', dose: 2, route: 'nasal' }));

  const second = steps.find(({ role }) => role === 'second_epinephrine');
  expect(plain(second.medicine)).toBe('Spray 2 mg, into the same nostril');
});

test('a liquid shows its name and strength with its mL', () => {
  const [, antihistamine] = standardSteps('mild', cetirizine);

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
  const second = { ...cetirizine, id: 'second', name: 'Loratadine' };
  const action = { text: 'Give it', medicationKind: 'antihistamine', medicationId: 'second' };

  expect(stepsOf('mild', action, [cetirizine, second])[0].medicine).toMatch(/^Loratadine/);
});

test('a medicine of the kind "other" never stands in for one that the plan meant', () => {
  const vitamin = aMedication({ kind: 'other', name: 'Vitamin D' });

  const [step] = stepsOf('mild', { text: 'Give the steroid', medicationKind: 'other' }, [vitamin]);

  expect(step.medicine).not.toContain('Vitamin D');
});

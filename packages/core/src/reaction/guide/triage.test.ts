import { expect, test } from 'vitest';
import { STANDARD_ACTION_PLAN, SYMPTOMS } from '../../clinical';
import { actionPlanSchema } from '../../model';
import { symptomTier, triage } from './triage';

function planPlacing(mild, moderate = []) {
  const { tiers } = STANDARD_ACTION_PLAN;
  return {
    ...STANDARD_ACTION_PLAN,
    tiers: {
      mild: { ...tiers.mild, symptoms: mild },
      moderate: { ...tiers.moderate, symptoms: moderate },
      severe: { ...tiers.severe, symptoms: [] },
    },
  };
}

test('the standard plan is one that a clinic could save', () => {
  expect(actionPlanSchema.parse(STANDARD_ACTION_PLAN)).toEqual(STANDARD_ACTION_PLAN);
});

test('the standard plan places every symptom once', () => {
  const placed = Object.values(STANDARD_ACTION_PLAN.tiers).flatMap((tier) => tier.symptoms);

  expect(placed.sort()).toEqual(SYMPTOMS.map(({ id }) => id).sort());
});

test.each([
  [['itchy_mouth'], 'mild'],
  [['few_hives'], 'moderate'],
  [['itchy_skin', 'swollen_face'], 'moderate'],
  [['throat_tightness'], 'severe'],
  [['mild_nausea', 'repeated_vomiting'], 'severe'],
])('the highest tier wins: %j is %s', (symptoms, tier) => {
  expect(triage(STANDARD_ACTION_PLAN, symptoms)).toMatchObject({ tier, reason: 'symptom' });
});

test('no symptoms give no tier', () => {
  expect(triage(STANDARD_ACTION_PLAN, [])).toBeNull();
});

test('mild symptoms in two body systems are severe, and the result says why', () => {
  expect(triage(STANDARD_ACTION_PLAN, ['itchy_skin', 'mild_nausea'])).toEqual({
    tier: 'severe',
    reason: 'two_systems',
    systems: ['skin', 'gut'],
  });
});

test('a clinic can turn the two-systems rule off', () => {
  const plan = { ...STANDARD_ACTION_PLAN, twoSystemsAreSevere: false };

  expect(triage(plan, ['itchy_skin', 'mild_nausea']).tier).toBe('mild');
});

test.each(['throat_tightness', 'wheeze', 'faint'])('no plan can make %s mild', (symptom) => {
  expect(symptomTier(planPlacing([symptom]), symptom)).toBe('severe');
});

test('a symptom that the plan does not place is severe', () => {
  expect(symptomTier(planPlacing([]), 'itchy_mouth')).toBe('severe');
});

test('a symptom placed in two tiers takes the higher', () => {
  expect(symptomTier(planPlacing(['few_hives'], ['few_hives']), 'few_hives')).toBe('moderate');
});

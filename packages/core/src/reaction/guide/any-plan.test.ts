import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SYMPTOMS } from '../../clinical';
import { MEDICATION_KINDS, TIER_LEVELS, planActionSchema } from '../../model';
import { guideSteps } from './guide-steps';
import { reachSteps, startReaction, tierOf, toggleSymptom } from './open-reaction';
import { triage } from './triage';

fc.configureGlobal({ seed: 20270107, numRuns: 300 });

const anySymptom = fc.constantFrom(...SYMPTOMS.map(({ id }) => id));
const anySymptoms = fc.uniqueArray(anySymptom, { maxLength: 3 });
const anyAction = fc.record({
  id: fc.uuid(),
  text: fc.lorem(),
  detail: fc.constant(''),
  role: fc.constantFrom(...planActionSchema.shape.role.options),
  medicationKind: fc.constantFrom(null, ...MEDICATION_KINDS),
  medicationId: fc.constant(null),
});
const anyTier = fc.record({
  symptoms: fc.subarray(SYMPTOMS.map(({ id }) => id)),
  actions: fc.uniqueArray(anyAction, { minLength: 1, maxLength: 6, selector: ({ id }) => id }),
});
const anyPlan = fc.record({
  name: fc.constant('Any plan'),
  twoSystemsAreSevere: fc.boolean(),
  tiers: fc.record({ mild: anyTier, moderate: anyTier, severe: anyTier }),
});

const rank = (tier) => TIER_LEVELS.indexOf(tier);
const rolesOf = (plan, tier) => guideSteps(plan, tier, []).map(({ role }) => role);

test('for any plan and symptoms, a severe result starts with epinephrine and the call', () => {
  fc.assert(
    fc.property(anyPlan, anySymptoms, (plan, symptoms) => {
      const tier = triage(plan, symptoms)?.tier;
      fc.pre(tier === 'severe');

      expect(rolesOf(plan, tier).slice(0, 2)).toEqual(['epinephrine', 'emergency_call']);
    }),
  );
});

test('for any plan, the severe steps hold the second dose', () => {
  fc.assert(
    fc.property(anyPlan, (plan) => {
      expect(rolesOf(plan, 'severe')).toContain('second_epinephrine');
    }),
  );
});

test('for any plan, the words of every action reach the steps', () => {
  fc.assert(
    fc.property(anyPlan, fc.constantFrom(...TIER_LEVELS), (plan, tier) => {
      const words = guideSteps(plan, tier, []).flatMap(({ title, detail }) => [title, detail]);

      for (const { text } of plan.tiers[tier].actions) expect(words).toContain(text);
    }),
  );
});

test('for any plan, adding a symptom never lowers the tier', () => {
  fc.assert(
    fc.property(anyPlan, anySymptoms, anySymptom, (plan, symptoms, added) => {
      const before = triage(plan, symptoms)?.tier;
      const after = triage(plan, [...symptoms, added]).tier;

      expect(rank(after)).toBeGreaterThanOrEqual(rank(before));
    }),
  );
});

test('for any plan, ticking and unticking never lowers a tier whose steps were shown', () => {
  fc.assert(
    fc.property(anyPlan, fc.array(anySymptom), (plan, taps) => {
      let open = startReaction({ now: new Date(0), newId: () => 'reaction' });
      for (const symptom of [...taps, ...taps]) {
        const shown = open.tierReached;
        open = reachSteps(toggleSymptom(open, symptom, plan), plan);

        expect(rank(tierOf(open, plan))).toBeGreaterThanOrEqual(rank(shown));
      }
    }),
  );
});

import {
  DEFAULT_FOOD_ID,
  DEFAULT_HOLD_AFTER_DAYS,
  type DeferRule,
  type Measure,
  type Protocol,
  type Step,
  type StepFood,
  type Trigger,
} from '../model';

// No clinician has reviewed this folder. docs/clinical-content.md gives the source of each figure.

function step(id: string, plannedMg: number, packs: string, notes = ''): Step {
  const measure: Measure | null = packs === '' ? null : { kind: 'text', text: packs };
  const peanut: StepFood = {
    id: DEFAULT_FOOD_ID,
    name: 'Peanut',
    plannedMg,
    route: 'oral',
    measure,
  };
  return { id, foods: [peanut], minDays: 14, notes };
}

function deferRule(trigger: Trigger, deferHours: number, question: string): DeferRule {
  return { id: trigger, trigger, question, outcome: 'defer', deferHours };
}

/** For the approved peanut powder. Its rules only defer, since it comes in fixed capsules. */
export const STANDARD_PROTOCOL: Protocol = {
  name: 'Standard peanut protocol',
  steps: [
    step('standard-0', 1, '', 'For ages 1 to 3'),
    step('standard-1', 3, '3 × 1 mg capsules'),
    step('standard-2', 6, '6 × 1 mg capsules'),
    step('standard-3', 12, '2 × 1 mg + 1 × 10 mg capsules'),
    step('standard-4', 20, '1 × 20 mg capsule'),
    step('standard-5', 40, '2 × 20 mg capsules'),
    step('standard-6', 80, '4 × 20 mg capsules'),
    step('standard-7', 120, '1 × 20 mg + 1 × 100 mg capsules'),
    step('standard-8', 160, '3 × 20 mg + 1 × 100 mg capsules'),
    step('standard-9', 200, '2 × 100 mg capsules'),
    step('standard-10', 240, '2 × 20 mg + 2 × 100 mg capsules'),
    step('standard-11', 300, '1 sachet'),
    step('standard-maintenance', 300, '1 sachet', 'Ongoing'),
  ],
  rules: [
    deferRule('illness', 24, 'Ill today, or a fever, vomiting or diarrhea in the last 24 hours?'),
    deferRule('vaccination', 24, 'A vaccination in the last 24 hours?'),
    deferRule('dental', 24, 'Dental work today, or an open wound in the mouth?'),
    deferRule('exercise', 3, 'Still hot from exercise, or exercise planned in the next 3 hours?'),
    deferRule('asthma', 24, 'An asthma flare today?'),
  ],
  restartRules: [],
  holdAfterDays: DEFAULT_HOLD_AFTER_DAYS,
  watchMinutes: 60,
  restMinutes: 120,
};

/** The product asks for a longer wait before exercise or a hot shower than before bed. */
export const STANDARD_NO_EXERCISE_MINUTES = 180;

export const LAST_STANDARD_STEP_NUMBER = 11;

/** Numbers match the levels on the packs, from 0. Maintenance has none. */
export function standardStepNumber(index: number): number | null {
  return index > LAST_STANDARD_STEP_NUMBER ? null : index;
}

import {
  THREE_FOOD_STEP,
  US_FORMATS,
  aChart,
  aClinicPlan,
  aFood,
  aMeasure,
  aProtocol,
  aStepCopy,
  aThreeFoodProtocol,
  at,
  dailyDoses,
  lowerDoseAt,
  plain,
  reducedAt,
  removed,
  stepChangedAt,
  stepsOf,
  takenAt,
  withCheck,
} from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { activeTreatment } from '../treatment/active-treatment';
import {
  afterLowerDoseText,
  measuringText,
  reductionText,
  unmeasurableAmounts,
} from './advice-words';
import { currentDoseAdvice, givenDoseAdvice, nextDoseAdvice } from './dose-advice';

const now = at('Thu 19:00');
const orderOf = (...percents) =>
  lowerDoseAt(
    at('Thu 09:00'),
    percents.map((percentOfDose) => ({ percentOfDose, doseCount: 1 })),
  );

function chartWith({ entries = [], yes = [], ...plan }) {
  return withCheck(aChart({ clinicPlan: aClinicPlan(plan), entries }), now, ...yes);
}

function adviceWith(facts) {
  const chart = chartWith(facts);
  return currentDoseAdvice(chart, activeTreatment(chart), now);
}

function halfOf(food) {
  const protocol = aProtocol({ steps: stepsOf([[aFood(food)]]) });
  return adviceWith({ protocol, stepId: 'step-1', yes: ['illness'] });
}

test.each([
  [25, { mg: 5, quantity: 0.5 }],
  [50, { mg: 10, quantity: 1 }],
  [75, { mg: 10, quantity: 1 }],
])(
  'an order of %i percent and an illness that halves give the larger single cut',
  (percent, amount) => {
    const advice = adviceWith({ entries: [orderOf(percent)], yes: ['illness'] });

    expect(advice.amounts).toMatchObject([amount]);
  },
);

test('an order lowers each of several foods, rounded down to what can be measured', () => {
  const advice = adviceWith({ protocol: aThreeFoodProtocol(), entries: [orderOf(50)] });

  expect(advice.amounts).toMatchObject([
    { mg: 120, quantity: 1.5 },
    { mg: 11.7, quantity: 0.7 },
    { mg: 200, quantity: 0.25 },
  ]);
});

test('half of one piece that can’t be cut has no quantity', () => {
  const advice = halfOf({ plannedMg: 80, measure: aMeasure(1, 'piece', '', 1) });

  expect(unmeasurableAmounts(advice)).toMatchObject([{ mg: 40, quantity: null }]);
});

test('once today’s dose is logged, the next one takes nothing from today’s answers', () => {
  const chart = chartWith({ entries: [reducedAt(now)], yes: ['illness'] });

  expect(nextDoseAdvice(chart, activeTreatment(chart), now).amounts).toMatchObject([{ mg: 20 }]);
});

test('once today’s dose is logged, the next one is the order’s next stage', () => {
  const chart = chartWith({ entries: [orderOf(50, 75), reducedAt(now)] });

  expect(nextDoseAdvice(chart, activeTreatment(chart), now).amounts).toMatchObject([{ mg: 15 }]);
});

describe('a dose recorded afterwards', () => {
  function advisedMgAt(time, facts) {
    const chart = chartWith(facts);
    return givenDoseAdvice(chart, activeTreatment(chart), at(time), now).amounts[0].mg;
  }

  test.each([
    ['Thu 08:59', 20],
    ['Thu 09:00', 10],
  ])('for %s, with an order at 09:00, is advised as %i mg', (time, mg) => {
    expect(advisedMgAt(time, { entries: [orderOf(50)] })).toBe(mg);
  });

  test.each([
    ['Thu 17:55', 20],
    ['Thu 18:00', 10],
  ])('for %s, with a check at 19:00 that halves it, is advised as %i mg', (time, mg) => {
    expect(advisedMgAt(time, { yes: ['illness'] })).toBe(mg);
  });

  test('is not flagged by a Defer result that came just after it', () => {
    const chart = chartWith({ yes: ['asthma'] });

    const { flags } = givenDoseAdvice(chart, activeTreatment(chart), at('Thu 18:50'), now);

    expect(flags).toEqual(['unchecked']);
  });

  test('takes nothing from a change of step that was undone', () => {
    const change = stepChangedAt(at('Thu 12:00'), { from: aStepCopy(9, { plannedMg: 200 }) });

    expect(advisedMgAt('Thu 08:00', { entries: [removed(change)] })).toBe(20);
  });
});

test.each([
  ['three full doses of it', dailyDoses(3, at('Wed 19:00')), true],
  ['two full doses of it', dailyDoses(2, at('Wed 19:00')), false],
  [
    'doses of the step before',
    dailyDoses(9, at('Wed 19:00'), { step: aStepCopy(3, { plannedMg: 12 }) }),
    false,
  ],
  ['an order to lower it', [...dailyDoses(9, at('Wed 19:00')), orderOf(50)], false],
])('after %s, the dose is "the usual": $2', (_, entries, isUsual) => {
  expect(adviceWith({ entries }).isUsual).toBe(isUsual);
});

describe('the words', () => {
  const restartRules = [{ afterDays: 2, percentOfDose: 25, doseCount: 1 }];
  const noEgg = [
    takenAt(at('Mon 19:00'), { step: THREE_FOOD_STEP }),
    ...dailyDoses(2, at('Wed 19:00'), { step: THREE_FOOD_STEP, takenMg: { egg: 0 } }),
  ];

  test.each([
    ['Half of the full 2 mL, for illness', { yes: ['illness'] }],
    ['40% of the full 2 mL, as ordered', { entries: [orderOf(40)], yes: ['illness'] }],
    [
      'A quarter of the full 2 mL, after 2 days with no dose',
      { protocol: aProtocol({ restartRules }), entries: [takenAt(at('Mon 19:00'))] },
    ],
    [
      'A quarter of the full dose, after 2 days with no Egg',
      { protocol: aThreeFoodProtocol({ restartRules }), entries: noEgg },
    ],
  ])('give the reason: %s', (text, facts) => {
    expect(plain(reductionText(adviceWith(facts), US_FORMATS))).toBe(text);
  });

  test.each([
    ['Then back to 2 mL', orderOf(50)],
    ['Then 1.5 mL', orderOf(50, 75)],
  ])('say what follows: %s', (text, order) => {
    expect(plain(afterLowerDoseText(adviceWith({ entries: [order] }), US_FORMATS))).toBe(text);
  });

  test.each([
    ['Rounded down', aMeasure(1.5, 'mL')],
    ['', aMeasure(1.5, 'mL', '', 0.05)],
    ['Half of “1.5 mL cashew milk”', { kind: 'text', text: '1.5 mL cashew milk' }],
  ])('say of half of 25 mg: "%s"', (text, measure) => {
    const [amount] = halfOf({ plannedMg: 25, measure }).amounts;

    expect(measuringText(amount)).toBe(text);
  });
});

import {
  THREE_FOOD_STEP,
  US_FORMATS,
  aChart,
  dailyDoses,
  plain,
  reactionAt,
  removed,
  stepChangedAt,
  takenAt,
  visitAt,
} from '@smidgen/dev/samples';
import { addDays } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { graphPeriod, doseGraphs } from './dose-graph';
import { describeDoseGraph } from './words/describe-graph';

const at = (time) => new Date(`2027-01-${time}`);
const NOW = at('20T20:00');
const graphOf = (entries, range = 'all') =>
  doseGraphs(aChart({ entries }), NOW, graphPeriod(range, NOW))[0];

test('there is no chart without a dose', () => {
  expect(graphOf([reactionAt(at('05T19:00')), removed(takenAt(at('06T19:00')))])).toBeUndefined();
});

test('a single dose stands at the start of a week', () => {
  expect(graphOf([takenAt(at('20T19:00'))])).toMatchObject({
    lastDay: '2027-01-26',
    points: [{ x: 0, amount: 20 }],
  });
});

test('a reaction at a visit is marked on the dose that was given there', () => {
  const dose = takenAt(at('20T10:00'), { place: 'clinic' });
  const visit = visitAt(at('20T10:00'), { outcome: 'reacted', doseId: dose.id });

  expect(graphOf([dose, visit])).toMatchObject({
    reactionCount: 1,
    points: [{ reaction: 'at_clinic' }],
  });
});

test('points are spaced by the days between them', () => {
  const doses = ['01', '02', '12'].map((day) =>
    takenAt(at(`${day}T19:00`), { takenMg: Number(day) }),
  );

  expect(graphOf(doses).points.map(({ x }) => x)).toEqual([0, 1, 11]);
});

test('3,000 equal doses need two points', () => {
  expect(graphOf(dailyDoses(3000, NOW))).toMatchObject({
    doseCount: 3000,
    points: [{ x: 0 }, { x: 2999 }],
  });
});

test('the thinned line passes through every dose', () => {
  const histories = fc.array(fc.constantFrom(10, 20, 20, 20), { minLength: 1, maxLength: 40 });

  const property = fc.property(histories, (amounts) => {
    const doses = amounts.map((takenMg, index) => takenAt(addDays(NOW, index - 40), { takenMg }));
    const [{ points }] = doseGraphs(aChart({ entries: doses }), NOW, {});

    for (const { day, foods } of doses) {
      expect(points.findLast((point) => point.day <= day).amount).toBe(foods[0].takenMg);
      expect(points.find((point) => point.day >= day).amount).toBe(foods[0].takenMg);
    }
  });
  fc.assert(property, { seed: 7 });
});

test('a day’s worst reaction is marked on its dose', () => {
  const reactions = [reactionAt(at('15T20:30'), { tier: 'severe' }), reactionAt(at('15T22:00'))];

  const { points } = graphOf([...dailyDoses(10, NOW), ...reactions]);

  expect(points.filter(({ reaction }) => reaction)).toMatchObject([
    { day: '2027-01-15', x: 4, amount: 20, reaction: 'severe' },
  ]);
});

test('a reaction on a day with no dose stands at the dose before it', () => {
  const entries = [
    takenAt(at('01T19:00'), { takenMg: 12 }),
    reactionAt(at('03T08:00')),
    takenAt(at('10T19:00')),
  ];

  expect(graphOf(entries).points[1]).toMatchObject({
    x: 2,
    amount: 12,
    isDose: false,
    reaction: 'mild',
  });
});

test.each([
  ['month', '2026-12-20'],
  ['quarter', '2026-10-20'],
  ['all', '2026-01-21'],
])('the range "%s" of a year’s doses starts on %s', (range, firstDay) => {
  expect(graphOf(dailyDoses(365, NOW), range).firstDay).toBe(firstDay);
});

test.each(['2000', '2199'])('entries dated %s do not stretch the chart', (year) => {
  const wrongTime = new Date(`${year}-06-01T12:00`);
  const entries = [takenAt(NOW), takenAt(wrongTime), reactionAt(wrongTime)];

  const [graph] = doseGraphs(aChart({ entries, addedAt: NOW }), NOW, {});

  expect(graph).toMatchObject({ firstDay: '2027-01-20', spanDays: 6 });
});

test('the line breaks across days with no dose', () => {
  const { points } = graphOf([...dailyDoses(5, at('05T19:00')), ...dailyDoses(8, NOW)]);

  expect(points.map(({ x, isJoined }) => [x, isJoined])).toEqual([
    [0, false],
    [4, true],
    [12, false],
    [19, true],
  ]);
});

test('the chart runs to today after the last dose', () => {
  expect(graphOf(dailyDoses(10, at('10T19:00'))).lastDay).toBe('2027-01-20');
});

test('an up-dose on a dosed day is drawn, with the reaction that followed it', () => {
  const upDose = stepChangedAt(at('20T15:00'), { author: 'family' });

  const { points } = graphOf([takenAt(at('20T08:00')), upDose, reactionAt(at('20T16:00'))]);

  expect(points).toMatchObject([
    { amount: 20, reaction: null },
    { amount: 40, reaction: 'mild' },
  ]);
});

test.each([
  [0.0001, 0.1, 'mcg'],
  [0.025, 30, 'mcg'],
  [0.3, 0.3, 'mg'],
  [1.386, 1.6, 'mg'],
  [20, 20, 'mg'],
  [1000, 1000, 'mg'],
])('the axis for %d mg ends at %d %s', (takenMg, top, unit) => {
  expect(graphOf([takenAt(NOW, { takenMg })])).toMatchObject({ top, unit });
});

test('the chart can be read as words', () => {
  const chart = graphOf([
    takenAt(at('01T19:00')),
    takenAt(at('10T19:00'), { takenMg: 10 }),
    reactionAt(at('10T19:30')),
  ]);

  const words = describeDoseGraph(chart, US_FORMATS);

  expect(plain(words)).toBe(
    'Dose chart since Jan 1, 2027: 2 doses from 10 mg to 20 mg, most recently 10 mg. 1 reaction.',
  );
});

test('each food has a line of its own, without the days on which it was left out', () => {
  const step = THREE_FOOD_STEP;
  const doses = [
    takenAt(at('01T19:00'), { step }),
    takenAt(at('02T19:00'), { step, takenMg: { egg: 0 } }),
  ];

  expect(doseGraphs(aChart({ entries: doses }), NOW, {})).toMatchObject([
    { food: { name: 'Peanut' }, doseCount: 2 },
    { food: { name: 'Cashew' }, doseCount: 2 },
    { food: { name: 'Egg' }, doseCount: 1, points: [{ amount: 400 }] },
  ]);
});

test('a reaction is not marked on a food that was left out that day', () => {
  const entries = [
    takenAt(at('01T19:00'), { step: THREE_FOOD_STEP }),
    takenAt(at('02T19:00'), { step: THREE_FOOD_STEP, takenMg: { egg: 0 } }),
    reactionAt(at('02T19:30')),
  ];

  const graphs = doseGraphs(aChart({ entries }), NOW, {});

  expect(graphs.map(({ reactionCount }) => reactionCount)).toEqual([1, 1, 0]);
});

import { dailyDoses, reactionAt, removed, takenAt } from '@smidgen/dev/samples';
import { addDays } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFormats } from '../time';
import { chartPeriod, describeDoseChart, doseChart } from './dose-chart';

const at = (time) => new Date(`2027-01-${time}`);
const NOW = at('20T20:00');
const chartOf = (entries, range = 'all') => doseChart(entries, chartPeriod(range, NOW));

test('there is no chart without a dose', () => {
  expect(chartOf([reactionAt(at('05T19:00')), removed(takenAt(at('06T19:00')))])).toBeNull();
});

test('a single dose stands at the start of a week', () => {
  expect(chartOf([takenAt(at('20T19:00'))])).toMatchObject({
    lastDay: '2027-01-26',
    points: [{ x: 0, amount: 20 }],
  });
});

test('points are spaced by the days between them', () => {
  const doses = ['01', '02', '12'].map((day) =>
    takenAt(at(`${day}T19:00`), { takenMg: Number(day) }),
  );

  expect(chartOf(doses).points.map(({ x }) => x)).toEqual([0, 1, 11]);
});

test('3,000 equal doses need two points', () => {
  expect(chartOf(dailyDoses(3000, NOW))).toMatchObject({
    doseCount: 3000,
    points: [{ x: 0 }, { x: 2999 }],
  });
});

test('the thinned line passes through every dose', () => {
  const histories = fc.array(fc.constantFrom(10, 20, 20, 20), { minLength: 1, maxLength: 40 });

  const property = fc.property(histories, (amounts) => {
    const doses = amounts.map((takenMg, index) => takenAt(addDays(NOW, index), { takenMg }));
    const { points } = doseChart(doses, {});

    for (const { day, takenMg } of doses) {
      expect(points.findLast((point) => point.day <= day).amount).toBe(takenMg);
      expect(points.find((point) => point.day >= day).amount).toBe(takenMg);
    }
  });
  fc.assert(property, { seed: 7 });
});

test('a day’s worst reaction is marked on its dose', () => {
  const reactions = [reactionAt(at('15T20:30'), { tier: 'severe' }), reactionAt(at('15T22:00'))];

  const { points } = chartOf([...dailyDoses(10, NOW), ...reactions]);

  expect(points.filter(({ reaction }) => reaction)).toEqual([
    { day: '2027-01-15', x: 4, amount: 20, reaction: 'severe' },
  ]);
});

test('a reaction on a day with no dose stands at the dose before it', () => {
  const entries = [
    takenAt(at('01T19:00'), { takenMg: 12 }),
    reactionAt(at('03T08:00')),
    takenAt(at('10T19:00')),
  ];

  expect(chartOf(entries).points[1]).toMatchObject({ x: 2, amount: 12, reaction: 'mild' });
});

test.each([
  ['month', '2026-12-20'],
  ['quarter', '2026-10-20'],
  ['all', '2026-01-21'],
])('the range "%s" of a year’s doses starts on %s', (range, firstDay) => {
  expect(chartOf(dailyDoses(365, NOW), range).firstDay).toBe(firstDay);
});

test('a dose that a wrong clock dated far ahead does not stretch the chart', () => {
  expect(chartOf([takenAt(NOW), takenAt(addDays(NOW, 400))]).spanDays).toBe(6);
});

test.each([
  [0.0001, 0.1, 'mcg'],
  [0.025, 30, 'mcg'],
  [0.3, 0.3, 'mg'],
  [1.386, 1.6, 'mg'],
  [20, 20, 'mg'],
  [1000, 1000, 'mg'],
])('the axis for %d mg ends at %d %s', (takenMg, top, unit) => {
  expect(chartOf([takenAt(NOW, { takenMg })])).toMatchObject({ top, unit });
});

test('the chart can be read as words', () => {
  const chart = chartOf([
    takenAt(at('01T19:00')),
    takenAt(at('10T19:00'), { takenMg: 10 }),
    reactionAt(at('10T19:30')),
  ]);

  const words = describeDoseChart(chart, createFormats({ locale: 'en-US', decimalMark: '.' }));

  expect(words.replaceAll('\u00a0', ' ')).toBe(
    'Dose chart since Jan 1, 2027: 2 doses from 10 mg to 20 mg, most recently 10 mg. 1 reaction.',
  );
});

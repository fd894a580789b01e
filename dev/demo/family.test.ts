import { TZDate } from '@date-fns/tz';
import {
  currentPlan,
  doseGate,
  instantOf,
  medicationInForce,
  medicationsOf,
  recordMissedDays,
} from '@smidgen/core';
import { expect, test } from 'vitest';
import { demoFamilyCharts } from './family';

const ZONE = 'America/New_York';

test.each([
  new TZDate(2027, 0, 7, 0, 0, ZONE),
  new TZDate(2027, 0, 7, 6, 30, ZONE),
  new TZDate(2027, 0, 7, 19, 0, ZONE),
  new TZDate(2027, 0, 7, 23, 59, ZONE),
  new TZDate(2027, 2, 14, 3, 30, ZONE),
  new TZDate(2027, 10, 7, 23, 59, ZONE),
])('both demo children can have their dose at %s, with nothing missed or dated ahead', (now) => {
  for (const chart of Object.values(demoFamilyCharts(now))) {
    expect(doseGate(chart, now).kind).toBe('open');
    expect(recordMissedDays(chart, now).changes).toEqual([]);
    expect(chart.entries.filter(({ deviceTime }) => deviceTime > instantOf(now))).toEqual([]);
  }
});

test('Maya is on the clinic’s 20 mg, which illness halves', () => {
  const { mode, step, protocol } = currentPlan(demoFamilyCharts(new Date(2027, 0, 7)).maya);

  expect([mode, step.doseMg]).toEqual(['clinic', 20]);
  expect(protocol.rules[0]).toMatchObject({ trigger: 'illness', reducePercent: 50 });
});

test('the two children carry different doses of epinephrine', () => {
  const charts = Object.values(demoFamilyCharts(new Date(2027, 0, 7)));

  const doses = charts.map((chart) => medicationInForce(medicationsOf(chart), 'epinephrine').dose);

  expect(doses).toEqual([0.3, 0.15]);
});

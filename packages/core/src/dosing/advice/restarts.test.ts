import {
  aChart,
  aClinicPlan,
  aProtocol,
  at,
  contextAt,
  dailyDoses,
  takenAt,
} from '@smidgen/dev/samples';
import { subDays } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { chartAfter, editPlan } from '../../portal';
import { doseFlags } from '../logging/dose-flags';
import { lowerDoseInForce } from './lower-dose';

const NOW = at('Fri 18:00');
const protocol = aProtocol({ restartRules: [{ afterDays: 2, percentOfDose: 50, doseCount: 2 }] });

function withRuleAddedAt(time, entries) {
  const chart = aChart({ clinicPlan: aClinicPlan(), entries, addedAt: subDays(NOW, 400) });
  return chartAfter(chart, editPlan(chart, { version: 1, protocol }, contextAt(time)).changes);
}

describe.each([
  ['before it, while the phone was offline', 'Wed 10:00', ['above_order'], 50],
  ['after it', 'Fri 10:00', [], 100],
])('a full dose after a break, with a rule added %s', (_, time, flags, nextPercent) => {
  const fullDose = takenAt(at('Thu 19:00'));
  const chart = withRuleAddedAt(at(time), [takenAt(at('Mon 19:00')), fullDose]);

  test(`has the flags [${flags}]`, () => {
    expect(doseFlags(chart, NOW).get(fullDose.id)).toEqual(flags);
  });

  test(`is followed by ${nextPercent}% of the dose`, () => {
    expect(lowerDoseInForce(chart, NOW)?.percentOfDose ?? 100).toBe(nextPercent);
  });
});

test('where a chart begins long after the rule, its first dose is not taken to follow a break', () => {
  const chart = withRuleAddedAt(subDays(NOW, 300), dailyDoses(40, at('Thu 19:00')));

  expect([...doseFlags(chart, NOW).values()].flat()).toEqual([]);
});

import { aChart, aClinicPlan, aStandardPlan, contextAt } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { pickStandardStep } from './decisions';

const PICKED_AT = '2027-01-06T18:00:00.000Z';
const pick = { stepId: 'standard-2', stepSince: '2027-01-02' };
const justPicked = aChart({ standardPlan: aStandardPlan({ pickedAt: PICKED_AT }) });

const at = (time: string) => contextAt(new Date(time));

test('a step can be corrected in the last minute of the 24 hours', () => {
  expect(pickStandardStep(justPicked, pick, at('2027-01-07T17:59Z'))).toMatchObject({
    changes: [{ type: 'standardPlan', data: pick }],
  });
});

test('a step cannot be corrected after 24 hours', () => {
  expect(pickStandardStep(justPicked, pick, at('2027-01-07T18:00Z')).ok).toBe(false);
});

test('a correction does not start the 24 hours again', () => {
  expect(pickStandardStep(justPicked, pick, at('2027-01-07T12:00Z'))).toMatchObject({
    changes: [{ data: { pickedAt: PICKED_AT } }],
  });
});

test.each([
  ['an up-dose has moved it', aChart({ standardPlan: aStandardPlan({ pickedAt: null }) })],
  ['a clinic sets the plan', { ...justPicked, clinicPlan: aClinicPlan() }],
])('a step cannot be corrected once %s', (_, chart) => {
  expect(pickStandardStep(chart, pick, at('2027-01-07T12:00Z')).ok).toBe(false);
});

test('a step picked after an unlink follows that link', () => {
  const clinicPlan = aClinicPlan({ unlinkedAt: PICKED_AT });

  expect(pickStandardStep(aChart({ clinicPlan }), pick, at('2027-01-09T12:00Z'))).toMatchObject({
    changes: [{ data: { ...pick, followsLinkId: clinicPlan.linkId } }],
  });
});

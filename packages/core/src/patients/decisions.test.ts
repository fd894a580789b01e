import { aChart, aClinicPlan, aStandardPlan } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { pickStandardStep } from './decisions';

const PICKED_AT = '2027-01-06T18:00:00.000Z';
const pick = { stepId: 'standard-2', stepSince: '2027-01-02' };
const justPicked = aChart({ standardPlan: aStandardPlan({ pickedAt: PICKED_AT }) });

const at = (time: string) => ({ now: new Date(time), newId: () => 'unused' });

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

test('a step that an up-dose has moved cannot be corrected', () => {
  const chart = aChart({ standardPlan: aStandardPlan({ pickedAt: null }) });

  expect(pickStandardStep(chart, pick, at('2027-01-07T12:00Z')).ok).toBe(false);
});

test('a linked patient cannot be given a standard step', () => {
  const chart = { ...justPicked, clinicPlan: aClinicPlan() };

  expect(pickStandardStep(chart, pick, at('2027-01-07T12:00Z')).ok).toBe(false);
});

test('a step picked after an unlink follows that link', () => {
  const clinicPlan = aClinicPlan({ unlinkedAt: PICKED_AT });

  expect(pickStandardStep(aChart({ clinicPlan }), pick, at('2027-01-09T12:00Z'))).toMatchObject({
    changes: [{ data: { ...pick, followsLinkId: clinicPlan.linkId } }],
  });
});

import { LONG_AGO, aChart, aClinicPlan, sampleId } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { unseenPlan } from './plan-change';

const linkId = sampleId();
const linked = (facts) => aChart({ clinicPlan: aClinicPlan({ linkId, ...facts }) });

test.each([
  ['no version', null],
  ['an earlier version', { linkId, version: 2 }],
  ['that version of a former link', { linkId: sampleId(), version: 3 }],
])('a changed plan is announced on a phone that has seen %s', (_, seen) => {
  expect(unseenPlan(linked({ version: 3 }), seen)).toEqual({ linkId, version: 3 });
});

test.each([
  ['that came with the link', { version: 1 }, null],
  ['that this phone has seen', { version: 3 }, { linkId, version: 3 }],
  ['of a former clinic', { version: 3, unlinkedAt: LONG_AGO }, null],
])('a plan %s is not announced', (_, facts, seen) => {
  expect(unseenPlan(linked(facts), seen)).toBeNull();
});

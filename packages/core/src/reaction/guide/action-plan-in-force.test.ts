import { LONG_AGO, aChart, aClinicPlan, aStandardPlan } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { STANDARD_ACTION_PLAN } from '../../clinical';
import { actionPlanInForce } from './action-plan-in-force';

const linked = aClinicPlan({ actionPlan: { ...STANDARD_ACTION_PLAN, name: 'Riverside’s plan' } });
const unlinked = { ...linked, unlinkedAt: LONG_AGO };
const chosenSince = aStandardPlan({ followsLinkId: unlinked.linkId });

test.each([
  ['a standard patient', 'standard', {}],
  ['a clinic patient', 'clinic', { clinicPlan: linked }],
  [
    'a clinic patient who was once standard',
    'clinic',
    { clinicPlan: linked, standardPlan: aStandardPlan() },
  ],
  ['a clinic patient with no action plan yet', 'standard', { clinicPlan: aClinicPlan() }],
  ['an unlinked patient', 'former_clinic', { clinicPlan: unlinked }],
  [
    'an unlinked patient who chose again',
    'standard',
    { clinicPlan: unlinked, standardPlan: chosenSince },
  ],
])('for %s, the source of the action plan is %s', (_, source, facts) => {
  expect(actionPlanInForce(aChart(facts)).source).toBe(source);
});

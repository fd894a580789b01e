import { aChart, aClinicPlan, deferredAt, reactionAt, takenAt } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { describeRemoval } from './describe-removal';

const at = (time) => new Date(`2027-01-${time}`);
const removalOf = (entry, chart = aChart()) =>
  describeRemoval({ entry, addedNotes: [], sharesDayWithDose: false }, chart, at('07T20:00'));

test.each([
  ['a running deferral', /^This ends the deferral/, deferredAt(at('07T19:00'), 3)],
  ['a deferral that is over', /^Delete it only if/, deferredAt(at('07T09:00'), 3)],
  ['a moderate reaction', /not lift its hold/, reactionAt(at('07T19:00'), { tier: 'moderate' })],
])('deleting %s says %s', (_, words, entry) => {
  expect(removalOf(entry)).toMatch(words);
});

test('deleting a clinic patient’s entry says that the clinic still sees it', () => {
  const chart = aChart({ clinicPlan: aClinicPlan() });

  expect(removalOf(takenAt(at('07T19:00')), chart)).toContain(
    'Riverside Allergy will still see it',
  );
});

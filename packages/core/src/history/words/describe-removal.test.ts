import { aChart, aClinicPlan, deferredAt, reactionAt, takenAt } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { describeRemoval } from './describe-removal';

const at = (time) => new Date(`2027-01-${time}`);
const removalOf = (entry, chart = aChart()) =>
  describeRemoval({ entry, addedNotes: [], sharesDayWithDose: false }, chart, at('07T20:00'));

test('deleting a running deferral says that it ends', () => {
  expect(removalOf(deferredAt(at('07T19:00'), 3))).toContain('This ends the deferral');
});

test('deleting a deferral that is over promises nothing', () => {
  expect(removalOf(deferredAt(at('07T09:00'), 3))).not.toContain('ends the deferral');
});

test('deleting a moderate reaction says that its hold stays', () => {
  expect(removalOf(reactionAt(at('07T19:00'), { tier: 'moderate' }))).toContain(
    'does not lift its hold',
  );
});

test('deleting a clinic patient’s entry says that the clinic still sees it', () => {
  const chart = aChart({ clinicPlan: aClinicPlan() });

  expect(removalOf(takenAt(at('07T19:00')), chart)).toContain(
    'Riverside Allergy will still see it',
  );
});

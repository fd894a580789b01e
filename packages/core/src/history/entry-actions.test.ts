import {
  aChart,
  aClinicPlan,
  deferredAt,
  missedAt,
  reactionAt,
  takenAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { canRecordMissedDose, describeRemoval } from './entry-actions';

const at = (time) => new Date(`2027-01-${time}`);
const removalOf = (entry, chart = aChart()) =>
  describeRemoval({ entry, addedNotes: [], sharesDayWithDose: false }, chart, at('07T20:00'));

test.each([
  ['07T22:59', true],
  ['07T23:01', false],
])('on %s, recording a dose missed at 23:00 the day before is offered: %s', (now, offered) => {
  expect(canRecordMissedDose(missedAt(at('06T23:00')), at(now))).toBe(offered);
});

test('a missed day that lies wholly over 24 hours back can’t be recorded', () => {
  const missed = missedAt(at('06T01:30'), { day: '2027-01-05' });

  expect(canRecordMissedDose(missed, at('07T01:00'))).toBe(false);
});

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

test('deleting an up-dose says that the step stays', () => {
  expect(removalOf(takenAt(at('07T10:00'), { flags: ['up_dose'] }))).toContain(
    'does not undo the change of step',
  );
});

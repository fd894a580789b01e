import {
  aChart,
  aClinicPlan,
  at,
  dailyDoses,
  lowerDoseAt,
  resumedAt,
  stepChangedAt,
  visitAt,
} from '@smidgen/dev/samples';
import { addDays } from 'date-fns/addDays';
import { expect, test } from 'vitest';
import { unreadClinicNotes } from './clinic-notes';

const noted = (entry, note) => ({ ...entry, note, authorName: 'Nina Park' });
const resume = noted(resumedAt(at('Mon 09:00')), 'Start again at half');

function textsOf(entries, { readIds = [], plan = {} } = {}) {
  const chart = aChart({ clinicPlan: aClinicPlan(plan), entries });
  return unreadClinicNotes(chart, readIds).map(({ text }) => text);
}

test('a note is signed with its author and the clinic', () => {
  const [note] = unreadClinicNotes(aChart({ clinicPlan: aClinicPlan(), entries: [resume] }), []);

  expect(note.signature).toBe('Nina Park, Riverside Allergy');
});

test('the newest note comes first', () => {
  const entries = [
    resume,
    noted(visitAt(at('Tue 10:00')), 'Went well'),
    noted(stepChangedAt(at('Wed 10:00')), 'Up one'),
  ];

  expect(textsOf(entries)).toEqual(['Up one', 'Went well', 'Start again at half']);
});

test('a note on a visit that was recorded late is dated when it was written', () => {
  const visit = visitAt(at('Mon 10:00'), { createdAt: '2027-01-05T15:00:00.000Z' });
  const chart = aChart({ clinicPlan: aClinicPlan(), entries: [noted(visit, 'Start tomorrow')] });

  expect(unreadClinicNotes(chart, [])).toMatchObject([{ day: '2027-01-05' }]);
});

test('the same note on two entries of one order shows once', () => {
  expect(textsOf([resume, noted(lowerDoseAt(at('Mon 09:00')), resume.note)])).toHaveLength(1);
});

test('an acknowledged note is gone', () => {
  expect(textsOf([resume], { readIds: [resume.id] })).toEqual([]);
});

test('a former clinic’s note is not shown under the new clinic’s name', () => {
  expect(textsOf([resume], { plan: { linkedAt: '2027-01-06T00:00:00.000Z' } })).toEqual([]);
});

test.each([
  [29, 1],
  [30, 0],
])('after %d doses, %d note is left', (doses, count) => {
  const entries = [resume, ...dailyDoses(doses, addDays(at('Mon 19:00'), 40))];

  expect(textsOf(entries)).toHaveLength(count);
});

import { aChart, aClinicPlan, at, contextAt, saved } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { nextVisit } from '../dosing';
import { allergistContact } from './allergist';
import { allergistFormSchema, saveAllergistDetails } from './allergist-form';

const now = at('Thu 18:30');
const allergist = { name: 'Dr. Okafor', phone: '202 555 0199' };
const noVisit = { day: null, timeOfDay: null };
const parse = (typed) =>
  allergistFormSchema('2027-01-07').safeParse({ allergist, appointment: noVisit, ...typed });

test('a linked clinic is called in place of the family’s own allergist', () => {
  const chart = aChart({ patient: { allergist }, clinicPlan: aClinicPlan() });

  expect(allergistContact(chart).name).toBe('Riverside Allergy');
});

test('an allergist with no number can’t be called', () => {
  expect(
    allergistContact(aChart({ patient: { allergist: { ...allergist, phone: '' } } })),
  ).toBeNull();
});

test('an empty form means no allergist and no visit', () => {
  expect(parse({ allergist: { name: ' ', phone: ' ' } }).data).toEqual({
    allergist: null,
    appointment: null,
  });
});

test.each([
  [{ allergist: { name: '', phone: 'ask at the desk' } }, ['allergist', 'phone']],
  [{ appointment: { day: '2027-01-06', timeOfDay: null } }, ['appointment', 'day']],
])('%j is refused beside its field', (typed, path) => {
  expect(parse(typed).error.issues[0].path).toEqual(path);
});

test('the family’s next visit is saved', () => {
  const appointment = { day: '2027-01-12', timeOfDay: '10:00' };

  const chart = saved(aChart(), saveAllergistDetails(aChart(), { appointment }, contextAt(now)));

  expect(nextVisit(chart, now)).toEqual(appointment);
});

test('a family can’t move a linked clinic’s visit', () => {
  const chart = aChart({ clinicPlan: aClinicPlan() });

  expect(saveAllergistDetails(chart, { appointment: null }, contextAt(now)).ok).toBe(false);
});

import {
  ILLNESS_DEFERS,
  MAYA_ID,
  aMedication,
  aReminder,
  aStandardPlan,
  takenAt,
} from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { syncRecordSchema } from '../wire';
import { protocolSchema } from './protocol';
import { RECORD_FORMAT, upgradeProtocol, upgradeRecord } from './upgrade';

const TIME = '2027-01-08T00:00:00.000Z';
const BASE = {
  id: 'entry',
  patientId: MAYA_ID,
  author: 'family',
  deviceTime: TIME,
  day: '2027-01-07',
  utcOffsetMinutes: -300,
  createdAt: TIME,
  editedAt: null,
  removedAt: null,
  note: 'With yogurt',
};
const STEP_COPY = { number: 4, food: 'Cashew', plannedMg: 20, route: 'sublingual' };
const CASHEW = { id: 'food-1', name: 'Cashew', plannedMg: 20, route: 'sublingual', measure: null };
const DOSE = {
  kind: 'dose',
  status: 'reduced',
  step: STEP_COPY,
  advisedMg: 10,
  takenMg: 8,
  reasons: [],
  flags: [],
};
const DEFERRAL = { kind: 'deferral', step: STEP_COPY, deferHours: 3, reasons: [ILLNESS_DEFERS] };

function protocolWith(measure) {
  const step = {
    id: 'a',
    food: 'Cashew',
    doseMg: 20,
    minDays: 14,
    route: 'sublingual',
    measure,
    notes: 'After a snack',
  };
  return {
    name: 'Cashew',
    steps: [step],
    rules: [ILLNESS_DEFERS],
    watchMinutes: 60,
    restMinutes: 120,
  };
}

const open = (type, data) =>
  syncRecordSchema.safeParse(upgradeRecord({ type, revision: 7, data }, 1));
const openEntry = (facts) => open('entry', { ...BASE, ...facts });
const entryOf = (facts) => openEntry(facts).data.data;

test('a dose keeps its step and its three amounts', () => {
  expect(entryOf(DOSE)).toMatchObject({
    ...BASE,
    status: 'reduced',
    stepNumber: 4,
    foods: [{ ...CASHEW, advisedMg: 10, takenMg: 8, takenQuantity: null }],
    place: 'home',
  });
});

test('a record keeps its revision', () => {
  expect(openEntry(DOSE).data.revision).toBe(7);
});

test('an up-dose was given at the clinic', () => {
  expect(entryOf({ ...DOSE, flags: ['up_dose'] })).toMatchObject({
    place: 'clinic',
    flags: ['up_dose'],
  });
});

test('a deferral ends when its hours were up', () => {
  expect(entryOf(DEFERRAL).endsAt).toBe('2027-01-08T03:00:00.000Z');
});

test.each([DEFERRAL, { kind: 'missed', step: STEP_COPY }])(
  'a $kind entry keeps its step',
  (facts) => {
    expect(entryOf(facts).step).toEqual({ number: 4, foods: [CASHEW] });
  },
);

test('a change of step keeps both steps', () => {
  const to = { ...STEP_COPY, number: null, plannedMg: 300 };

  expect(entryOf({ kind: 'step_change', from: STEP_COPY, to })).toMatchObject({
    from: { number: 4, foods: [CASHEW] },
    to: { number: null, foods: [{ ...CASHEW, plannedMg: 300 }] },
  });
});

const INJECTION = {
  actionId: 'guide-epinephrine',
  text: 'Gave epinephrine',
  medicationKind: 'epinephrine',
  doneAt: TIME,
};

test.each([
  { kind: 'extra_dose', circumstance: 'second_dose' },
  {
    kind: 'reaction',
    doseEventId: 'dose',
    symptoms: ['wheeze'],
    tier: 'severe',
    actionsDone: [INJECTION],
    outcome: 'hospital',
    holdCause: 'epinephrine',
  },
  { kind: 'clearance', basis: 'allergist_cleared', holdKeys: ['reaction:severe'] },
  { kind: 'acknowledgement' },
  { kind: 'added_note', entryId: 'dose' },
  { kind: 'pause' },
  { kind: 'resume' },
  { kind: 'link', clinicName: 'Riverside Allergy' },
  { kind: 'unlink', clinicName: 'Riverside Allergy', wasPaused: true },
])('a $kind entry keeps every field', (facts) => {
  expect(entryOf(facts)).toMatchObject({ ...BASE, ...facts });
});

test.each([
  [
    'patient',
    { id: MAYA_ID, name: 'Maya', birthDate: '2019-09-14', weightKg: 23, createdAt: TIME },
  ],
  ['standardPlan', aStandardPlan()],
  ['medication', aMedication()],
  ['reminder', aReminder('19:00')],
])('a %s record keeps every field', (type, data) => {
  expect(open(type, data).data.data).toMatchObject(data);
});

test('a clinic’s plan keeps its dose, and gains no restart rule', () => {
  const plan = {
    patientId: MAYA_ID,
    linkId: MAYA_ID,
    clinic: { id: MAYA_ID, name: 'Riverside Allergy', phone: '202 555 0142' },
    linkedAt: TIME,
    unlinkedAt: null,
    version: 3,
    stepId: 'a',
    stepSince: '2027-01-01',
    actionPlan: null,
    medications: [],
  };
  const steps = [{ id: 'a', foods: [CASHEW], minDays: 14, notes: 'After a snack' }];

  expect(open('clinicPlan', { ...plan, protocol: protocolWith('') }).data.data).toMatchObject({
    ...plan,
    protocol: { steps, rules: [ILLNESS_DEFERS], restartRules: [], holdAfterDays: 3 },
  });
});

test('a household measure stays text', () => {
  const { steps } = protocolSchema.parse(upgradeProtocol(protocolWith('2 mL of mix B'), 1));

  expect(steps[0].foods[0].measure).toEqual({ kind: 'text', text: '2 mL of mix B' });
});

test.each([
  ['The amount must be more than zero.', { ...DOSE, takenMg: 0 }],
  ['The amount must be more than zero.', { ...DOSE, takenMg: -2 }],
  ['Enter an amount.', { ...DOSE, takenMg: 'ten' }],
  ['Enter the food.', { ...DOSE, step: { ...STEP_COPY, food: ' ' } }],
  ['A deferral ends after it begins, and within 336 hours.', { ...DEFERRAL, deferHours: 0 }],
  ['A deferral ends after it begins, and within 336 hours.', { ...DEFERRAL, deferHours: 337 }],
  ['Choose a real date and time.', { ...DEFERRAL, deferHours: 1e308 }],
  ['Choose a real date and time.', { ...DEFERRAL, deviceTime: 'tonight' }],
])('a bad entry is still refused with "%s"', (message, facts) => {
  expect(openEntry(facts).error.issues[0].message).toBe(message);
});

test.each([null, 'text', { type: 'entry', data: 7 }])(
  '%j is left for the schema to refuse',
  (record) => {
    expect(upgradeRecord(record, 1)).toBe(record);
  },
);

test('a record of the current format is left as it is', () => {
  const record = { type: 'entry', data: takenAt(new Date(TIME)) };

  expect(upgradeRecord(record, RECORD_FORMAT)).toBe(record);
});

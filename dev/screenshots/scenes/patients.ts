import { randomUUID } from 'node:crypto';
import { addLinkCode } from '../../memory-server/links';
import {
  MAYA_ID,
  THEO,
  THREE_FOOD_STEP,
  aChart,
  aClinicPlan,
  aReminder,
  aStandardPlan,
  aThreeFoodProtocol,
  dailyDoses,
  deferredAt,
  lowerDoseAt,
  reactionAt,
  takenAt,
} from '../../samples';
import type { BrowserPhone } from '../browser-phone';
import { tapping, type Scene } from '../scene';

const january = (day: number): Date => new Date(2027, 0, day, 17, 45);

const maya = aChart({
  clinicPlan: aClinicPlan(),
  reminders: [aReminder('19:00')],
  entries: [
    takenAt(january(1)),
    takenAt(january(2), { status: 'reduced', advisedMg: 10, takenMg: 10 }),
    ...dailyDoses(4, january(6)),
  ],
});
const threeFoods = { step: THREE_FOOD_STEP, authorName: 'Dad' };
const theo = aChart({
  patient: THEO,
  clinicPlan: aClinicPlan({ protocol: aThreeFoodProtocol() }),
  entries: [
    ...dailyDoses(2, january(2), threeFoods),
    deferredAt(january(3), 12),
    takenAt(january(4), threeFoods),
    takenAt(january(5), { ...threeFoods, takenMg: { egg: 0 } }),
    takenAt(january(6), { ...threeFoods, place: 'clinic' }),
    takenAt(january(7), threeFoods),
  ],
});
const longName = aChart({
  patient: { name: 'Maximiliana Alexandrina Featherstonehaugh-Cholmondeley Smith' },
  standardPlan: aStandardPlan({ pickedAt: january(7).toISOString() }),
  entries: [
    ...dailyDoses(3, january(5)),
    reactionAt(january(5), { tier: 'moderate', holdCause: 'moderate' }),
  ],
});
const unlinked = aChart({ clinicPlan: aClinicPlan({ unlinkedAt: january(7).toISOString() }) });

const edit = `/patients/${MAYA_ID}/edit`;
const choosePlan = `/patients/${MAYA_ID}/choose-plan`;
const STANDARD = 'My allergist isn’t on Smidgen';

async function fillIn(
  phone: BrowserPhone,
  mode: string,
  born = new Date(2019, 8, 14),
): Promise<void> {
  await phone.type('Name', 'Maya');
  await phone.pickDate('Date of birth', born);
  await phone.press('Date of birth');
  await phone.press(mode);
}

async function enterCode(phone: BrowserPhone): Promise<void> {
  await fillIn(phone, 'My clinic gave me a code');
  await phone.type('Link code', 'ACDE-3467');
  await phone.press('Find my clinic');
  await phone.see(/Link to Riverside|Code not valid/);
}

async function confirmClinic(phone: BrowserPhone): Promise<void> {
  await enterCode(phone);
  await phone.press('Yes, this is our clinic');
  await phone.see(/Is this the right code|Already linked/);
}

export const scenes: Scene[] = [
  { name: 'patient-list', charts: [maya, theo] },
  { name: 'patient-list-new', subscription: 'none' },
  { name: 'patient-list-empty' },
  { name: 'patient-list-locked', charts: [maya, theo], subscription: 'past_due' },
  { name: 'patient-list-long-name', charts: [longName, theo] },
  { name: 'patient-list-who', charts: [longName, theo], steps: tapping('Reaction') },
  { name: 'patient-add-errors', path: '/add-patient', steps: tapping('Save patient') },
  {
    name: 'patient-add-standard',
    path: '/add-patient',
    async steps(phone) {
      await fillIn(phone, STANDARD);
      await phone.see('Save patient');
    },
  },
  {
    name: 'patient-add-baby',
    path: '/add-patient',
    async steps(phone) {
      await fillIn(phone, STANDARD, new Date(2026, 5, 1));
      await phone.see('Current step');
    },
  },
  {
    name: 'patient-add-weight',
    path: '/add-patient',
    async steps(phone) {
      await phone.type('Name', 'Maya');
      await phone.type('Weight (optional)', '28');
    },
  },
  {
    name: 'patient-add-same',
    path: '/add-patient',
    charts: [maya],
    async steps(phone) {
      await fillIn(phone, STANDARD);
      await phone.see('This is someone else');
    },
  },
  {
    name: 'patient-add-first-dose',
    path: '/add-patient',
    async steps(phone) {
      await fillIn(phone, STANDARD);
      await phone.press('Save patient');
      await phone.see('Was it given at the clinic?');
    },
  },
  { name: 'patient-add-bad-code', path: '/add-patient', steps: enterCode },
  {
    name: 'patient-add-clinic',
    path: '/add-patient',
    prepare: ({ server }) => addLinkCode(server.memory, 'ACDE3467'),
    steps: enterCode,
  },
  {
    name: 'patient-add-other-name',
    path: '/add-patient',
    prepare: ({ server }) => addLinkCode(server.memory, 'ACDE3467', { patientName: 'Mia Ellis' }),
    steps: confirmClinic,
  },
  {
    name: 'patient-add-already-linked',
    path: '/add-patient',
    prepare({ server }) {
      addLinkCode(server.memory, 'ACDE3467');
      addLinkCode(server.memory, 'FGHJ3467', {
        id: randomUUID(),
        usedAt: january(2).toISOString(),
      });
    },
    steps: confirmClinic,
  },
  { name: 'patient-edit', path: edit, charts: [longName] },
  {
    name: 'patient-edit-step',
    path: `/patients/${MAYA_ID}/correct-step`,
    charts: [longName],
    steps: tapping('Current step'),
  },
  { name: 'patient-unlink', path: edit, charts: [maya], steps: tapping('Unlink') },
  {
    name: 'patient-unlink-lower-dose',
    path: edit,
    charts: [aChart({ clinicPlan: aClinicPlan(), entries: [lowerDoseAt(january(6))] })],
    steps: tapping('Unlink'),
  },
  { name: 'patient-delete', path: edit, charts: [maya], steps: tapping('Delete') },
  { name: 'patient-link-later', path: choosePlan, charts: [aChart()] },
  { name: 'patient-choose-plan', path: choosePlan, charts: [unlinked] },
];

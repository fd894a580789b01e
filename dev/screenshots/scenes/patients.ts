import { addLinkCode } from '../../memory-server/links';
import {
  MAYA_ID,
  THEO,
  aChart,
  aClinicPlan,
  aStandardPlan,
  dailyDoses,
  deferredAt,
  reactionAt,
  takenAt,
} from '../../samples';
import type { BrowserPhone } from '../browser-phone';
import type { Scene } from '../scene';

const january = (day: number): Date => new Date(2027, 0, day, 17, 45);

const maya = aChart({
  clinicPlan: aClinicPlan(),
  entries: [
    takenAt(january(1)),
    takenAt(january(2), { status: 'reduced', advisedMg: 10, takenMg: 10 }),
    ...dailyDoses(4, january(6)),
  ],
});
const theo = aChart({
  patient: THEO,
  standardPlan: aStandardPlan({ stepId: 'standard-2' }),
  entries: [...dailyDoses(2, january(2)), deferredAt(january(3)), ...dailyDoses(4, january(7))],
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

export const scenes: Scene[] = [
  { name: 'patient-list', charts: [maya, theo] },
  { name: 'patient-list-new', subscription: 'none' },
  { name: 'patient-list-empty' },
  { name: 'patient-list-locked', charts: [maya, theo], subscription: 'past_due' },
  { name: 'patient-list-long-name', charts: [longName, theo] },
  { name: 'patient-list-who', charts: [longName, theo], steps: (phone) => phone.press('Reaction') },
  {
    name: 'patient-add-errors',
    path: '/add-patient',
    steps: (phone) => phone.press('Save patient'),
  },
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
  { name: 'patient-add-bad-code', path: '/add-patient', steps: enterCode },
  {
    name: 'patient-add-clinic',
    path: '/add-patient',
    prepare: ({ server }) => addLinkCode(server.memory, 'ACDE3467'),
    steps: enterCode,
  },
  { name: 'patient-edit', path: edit, charts: [longName] },
  {
    name: 'patient-edit-step',
    path: `/patients/${MAYA_ID}/correct-step`,
    charts: [longName],
    steps: (phone) => phone.press('Current step'),
  },
  { name: 'patient-unlink', path: edit, charts: [maya], steps: (phone) => phone.press('Unlink') },
  { name: 'patient-delete', path: edit, charts: [maya], steps: (phone) => phone.press('Delete') },
  { name: 'patient-link-later', path: choosePlan, charts: [aChart()] },
  { name: 'patient-choose-plan', path: choosePlan, charts: [unlinked] },
];

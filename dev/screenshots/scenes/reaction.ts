import type { PatientChart } from '@smidgen/core';
import {
  aChart,
  aClinicPlan,
  ALBUTEROL,
  aMedication,
  CETIRIZINE,
  dailyDoses,
  epinephrineAt,
  MAYA_ID,
  openReactionAt,
  reactionAt,
} from '../../samples';
import { tapping, type Scene } from '../scene';

const now = new Date(2027, 0, 7, 19, 22);
const entries = dailyDoses(5, new Date(2027, 0, 7, 19, 4));

const injector = aMedication({ name: 'Auto-injector' });
const inhaler = { ...ALBUTEROL, expiresOn: '2027-01-31' };

const maya = aChart({
  entries,
  clinicPlan: aClinicPlan({ medications: [injector, CETIRIZINE] }),
  ownMedications: [inhaler, aMedication({ name: 'School injector', expiresOn: '2027-11-30' })],
});

const longNames = aChart({
  entries,
  patient: { name: 'Maximiliana-Wilhelmina-Alexandrina-Featherstonehaugh-Montagu' },
  ownMedications: [
    aMedication({ name: 'Epinephrine injection USP auto-injector junior, kitchen pack' }),
  ],
});

const misentered = aChart({
  ownMedications: [aMedication({ name: 'Auto-injector', dose: 3, unit: 'mL', route: 'oral' })],
});

function afterEpinephrine(entryAt: typeof reactionAt, time: Date): PatientChart {
  const actionsDone = [epinephrineAt(time)];
  const reaction = entryAt(time, { tier: 'severe', symptoms: ['wheeze'], actionsDone });
  return aChart({ ...maya, entries: [...entries, reaction] });
}

function at(screen: string, chart: PatientChart = maya): Omit<Scene, 'name'> {
  return { now, charts: [chart], path: `/patients/${MAYA_ID}/${screen}` };
}

const GIVE_EPINEPHRINE = ['Throat tightness', 'Done: Use epinephrine'];

export const scenes: Scene[] = [
  { name: 'guide-symptoms', ...at('reaction') },
  { name: 'guide-symptoms-milder', ...at('reaction'), steps: tapping('Milder symptoms') },
  { name: 'guide-symptoms-picked', ...at('reaction'), steps: tapping('Itchy mouth') },
  {
    name: 'guide-mild',
    ...at('reaction'),
    steps: tapping('Itchy mouth', 'Show what to do', 'Done: Stop the dose'),
  },
  { name: 'guide-moderate', ...at('reaction'), steps: tapping('A few hives', 'Show what to do') },
  { name: 'guide-severe', ...at('reaction'), steps: tapping('Throat tightness') },
  {
    name: 'guide-severe-long-names',
    ...at('reaction', longNames),
    steps: tapping('Itchy skin', 'Mild nausea'),
  },
  { name: 'guide-timer', ...at('reaction'), steps: tapping(...GIVE_EPINEPHRINE) },
  {
    name: 'guide-second-dose',
    ...at('reaction', afterEpinephrine(openReactionAt, new Date(2027, 0, 7, 19, 15))),
  },
  {
    name: 'guide-symptoms-return',
    ...at('reaction', afterEpinephrine(reactionAt, new Date(2027, 0, 7, 19, 8))),
    steps: tapping('Itchy skin'),
  },
  {
    name: 'guide-other-medicines',
    ...at('reaction?symptom=itchy_mouth'),
    steps: tapping('Mark given: Albuterol'),
  },
  {
    name: 'guide-crew-summary',
    ...at('reaction'),
    steps: tapping(...GIVE_EPINEPHRINE, 'Summary for the ambulance crew'),
  },
  { name: 'guide-end', ...at('reaction'), steps: tapping('Wheeze', 'End and save') },
  {
    name: 'guide-saved',
    ...at('reaction'),
    steps: tapping(...GIVE_EPINEPHRINE, 'End and save', 'Went to hospital', 'Save reaction'),
  },
  {
    name: 'guide-no-patient',
    path: '/reaction',
    signedIn: false,
    disclaimerAccepted: true,
    steps: tapping('Severe or not sure'),
  },
  {
    name: 'past-reaction',
    ...at('past-reaction'),
    steps: tapping('Pick symptoms', 'A few hives', 'That’s all', 'Gave Cetirizine'),
  },
  { name: 'medications', ...at('medications') },
  { name: 'medications-to-correct', ...at('medications', misentered) },
  { name: 'medications-empty', ...at('medications', aChart()) },
  { name: 'medications-add', ...at('medications/new', aChart()) },
  { name: 'medications-errors', ...at('medications/new'), steps: tapping('Save medicine') },
  { name: 'action-plan', ...at('action-plan') },
  { name: 'action-plan-mild', ...at('action-plan'), steps: tapping('Mild') },
];

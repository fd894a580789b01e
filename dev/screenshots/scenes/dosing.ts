import type { PatientChart, StepFood } from '@smidgen/core';
import {
  CASHEW_MILK,
  EGG_POWDER,
  MAYA_ID,
  PEANUT_PUFFS,
  THREE_FOOD_STEP,
  aChart,
  aClinicPlan,
  aFood,
  aMeasure,
  aMedication,
  aProtocol,
  aReminder,
  dailyDoses,
  deferredAt,
  local,
  lowerDoseAt,
  nextVisitSetAt,
  reactionAt,
  stepsOf,
  takenAt,
  type ChartFacts,
} from '../../samples';
import type { SeededServer } from '../../situation/situation';
import { tapping, type Scene } from '../scene';

const path = `/patients/${MAYA_ID}`;

function maya({ entries = [], ...facts }: ChartFacts = {}, lastDosed = 'Wed'): PatientChart[] {
  const doses = dailyDoses(23, local(`${lastDosed} 19:00`), { authorName: 'Dad' });
  return [
    aChart({
      clinicPlan: aClinicPlan(),
      ownMedications: [aMedication()],
      reminders: [aReminder('19:00')],
      entries: [...doses, ...entries],
      ...facts,
    }),
  ];
}

function mayaOn(foods: StepFood[], facts: ChartFacts = {}): PatientChart[] {
  const protocol = aProtocol({ steps: stepsOf([foods], 'Give it after a snack.') });
  const entries = dailyDoses(5, local('Wed 19:00'), { step: { number: 1, foods } });
  return [aChart({ clinicPlan: aClinicPlan({ protocol, stepId: 'step-1' }), entries, ...facts })];
}

function scene(name: string, charts: PatientChart[], ...buttons: string[]): Scene {
  return { name, path, charts, steps: tapping(...buttons) };
}

const WELL = ['Log dose', 'No to all'];
const ILL = ['Log dose', 'Yes: Ill', 'No to the rest'];

/** Dad's dose reaches the server while this phone has the form open. */
function sameDoseScene(): Scene {
  let server: SeededServer | undefined;
  return {
    ...scene('dose-same-or-second', maya()),
    prepare: (phone) => (server = phone.server),
    async steps(phone) {
      await tapping(...WELL)(phone);
      await phone.find('Save');
      const data = takenAt(local('Thu 18:20'), { authorName: 'Dad' });
      await server?.write({ type: 'entry', data });
      await phone.press('Save');
      await phone.see('Dad has logged a dose');
    },
  };
}

const standard = maya({ clinicPlan: null });
const dosed = maya({ entries: [takenAt(local('Thu 18:12'))] });
const held = maya({ entries: [reactionAt(local('Wed 19:30'), { tier: 'moderate' })] });
const illSinceTuesday = maya(
  {
    entries: [
      reactionAt(local('Mon 19:20'), { symptoms: ['itchy_mouth'] }),
      deferredAt(local('Tue 18:00'), 48),
    ],
  },
  'Mon',
);
const order = {
  ...lowerDoseAt(local('Thu 10:00')),
  authorName: 'Nina Park',
  note: 'Start again at half, and call us if her cough comes back.',
};
const visitDay = maya({
  entries: [nextVisitSetAt(local('Mon 09:00'), { day: '2027-01-07', timeOfDay: '10:00' })],
});
const onePiece = aFood({ plannedMg: 80, measure: aMeasure(1, 'piece', 'peanut puff', 1) });
const textMeasure = {
  ...CASHEW_MILK,
  measure: { kind: 'text', text: '1.5 mL cashew milk' },
} as const;
const fiveFoods = mayaOn(
  [
    PEANUT_PUFFS,
    CASHEW_MILK,
    EGG_POWDER,
    aFood({ id: 'milk', name: 'Milk', plannedMg: 330 }),
    aFood({
      id: 'sesame',
      name: 'Sesame',
      plannedMg: 0.025,
      route: 'sublingual',
      measure: aMeasure(4, 'drop', 'vial C', 1),
    }),
  ],
  { patient: { name: 'Alexandria-Wilhelmina Featherstonehaugh-Montgomery de la Paz' } },
);

export const scenes: Scene[] = [
  scene('check-questions', maya(), 'Log dose', 'Yes: Ill'),
  scene('check-after-illness', illSinceTuesday, 'Log dose'),
  { ...scene('check-defer', standard, ...ILL), now: local('Thu 20:10') },
  scene('check-defer-into-hold', illSinceTuesday, 'Log dose', 'Yes: An asthma', 'No to the rest'),
  scene('check-skip', maya(), 'Log dose', 'Skip today', 'Travel'),
  scene('check-on-its-own', maya(), 'Defer/Reduce check', 'No to all'),
  scene('dose-proceed', standard, ...WELL),
  scene('dose-reduce', maya(), ...ILL),
  scene('dose-rounded-down', mayaOn([CASHEW_MILK]), ...ILL),
  scene('dose-text-measure', mayaOn([textMeasure]), ...ILL),
  scene('dose-too-small', mayaOn([onePiece]), ...ILL),
  scene('dose-lower', maya({ entries: [order] }), ...WELL),
  scene('dose-three-foods', mayaOn(THREE_FOOD_STEP.foods), ...ILL),
  scene('dose-five-foods', fiveFoods, ...WELL),
  { ...scene('dose-late-offline', maya(), ...WELL), now: local('Thu 21:15'), online: false },
  sameDoseScene(),
  scene('dose-already-given', maya(), 'Log dose', 'Record a dose already given'),
  scene('dose-visit-day', visitDay, 'Log dose'),
  scene('dose-at-clinic', visitDay, 'Log dose', 'Given at the clinic'),
  scene('dose-refused', dosed, 'Log dose'),
  scene('dose-refused-hold', held, 'Log dose'),
  scene('dose-extra', dosed, 'Log dose', 'An extra dose was given'),
  {
    ...scene('dose-above-advice', maya()),
    async steps(phone) {
      await tapping(...WELL)(phone);
      await phone.type('Amount', '20');
      await phone.press('Save');
    },
  },
  {
    ...scene('dose-clearance', held),
    async steps(phone) {
      await tapping('Log dose', 'The allergist cleared', 'Yes')(phone);
      await phone.type('Share of the full dose', '50');
      await phone.type('For how many', '2');
    },
  },
];

import { instantOf, type Dose, type Entry, type PatientChart, type StepCopy } from '@smidgen/core';
import { subDays } from 'date-fns/subDays';
import {
  FIVE_FOOD_STEP,
  MAYA_ID,
  THEO,
  THREE_FOOD_STEP,
  aChart,
  aClinicPlan,
  aFood,
  aMeasure,
  aMedication,
  aProtocol,
  aReminder,
  aStandardPlan,
  aStepCopy,
  aThreeFoodProtocol,
  dailyDoses,
  deferredAt,
  local,
  lowerDoseAt,
  nextVisitSetAt,
  openReactionAt,
  pausedAt,
  reactionAt,
  resumedAt,
  stepChangedAt,
  stepsOf,
  takenAt,
  type ChartFacts,
} from '../../samples';
import { tapping, type Scene } from '../scene';

const path = `/patients/${MAYA_ID}`;

/** Two months up the ladder, to step 4. */
function dosesUntil(weekday: string): Dose[] {
  const last = local(`${weekday} 19:00`);
  const onStep = (number: number, plannedMg: number, daysAgo: number): Dose[] =>
    dailyDoses(18, subDays(last, daysAgo), { step: aStepCopy(number, { plannedMg }) });
  return [...onStep(1, 3, 45), ...onStep(2, 6, 27), ...onStep(3, 12, 9), ...dailyDoses(9, last)];
}

function movedDose(time: string, original: string): Dose {
  return takenAt(local(time), { flags: ['clock_ahead'], originalTime: instantOf(local(original)) });
}

function maya({ entries = [], ...facts }: ChartFacts = {}, lastDosed = 'Wed'): PatientChart[] {
  return [
    aChart({
      clinicPlan: aClinicPlan(),
      ownMedications: [aMedication()],
      reminders: [aReminder('19:00')],
      entries: [...dosesUntil(lastDosed), ...entries],
      ...facts,
    }),
  ];
}

const after = (...entries: Entry[]): PatientChart[] => maya({ entries });
const standard = (stepSince = '2026-12-20', stepId = 'standard-4'): PatientChart[] =>
  maya({ clinicPlan: null, standardPlan: aStandardPlan({ stepSince, stepId }) });

function onSeveralFoods(step: StepCopy, facts: ChartFacts): PatientChart[] {
  const doses = dailyDoses(9, local('Wed 19:00'), { step });
  const [chart] = maya(facts);
  return [aChart({ ...chart, entries: [...doses, ...(facts.entries ?? [])] })];
}

function scene(name: string, charts: PatientChart[], ...buttons: string[]): Scene {
  return {
    name,
    path,
    charts,
    prepare: ({ actions }) => actions.setPreferences({ emergencyNumber: '911' }),
    steps: tapping(...buttons),
  };
}

const drops = (count: number): StepCopy['foods'] => [
  aFood({
    plannedMg: (count * 625) / 100_000,
    route: 'sublingual',
    measure: aMeasure(count, 'drop', 'vial C', 1),
  }),
];
const sublingual = aProtocol({
  name: 'Sublingual peanut',
  steps: stepsOf([1, 2, 3, 4, 5].map(drops)),
});

const fiveFoodPlan = aClinicPlan({
  protocol: aProtocol({
    name: 'Five foods',
    steps: stepsOf(Array.from({ length: 8 }, () => FIVE_FOOD_STEP.foods)),
  }),
});
const fiveFoods = (...entries: Entry[]): PatientChart[] =>
  onSeveralFoods(FIVE_FOOD_STEP, { clinicPlan: fiveFoodPlan, entries });
const threeFoods = onSeveralFoods(THREE_FOOD_STEP, {
  clinicPlan: aClinicPlan({ protocol: aThreeFoodProtocol() }),
});

const dose = takenAt(local('Thu 18:12'));
const held = after(reactionAt(local('Wed 19:30'), { tier: 'moderate' }));
const visitOn = (day: string): Entry =>
  nextVisitSetAt(local('Mon 09:00'), { day, timeOfDay: '10:00' });
const restartAtHalf = [
  pausedAt(local('Tue 09:00')),
  {
    ...resumedAt(local('Thu 09:00')),
    authorName: 'Nina Park',
    note: 'Glad she is better. Start again at half, and call us if her cough comes back.',
  },
  lowerDoseAt(local('Thu 09:00')),
];
const upDosedAtClinic = maya({
  clinicPlan: aClinicPlan({ version: 2, stepId: 'step-5', stepSince: '2027-01-07' }),
  entries: [
    takenAt(local('Thu 10:05'), {
      step: aStepCopy(5, { plannedMg: 40 }),
      place: 'clinic',
      author: 'clinic',
    }),
    stepChangedAt(local('Thu 11:10')),
  ],
});
const bothReacting = [
  ...after(dose, openReactionAt(local('Thu 18:25'))),
  aChart({ patient: THEO, entries: [openReactionAt(local('Thu 18:20'))] }),
];
const manyNotices = [
  ...maya(
    {
      ownMedications: [aMedication({ expiresOn: '2026-12-31' })],
      entries: [...restartAtHalf, dose, takenAt(local('Thu 18:15'))],
    },
    'Mon',
  ),
  aChart({ patient: THEO, entries: [openReactionAt(local('Thu 18:20'))] }),
];
const upDose = (mg: number): string[] => [
  'Plan',
  'Record an up-dose',
  'was given in a clinic',
  `Record the ${mg}`,
];

export const scenes: Scene[] = [
  scene('today-due', after(visitOn('2027-01-12'))),
  {
    ...scene('today-first-day', [
      aChart({ standardPlan: aStandardPlan({ stepId: 'standard-1', stepSince: '2027-01-07' }) }),
    ]),
    emailConfirmed: false,
  },
  scene('today-three-foods', threeFoods),
  scene('today-five-foods', fiveFoods(lowerDoseAt(local('Thu 09:00')))),
  scene('today-five-foods-taken', fiveFoods(takenAt(local('Thu 18:12'), { step: FIVE_FOOD_STEP }))),
  scene('today-lower-dose', maya({ entries: restartAtHalf }, 'Mon')),
  scene('today-taken', after(dose)),
  scene('today-taken-how-much', after(dose), 'Ate only part'),
  { ...scene('today-taken-spat-out', after(dose), 'Spat it out'), now: local('Thu 19:40') },
  { ...scene('today-taken-fine', after(dose), 'Fine'), now: local('Thu 21:30') },
  { ...scene('today-taken-offline', maya(), 'Log dose', 'No to all', 'Save'), online: false },
  scene(
    'today-tenfold',
    after(takenAt(local('Thu 18:12'), { takenMg: 200, flags: ['above_advised'] })),
  ),
  scene('today-two-doses', after(dose, takenAt(local('Thu 18:15')))),
  { ...scene('today-visit', after(visitOn('2027-01-07'))), now: local('Thu 08:00') },
  scene('today-office-dose', upDosedAtClinic),
  scene('today-maintenance', standard('2026-12-20', 'standard-11'), ...upDose(300), 'Today'),
  { ...scene('today-missed', maya()), now: local('Thu 23:05') },
  scene('today-two-missed', maya({}, 'Mon')),
  scene('today-moved-dose', after(movedDose('Thu 18:10', 'Sat 18:10'))),
  scene('today-dose-in-doubt', maya({ entries: [movedDose('Wed 19:00', 'Thu 18:00')] }, 'Tue')),
  scene('today-deferred', after(deferredAt(local('Thu 18:10')))),
  scene('today-reactions', bothReacting),
  scene(
    'today-hold-reaction',
    after(dose, reactionAt(local('Thu 18:20'), { tier: 'severe', symptoms: ['throat_tightness'] })),
  ),
  { ...scene('today-hold-no-dose', standard()), now: local('Sun 09:00') },
  scene('today-hold-clearance', held, 'The allergist cleared'),
  scene('today-paused', after(pausedAt(local('Thu 10:00'), 'Until Monday’s visit.'))),
  { ...scene('today-too-soon', after(takenAt(local('Thu 23:50')))), now: local('Fri 00:10') },
  scene(
    'today-no-plan',
    maya({ clinicPlan: aClinicPlan({ unlinkedAt: instantOf(local('Thu 09:00')) }) }),
  ),
  scene('today-plan-changed', maya({ clinicPlan: aClinicPlan({ version: 2, stepId: 'step-3' }) })),
  scene('today-sublingual', maya({ clinicPlan: aClinicPlan({ protocol: sublingual }) })),
  { ...scene('today-many-notices', manyNotices), notifications: 'denied' },
  { name: 'patient-list-five-foods', charts: fiveFoods() },
  { name: 'patient-list-reactions', charts: bothReacting },
  scene('plan-clinic', maya(), 'Plan'),
  scene('plan-unfolded', maya(), 'Plan', 'steps done', 'more steps'),
  scene('plan-five-foods', fiveFoods(), 'Plan'),
  scene('plan-rules', maya(), 'Plan', 'Dosing rules'),
  scene('plan-your-clinic', after(visitOn('2027-01-12')), 'Plan', 'Riverside Allergy'),
  scene('plan-standard', standard(), 'Plan'),
  scene('plan-allergist', standard(), 'Plan', 'Allergist and next visit'),
  scene('plan-up-dose', standard(), 'Plan', 'Record an up-dose'),
  scene('plan-up-dose-too-early', standard('2027-01-02'), 'Plan', 'Record an up-dose'),
  scene('plan-undo', standard(), ...upDose(40), 'Plan', 'Undo the up-dose'),
  scene('plan-step-down', standard(), 'Plan', 'Record a step down'),
];

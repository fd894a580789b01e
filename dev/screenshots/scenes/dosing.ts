import { instantOf, type Chart } from '@smidgen/core';
import {
  MAYA_ID,
  aChart,
  aClinicPlan,
  aMedication,
  aProtocol,
  aReminder,
  aStandardPlan,
  dailyDoses,
  deferredAt,
  local,
  pausedAt,
  reactionAt,
  takenAt,
  type ChartFacts,
} from '../../samples';
import { tapping, type Scene } from '../scene';

const path = `/patients/${MAYA_ID}`;
const dosedUntil = (weekday: string): Chart['entries'] => dailyDoses(23, local(`${weekday} 19:00`));

function maya({ entries = [], ...facts }: ChartFacts = {}, lastDosed = 'Wed'): Chart[] {
  return [
    aChart({
      clinicPlan: aClinicPlan(),
      ownMedications: [aMedication()],
      reminders: [aReminder('19:00')],
      entries: [...dosedUntil(lastDosed), ...entries],
      ...facts,
    }),
  ];
}

const standard = (stepSince = '2026-12-20'): Chart[] =>
  maya({ clinicPlan: null, standardPlan: aStandardPlan({ stepSince }) });

const sublingual = aProtocol({
  name: 'Sublingual peanut',
  steps: aProtocol().steps.map((step, index) => ({
    ...step,
    doseMg: ((index + 1) * 625) / 100_000,
    route: 'sublingual',
    measure: `${index + 1} pumps of vial C`,
  })),
});

function scene(name: string, charts: Chart[], ...buttons: string[]): Scene {
  return { name, path, charts, steps: tapping(...buttons) };
}

const NO_TO_THE_REST = ['No: A vaccination', 'No: Dental', 'No: An asthma'];
const ILL = ['Yes: Ill', 'No: Still hot', ...NO_TO_THE_REST, 'Continue'];
const ILL_AND_HOT = ['Yes: Ill', 'Yes: Still hot', ...NO_TO_THE_REST, 'Continue'];
const dosed = maya({ entries: [takenAt(local('Thu 18:12'))] });
const deferred = maya({ entries: [deferredAt(local('Thu 18:10'))] });
const held = maya({ entries: [reactionAt(local('Wed 19:30'), { tier: 'moderate' })] });

export const scenes: Scene[] = [
  scene('today-due', maya()),
  scene('today-first-day', [aChart({ standardPlan: aStandardPlan({ stepId: 'standard-1' }) })]),
  scene('today-taken', dosed),
  { ...scene('today-taken-offline', maya(), 'Log dose', 'No to all', 'Save'), online: false },
  { ...scene('today-missed', maya()), now: local('Thu 23:05') },
  scene('today-two-missed', maya({}, 'Mon')),
  scene('today-deferred', deferred),
  scene('today-hold-reaction', held),
  { ...scene('today-hold-no-dose', standard()), now: local('Sun 09:00') },
  scene('today-hold-clearance', held, 'The allergist cleared'),
  scene('today-paused', maya({ entries: [pausedAt(local('Thu 10:00'), 'Until Monday’s visit.')] })),
  { ...scene('today-too-soon', maya()), now: local('Thu 06:00') },
  scene(
    'today-no-plan',
    maya({ clinicPlan: aClinicPlan({ unlinkedAt: instantOf(local('Thu 09:00')) }) }),
  ),
  scene('today-plan-changed', maya({ clinicPlan: aClinicPlan({ version: 2, stepId: 'step-5' }) })),
  scene(
    'today-long-name',
    maya({
      patient: { name: 'Alexandria Wilhelmina Featherstonehaugh-Montgomery de la Paz' },
      clinicPlan: aClinicPlan({ protocol: sublingual, stepId: 'step-3' }),
    }),
  ),
  scene('check-questions', maya(), 'Log dose'),
  scene('check-unanswered', standard(), 'Log dose', 'Yes: Ill', ...NO_TO_THE_REST, 'Continue'),
  scene('check-defer', standard(), 'Log dose', ...ILL_AND_HOT),
  scene('check-on-its-own', maya(), 'Defer/Reduce check', ...ILL),
  scene('dose-proceed', standard(), 'Log dose', 'No to all'),
  scene('dose-reduce', maya(), 'Log dose', ...ILL),
  scene('dose-already-given', maya(), 'Log dose', 'Record a dose already given'),
  scene('dose-refused', dosed, 'Log dose'),
  scene('dose-refused-deferred', deferred, 'Log dose'),
  scene('dose-extra', dosed, 'Log dose', 'An extra dose was given'),
  {
    ...scene('dose-above-advice', maya()),
    async steps(phone) {
      await phone.press('Log dose');
      await phone.press('No to all');
      await phone.type('Peanut protein', '200');
      await phone.press('Save');
    },
  },
  scene('plan-clinic', maya(), 'Plan'),
  scene('plan-standard', standard(), 'Plan'),
  scene('plan-up-dose', standard(), 'Plan', 'Record an up-dose'),
  scene('plan-up-dose-too-early', standard('2027-01-02'), 'Plan', 'Record an up-dose'),
  scene('plan-step-down', standard(), 'Plan', 'Record a step down'),
];

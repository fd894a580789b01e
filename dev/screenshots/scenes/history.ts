import type { Entry } from '@smidgen/core';
import {
  aChart,
  aClinicPlan,
  aMeasure,
  aStepCopy,
  dailyDoses,
  deferredAt,
  doseOutcomeAt,
  lowerDoseAt,
  MAYA_ID,
  missedAt,
  noteAddedAt,
  openReactionAt,
  pausedAt,
  reactionAt,
  reducedAt,
  releasedAt,
  stepChangedAt,
  takenAt,
  THREE_FOOD_STEP,
  treatmentLog,
  visitAt,
} from '../../samples';
import { tapping, type Scene } from '../scene';

const at = (time: string): Date => new Date(`2027-01-${time}`);
const now = at('07T20:00');
const twoMonths = treatmentLog(64, at('07T19:04'));

function history(name: string, entries: Entry[], rest: Partial<Scene> = {}): Scene {
  const charts = [aChart({ entries, clinicPlan: aClinicPlan() })];
  return { name, now, charts, path: `/patients/${MAYA_ID}/history`, ...rest };
}

function detail(
  name: string,
  [entry, ...others]: [Entry, ...Entry[]],
  steps?: Scene['steps'],
): Scene {
  const path = `/patients/${MAYA_ID}/entries/${entry.id}`;
  return history(name, [entry, ...others], { path, steps });
}

function microDoses(plannedMg: number, last: Date): Entry[] {
  return dailyDoses(3, last, {
    step: aStepCopy(2, { plannedMg, route: 'sublingual' }),
  });
}

const december = (time: string): Date => new Date(`2026-12-${time}`);
const stepThree = aStepCopy(3, { plannedMg: 12, measure: aMeasure(1.2, 'mL', 'mix B', 0.1) });
const step = aStepCopy(4, { measure: aMeasure(2, 'mL', 'mix B', 0.1) });

const officeDose = takenAt(december('29T10:05'), {
  step,
  place: 'clinic',
  author: 'clinic',
  authorName: 'Dr. Rao',
});
const visit = [
  visitAt(december('29T10:05'), { doseId: officeDose.id, note: 'No dose at home tonight.' }),
  stepChangedAt(december('29T10:05'), { from: stepThree, to: step }),
];
const fineDose = takenAt(at('07T19:04'), {
  step,
  questionCount: 5,
  authorName: 'Dad',
  note: 'With apple sauce, after dinner',
});
const wentFine = { ...doseOutcomeAt(at('07T19:50'), fineDose), authorName: 'Mom' };
const hives = reactionAt(december('12T19:30'), { tier: 'moderate' });

/** A hold after a reaction, an illness, a visit and a new step. */
const twoSteps: Entry[] = [
  ...dailyDoses(30, december('09T19:00'), { step: stepThree }),
  missedAt(december('10T23:00')),
  ...dailyDoses(2, december('12T19:00'), { step: stepThree }),
  hives,
  releasedAt(december('15T09:00'), hives),
  ...dailyDoses(5, december('19T19:00'), { step: stepThree }),
  deferredAt(december('20T18:00'), 40),
  reducedAt(december('22T19:00'), { step: stepThree }),
  ...dailyDoses(6, december('28T19:00'), { step: stepThree }),
  officeDose,
  ...visit,
  ...dailyDoses(8, at('06T18:58'), { step, authorName: 'Mom' }),
  reactionAt(at('06T19:20'), { symptoms: ['itchy_mouth'], authorName: 'Mom' }),
  fineDose,
  wentFine,
];

const partlyGiven = takenAt(at('07T19:04'), {
  step: THREE_FOOD_STEP,
  takenMg: { cashew: 12.5, egg: 0 },
});
const threeFoods = [...dailyDoses(20, at('06T19:00'), { step: THREE_FOOD_STEP }), partlyGiven];

const DECEMBER = ['Calendar', 'Previous month'];

const reducedDose = reducedAt(at('07T19:04'), { step, note: 'With apple sauce' });
const oldDose = takenAt(at('05T19:04'), { note: 'With yogurt' });
const laterNote: Entry = noteAddedAt(
  at('07T08:15'),
  oldDose,
  'Grandma says that she left the last spoonful.',
);
const eventfulDays = [
  missedAt(at('05T23:00')),
  takenAt(at('06T18:10')),
  takenAt(at('06T19:00'), { takenMg: 25, flags: ['unchecked', 'above_advised'] }),
  reactionAt(at('06T19:30'), { tier: 'severe', symptoms: ['throat_tightness', 'wheeze'] }),
  pausedAt(at('07T09:05'), 'Please call us before the next dose.'),
];

export const scenes: Scene[] = [
  history('history', twoSteps),
  history('history-calendar', twoSteps, { steps: tapping(...DECEMBER) }),
  history('history-calendar-today', twoSteps, { steps: tapping('Calendar') }),
  history('history-calendar-day', twoSteps, { steps: tapping(...DECEMBER, /December 29/) }),
  history('history-three-foods', threeFoods),
  history('history-empty', []),
  history('history-first-dose', [takenAt(at('07T19:04'))]),
  history('history-micrograms', [
    ...microDoses(0.0025, at('04T19:00')),
    ...microDoses(0.025, at('07T19:00')),
  ]),
  history('history-eight-years', treatmentLog(3000, at('07T19:04')), {
    steps: tapping('All time'),
  }),
  history('history-flags', eventfulDays, { steps: (phone) => phone.see('More than advised') }),
  history('history-locked', twoMonths, { subscription: 'cancelled' }),
  history('history-export', twoMonths, { steps: tapping('Export') }),
  history('entry-reaction', twoMonths, { steps: tapping(/· Mild/) }),
  detail('entry-dose', [fineDose, wentFine]),
  detail('entry-reduced', [reducedDose, doseOutcomeAt(at('07T19:20'), reducedDose, 'ate_half')]),
  detail('entry-partly-given', [partlyGiven]),
  detail('entry-visit', [officeDose, ...visit]),
  detail('entry-two-doses', [takenAt(at('07T19:20'), { step, authorName: 'Mom' }), fineDose]),
  detail('entry-still-open', [
    openReactionAt(at('07T19:40'), { symptoms: ['itchy_mouth'] }),
    fineDose,
  ]),
  detail('entry-deferral', [deferredAt(at('07T18:10'))]),
  detail('entry-lower-dose', [lowerDoseAt(at('07T09:10'))]),
  detail('entry-edit', [reducedDose], tapping('Edit')),
  detail('entry-delete', [deferredAt(at('07T18:10'))], tapping('Delete')),
  detail('entry-missed', [missedAt(at('06T23:00'))]),
  detail('entry-notes', [oldDose, laterNote]),
  detail('entry-add-note', [oldDose], tapping('Add a note')),
];

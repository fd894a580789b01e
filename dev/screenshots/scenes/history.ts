import type { Entry } from '@smidgen/core';
import {
  ILLNESS_HALVES,
  MAYA_ID,
  aChart,
  aClinicPlan,
  dailyDoses,
  deferredAt,
  entryBaseAt,
  missedAt,
  pausedAt,
  reactionAt,
  takenAt,
  treatmentLog,
} from '../../samples';
import type { Scene } from '../scene';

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
    step: { number: 2, food: 'Peanut', plannedMg, route: 'sublingual' },
  });
}

const reducedDose = takenAt(at('07T19:04'), {
  status: 'reduced',
  advisedMg: 10,
  takenMg: 10,
  reasons: [ILLNESS_HALVES],
  note: 'With apple sauce',
});
const oldDose = takenAt(at('05T19:04'), { note: 'With yogurt' });
const laterNote: Entry = {
  ...entryBaseAt(at('07T08:15')),
  kind: 'added_note',
  entryId: oldDose.id,
  note: 'Grandma says that she left the last spoonful.',
};
const eventfulDays = [
  missedAt(at('05T23:00')),
  takenAt(at('06T18:10')),
  takenAt(at('06T19:00'), { takenMg: 25, flags: ['unchecked', 'above_advised'] }),
  reactionAt(at('06T19:30'), { tier: 'severe', symptoms: ['throat_tightness', 'wheeze'] }),
  pausedAt(at('07T09:05'), 'Please call us before the next dose.'),
];

export const scenes: Scene[] = [
  history('history', twoMonths),
  history('history-empty', []),
  history('history-first-dose', [takenAt(at('07T19:04'))]),
  history('history-micrograms', [
    ...microDoses(0.0025, at('04T19:00')),
    ...microDoses(0.025, at('07T19:00')),
  ]),
  history('history-eight-years', treatmentLog(3000, at('07T19:04')), {
    steps: (phone) => phone.press('All time'),
  }),
  history('history-flags', eventfulDays, { steps: (phone) => phone.see('More than advised') }),
  history('history-locked', twoMonths, { subscription: 'cancelled' }),
  history('history-export', twoMonths, { steps: (phone) => phone.press('Export') }),
  history('entry-reaction', twoMonths, { steps: (phone) => phone.press('Mild reaction') }),
  detail('entry-dose', [reducedDose]),
  detail('entry-edit', [reducedDose], (phone) => phone.press('Edit')),
  detail('entry-delete', [deferredAt(at('07T18:10'))], (phone) => phone.press('Delete')),
  detail('entry-missed', [missedAt(at('06T23:00'))]),
  detail('entry-notes', [oldDose, laterNote]),
  detail('entry-add-note', [oldDose], (phone) => phone.press('Add a note')),
];

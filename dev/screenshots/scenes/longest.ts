import type { Entry } from '@smidgen/core';
import {
  FIVE_FOOD_STEP,
  LONGEST_NAME,
  MAYA_ID,
  THEO,
  aChart,
  local,
  pausedAt,
  takenAt,
  theLongestChart,
} from '../../samples';
import { tapping, type Scene } from '../scene';

// Only the last word tells the sisters apart, so the screens must show all 60 characters.
const sister = aChart({ patient: { ...THEO, name: LONGEST_NAME.replace('Paz', 'Rey') } });

function at(screen: string, ...entries: Entry[]): Omit<Scene, 'name'> {
  return { charts: [theLongestChart(...entries), sister], path: `/patients/${MAYA_ID}/${screen}` };
}

const partlyGiven = takenAt(local('Thu 18:12'), { step: FIVE_FOOD_STEP, takenMg: { egg: 0 } });
const entry = at(`entries/${partlyGiven.id}`, partlyGiven);

/** The longest names that are allowed, and five foods, on each screen that shows them. */
export const scenes: Scene[] = [
  { name: 'longest-list', ...at('', partlyGiven), path: '/' },
  { name: 'longest-your-data', ...at(''), path: '/settings/your-data' },
  { name: 'longest-today', ...at('', partlyGiven) },
  { name: 'longest-paused', ...at('', pausedAt(local('Thu 10:00'))), steps: tapping('Log dose') },
  { name: 'longest-check', ...at(''), steps: tapping('Log dose') },
  { name: 'longest-skip', ...at(''), steps: tapping('Log dose', 'Skip today') },
  { name: 'longest-dose', ...at(''), steps: tapping('Log dose', 'Yes: Ill', 'No to the rest') },
  { name: 'longest-history', ...at('history', partlyGiven) },
  { name: 'longest-entry', ...entry },
  { name: 'longest-entry-edit', ...entry, steps: tapping('Edit') },
  { name: 'longest-plan', ...at('plan') },
  { name: 'longest-clinic', ...at('plan'), steps: tapping('Riverside') },
  { name: 'longest-delete', ...at('edit'), steps: tapping('Delete') },
  { name: 'longest-reminders', ...at('reminders') },
  { name: 'longest-medications', ...at('medications') },
  { name: 'longest-action-plan', ...at('action-plan') },
  { name: 'longest-symptoms', ...at('reaction') },
  { name: 'longest-severe', ...at('reaction', partlyGiven), steps: tapping('Throat tightness') },
  {
    name: 'longest-crew-summary',
    ...at('reaction', partlyGiven),
    steps: tapping('Throat tightness', 'Summary for the ambulance crew'),
  },
];

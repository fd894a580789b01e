import * as forms from './forms';
import { guide } from './guide';
import type { Activity } from './parent';
import type { Random } from './random';
import * as smallEdits from './small-edits';

const ACTIVITIES: [weight: number, Activity][] = [
  [16, (parent) => parent.fillIn(forms.dose)],
  [3, (parent) => parent.fillIn(forms.reaction)],
  [6, (parent) => parent.fillIn(guide)],
  [22, (parent) => parent.fillIn(forms.correction)],
  [8, (parent) => parent.fillIn(smallEdits.note)],
  [6, (parent) => parent.fillIn(forms.step)],
  [3, (parent) => parent.fillIn(smallEdits.medication)],
  [3, (parent) => parent.fillIn(forms.reminder)],
  [4, (parent) => parent.fillIn(smallEdits.details)],
  [2, (parent) => parent.fillIn(smallEdits.details, { isSlow: true })],
  [2, (parent) => parent.fillIn(smallEdits.medication, { isSlow: true })],
  [4, (parent) => parent.addOrDeletePatient()],
  [5, (parent) => parent.linkOrUnlink()],
  [6, (parent) => parent.sync()],
  [6, (parent) => parent.toggleOnline()],
  [6, (parent) => parent.setClock()],
  [2, (parent) => parent.phone.kill()],
];

/** Each family does one thing far more than the rest, so that even rare things collide. */
export function activityPicker(random: Random): () => Activity {
  const favourite = random.weighted(ACTIVITIES);
  return () => (random.chance(0.4) ? favourite : random.weighted(ACTIVITIES));
}

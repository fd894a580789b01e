import * as forms from './forms';
import type { Activity } from './parent';
import type { Random } from './random';

const ACTIVITIES: [weight: number, Activity][] = [
  [16, (parent) => parent.fillIn(forms.dose)],
  [3, (parent) => parent.fillIn(forms.reaction)],
  [36, (parent) => parent.fillIn(forms.correction)],
  [6, (parent) => parent.fillIn(forms.step)],
  [3, (parent) => parent.fillIn(forms.medication)],
  [3, (parent) => parent.fillIn(forms.reminder)],
  [4, (parent) => parent.fillIn(forms.details)],
  [4, (parent) => parent.addOrDeletePatient()],
  [5, (parent) => parent.linkOrUnlink()],
  [6, (parent) => parent.sync()],
  [6, (parent) => parent.switchSignal()],
  [6, (parent) => parent.setClock()],
  [2, (parent) => parent.phone.kill()],
];

/** Each family does one thing far more than the rest, so that even rare things collide. */
export function habitsOf(random: Random): () => Activity {
  const favourite = random.weighted(ACTIVITIES);
  return () => (random.chance(0.4) ? favourite : random.weighted(ACTIVITIES));
}

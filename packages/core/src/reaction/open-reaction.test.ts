import { expect, test } from 'vitest';
import { STANDARD_ACTION_PLAN as PLAN } from '../clinical';
import { guideSteps } from './guide-steps';
import {
  canDiscard,
  doneFor,
  markStepDone,
  reachSteps,
  secondDoseDueAt,
  startReaction,
  tierOf,
  toggleSymptom,
  undoStep,
  wasLeftOpen,
} from './open-reaction';

const at = (time) => new Date(`2027-01-07T${time}`);
const started = startReaction({ now: at('19:20'), newId: () => 'reaction' });
const tapping = (open, ...ids) => ids.reduce((next, id) => toggleSymptom(next, id, PLAN), open);
const [epinephrine, , , secondDose] = guideSteps(PLAN, 'severe', []);

test('a severe symptom reaches the severe steps with no further tap', () => {
  expect(tapping(started, 'wheeze').tierReached).toBe('severe');
});

test('a symptom that is unticked before its steps were shown does not raise the tier', () => {
  expect(tierOf(tapping(started, 'itchy_skin', 'few_hives', 'few_hives'), PLAN)).toBe('mild');
});

test('a tier whose steps were shown stays when its symptom is unticked', () => {
  const shown = reachSteps(tapping(started, 'few_hives'), PLAN);

  expect(tierOf(tapping(shown, 'few_hives'), PLAN)).toBe('moderate');
});

test('Done tapped twice keeps the first time', () => {
  const once = markStepDone(started, epinephrine, at('19:21'));

  expect(markStepDone(once, epinephrine, at('19:22'))).toEqual(once);
});

test('the second dose falls due five minutes after the first', () => {
  const once = markStepDone(started, epinephrine, at('19:21'));

  expect(secondDoseDueAt(once, at('19:22'))).toEqual(at('19:26'));
});

test('a reaction left open overnight does not urge a second dose in the morning', () => {
  const once = markStepDone(started, epinephrine, at('19:21'));

  expect(secondDoseDueAt(once, new Date('2027-01-08T08:00'))).toBeNull();
});

test('no third dose falls due', () => {
  const once = markStepDone(started, epinephrine, at('19:21'));

  expect(secondDoseDueAt(markStepDone(once, secondDose, at('19:26')), at('19:40'))).toBeNull();
});

test('a reaction can be discarded only while no step is done', () => {
  const treated = markStepDone(started, epinephrine, at('19:21'));

  expect(canDiscard(treated)).toBe(false);
  expect(canDiscard(undoStep(treated, epinephrine.id))).toBe(true);
});

test('an antihistamine given while it was mild shows as given once it is moderate', () => {
  const given = markStepDone(started, guideSteps(PLAN, 'mild', [])[1], at('19:21'));
  const steps = guideSteps(PLAN, 'moderate', []);

  expect(doneFor(given, steps[1], steps)).toBe(given.actionsDone[0]);
});

test('a medicine that a tier gives twice is ticked one dose at a time', () => {
  const first = guideSteps(PLAN, 'mild', [])[1];
  const repeat = { ...first, id: 'again' };

  const given = markStepDone(started, first, at('19:21'));

  expect(doneFor(given, repeat, [first, repeat])).toBeUndefined();
});

test.each([
  ['01:29', false],
  ['01:30', true],
])('with its last step done at 19:30, a reaction counts as left open at %s: %s', (time, isLeft) => {
  const treated = markStepDone(started, epinephrine, at('19:30'));

  expect(wasLeftOpen(treated, new Date(`2027-01-08T${time}`))).toBe(isLeft);
});

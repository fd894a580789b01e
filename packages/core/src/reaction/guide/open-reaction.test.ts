import { expect, test } from 'vitest';
import { STANDARD_ACTION_PLAN as PLAN } from '../../clinical';
import { secondDoseDueAt } from './current-reaction';
import { guideSteps } from './guide-steps';
import {
  canDiscard,
  markStepDone,
  noteDialerOpened,
  reachSteps,
  startReaction,
  tierOf,
  toggleSymptom,
  undoStep,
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

  expect(secondDoseDueAt(once)).toEqual(at('19:26'));
});

test('no third dose falls due', () => {
  const once = markStepDone(started, epinephrine, at('19:21'));

  expect(secondDoseDueAt(markStepDone(once, secondDose, at('19:26')))).toBeNull();
});

test('a reaction can be discarded only while no step is done', () => {
  const treated = markStepDone(started, epinephrine, at('19:21'));

  expect(canDiscard(treated)).toBe(false);
  expect(canDiscard(undoStep(treated, epinephrine.id))).toBe(true);
});

test('a reaction that began on another phone can’t be discarded', () => {
  expect(canDiscard({ ...started, startedElsewhere: true })).toBe(false);
});

test('the second dose can’t be ticked before the first', () => {
  expect(markStepDone(started, secondDose, at('19:21')).actionsDone).toEqual([]);
});

test('a symptom whose steps were shown stays in the record once it has passed', () => {
  const passed = tapping(started, 'wheeze', 'wheeze');

  expect(passed).toMatchObject({ symptoms: [], recordedSymptoms: ['wheeze'] });
});

test('a symptom that was unticked before any steps is not recorded', () => {
  const shown = reachSteps(tapping(started, 'few_hives', 'few_hives', 'itchy_mouth'), PLAN);

  expect(shown.recordedSymptoms).toEqual(['itchy_mouth']);
});

test('a symptom that has passed does not count as a second body system', () => {
  const shown = reachSteps(tapping(started, 'itchy_skin'), PLAN);

  expect(tierOf(tapping(shown, 'itchy_skin', 'itchy_mouth'), PLAN)).toBe('mild');
});

test('the time when the dialer first opened is kept', () => {
  const twice = noteDialerOpened(noteDialerOpened(started, at('19:21')), at('19:25'));

  expect(twice.dialerOpenedAt).toBe(at('19:21').toISOString());
});

import { ALBUTEROL, aMedication, at, epinephrineAt } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { STANDARD_ACTION_PLAN as PLAN } from '../../clinical';
import { checklistOf } from './checklist';
import { FIRST_DOSE_ID, SECOND_DOSE_ID, guideSteps } from './guide-steps';
import { stepDoneAt } from './reaction-action';

const now = at('Thu 19:21');
const injector = aMedication();
const cetirizine = aMedication({ kind: 'antihistamine', name: 'Cetirizine', route: 'oral' });
const renamed = { ...cetirizine, name: 'Zyrtec' };

const did = (...steps) => steps.map((step) => stepDoneAt(step, now));
const checklist = (tier, actionsDone, ...medications) =>
  checklistOf(guideSteps(PLAN, tier, medications), actionsDone, medications);

test.each([
  ['the same', {}, cetirizine, true],
  ['renamed since', {}, renamed, true],
  ['renamed since it was stored with no id', { medicationId: null }, renamed, true],
  ['another than the one given', {}, { ...cetirizine, id: 'second' }, false],
])(
  'an antihistamine that is %s counts as given in the next tier: $3',
  (_, facts, listed, isGiven) => {
    const given = did({ ...guideSteps(PLAN, 'mild', [cetirizine])[1], ...facts });

    expect(checklist('moderate', given, listed).planned[1].done !== undefined).toBe(isGiven);
  },
);

test('two instructions with the same words are two steps', () => {
  const [mild] = guideSteps(PLAN, 'mild', []);

  expect(checklistOf([{ ...mild, id: 'another' }], did(mild), []).planned[0].done).toBeUndefined();
});

test('a medicine that a tier gives twice is ticked one dose at a time', () => {
  const first = guideSteps(PLAN, 'mild', [])[1];

  const { planned } = checklistOf([first, { ...first, id: 'again' }], did(first), []);

  expect(planned.map(({ done }) => done !== undefined)).toEqual([true, false]);
});

test('every listed medicine that the steps don’t give is offered below them', () => {
  const { others } = checklist('mild', [], injector, cetirizine, ALBUTEROL);

  expect(others.map(({ medicationId }) => medicationId)).toEqual([injector.id, ALBUTEROL.id]);
});

test('an antihistamine given while it was mild is not offered again below the severe steps', () => {
  const given = did(guideSteps(PLAN, 'mild', [cetirizine])[1]);

  expect(checklist('severe', given, cetirizine).others).toMatchObject([{ done: given[0] }]);
});

test('a medicine that was deleted after it was given still shows', () => {
  const given = did(checklist('mild', [], ALBUTEROL).others[0]);

  expect(checklist('mild', given).others).toMatchObject([{ done: given[0] }]);
});

test('epinephrine given under the mild steps brings a second dose', () => {
  const given = did(checklist('mild', [], injector).others[0]);

  expect(checklist('mild', given, injector).others.map(({ id }) => id)).toEqual([
    FIRST_DOSE_ID,
    SECOND_DOSE_ID,
  ]);
});

test('a spare injector that was used first is the first dose, and shows once', () => {
  const spare = aMedication({ name: 'School pen' });
  const given = did(checklist('severe', [], injector, spare).others[0]);

  const { planned, others } = checklist('severe', given, injector, spare);

  expect(planned[0].done).toBe(given[0]);
  expect(others).toEqual([]);
});

test.each([
  ['no dose', [], { first: false, second: true }],
  ['the first dose', [epinephrineAt(now)], { first: false, second: false }],
  [
    'both doses',
    [epinephrineAt(now), epinephrineAt(now, { actionId: SECOND_DOSE_ID })],
    { first: true, second: false },
  ],
])('with %s given, the doses that can’t be changed are $2', (_, given, locked) => {
  const [first, , , second] = checklist('severe', given).planned;

  expect({ first: first.isLocked, second: second.isLocked }).toEqual(locked);
});

test('the first injection does not tick the second', () => {
  const given = did(guideSteps(PLAN, 'severe', [injector])[0]);

  expect(checklist('severe', given, injector).planned[3].done).toBeUndefined();
});

import { DEFAULT_FOOD_ID } from '@smidgen/core';
import { aFood, aProtocol, stepsOf } from '@smidgen/dev/samples';
import { expect, test } from 'vitest';
import { protocolFormSchema, protocolValues } from '../protocol-form';

const food = (id, name, renameAnswer = null) => ({ ...aFood({ id, name }), renameAnswer });
const ladder = (foods) => stepsOf(foods.map((it) => [it]));

/** Each list has one food for each step. */
function save(typed, saved = []) {
  const values = protocolValues(aProtocol({ steps: ladder(typed) }), '.');
  for (const [index, { renameAnswer }] of typed.entries()) {
    values.steps[index].foods[0].renameAnswer = renameAnswer;
  }
  return protocolFormSchema('.', ladder(saved)).safeParse(values);
}

const idsAfter = (typed, saved = []) => save(typed, saved).data.steps.map((it) => it.foods[0].id);

test('a food that was typed on each step is one food', () => {
  expect(idsAfter([food('a', 'Egg'), food('b', 'Egg')])).toEqual(['a', 'a']);
});

test('a saved food keeps its id when it is added to an earlier step', () => {
  const saved = food('saved', 'Egg');

  expect(idsAfter([food('new', 'Egg'), saved], [saved])).toEqual(['saved', 'saved']);
});

test('a renamed food is not saved until staff say whether it is the same allergen', () => {
  const { error } = save([food('saved', 'Cashew')], [food('saved', 'Peanut')]);

  expect(error.issues).toMatchObject([{ path: ['steps', 0, 'foods', 0, 'renameAnswer'] }]);
});

test('a food keeps its id when its spelling is mended', () => {
  expect(idsAfter([food('saved', 'Peanut', 'same')], [food('saved', 'Paenut')])).toEqual(['saved']);
});

test('another allergen gets an id of its own, on every step that names it', () => {
  const typed = [food('saved', 'Cashew', 'different'), food('saved', 'Cashew')];

  const [first, second] = idsAfter(typed, [food('saved', 'Peanut')]);

  expect(first).not.toBe('saved');
  expect(second).toBe(first);
});

test('a later form of the new allergen follows it, and not the old one', () => {
  const typed = [food('saved', 'Cashew milk', 'different'), food('saved', 'Cashews', 'same')];

  const [first, second] = idsAfter(typed, [food('saved', 'Peanut')]);

  expect(second).toBe(first);
});

test('a saved food with two names is not asked about again', () => {
  const saved = [food('saved', 'Peanut flour'), food('saved', 'Peanuts')];

  expect(idsAfter(saved, saved)).toEqual(['saved', 'saved']);
});

test('a new protocol’s peanut is the standard protocol’s food', () => {
  expect(idsAfter([food('new', 'Peanut')])).toEqual([DEFAULT_FOOD_ID]);
});

import { logItems } from '@smidgen/core';
import { addHours } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { aFamily, aFamilyWithTwoPhones, NOW, syncInTurn } from '../harness';
import { EPINEPHRINE, LAY_FLAT, end, idsOf, openOn, tick, timeOn, touch } from '../harness/guide';

test('a guide that ran out joins the other’s reaction at the next sync, with nothing ticked', async () => {
  const { phone: mom, syncedPhone, clock } = await aFamily();
  const dad = await syncedPhone();
  await touch(dad);
  await touch(mom);
  await end(mom);
  clock.moveTo(addHours(NOW, 7));
  await dad.restart();

  await syncInTurn(mom, dad);

  expect(logItems(dad.chart, timeOn(dad), 'clinic')).toHaveLength(1);
});

test('a guide that one parent put down is not saved as a second reaction', async () => {
  const { phone: mom, syncedPhone, clock } = await aFamily();
  const dad = await syncedPhone();
  await touch(dad);
  await tick(mom, EPINEPHRINE);
  await end(mom);
  await syncInTurn(mom, dad);

  clock.moveTo(addHours(NOW, 7));
  await dad.restart();

  const items = logItems(dad.chart, timeOn(dad), 'clinic');
  expect(items.map(({ entry }) => idsOf(entry))).toEqual([[EPINEPHRINE.id]]);
});

describe('three hours after Mom ended a reaction, the guide that Dad had put down', () => {
  async function threeHoursLater() {
    const { phone: mom, other: dad, clock } = await aFamilyWithTwoPhones();
    await touch(dad, (open) => ({ ...open, symptoms: ['faint'], recordedSymptoms: ['faint'] }));
    await tick(mom, EPINEPHRINE);
    await end(mom);
    await mom.sync();
    clock.moveTo(addHours(NOW, 3));
    return dad;
  }

  test('is over too', async () => {
    const dad = await threeHoursLater();

    await dad.sync();
    await dad.actions.logIdleReactions();

    expect(openOn(dad)).toBeNull();
  });

  test('adds what he saw to her entry, also where a new reaction begins at once', async () => {
    const dad = await threeHoursLater();
    await dad.sync();

    await tick(dad, EPINEPHRINE);

    expect(dad.log.map(({ symptoms }) => symptoms)).toEqual([['wheeze', 'faint'], ['wheeze']]);
  });

  test('does not have her epinephrine as given, if he takes it up again before a sync', async () => {
    const dad = await threeHoursLater();
    await touch(dad);

    await dad.sync();

    expect(idsOf(openOn(dad))).toEqual([]);
  });
});

describe.each([
  ['nothing ticked', (dad) => touch(dad)],
  ['a step ticked offline', (dad) => tick(dad, LAY_FLAT)],
])('a guide that Dad put down with %s, two hours before Mom began a reaction', (_, begin) => {
  async function afterMomsReaction() {
    const { phone: mom, other: dad, clock } = await aFamilyWithTwoPhones();
    await begin(dad);
    clock.moveTo(addHours(NOW, 2));
    await tick(mom, EPINEPHRINE);
    await end(mom);
    await syncInTurn(mom, dad);
    await dad.actions.logIdleReactions();
    return dad;
  }

  test('is over, so that symptoms which return begin a new reaction', async () => {
    expect(openOn(await afterMomsReaction())).toBeNull();
  });

  test('stays in the log as a reaction of its own', async () => {
    const dad = await afterMomsReaction();

    expect(logItems(dad.chart, timeOn(dad), 'clinic')).toHaveLength(2);
  });
});

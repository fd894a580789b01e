import { activeHold, todayStatus } from '@smidgen/core';
import { describe, expect, test } from 'vitest';
import { syncInTurn } from '../harness';
import {
  CALL,
  EPINEPHRINE,
  LAY_FLAT,
  bothAfterEpinephrine,
  discard,
  end,
  idsOf,
  openOn,
  tick,
  timeOn,
  undo,
} from '../harness/guide';

describe('a mistaken Done that has synced', () => {
  test('once undone, no hold says that epinephrine was given', async () => {
    const { mom, dad } = await bothAfterEpinephrine();
    await undo(mom, EPINEPHRINE);
    await end(mom);

    await syncInTurn(mom, dad);

    expect(activeHold(dad.chart, timeOn(dad)).cause).toBe('severe');
  });

  test('once undone and discarded, it leaves no hold', async () => {
    const { mom, dad } = await bothAfterEpinephrine();
    await undo(mom, EPINEPHRINE);
    await discard(mom);

    await syncInTurn(mom, dad);

    expect(todayStatus(dad.chart, timeOn(dad))).toBe('due');
  });

  test('a discard does not lift the hold where the other parent has ticked a step', async () => {
    const { mom, dad } = await bothAfterEpinephrine();
    await tick(dad, CALL);
    await undo(mom, EPINEPHRINE);
    await discard(mom);

    await syncInTurn(mom, dad, mom);

    expect(activeHold(mom.chart, timeOn(mom)).cause).toBe('severe');
  });
});

describe('a reaction that one parent ended while the other carried on', () => {
  async function openedAgain() {
    const { mom, dad } = await bothAfterEpinephrine();
    await end(mom);
    await tick(dad, CALL);
    await tick(dad, LAY_FLAT);
    await syncInTurn(mom, dad, mom);
    return { mom, dad };
  }

  test('an Undo does not lower the hold that it ended with', async () => {
    const { mom, dad } = await openedAgain();

    await undo(dad, EPINEPHRINE);
    await syncInTurn(dad, mom);

    expect(idsOf(openOn(mom))).toEqual([CALL.id, LAY_FLAT.id]);
    expect(activeHold(mom.chart, timeOn(mom)).cause).toBe('epinephrine');
  });

  test('a discard does not lift that hold', async () => {
    const { mom } = await openedAgain();
    for (const step of [EPINEPHRINE, CALL, LAY_FLAT]) await undo(mom, step);

    await discard(mom);

    expect(todayStatus(mom.chart, timeOn(mom))).toBe('held');
  });
});

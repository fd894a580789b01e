import { epinephrineDoses, noteDialerOpened, secondDoseAlertAt, todayStatus } from '@smidgen/core';
import { addMinutes, differenceInMinutes } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { aFamilyWithTwoPhones, NOW, syncInTurn } from '../harness';
import {
  CALL,
  EPINEPHRINE,
  LAY_FLAT,
  SECOND_DOSE,
  bothAfterEpinephrine,
  discard,
  end,
  idsOf,
  openOn,
  tick,
  timeOn,
  touch,
  undo,
} from '../harness/guide';

describe('on two phones', () => {
  test.each(['active', 'cancelled'])(
    'the first Done opens the reaction on the other phone, with a subscription that is %s',
    async (subscription) => {
      const { dad } = await bothAfterEpinephrine({ subscription });

      expect(todayStatus(dad.chart, timeOn(dad))).toBe('reaction_open');
    },
  );

  test('steps that each parent ticked offline are all kept', async () => {
    const { mom, dad } = await bothAfterEpinephrine();
    await tick(dad, CALL);
    await tick(mom, LAY_FLAT);

    await syncInTurn(dad, mom);

    expect(idsOf(openOn(mom))).toEqual([EPINEPHRINE.id, CALL.id, LAY_FLAT.id]);
  });

  test('one parent’s Undo is not brought back by the other’s next step', async () => {
    const { mom, dad } = await bothAfterEpinephrine();
    await undo(dad, EPINEPHRINE);
    await syncInTurn(dad, mom);

    await tick(mom, CALL);

    expect(idsOf(openOn(mom))).toEqual([CALL.id]);
  });

  test('one parent’s Undo does not reverse the other’s later tick of that step', async () => {
    const { mom, dad } = await bothAfterEpinephrine();
    await undo(mom, EPINEPHRINE);
    await syncInTurn(mom, dad);
    await tick(dad, EPINEPHRINE);

    await syncInTurn(dad, mom);

    expect(idsOf(openOn(mom))).toEqual([EPINEPHRINE.id]);
  });

  test('ending it on one ends it on the other', async () => {
    const { mom, dad } = await bothAfterEpinephrine();
    await end(dad);

    await syncInTurn(dad, mom);
    await mom.actions.logIdleReactions();

    expect(openOn(mom)).toBeNull();
  });

  test('a step ticked after the other parent ended it opens it again, with their note', async () => {
    const { mom, dad, serverLog } = await bothAfterEpinephrine();
    await end(dad, 'Seems fine');
    await tick(mom, CALL);

    await syncInTurn(dad, mom, dad);

    expect(idsOf(openOn(dad))).toEqual([EPINEPHRINE.id, CALL.id]);
    expect(await serverLog()).toMatchObject([{ note: 'Seems fine' }]);
  });

  test.each(['ending', 'epinephrine'])(
    'ending it does not stop the timer of epinephrine that had not synced, the %s sent first',
    async (first) => {
      const { phone: mom, other: dad } = await aFamilyWithTwoPhones();
      await tick(mom, LAY_FLAT);
      await syncInTurn(mom, dad);
      await tick(dad, EPINEPHRINE);
      await touch(mom);
      await end(mom);

      await (first === 'ending' ? syncInTurn(mom, dad) : syncInTurn(dad, mom, dad));

      expect(secondDoseAlertAt(dad.chart, timeOn(dad))).not.toBeNull();
    },
  );
});

describe('epinephrine that each parent ticked offline, in a reaction that they share', () => {
  const doseMinutes = ({ actionsDone }) =>
    epinephrineDoses(actionsDone).map(({ doneAt }) => differenceInMinutes(doneAt, NOW));

  async function bothInject(minutesApart) {
    const { phone: mom, other: dad, ...family } = await aFamilyWithTwoPhones();
    await tick(mom, CALL);
    await syncInTurn(mom, dad);
    await tick(mom, EPINEPHRINE);
    dad.services.clock.moveTo(addMinutes(timeOn(mom), minutesApart));
    await tick(dad, EPINEPHRINE);
    await syncInTurn(dad, mom, dad);
    return { ...family, mom, dad };
  }

  test.each([
    [2, [0]],
    [7, [0, 7]],
  ])('%i minutes apart, both phones and the server have doses at %j', async (apart, minutes) => {
    const { mom, dad, serverLog } = await bothInject(apart);

    const copies = [openOn(mom), openOn(dad), ...(await serverLog())];
    expect(copies.map(doseMinutes)).toEqual([minutes, minutes, minutes]);
  });

  test.each([2, 7])('%i minutes apart, nobody is told that it was replaced', async (apart) => {
    const { mom, dad } = await bothInject(apart);

    expect([...mom.state.sync.conflicted, ...dad.state.sync.conflicted]).toEqual([]);
  });

  test('an Undo of the further dose leaves the first', async () => {
    const { mom, dad } = await bothInject(7);
    await undo(dad, { id: idsOf(openOn(dad)).at(-1) });

    await syncInTurn(dad, mom);

    expect(doseMinutes(openOn(mom))).toEqual([0]);
  });
});

test('one parent’s first tick of epinephrine can be the other’s second dose', async () => {
  const { phone: mom, other: dad, clock } = await aFamilyWithTwoPhones();
  await tick(mom, CALL);
  await syncInTurn(mom, dad);
  await tick(mom, EPINEPHRINE);
  clock.moveTo(addMinutes(NOW, 7));
  await tick(mom, SECOND_DOSE);
  await tick(dad, EPINEPHRINE);

  await syncInTurn(mom, dad, mom);

  expect(idsOf(openOn(mom))).toEqual([CALL.id, EPINEPHRINE.id, SECOND_DOSE.id]);
});

describe.each(['discard', 'epinephrine'])(
  'a discard that crosses the other parent’s epinephrine, the %s sent first',
  (first) => {
    async function crossed() {
      const { phone: mom, other: dad } = await aFamilyWithTwoPhones();
      await touch(mom, noteDialerOpened);
      await syncInTurn(mom, dad);
      await tick(dad, EPINEPHRINE);
      await touch(mom);
      await discard(mom);
      await (first === 'discard' ? syncInTurn(mom, dad, mom) : syncInTurn(dad, mom, dad));
      return { mom, dad };
    }

    test('leaves the reaction open on both phones', async () => {
      const { mom, dad } = await crossed();

      expect([mom, dad].map(openOn).map(idsOf)).toEqual([[EPINEPHRINE.id], [EPINEPHRINE.id]]);
    });

    test('tells nobody that it was deleted', async () => {
      const { mom, dad } = await crossed();

      expect([...mom.state.sync.conflicted, ...dad.state.sync.conflicted]).toEqual([]);
    });
  },
);

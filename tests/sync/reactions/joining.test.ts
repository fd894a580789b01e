import { activeHold, clearHold, logItems, markStepDone, noteDialerOpened } from '@smidgen/core';
import { MAYA_ID } from '@smidgen/dev/samples';
import { addHours } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { aFamilyWithTwoPhones, NOW, syncInTurn } from '../harness';
import {
  CALL,
  EPINEPHRINE,
  LAY_FLAT,
  end,
  idsOf,
  openOn,
  tick,
  timeOn,
  touch,
} from '../harness/guide';

describe('begun on two phones before either has synced', () => {
  async function bothBegin() {
    const { phone: mom, other: dad } = await aFamilyWithTwoPhones();
    // The lower id is kept, so Mom's entry becomes the duplicate.
    await touch(mom, (open, now) => markStepDone({ ...open, id: 'b' }, EPINEPHRINE, now));
    await touch(dad, (open, now) => markStepDone({ ...open, id: 'a' }, CALL, now));
    return { mom, dad };
  }

  test('each parent sees what the other did', async () => {
    const { mom, dad } = await bothBegin();

    await syncInTurn(mom, dad, dad, mom);

    expect(idsOf(openOn(mom))).toEqual([EPINEPHRINE.id, CALL.id]);
    expect(idsOf(openOn(dad))).toEqual([EPINEPHRINE.id, CALL.id]);
  });

  test('the clinic reads one reaction', async () => {
    const { mom, dad } = await bothBegin();

    await syncInTurn(mom, dad, dad, mom);

    expect(logItems(mom.chart, timeOn(mom), 'clinic')).toHaveLength(1);
  });

  test('either parent ends it for both', async () => {
    const { mom, dad } = await bothBegin();
    await syncInTurn(mom, dad, dad, mom);

    await end(mom);
    await syncInTurn(mom, dad);

    expect(openOn(dad)).toBeNull();
  });

  test('a step ticked before hearing of the other phone is kept', async () => {
    const { mom, dad } = await bothBegin();
    await syncInTurn(mom, dad, dad);
    await tick(mom, LAY_FLAT);

    await syncInTurn(mom, mom, dad);

    expect(idsOf(openOn(dad))).toEqual([EPINEPHRINE.id, CALL.id, LAY_FLAT.id]);
  });

  test('nobody is told that a step ticked meanwhile was deleted', async () => {
    const { mom, dad } = await bothBegin();
    await syncInTurn(mom, dad, dad);
    await tick(mom, LAY_FLAT);

    await syncInTurn(mom, mom, dad);

    expect([...mom.state.sync.conflicted, ...dad.state.sync.conflicted]).toEqual([]);
  });
});

describe.each([
  ['a', 'b'],
  ['b', 'a'],
])('Mom’s reaction %s, ended before Dad’s phone sent his call in %s', (momsId, dadsId) => {
  async function endedByMom() {
    const { phone: mom, other: dad, clock } = await aFamilyWithTwoPhones();
    await touch(dad, (open, now) => noteDialerOpened({ ...open, id: dadsId }, now));
    await touch(mom, (open, now) => markStepDone({ ...open, id: momsId }, EPINEPHRINE, now));
    await end(mom, 'Went by ambulance');
    return { mom, dad, clock };
  }

  test('Dad’s guide has the epinephrine as given', async () => {
    const { mom, dad } = await endedByMom();

    await syncInTurn(mom, dad);

    expect(idsOf(openOn(dad))).toEqual([EPINEPHRINE.id]);
  });

  test('the clinic reads one reaction', async () => {
    const { mom, dad } = await endedByMom();

    await syncInTurn(mom, dad, dad, mom);

    expect(logItems(mom.chart, timeOn(mom), 'clinic')).toMatchObject([
      { entry: { note: 'Went by ambulance', holdCause: 'epinephrine' } },
    ]);
  });

  test('a sync three hours later does not open it again', async () => {
    const { mom, dad, clock } = await endedByMom();
    clock.moveTo(addHours(NOW, 3));

    await syncInTurn(mom, dad, dad, mom);

    expect([openOn(mom), openOn(dad)]).toEqual([null, null]);
  });

  test('a sync after the allergist cleared it does not bring the hold back', async () => {
    const { mom, dad, clock } = await endedByMom();
    clock.moveTo(addHours(NOW, 15));
    const holdKeys = activeHold(mom.chart, clock.now()).keys;
    await mom.actions.record(MAYA_ID, (chart, context) =>
      clearHold(chart, { basis: 'allergist_cleared', holdKeys, note: '' }, context),
    );

    await syncInTurn(mom, dad, dad, mom);

    expect(activeHold(mom.chart, clock.now())).toBeNull();
  });
});

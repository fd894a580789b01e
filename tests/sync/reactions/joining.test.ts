import {
  activeHold,
  clearHold,
  logItems,
  markStepDone,
  noteDialerOpened,
  recentMedicines,
  secondDoseAlertAt,
} from '@smidgen/core';
import { MAYA_ID } from '@smidgen/dev/samples';
import { addHours } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { aFamilyWithTwoPhones, NOW, syncInTurn } from '../harness';
import {
  CALL,
  EPINEPHRINE,
  LAY_FLAT,
  discard,
  end,
  idsOf,
  namedPhones,
  openOn,
  tick,
  timeOn,
  touch,
  undo,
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

  test('an Undo made before hearing of the other phone is kept', async () => {
    const { mom, dad } = await bothBegin();
    await syncInTurn(mom, dad, dad);
    await undo(mom, EPINEPHRINE);

    await mom.sync();
    await mom.actions.logIdleReactions();
    await syncInTurn(mom, dad);

    expect([mom, dad].map(openOn).map(idsOf)).toEqual([[CALL.id], [CALL.id]]);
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

describe('ended on both phones before either has synced', () => {
  const reactionCount = (phone) => logItems(phone.chart, timeOn(phone), 'clinic').length;

  async function bothEnd() {
    const { mom, dad } = await namedPhones();
    await tick(mom, EPINEPHRINE);
    await tick(dad, EPINEPHRINE);
    await end(mom);
    await end(dad);
    await syncInTurn(mom, dad, dad, mom);
    return mom;
  }

  test('the clinic reads one reaction', async () => {
    expect(reactionCount(await bothEnd())).toBe(1);
  });

  test('the next guide tells of one injection', async () => {
    const mom = await bothEnd();

    expect(recentMedicines(mom.chart.entries, timeOn(mom))).toHaveLength(1);
  });
});

test('a parent who discards their guide before hearing of the join leaves the other’s timer running', async () => {
  const { phone: mom, other: dad } = await aFamilyWithTwoPhones();
  await touch(mom, (open, now) => noteDialerOpened({ ...open, id: 'a' }, now));
  await touch(dad, (open, now) => markStepDone({ ...open, id: 'b' }, EPINEPHRINE, now));
  await syncInTurn(mom, dad, dad);
  await discard(mom);

  await syncInTurn(mom, dad);

  expect(secondDoseAlertAt(dad.chart, timeOn(dad))).not.toBeNull();
});

test('epinephrine that both ticked holds dosing, though one undoes theirs and discards', async () => {
  const { phone: mom, other: dad } = await aFamilyWithTwoPhones();
  await touch(dad, (open, now) => markStepDone({ ...open, id: 'a' }, EPINEPHRINE, now));
  await touch(mom, (open, now) => markStepDone({ ...open, id: 'b' }, EPINEPHRINE, now));
  await syncInTurn(dad, mom, mom);
  await undo(dad, EPINEPHRINE);
  await discard(dad);

  await syncInTurn(dad, mom);

  expect(activeHold(mom.chart, timeOn(mom))).toMatchObject({ cause: 'epinephrine' });
});

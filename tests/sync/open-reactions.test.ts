import {
  STANDARD_ACTION_PLAN,
  activeHold,
  clearHold,
  currentReaction,
  epinephrineDoses,
  guideSteps,
  logItems,
  markStepDone,
  noteDialerOpened,
  openReactionOf,
  secondDoseAlertAt,
  todayStatus,
  touchReaction,
  undoStep,
} from '@smidgen/core';
import { MAYA_ID, epinephrineAt, reactionDraftAt } from '@smidgen/dev/samples';
import { addHours, addMinutes, addSeconds, differenceInMinutes } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { aFamily, aFamilyWithTwoPhones, atEveryKillPoint, NOW, syncInTurn } from './harness';

const [EPINEPHRINE, CALL, LAY_FLAT] = guideSteps(STANDARD_ACTION_PLAN, 'severe', []);
const SEVERE = { symptoms: ['wheeze'], tierReached: 'severe' };

const timeOn = (phone) => phone.services.clock.now();
const openOn = (phone) => openReactionOf(phone.chart, timeOn(phone));
const idsOf = ({ actionsDone }) => actionsDone.map(({ actionId }) => actionId);

/** One tap in the guide, a second after the last. */
function touch(phone, change = (open, _now) => open) {
  const now = addSeconds(timeOn(phone), 1);
  phone.services.clock.moveTo(now);
  const shown = currentReaction(phone.chart.phone.reactionDraft, phone.chart.entries, now);
  const open = change(shown ?? reactionDraftAt(now, SEVERE), now);
  return phone.actions.changeReaction(MAYA_ID, touchReaction(open, now));
}

const tick = (phone, step) => touch(phone, (open, now) => markStepDone(open, step, now));
const undo = (phone, step) => touch(phone, (open) => undoStep(open, step.id));
const end = (phone, note = '') =>
  phone.actions.endReaction(MAYA_ID, openOn(phone), { outcome: null, note });

async function bothAfterEpinephrine(facts = {}) {
  const { phone: mom, other: dad, ...family } = await aFamilyWithTwoPhones(facts);
  await tick(mom, EPINEPHRINE);
  await syncInTurn(mom, dad);
  return { ...family, mom, dad };
}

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
    await mom.actions.discardReaction(MAYA_ID, openOn(mom));

    await syncInTurn(mom, dad);

    expect(todayStatus(dad.chart, timeOn(dad))).toBe('due');
  });

  test('a discard does not lift the hold where the other parent has ticked a step', async () => {
    const { mom, dad } = await bothAfterEpinephrine();
    await tick(dad, CALL);
    await undo(mom, EPINEPHRINE);
    await mom.actions.discardReaction(MAYA_ID, openOn(mom));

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

    await mom.actions.discardReaction(MAYA_ID, openOn(mom));

    expect(todayStatus(mom.chart, timeOn(mom))).toBe('held');
  });
});

describe('severe steps with nothing ticked', () => {
  test('are not in the log, since someone may only be looking', async () => {
    const { phone } = await aFamily();

    await touch(phone);

    expect(phone.log).toEqual([]);
  });

  test('are in the log once the dialer has opened', async () => {
    const { phone } = await aFamily();

    await touch(phone, noteDialerOpened);

    expect(phone.log).toMatchObject([{ dialerOpenedAt: timeOn(phone).toISOString() }]);
  });

  test('are saved with their hold at the first start after six hours', async () => {
    const { phone, clock } = await aFamily();
    await touch(phone);

    clock.moveTo(addHours(NOW, 7));
    await phone.restart({ online: false });

    expect(phone.log).toMatchObject([{ symptoms: ['wheeze'], holdCause: 'severe' }]);
    expect(openOn(phone)).toBeNull();
  });

  test('are saved where a new reaction begins the moment that they lapse', async () => {
    const { phone, clock } = await aFamily();
    await touch(phone);

    clock.moveTo(addHours(NOW, 7));
    await tick(phone, EPINEPHRINE);

    expect(phone.log.map(idsOf)).toEqual([[], [EPINEPHRINE.id]]);
  });
});

test.each([
  [1, 'reaction_open'],
  [7, 'held'],
])(
  '%i hours after release 1.0 left a draft with epinephrine, every phone reads %s',
  async (hours, status) => {
    const { phone, clock, accountId, syncedPhone } = await aFamily();
    const actionsDone = [epinephrineAt(NOW, { medicationId: undefined })];
    const openReaction = { id: 'draft', startedAt: NOW, ...SEVERE, actionsDone };
    await phone.storage.write(
      `smidgen/accounts/${accountId}/patients/${MAYA_ID}/local`,
      JSON.stringify({ version: 1, data: { openReaction, safetyCheck: null, seenPlan: null } }),
    );
    clock.moveTo(addHours(NOW, hours));

    await phone.restart();
    await phone.sync();

    expect(todayStatus((await syncedPhone()).chart, clock.now())).toBe(status);
  },
);

test('what was ticked on a full disk is logged once there is room', async () => {
  const { phone } = await aFamily();
  phone.storage.failWrites = /./;
  await tick(phone, EPINEPHRINE);
  await tick(phone, CALL);

  phone.storage.failWrites = null;
  await phone.actions.logIdleReactions();

  expect(phone.log.map(idsOf)).toEqual([[EPINEPHRINE.id, CALL.id]]);
});

test('wherever the app is killed during a Done, the guide and the log agree afterwards', async () => {
  await atEveryKillPoint(async (runUntilKilled) => {
    const { phone } = await aFamily();
    await tick(phone, EPINEPHRINE);

    await runUntilKilled(phone, () => tick(phone, CALL));

    await phone.restart({ online: false });

    expect(phone.log.map(idsOf)).toEqual([idsOf(openOn(phone))]);
  });
});

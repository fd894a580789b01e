import { noteDialerOpened, todayStatus } from '@smidgen/core';
import { MAYA_ID, epinephrineAt } from '@smidgen/dev/samples';
import { addHours } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { aFamily, atEveryKillPoint, NOW } from '../harness';
import { CALL, EPINEPHRINE, SEVERE, idsOf, openOn, tick, timeOn, touch } from '../harness/guide';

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

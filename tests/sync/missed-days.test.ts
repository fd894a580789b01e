import { instantOf, todayStatus } from '@smidgen/core';
import {
  aChart,
  aClinicPlan,
  aReminder,
  local,
  nextVisitSetAt,
  pausedAt,
  reactionAt,
  releasedAt,
  resumedAt,
  takenAt,
} from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { aFamily, aFamilyWithTwoPhones, answerWith } from './harness';

const FRIDAY_AND_SATURDAY = ['2027-01-08', '2027-01-09'];

const morning = aReminder('08:00');
const pause = pausedAt(local('Thu 19:35'));
const resume = resumedAt(local('Thu 19:45'));
const reaction = reactionAt(local('Thu 09:00'), { tier: 'moderate' });

function dosedOnThursday(...later) {
  const entries = [takenAt(local('Thu 08:00')), ...later];
  return { charts: [aChart({ clinicPlan: aClinicPlan(), reminders: [morning], entries })] };
}

function logOnServer({ writeOnServer }, ...entries) {
  return writeOnServer(...entries.map((data) => ({ type: 'entry', data })));
}

/** As the app does, it records Missed days before it syncs. */
async function openAt(time, { clock }, phone) {
  clock.moveTo(local(time));
  await phone.actions.updateLog();
  await phone.sync();
}

function missedDaysIn(log) {
  return log.filter(({ kind }) => kind === 'missed').map(({ day }) => day);
}

test('a phone that hears of a resume days later has missed nothing', async () => {
  const family = await aFamily(dosedOnThursday(pause));
  await logOnServer(family, resume);

  await openAt('Sun 09:00', family, family.phone);

  expect(todayStatus(family.phone.chart, local('Sun 09:00'))).toBe('due');
});

describe('a phone that never heard of a block, which the clinic has since ended,', () => {
  test.each([
    ['a pause', pause, resume],
    ['a hold', reaction, releasedAt(local('Thu 19:45'), reaction)],
  ])('keeps no Missed day while another phone still shows %s', async (_, start, end) => {
    const family = await aFamilyWithTwoPhones(dosedOnThursday());
    await logOnServer(family, start);
    await openAt('Thu 19:40', family, family.phone);
    await logOnServer(family, end);

    await openAt('Sun 09:00', family, family.other);

    expect(missedDaysIn([...family.other.log, ...(await family.serverLog())])).toEqual([]);
  });

  test('keeps its Missed days where no other phone heard of the block either', async () => {
    const family = await aFamilyWithTwoPhones(dosedOnThursday());
    await logOnServer(family, pause, resume);

    await openAt('Sun 09:00', family, family.other);

    expect(missedDaysIn(await family.serverLog())).toEqual(FRIDAY_AND_SATURDAY);
  });

  test('keeps a Missed day whose deadline the block only put off', async () => {
    const family = await aFamilyWithTwoPhones(dosedOnThursday());
    await logOnServer(family, pausedAt(local('Fri 10:00')), resumedAt(local('Fri 10:05')));

    await openAt('Sun 09:00', family, family.other);

    expect(missedDaysIn(await family.serverLog())).toEqual(FRIDAY_AND_SATURDAY);
  });

  test('keeps only the Missed days since another phone heard that it was over', async () => {
    const family = await aFamilyWithTwoPhones(dosedOnThursday());
    await logOnServer(family, pause);
    await openAt('Thu 19:40', family, family.phone);
    await logOnServer(family, resume);
    await openAt('Fri 21:00', family, family.phone);

    await openAt('Sun 09:00', family, family.other);

    expect(missedDaysIn(await family.serverLog())).toEqual(['2027-01-09']);
  });

  test('takes the Missed days of a phone that knew that the block was over', async () => {
    const family = await aFamilyWithTwoPhones(dosedOnThursday());
    await logOnServer(family, pause, resume);
    await openAt('Thu 19:55', family, family.phone);
    await openAt('Sun 08:00', family, family.phone);

    await openAt('Sun 09:00', family, family.other);

    expect(missedDaysIn(family.other.log)).toEqual(FRIDAY_AND_SATURDAY);
  });

  test('keeps a Missed day that followed the next dose', async () => {
    const family = await aFamilyWithTwoPhones(dosedOnThursday());
    await logOnServer(family, pause, resume, takenAt(local('Fri 08:00')));
    await openAt('Sat 11:00', family, family.phone);

    await openAt('Sun 09:00', family, family.other);

    expect(missedDaysIn(await family.serverLog())).toContain('2027-01-09');
  });

  test('keeps its Missed days where it is the family’s only phone', async () => {
    const family = await aFamily(dosedOnThursday());
    await logOnServer(family, pause, resume);

    await openAt('Sun 09:00', family, family.phone);

    expect(missedDaysIn(await family.serverLog())).toEqual(FRIDAY_AND_SATURDAY);
  });
});

test('a phone never drops a Missed entry that it has already pulled', async () => {
  const family = await aFamilyWithTwoPhones(dosedOnThursday());
  await openAt('Sun 08:00', family, family.phone);
  family.other.interceptNext('POST /sync', answerWith(503));
  await openAt('Sun 09:00', family, family.other);
  await logOnServer(family, reaction);

  await family.other.sync();

  expect(missedDaysIn(family.other.log)).toEqual(FRIDAY_AND_SATURDAY);
});

test('a phone that knew of a resume keeps its Missed days when another order arrives', async () => {
  const family = await aFamilyWithTwoPhones(dosedOnThursday(pause, resume));
  await logOnServer(family, nextVisitSetAt(local('Thu 19:55'), null));

  await openAt('Sun 09:00', family, family.phone);

  expect(missedDaysIn(await family.serverLog())).toEqual(FRIDAY_AND_SATURDAY);
});

describe('a phone that is opened at 14:00, an hour after 08:00 was last moved elsewhere,', () => {
  function moveReminder({ writeOnServer }, timeOfDay, time) {
    const data = { ...morning, timeOfDay, activeFrom: instantOf(local(time)) };
    return writeOnServer({ type: 'reminder', data });
  }

  test('reads Due where it was first moved before the deadline', async () => {
    const family = await aFamilyWithTwoPhones(dosedOnThursday());
    await moveReminder(family, '19:00', 'Thu 20:00');
    await moveReminder(family, '19:30', 'Fri 13:00');

    await openAt('Fri 14:00', family, family.other);

    expect(todayStatus(family.other.chart, local('Fri 14:00'))).toBe('due');
  });

  test('reads Missed where the day was Missed before the move', async () => {
    const family = await aFamilyWithTwoPhones(dosedOnThursday());
    await openAt('Fri 13:00', family, family.phone);
    await moveReminder(family, '19:30', 'Fri 13:00');

    await openAt('Fri 14:00', family, family.other);

    expect(todayStatus(family.other.chart, local('Fri 14:00'))).toBe('missed');
  });
});

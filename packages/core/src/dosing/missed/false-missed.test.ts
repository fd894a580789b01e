import { TZDate } from '@date-fns/tz';
import {
  aChart,
  aClinicPlan,
  aProtocol,
  aReminder,
  at,
  contextAt,
  deferredAt,
  missedAt,
  pausedAt,
  reactionAt,
  resumedAt,
  saved,
  takenAt,
  unlinkedAt,
  withHoldCleared,
} from '@smidgen/dev/samples';
import { describe, expect, test } from 'vitest';
import { logItems } from '../../history';
import { saveEntries } from '../../model';
import { chartAfter } from '../../portal/orders/outlook';
import { editPlan } from '../../portal/orders/plan-changes';
import { instantOf } from '../../time';
import { removeReminder, saveReminder } from '../notifications/reminders';
import { countDays } from '../status/day-counts';
import { dayStatuses } from '../status/day-status';
import { todayStatus } from '../status/today';
import { unexcusedMissedEntries } from './missed-days';
import { recordMissedDays } from './record-missed';

const LONDON = 'Europe/London';
const LOS_ANGELES = 'America/Los_Angeles';
const TUESDAY = '2027-01-05';

const morning = aReminder('08:00');
const evening = aReminder('19:00');

function dosedOnMonday(reminders, ...entries) {
  return aChart({ reminders, entries: [takenAt(at('Mon 08:00')), ...entries] });
}

/** The chart once a phone that holds it has been opened. */
const opened = (chart, now) => saved(chart, recordMissedDays(chart, now));
const statusAt = (chart, now) => todayStatus(opened(chart, now), now);

function missedDays(chart, now) {
  return unexcusedMissedEntries(opened(chart, now).entries, now).map(({ day }) => day);
}

function withReminder(chart, reminder, now) {
  return opened(saved(chart, saveReminder(chart, reminder, contextAt(now))), now);
}

function withoutReminder(chart, { id }, now) {
  return opened(saved(chart, removeReminder(chart, id, contextAt(now))), now);
}

const cleared = (chart, now) => withHoldCleared(opened(chart, now), now);

describe('with reminders at 08:00 and 19:00, a change at 15:00', () => {
  const chart = dosedOnMonday([morning, evening]);
  const switchedOff = withReminder(chart, { ...evening, enabled: false }, at('Tue 15:00'));
  const deleted = withoutReminder(chart, evening, at('Tue 15:00'));
  const switchedOn = withReminder(switchedOff, evening, at('Tue 15:01'));
  const replaced = withReminder(deleted, { timeOfDay: '19:30', enabled: true }, at('Tue 15:01'));

  test.each([
    ['switches the later one off and on', 'Tue 23:00', switchedOn, 'Tue 22:59'],
    ['replaces it with 19:30', 'Tue 23:30', replaced, 'Tue 23:29'],
    ['switches it off', 'Wed 00:00', switchedOff, 'Tue 23:59'],
    ['deletes it', 'Wed 00:00', deleted, 'Tue 23:59'],
  ])('that %s leaves the day Due until %s', (_, deadline, changed, minuteBefore) => {
    expect(statusAt(changed, at(minuteBefore))).toBe('due');
    expect(missedDays(changed, at(deadline))).toEqual([TUESDAY]);
  });
});

test('moving a reminder after the deadline does not undo a Missed day', () => {
  const missed = opened(dosedOnMonday([morning]), at('Tue 15:00'));

  const moved = withReminder(missed, { ...morning, timeOfDay: '19:00' }, at('Tue 15:01'));

  expect(statusAt(moved, at('Tue 15:02'))).toBe('missed');
});

describe('a phone opened at 14:00 that then hears that 08:00 was moved to 19:00', () => {
  const chart = dosedOnMonday([morning]);
  const { reminders } = withReminder(chart, { ...morning, timeOfDay: '19:00' }, at('Mon 20:00'));
  const caughtUp = opened({ ...opened(chart, at('Tue 14:00')), reminders }, at('Tue 14:00'));

  test('reads Due', () => {
    expect(todayStatus(caughtUp, at('Tue 14:00'))).toBe('due');
  });

  test('leaves a log that reads Due without the reminders too', () => {
    expect(todayStatus({ ...caughtUp, reminders: [] }, at('Tue 14:00'))).toBe('due');
  });

  test('reads Missed from the real deadline', () => {
    expect(statusAt(caughtUp, at('Tue 23:00'))).toBe('missed');
  });
});

test.each([
  ['the earlier one', morning],
  ['that one', evening],
])(
  'a phone that hears of a reminder at 19:00 reads Due, though %s is since deleted',
  (_, deleted) => {
    const stale = opened(dosedOnMonday([morning]), at('Tue 14:00'));
    const { reminders } = withoutReminder(
      dosedOnMonday([morning, evening]),
      deleted,
      at('Tue 13:00'),
    );

    expect(statusAt({ ...stale, reminders }, at('Tue 14:00'))).toBe('due');
  },
);

test('a Missed entry is moved to a real deadline that falls in summer time', () => {
  const friday = new TZDate(2027, 2, 12, 8, 0, 'America/New_York');
  const saturday = new TZDate(2027, 2, 13, 14, 0, 'America/New_York');
  const stale = opened(aChart({ reminders: [morning], entries: [takenAt(friday)] }), saturday);

  expect(statusAt({ ...stale, reminders: [aReminder('22:30')] }, saturday)).toBe('due');
});

describe('a phone opened after 3 days that then hears', () => {
  const now = at('Thu 10:00');
  const stale = opened(dosedOnMonday([evening]), now);
  const lockedSince = instantOf(at('Mon 10:00'));

  test('of a cancelled subscription has no Missed day and no block', () => {
    const cancelled = { ...stale, lockedSince, unlockedSince: null };

    expect([missedDays(cancelled, now), statusAt(cancelled, now)]).toEqual([[], 'locked']);
  });

  test('of one cancelled and restored has none either', () => {
    const restored = { ...stale, lockedSince, unlockedSince: instantOf(at('Thu 09:00')) };

    expect([missedDays(restored, now), statusAt(restored, now)]).toEqual([[], 'due']);
  });

  test('of a later cancellation keeps the day that was missed before it', () => {
    const cancelled = { ...stale, lockedSince: instantOf(at('Wed 10:00')), unlockedSince: null };

    expect(missedDays(cancelled, now)).toEqual([TUESDAY]);
  });

  test('that the clinic ended the link has no Missed day', () => {
    const unlink = unlinkedAt(at('Tue 09:00'), { author: 'clinic' });
    const clinicPlan = aClinicPlan({ unlinkedAt: unlink.deviceTime });

    expect(missedDays({ ...saved(stale, saveEntries(unlink)), clinicPlan }, now)).toEqual([]);
  });
});

describe('with the child in New York and a reminder at 19:00', () => {
  const chart = dosedOnMonday([evening]);

  test('a phone in London records nothing until 23:00 in New York', () => {
    expect(recordMissedDays(chart, at('Wed 03:59', LONDON)).changes).toEqual([]);
  });

  test('it then records the same entry as the phone at home', () => {
    const atHome = recordMissedDays(chart, at('Tue 23:00'));

    expect(atHome.changes).toHaveLength(1);
    expect(recordMissedDays(chart, at('Wed 04:00', LONDON))).toEqual(atHome);
  });

  test('a phone in Los Angeles leaves the entry from home alone', () => {
    const missed = opened(chart, at('Tue 23:00'));

    expect(recordMissedDays(missed, at('Tue 20:05', LOS_ANGELES)).changes).toEqual([]);
  });

  test('a family that has flown to Los Angeles has until 23:00 there', () => {
    expect(statusAt(chart, at('Tue 22:59', LOS_ANGELES))).toBe('due');
  });

  test.each([
    ['at home', LOS_ANGELES, at('Mon 21:00')],
    ['where the family has flown', LONDON, at('Mon 21:00', LONDON)],
  ])('a wait that ends at 21:00 %s leaves no Missed day on a phone in %s', (_where, zone, from) => {
    const deferred = dosedOnMonday([evening], deferredAt(from));

    expect(recordMissedDays(deferred, at('Wed 09:00', zone)).changes).toEqual([]);
  });

  test('two empty days block the dose on a phone that is next opened in Tokyo', () => {
    const dosedAtDinner = aChart({ reminders: [evening], entries: [takenAt(at('Mon 19:00'))] });

    expect(statusAt(dosedAtDinner, at('Thu 19:00', 'Asia/Tokyo'))).toBe('contact_allergist');
  });

  test('a dose logged in London moves the next deadline there', () => {
    const moved = dosedOnMonday([evening], takenAt(at('Tue 19:00', LONDON)));

    expect(statusAt(moved, at('Wed 23:00', LONDON))).toBe('missed');
  });

  test('a change to summer time is not taken for travel', () => {
    const saturday = new TZDate(2027, 2, 13, 19, 0, 'America/New_York');
    const sunday = new TZDate(2027, 2, 14, 23, 0, 'America/New_York');

    expect(statusAt(aChart({ reminders: [evening], entries: [takenAt(saturday)] }), sunday)).toBe(
      'missed',
    );
  });
});

test.each([
  ['before the first dose', aChart({ addedAt: at('Tue 08:00'), reminders: [evening] })],
  ['after a dose', dosedOnMonday([evening])],
])('a flight west leaves the time of a day Missed %s', (_, chart) => {
  const missed = opened(chart, at('Tue 23:00'));

  expect(missedDays(missed, at('Tue 23:00'))).toEqual([TUESDAY]);
  expect(recordMissedDays(missed, at('Wed 10:00', LOS_ANGELES)).changes).toEqual([]);
});

describe('on hold since Thursday, after 2 days with no dose', () => {
  const clinicPlan = aClinicPlan({ protocol: aProtocol({ holdAfterDays: 2 }) });
  const held = { ...dosedOnMonday([evening]), clinicPlan };

  function withLimit(chart, holdAfterDays, time) {
    const { version, protocol } = chart.clinicPlan;
    const edit = { version, protocol: { ...protocol, holdAfterDays } };
    return chartAfter(chart, editPlan(chart, edit, contextAt(at(time))).changes);
  }

  function thursdayAndFriday(chart) {
    const now = at('Sat 12:00');
    return ['2027-01-07', '2027-01-08'].map(dayStatuses(opened(chart, now), now));
  }

  test.each([
    ['Sat 09:00', ['held', 'held']],
    ['Fri 20:30', ['held', 'held']],
    ['Fri 09:00', ['held', 'missed']],
  ])('a limit raised to 7 at %s leaves Thursday and Friday %j', (time, statuses) => {
    expect(thursdayAndFriday(withLimit(held, 7, time))).toEqual(statuses);
  });

  test('a second change does not forget the first limit', () => {
    const changedTwice = withLimit(withLimit(held, 6, 'Sat 09:00'), 7, 'Sat 09:05');

    expect(thursdayAndFriday(changedTwice)).toEqual(['held', 'held']);
  });
});

test('a day on hold is not Missed after a link to a clinic with a higher limit', () => {
  const protocol = aProtocol({ holdAfterDays: 7 });
  const clinicPlan = aClinicPlan({ protocol, linkedAt: instantOf(at('Sat 09:00')) });

  expect(missedDays({ ...dosedOnMonday([evening]), clinicPlan }, at('Sat 12:00'))).toEqual([
    TUESDAY,
    '2027-01-06',
    '2027-01-07',
  ]);
});

describe('a block that ends after the reminder at 19:00', () => {
  const reaction = reactionAt(at('Mon 09:00'), { tier: 'moderate' });

  test.each([
    ['a hold cleared at 20:30', cleared(dosedOnMonday([evening], reaction), at('Tue 20:30'))],
    [
      'a pause ended at 20:30',
      dosedOnMonday([evening], pausedAt(at('Mon 09:00')), resumedAt(at('Tue 20:30'))),
    ],
    ['a deferral that ends at 22:00', dosedOnMonday([evening], deferredAt(at('Mon 22:00')))],
  ])('leaves too little of the day to miss: %s', (_, chart) => {
    expect(missedDays(chart, at('Wed 09:00'))).toEqual([]);
  });

  test('does not come back: a hold for empty days cleared at 20:30', () => {
    const chart = cleared(dosedOnMonday([evening]), at('Fri 20:30'));

    expect(statusAt(chart, at('Fri 23:00'))).toBe('due');
    expect(statusAt(chart, at('Sat 09:00'))).toBe('due');
  });

  test('but by 20:00 puts the deadline off to four hours later', () => {
    const chart = dosedOnMonday([evening], deferredAt(at('Mon 19:05')));

    expect(statusAt(chart, at('Tue 23:04'))).toBe('due');
    expect(statusAt(chart, at('Tue 23:05'))).toBe('missed');
  });

  test('excuses an entry from a phone that did not know of it', () => {
    const chart = dosedOnMonday([evening], deferredAt(at('Mon 22:00')), missedAt(at('Tue 23:00')));

    expect(missedDays(chart, at('Wed 09:00'))).toEqual([]);
  });
});

test('a day is not Missed while the last dose is under 12 hours old', () => {
  const chart = aChart({ reminders: [aReminder('07:00')], entries: [takenAt(at('Mon 23:30'))] });

  expect(statusAt(chart, at('Tue 11:30'))).toBe('due');
});

test('a clearance in the morning leaves the three days before it Missed', () => {
  expect(missedDays(cleared(dosedOnMonday([]), at('Fri 09:00')), at('Fri 10:00'))).toHaveLength(3);
});

test('a deadline in the small hours does not block again after a clearance past midnight', () => {
  const chart = cleared(dosedOnMonday([aReminder('21:30')]), at('Fri 00:30'));

  expect(statusAt(chart, at('Fri 09:00'))).toBe('due');
});

test('on the evening of a second missed day, the summary and History both count two', () => {
  const now = at('Wed 23:30');
  const chart = opened(dosedOnMonday([evening]), now);

  const rows = logItems(chart, now, 'family').filter(({ entry }) => entry.kind === 'missed');

  expect([countDays(chart, now).missed, rows.length]).toEqual([2, 2]);
});

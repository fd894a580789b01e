import { TZDate } from '@date-fns/tz';
import {
  aChart,
  aClinicPlan,
  aProtocol,
  anAmount,
  nextVisitSetAt,
  openReactionAt,
  pausedAt,
  resumedAt,
  skippedAt,
  takenAt,
  contextAt,
  reactionAt,
  saved,
  withCheck,
} from '@smidgen/dev/samples';
import { addMinutes, subMinutes } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as core from '../..';

const ZONES = ['America/New_York', 'Asia/Kolkata', 'Australia/Lord_Howe', 'Pacific/Kiritimati'];
// Each is a few days before a clock change in one of the zones.
const STARTS = ['2027-03-10T12:00Z', '2027-03-31T12:00Z', '2027-11-03T12:00Z'];

const doseAt = (givenAt, mg = 20) => ({
  amounts: [anAmount(mg)],
  givenAt,
  note: '',
  isConfirmed: false,
});

const daysAhead = (now, minutes) => core.shiftDay(core.dayOf(now), minutes % 3);

/** What a family or its clinic can try. Each gets a number of minutes under 1,440 to vary it by. */
const ACTS = {
  logDose: (chart, context) =>
    core.logDose(withCheck(chart, context.now), doseAt(context.now), context),
  recordGiven: (chart, context, minutes) =>
    core.recordGivenDose(chart, doseAt(subMinutes(context.now, minutes), 10), context),
  moveLastDose: (chart, context, minutes) => {
    const entryId = core.latestDose(chart.entries, context.now)?.id;
    return core.editDose(chart, { entryId, ...doseAt(subMinutes(context.now, minutes)) }, context);
  },
  deleteLast: (chart, context) => core.removeEntry(chart, chart.entries.at(-1)?.id, context),
  defer: (chart, context, minutes) =>
    core.recordDeferral(
      withCheck(chart, context.now, minutes % 2 ? 'illness' : 'exercise'),
      context,
    ),
  react: (_, context) => core.saveEntries(reactionAt(context.now, { tier: 'moderate' })),
  skip: (_, { now }) => core.saveEntries(skippedAt(now)),
  leaveReactionOpen: (_, { now }) => core.saveEntries(openReactionAt(now)),
  pause: (_, { now }, minutes) => {
    const resumesOn = minutes % 3 === 0 ? null : daysAhead(now, minutes);
    return core.saveEntries({ ...pausedAt(now), resumesOn });
  },
  resume: (chart, { now }) =>
    core.activePause(chart, now) ? core.saveEntries(resumedAt(now)) : core.saveEntries(),
  planVisit: (_, { now }, minutes) =>
    core.saveEntries(nextVisitSetAt(now, { day: daysAhead(now, minutes), timeOfDay: null })),
  cancelVisit: core.cancelVisit,
  officeDose: (_, { now }) => core.saveEntries(takenAt(now, { place: 'clinic', author: 'clinic' })),
  acknowledge: core.acknowledgeMissedDays,
  clear: (chart, context, minutes) => {
    const holdKeys = core.activeHold(chart, context.now)?.keys ?? [];
    const basis = minutes % 3 === 0 ? 'kept_dosing' : 'allergist_cleared';
    return core.clearHold(chart, { basis, holdKeys, note: '' }, context);
  },
  setReminder: (chart, context, minutes) => {
    const timeOfDay = new Date(minutes * 60_000).toISOString().slice(11, 16);
    return core.saveReminder(chart, { id: `r${minutes % 2}`, timeOfDay, enabled: true }, context);
  },
};

const opening = fc.record({
  minutesLater: fc.integer({ min: 0, max: 1500 }),
  act: fc.constantFrom(
    ...Array(4).fill('logDose'),
    'setReminder',
    'clear',
    'resume',
    ...Object.keys(ACTS),
  ),
  minutes: fc.integer({ min: 0, max: 1439 }),
  travelTo: fc.oneof(
    { weight: 12, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.constantFrom(...ZONES) },
  ),
});

/** The chart and the time after each opening of the app. */
function liveThrough([start, zone, holdAfterDays, openings]) {
  let now = new TZDate(start, zone);
  const clinicPlan = aClinicPlan({
    protocol: aProtocol({ holdAfterDays, rules: core.STANDARD_PROTOCOL.rules }),
  });
  let chart = aChart({ addedAt: now, clinicPlan });

  return openings.map(({ minutesLater, act, minutes, travelTo }) => {
    now = addMinutes(now, minutesLater).withTimeZone(travelTo ?? now.timeZone);
    chart = openedAt(chart, now);
    const decision = ACTS[act](chart, contextAt(now), minutes);
    if (decision.ok) chart = openedAt(saved(chart, decision), now);
    return { chart, now };
  });
}

function openedAt(chart, now) {
  return saved(chart, core.recordMissedDays(chart, now));
}

const story = fc.tuple(
  fc.constantFrom(...STARTS),
  fc.constantFrom(...ZONES),
  fc.integer({ min: 2, max: 5 }),
  fc.array(opening, { minLength: 15 }),
);

// Living through a history is the slow part, so every property is checked on the same ones.
const lives = fc.sample(story, { seed: 7, numRuns: 60 }).map(liveThrough);
const moments = lives.flat();
const histories = lives.map((life) => life.at(-1));
const forAnyHistory = (holds) => histories.forEach(holds);
const notifications = histories.flatMap(({ chart, now }) =>
  core.plannedNotifications([chart], now).map((notification) => ({ ...notification, chart })),
);

const dosedDays = (chart) => core.countedDoses(chart.entries).map(({ day }) => day);

/** The server has no reminders, and nothing that stays on a phone. */
function portalStatus({ chart, now }) {
  const onServer = { ...chart, reminders: [], phone: undefined };
  return core.patientStatus(onServer, core.instantOf(now), now);
}

function takesDose(chart, now) {
  return core.logDose(withCheck(chart, now), doseAt(now), contextAt(now)).ok;
}

test('the histories reach every status that a log can cause', () => {
  const statuses = new Set(moments.map(({ chart, now }) => core.todayStatus(chart, now)));

  expect([...statuses].sort()).toEqual([
    'call_allergist',
    'clinic',
    'contact_allergist',
    'deferred',
    'due',
    'held',
    'missed',
    'paused',
    'reaction_open',
    'reduced',
    'taken',
    'too_soon',
    'visit_today',
  ]);
});

test('the histories plan every kind of notification about a dose', () => {
  const kinds = new Set(notifications.map(({ kind }) => kind));

  expect([...kinds].sort()).toEqual(['deferral_end', 'missed', 'reminder', 'visit']);
});

test('one phone never logs two doses on a day', () => {
  forAnyHistory(({ chart }) => {
    const own = chart.entries.filter(({ author }) => author === 'family');

    expect([...core.doubleDoseDays(own)]).toEqual([]);
  });
});

test('a day reads as dosed exactly when it has a dose', () => {
  forAnyHistory(({ chart, now }) => {
    for (const { day, status } of core.weekStatuses(chart, now)) {
      expect(core.isDosed(status)).toBe(dosedDays(chart).includes(day));
    }
  });
});

test('the status on the list and on Today allows a dose exactly when Log dose takes one', () => {
  for (const { chart, now } of moments) {
    expect(core.mayDose(core.todayStatus(chart, now))).toBe(takesDose(chart, now));
  }
});

test('Today and the patient’s card lead with a dose to give exactly when the status allows one', () => {
  for (const { chart, now } of moments) {
    const isOffered = core.todayLead(chart, now).kind === 'due';

    expect(isOffered).toBe(core.mayDose(core.todayStatus(chart, now)));
  }
});

test('the week strip never reads Due while the status forbids a dose', () => {
  const due = moments.filter(
    ({ chart, now }) => core.dayStatuses(chart, now)(core.dayOf(now)) === 'due',
  );

  expect([...new Set(due.map(({ chart, now }) => core.todayStatus(chart, now)))]).toEqual(['due']);
});

test('the portal shows the status that the phone does', () => {
  for (const moment of moments) {
    expect(portalStatus(moment).today).toBe(core.todayStatus(moment.chart, moment.now));
  }
});

test('a notification prompts a dose exactly when Log dose will take one at its time', () => {
  const ofTheirDay = notifications.filter(
    ({ kind, title }) => kind !== 'missed' && !title.endsWith('tomorrow'),
  );

  for (const { chart, title, at } of ofTheirDay) {
    expect(/^Time for|wait is over/.test(title)).toBe(takesDose(openedAt(chart, at), at));
  }
});

test('each of tomorrow’s reminders is planned if Log dose will take a dose at its time', () => {
  expect.hasAssertions();
  forAnyHistory(({ chart, now }) => {
    const tomorrow = core.shiftDay(core.dayOf(now), 1);
    const plannedTimes = notifications.filter((it) => it.chart === chart).map(({ at }) => at);

    for (const { timeOfDay } of core.enabledReminders(chart)) {
      const at = core.timeOnDay(tomorrow, timeOfDay, now);
      if (takesDose(openedAt(chart, at), at)) expect(plannedTimes).toContainEqual(at);
    }
  });
});

test('each missed-dose alert comes as a day turns Missed', () => {
  for (const { chart, at } of notifications.filter(({ kind }) => kind === 'missed')) {
    const missed = core.unexcusedMissedEntries(openedAt(chart, at).entries, at);

    expect(missed.map(({ deviceTime }) => deviceTime)).toContain(core.instantOf(at));
  }
});

test('the summary counts the dosed and Missed days that History lists', () => {
  forAnyHistory(({ chart, now }) => {
    const today = core.dayOf(now);
    const rows = core.logItems(chart, now, 'family').map(({ entry }) => entry);
    const daysWith = (kind) =>
      new Set(rows.filter((row) => row.kind === kind && row.day <= today).map(({ day }) => day));

    expect(core.countDays(chart, now)).toMatchObject({
      dosed: daysWith('dose').size,
      missed: daysWith('missed').size,
    });
  });
});

const daysOf = ({ chart, now }) => core.daysFromTo(core.firstDayOfLog(chart, now), core.dayOf(now));
const portalDays = (history) => daysOf(history).map(portalStatus(history).statusOn);

function calendarDays({ chart, now }) {
  const months = [...new Set(daysOf({ chart, now }).map(core.monthOf))];
  const entriesIn = (month) => chart.entries.filter(({ day }) => core.monthOf(day) === month);
  const log = { chart, months, entriesIn, alwaysLoaded: () => [] };
  return months.flatMap((month) => core.monthCalendar(log, month, now).days).map((it) => it.status);
}

test.each([
  ['the portal', portalDays],
  ['the calendar', calendarDays],
])('%s has as many days of each kind as the summary counts', (_, statusesIn) => {
  forAnyHistory((history) => {
    const statuses = statusesIn(history);
    const count = (status) => statuses.filter((it) => it === status).length;

    expect(core.countDays(history.chart, history.now)).toMatchObject({
      dosed: statuses.filter(core.isDosed).length,
      reduced: count('reduced'),
      keptDosing: count('kept_dosing'),
      deferred: count('deferred'),
      missed: count('missed'),
      held: count('held'),
    });
  });
});

test('working out Missed twice adds nothing', () => {
  forAnyHistory(({ chart, now }) => {
    const later = addMinutes(now, 4000);
    const once = saved(chart, core.recordMissedDays(chart, later));

    expect(core.recordMissedDays(once, later).changes).toEqual([]);
  });
});

test('no reminder is pending for a day already dosed', () => {
  for (const { chart, at } of notifications.filter(({ kind }) => kind === 'reminder')) {
    expect(dosedDays(chart)).not.toContain(core.dayOf(at));
  }
});

test('every entry that the rules make is one that the server accepts', () => {
  forAnyHistory(({ chart }) => {
    expect(chart.entries.map((entry) => core.entrySchema.parse(entry))).toEqual(chart.entries);
  });
});

import { TZDate } from '@date-fns/tz';
import { aChart, momentAt, reactionAt, sampleId, saved } from '@smidgen/dev/samples';
import { addMinutes, subMinutes } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as core from '..';

const ZONES = ['America/New_York', 'Asia/Kolkata', 'Australia/Lord_Howe', 'Pacific/Kiritimati'];
// Each is a few days before a clock change in one of the zones.
const STARTS = ['2027-03-10T12:00Z', '2027-03-31T12:00Z', '2027-11-03T12:00Z'];

const doseAt = (givenAt) => ({ takenMg: 20, givenAt, note: '', confirmedAbove: false });

function check(chart, yesId, now) {
  const plan = core.currentPlan(chart);
  return core.completeCheck(
    chart,
    new Map(plan.protocol.rules.map(({ id }) => [id, id === yesId])),
    now,
  );
}

/** What a family can try. Each gets a number of minutes under 1,440 to vary it by. */
const ACTS = {
  logDose: (chart, moment) =>
    core.logDose(chart, { ...doseAt(moment.now), check: check(chart, null, moment.now) }, moment),
  recordGiven: (chart, moment, minutes) =>
    core.recordGivenDose(chart, doseAt(subMinutes(moment.now, minutes)), moment),
  moveLastDose: (chart, moment, minutes) => {
    const entryId = core.latestDose(chart.entries, moment.now)?.id;
    return core.editDose(chart, { entryId, ...doseAt(subMinutes(moment.now, minutes)) }, moment);
  },
  deleteLast: (chart, moment) => core.removeEntry(chart, chart.entries.at(-1)?.id, moment),
  defer: (chart, moment, minutes) =>
    core.recordDeferral(
      chart,
      check(chart, minutes % 2 ? 'illness' : 'exercise', moment.now),
      moment,
    ),
  react: (_, moment) => core.saveEntries(reactionAt(moment.now, { tier: 'moderate' })),
  acknowledge: core.acknowledgeMissedDays,
  clear: (chart, moment) => {
    const holdKeys = core.activeHold(chart, moment.now)?.keys ?? [];
    return core.clearHold(chart, { basis: 'allergist_cleared', holdKeys, note: '' }, moment);
  },
  setReminder: (chart, moment, minutes) => {
    const timeOfDay = new Date(minutes * 60_000).toISOString().slice(11, 16);
    return core.saveReminder(chart, { id: `r${minutes % 2}`, timeOfDay, enabled: true }, moment);
  },
};

const visit = fc.record({
  minutesLater: fc.integer({ min: 0, max: 1500 }),
  act: fc.constantFrom('logDose', 'logDose', 'setReminder', ...Object.keys(ACTS)),
  minutes: fc.integer({ min: 0, max: 1439 }),
  travelTo: fc.oneof(
    { weight: 12, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.constantFrom(...ZONES) },
  ),
});

function liveThrough([start, zone, visits]) {
  let now = new TZDate(start, zone);
  let chart = aChart({ addedAt: now });
  for (const { minutesLater, act, minutes, travelTo } of visits) {
    now = addMinutes(now, minutesLater).withTimeZone(travelTo ?? now.timeZone);
    chart = saved(chart, core.recordMissedDays(chart, now));
    const decision = ACTS[act](chart, momentAt(now), minutes);
    if (decision.ok) chart = saved(chart, decision);
  }
  return { chart, now };
}

const story = fc.tuple(
  fc.constantFrom(...STARTS),
  fc.constantFrom(...ZONES),
  fc.array(visit, { minLength: 15 }),
);

// Living through a history is the slow part, so every property is checked on the same ones.
const histories = fc.sample(story, { seed: 7, numRuns: 60 }).map(liveThrough);
const forAnyHistory = (holds) => histories.forEach(holds);

const dosedDays = (chart) =>
  chart.entries.filter((it) => it.kind === 'dose' && !it.removedAt).map(({ day }) => day);

test('one phone never logs two doses on a day', () => {
  forAnyHistory(({ chart }) => {
    expect([...new Set(dosedDays(chart))]).toEqual(dosedDays(chart));
  });
});

test('a day has one status, which is Taken exactly when it has a dose', () => {
  forAnyHistory(({ chart, now }) => {
    for (const { day, status } of core.weekStatuses(chart, now)) {
      expect(status === 'taken').toBe(dosedDays(chart).includes(day));
    }
  });
});

test('a day is never Due while the log says not to dose', () => {
  const due = histories.filter(({ chart, now }) => core.todayStatus(chart, now) === 'due');

  const gates = new Set(due.map(({ chart, now }) => core.doseGate(chart, now).kind));

  expect([...gates].filter((kind) => kind !== 'too_soon')).toEqual(['open']);
});

test('working out Missed twice adds nothing', () => {
  forAnyHistory(({ chart, now }) => {
    const later = addMinutes(now, 4000);
    const once = saved(chart, core.recordMissedDays(chart, later));

    expect(core.recordMissedDays(once, later).changes).toEqual([]);
  });
});

test('no reminder is pending for a day already dosed', () => {
  forAnyHistory(({ chart, now }) => {
    const pendingDays = core.plannedNotifications([chart], now).map((it) => core.dayOf(it.at));

    expect(pendingDays.filter((day) => dosedDays(chart).includes(day))).toEqual([]);
  });
});

test('never more than 60 notifications are pending', () => {
  const counts = histories.slice(0, 8).map(({ chart, now }) => {
    const sibling = () => ({ ...chart, patient: { ...chart.patient, id: sampleId() } });
    return core.plannedNotifications(Array.from({ length: 10 }, sibling), now).length;
  });

  expect(Math.max(...counts)).toBe(60);
});

test('every entry that the rules make is one that the server accepts', () => {
  forAnyHistory(({ chart }) => {
    expect(chart.entries.map((entry) => core.entrySchema.parse(entry))).toEqual(chart.entries);
  });
});

import {
  aChart,
  aClinicPlan,
  aReminder,
  dailyDoses,
  deferredAt,
  entryBaseAt,
  lowerDoseAt,
  missedAt,
  nextVisitSetAt,
  pausedAt,
  reactionAt,
  reactionDraftAt,
  releasedAt,
  removed,
  resumedAt,
  takenAt,
} from '@smidgen/dev/samples';
import { addDays, subDays } from 'date-fns';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  doseBlocks,
  lowerDoseInForce,
  nextVisit,
  plannedNotifications,
  recordMissedDays,
  weekStatuses,
} from '.';
import { clinicOrders } from '../merge';
import { dayOf, instantOf } from '../time';
import { recentChart, withoutOutdatedEntries } from './outdated-entries';

const NOW = new Date('2027-01-07T20:00');
const TODAY = dayOf(NOW);
const daysAgo = (days) => subDays(NOW, days);

/** Those of the entries that a chart keeps, when a month of doses has followed them. */
function keptOf(entries, facts = {}) {
  const chart = aChart({ entries: [...entries, ...dailyDoses(30, daysAgo(1))], ...facts });
  return withoutOutdatedEntries(chart, TODAY).entries.filter(({ kind }) => kind !== 'dose');
}

test('an old mild reaction is left out', () => {
  expect(keptOf([reactionAt(daysAgo(90))])).toEqual([]);
});

test.each([
  ['was entered today', { createdAt: instantOf(NOW) }],
  ['is still open', { openUntil: instantOf(addDays(NOW, 1)) }],
])('an old reaction stays if it %s', (_, facts) => {
  const reaction = reactionAt(daysAgo(90), facts);

  expect(keptOf([reaction])).toEqual([reaction]);
});

test('an old reaction stays while this phone has its draft', () => {
  const reactionDraft = reactionDraftAt(daysAgo(90));
  const reaction = reactionAt(daysAgo(90), { id: reactionDraft.id });

  expect(keptOf([reaction], { phone: { reactionDraft } })).toEqual([reaction]);
});

test('of old reactions that were cleared, only the latest stays', () => {
  const reactions = [90, 80].map((days) => reactionAt(daysAgo(days), { tier: 'moderate' }));
  const holdKeys = reactions.map(({ id }) => `${id}:moderate`);
  const base = entryBaseAt(daysAgo(70), 'clinic');
  const release = { ...base, kind: 'clearance', basis: 'clinic_release', holdKeys };

  expect(keptOf([...reactions, release])).toEqual([reactions[1], release]);
});

test('an old clearance goes with the reaction that it cleared', () => {
  const entries = [90, 80].flatMap((days) => {
    const reaction = reactionAt(daysAgo(days), { tier: 'moderate' });
    return [reaction, releasedAt(daysAgo(days - 1), reaction)];
  });

  expect(keptOf(entries)).toEqual(entries.slice(2));
});

test('every old hold that was never cleared stays', () => {
  const reactions = [90, 80].map((days) => reactionAt(daysAgo(days), { tier: 'moderate' }));

  expect(keptOf(reactions)).toEqual(reactions);
});

test('of old orders, only the latest stays', () => {
  const latest = lowerDoseAt(daysAgo(60));

  expect(keptOf([lowerDoseAt(daysAgo(90)), latest])).toEqual([latest]);
});

test('the recent chart of a long log is no longer than that of a year', () => {
  const recentOf = (days) => recentChart(aChart({ entries: dailyDoses(days, NOW) }), NOW).entries;

  expect(recentOf(1000)).toHaveLength(recentOf(365).length);
});

test('a visit’s dose that was recorded twice does not bring back an old lower dose', () => {
  const officeDoses = ['clinic', 'family'].map((author) =>
    takenAt(daysAgo(20), { author, place: 'clinic' }),
  );
  const entries = [lowerDoseAt(daysAgo(90)), ...dailyDoses(60, daysAgo(21)), ...officeDoses];

  expect(lowerDoseInForce(recentChart(aChart({ entries }), NOW), NOW)).toBeNull();
});

const visitIn = (days) => (time) =>
  nextVisitSetAt(time, { day: dayOf(addDays(NOW, days)), timeOfDay: null });

function releasedHoldAt(time) {
  const reaction = reactionAt(time, { tier: 'moderate' });
  return [reaction, releasedAt(time, reaction)];
}

const EVENTS = [
  releasedHoldAt,
  deferredAt,
  missedAt,
  pausedAt,
  (time) => ({ ...pausedAt(time), resumesOn: dayOf(addDays(time, 60)) }),
  resumedAt,
  lowerDoseAt,
  (time) => ({ ...lowerDoseAt(time), author: 'family' }),
  reactionAt,
  visitIn(0),
  visitIn(1),
  (time) => removed(visitIn(5)(time)),
];

/** Runs of doses, each followed by an event and some empty days. */
const charts = fc
  .array(fc.tuple(fc.nat(20), fc.constantFrom(...EVENTS), fc.constantFrom(0, 0, 1, 5)), {
    minLength: 8,
    maxLength: 16,
  })
  .map((runs) => {
    let days = 0;
    const entries = runs.flatMap(([doseCount, eventAt, emptyDays]) => {
      const time = daysAgo(days + emptyDays);
      days += emptyDays + 1 + doseCount;
      return [...dailyDoses(doseCount, subDays(time, 1)), eventAt(time)].flat();
    });
    return aChart({ entries, clinicPlan: aClinicPlan(), reminders: [aReminder('19:00')] });
  });

function answersOf(chart) {
  const rules = [
    doseBlocks,
    lowerDoseInForce,
    nextVisit,
    weekStatuses,
    recordMissedDays,
    clinicOrders,
  ];
  return [...rules.map((rule) => rule(chart, NOW)), plannedNotifications([chart], NOW)];
}

test.each([
  ['without outdated entries', (chart) => withoutOutdatedEntries(chart, TODAY)],
  ['from the recent chart', (chart) => recentChart(chart, NOW)],
])('%s, the rules give the answers that they give from the whole log', (_, shorten) => {
  const property = fc.property(charts, (chart) => {
    expect(answersOf(shorten(chart))).toEqual(answersOf(chart));
  });
  fc.assert(property, { seed: 7, numRuns: 50 });
});

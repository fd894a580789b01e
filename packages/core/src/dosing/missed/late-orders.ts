import {
  byTime,
  isLoggedDose,
  type Entry,
  type EntryKind,
  type Instant,
  type PatientChart,
} from '../../model';
import { instantOf } from '../../time';
import type { RecordContent } from '../../wire';
import { plannedVisits } from '../blocks/visits';

// Nothing wakes a phone when the clinic lets dosing go on. It says "no dose" until its next sync.

const RELEASING_KINDS: EntryKind[] = [
  'clearance',
  'pause',
  'resume',
  'next_visit',
  'step_change',
  'dose',
];

function isRelease({ author, kind }: Entry): boolean {
  return author === 'clinic' && RELEASING_KINDS.includes(kind);
}

/** Whether it can end a hold or a pause, move a visit, drop a food or raise the hold limit. */
export function mayEndBlock(record: RecordContent): boolean {
  return record.type === 'entry' ? isRelease(record.data) : record.type === 'clinicPlan';
}

/** The family knew of an order when this phone received it, or at the next dose that they logged. */
function knownAtLookup(entries: Entry[], receivedAt: Instant): (orderedAt: Instant) => Instant {
  const doses = entries.filter(isLoggedDose).filter(({ author }) => author === 'family');
  const doseTimes = doses.map(({ deviceTime }) => deviceTime);
  const timesInformed = [...doseTimes, receivedAt].filter((time) => time <= receivedAt);
  return (orderedAt) => timesInformed.find((time) => time >= orderedAt) ?? orderedAt;
}

/** Not the last pause, which can shorten the one before it, nor a visit that moved another. */
function ordersThatBeganBlocks(entries: Entry[]): Entry[] {
  const pauseOrders = entries.filter(({ kind }) => kind === 'pause' || kind === 'resume');
  const newVisits = plannedVisits(entries).filter(({ start }, index, visits) => {
    const before = visits[index - 1];
    return before?.end !== start || before.appointment.day < start.day;
  });
  return [
    ...pauseOrders.slice(0, -1).filter(({ kind }) => kind === 'pause'),
    ...newVisits.map(({ start }) => start),
  ];
}

/** The entries with each order that can end a block dated when the family knew of it. */
export function entriesAsFamilyKnewThem(entries: Entry[], receivedAt: Instant): Entry[] {
  const knownAt = knownAtLookup(entries, receivedAt);
  const blockStarts = new Set(ordersThatBeganBlocks(entries));
  const asKnown = entries.map((entry) => {
    if (!isRelease(entry) || blockStarts.has(entry)) return entry;
    // A dose stays on the day that it was given, and ends a hold from when it was recorded.
    if (entry.kind === 'dose') return { ...entry, createdAt: knownAt(entry.createdAt) };
    // It keeps its day, from which the phone counted toward the next hold.
    return { ...entry, deviceTime: knownAt(entry.deviceTime) };
  });
  return asKnown.sort(byTime);
}

/** The same for a whole chart, in which a raised hold limit can end a block too. */
export function chartAsFamilyKnewIt(chart: PatientChart, now: Date): PatientChart {
  const receivedAt = chart.phone?.ordersReceivedAt;
  if (!receivedAt || receivedAt > instantOf(now) || !chart.clinicPlan) return chart;

  const knownAt = knownAtLookup(chart.entries, receivedAt);
  const earlierHoldLimits = chart.clinicPlan.earlierHoldLimits.map(({ days, until }) => ({
    days,
    until: knownAt(until),
  }));
  return {
    ...chart,
    entries: entriesAsFamilyKnewThem(chart.entries, receivedAt),
    clinicPlan: { ...chart.clinicPlan, earlierHoldLimits },
  };
}

import {
  byTime,
  isLoggedDose,
  type Entry,
  type EntryKind,
  type Instant,
  type PatientChart,
} from '../../model';
import { dayAtOffset, instantOf } from '../../time';
import type { RecordContent } from '../../wire';

// Nothing wakes a phone when the clinic lets dosing go on. It says "no dose" until its next sync.

const RELEASING_KINDS: EntryKind[] = ['clearance', 'pause', 'resume', 'next_visit'];

function isRelease({ author, kind }: Entry): boolean {
  return author === 'clinic' && RELEASING_KINDS.includes(kind);
}

/** Whether it can end a hold or a pause, move a visit, or raise the days that bring a hold. */
export function mayEndBlock(record: RecordContent): boolean {
  return record.type === 'entry' ? isRelease(record.data) : record.type === 'clinicPlan';
}

/**
 * The chart with each such order dated when the family knew of it: when this phone received it, or
 * at their next dose if that was sooner.
 */
export function chartAsFamilyKnewIt(chart: PatientChart, now: Date): PatientChart {
  const receivedAt = chart.phone?.ordersReceivedAt;
  if (!receivedAt || receivedAt > instantOf(now) || !chart.clinicPlan) return chart;

  const doseTimes = chart.entries.filter(isLoggedDose).map(({ deviceTime }) => deviceTime);
  const timesInformed = [...doseTimes, receivedAt].filter((time) => time <= receivedAt);
  const knownAt = (orderedAt: Instant): Instant =>
    timesInformed.find((time) => time >= orderedAt) ?? orderedAt;

  // The last pause can shorten the one before it, which the family is taken to have known of.
  const lastPauseOrder = chart.entries.findLast(
    ({ kind }) => kind === 'pause' || kind === 'resume',
  );
  const isEarlierPause = (entry: Entry): boolean =>
    entry.kind === 'pause' && entry !== lastPauseOrder;

  const entries = chart.entries.map((entry) => {
    if (!isRelease(entry) || isEarlierPause(entry)) return entry;
    const deviceTime = knownAt(entry.deviceTime);
    return { ...entry, deviceTime, day: dayAtOffset(deviceTime, entry.utcOffsetMinutes) };
  });
  const earlierHoldLimits = chart.clinicPlan.earlierHoldLimits.map(({ days, until }) => ({
    days,
    until: knownAt(until),
  }));
  const clinicPlan = { ...chart.clinicPlan, earlierHoldLimits };
  return { ...chart, entries: entries.sort(byTime), clinicPlan };
}

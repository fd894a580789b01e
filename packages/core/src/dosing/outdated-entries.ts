import {
  ALWAYS_LOADED_KINDS,
  RECENT_DAYS,
  RECENT_DOSES,
  type Day,
  type Entry,
  type EntryKind,
  type PatientChart,
} from '../model';
import { dayOf, shiftDay } from '../time';
import { holdsIn } from './blocks/holds';
import { countedDoses } from './log';

/** An entry of these kinds is over once its author has made the next. */
const REPLACED_BY_THE_NEXT: EntryKind[] = ['next_visit', 'lower_dose', 'pause', 'resume'];

function isBefore(entry: Entry, day: Day): boolean {
  const openUntil = entry.kind === 'reaction' ? entry.openUntil : null;
  return entry.deviceTime < day && entry.createdAt < day && (openUntil ?? '') < day;
}

/** The last one that held dosing is not among them, since the wait for an up-dose counts from it. */
function settledReactions(entries: Entry[]): Entry[] {
  const mild = entries.filter((entry) => entry.kind === 'reaction' && !entry.holdCause);
  const cleared = holdsIn(entries).filter(({ start, end }) => start.kind === 'reaction' && end);
  return [...mild, ...cleared.slice(0, -1).map(({ start }) => start)];
}

/** The clearances that lifted the holds of those reactions and no other. */
function clearancesOf(settled: Entry[], entries: Entry[]): Entry[] {
  const holds = holdsIn(entries);
  const settledKeys = holds.filter(({ start }) => settled.includes(start)).map(({ key }) => key);
  const needed = holds.filter(({ start }) => !settled.includes(start)).map(({ end }) => end);
  return holds
    .flatMap(({ end }) => end ?? [])
    .filter((it) => !needed.includes(it) && it.holdKeys.every((key) => settledKeys.includes(key)));
}

function replacedOrders(entries: Entry[]): Entry[] {
  return REPLACED_BY_THE_NEXT.flatMap((kind) => {
    const orders = entries.filter((entry) => entry.kind === kind);
    const earlierBy = (author: Entry['author']): Entry[] =>
      orders.filter((order) => order.author === author).slice(0, -1);
    return [...earlierBy('clinic'), ...earlierBy('family')];
  });
}

/** Only an entry from before this day can be outdated on `day`. Empty while the log is too short. */
export function outdatedCutoff(entries: Entry[], day: Day): Day {
  const doses = countedDoses(entries).filter((dose) => dose.day < day);
  return doses.at(-RECENT_DOSES)?.day ?? '';
}

/** From before the cutoff: reactions that hold no dose, their clearances, and replaced orders. */
export function outdatedEntries(entries: Entry[], cutoff: Day): Set<Entry> {
  const old = entries.filter((it) => isBefore(it, cutoff) && !it.removedAt);
  const settled = settledReactions(old);
  const clearances = clearancesOf(settled, entries).filter((it) => isBefore(it, cutoff));
  return new Set([...settled, ...clearances, ...replacedOrders(old)]);
}

/** Leaves out the entries that can decide nothing from `day` on. Years of them would slow every rule. */
export function withoutOutdatedEntries(chart: PatientChart, day: Day): PatientChart {
  // A draft whose entry is not in the chart would be logged again.
  const others = chart.entries.filter(({ id }) => id !== chart.phone?.reactionDraft?.id);
  const outdated = outdatedEntries(others, outdatedCutoff(chart.entries, day));
  return { ...chart, entries: chart.entries.filter((entry) => !outdated.has(entry)) };
}

/** As much of a long log as today's rules need. They read a chart many times over. */
export function recentChart(chart: PatientChart, now: Date): PatientChart {
  const cutoff = outdatedCutoff(chart.entries, shiftDay(dayOf(now), -RECENT_DAYS));
  const isNeeded = ({ day, kind }: Entry): boolean =>
    day >= cutoff || ALWAYS_LOADED_KINDS.includes(kind);
  return { ...chart, entries: chart.entries.filter(isNeeded) };
}

import { differenceInHours } from 'date-fns/differenceInHours';
import {
  doseFlags,
  doubleDoseDays,
  intakeBefore,
  intakesIn,
  unexcusedMissedEntries,
  withoutUndoneSteps,
  type Intake,
  type LogFlag,
} from '../dosing';
import type { Entry, EntryOf, PatientChart, Reaction } from '../model';
import { isStillOpen } from '../reaction';
import { groupEntries } from './entry-groups';
import { groupBy } from '../group-by';

/** One event as a reader sees it: its entry, with what the rest of the log says about it. */
export interface LogItem {
  entry: Entry;
  /** Oldest first, notes on notes included. */
  addedNotes: EntryOf<'added_note'>[];
  /** The event's other entries, oldest first, such as a dose's visit or how it went. */
  related: Entry[];
  doseFlags: LogFlag[];
  /** Two phones, both offline, can each log a real dose on one day. */
  sharesDayWithDose: boolean;
  /** A change of step that is also the only record of the dose given with it. */
  isUpDose: boolean;
  /** For a dose: the reactions that followed it. */
  reactions: Reaction[];
  /** For a reaction: the last allergen eaten before it. */
  intake: Intake | null;
  isStillOpen: boolean;
}

/** The clinic also sees what the family removed. */
export type LogReader = 'family' | 'clinic';

const SYMPTOMS_WITHIN_HOURS = 24;

/** Newest first. The chart has the whole log, or a part that `chartForMonths` chose. */
export function logItems(chart: PatientChart, now: Date, reader: LogReader): LogItem[] {
  const log = chart.entries;
  const flags = doseFlags(chart, now);
  const doubleDays = doubleDoseDays(log);
  const intakes = intakesIn(log);
  const upDoses = new Set<Entry>(intakes.filter(({ kind }) => kind === 'step_change'));
  const reactions = log.filter((entry) => entry.kind === 'reaction');
  const intakeOf = intakesBefore(reactions, intakes);
  const reactionsAfter = groupBy(reactions, (it) => followedIntakeId(it, intakeOf.get(it)));

  return groupEntries(shownEntries(log, now, reader))
    .map(({ entry, attached }) => ({
      entry,
      addedNotes: attached.filter((it) => it.kind === 'added_note'),
      related: attached.filter((it) => it.kind !== 'added_note'),
      doseFlags: flags.get(entry.id) ?? (entry.kind === 'dose' ? entry.flags : []),
      sharesDayWithDose: entry.kind === 'dose' && !entry.removedAt && doubleDays.has(entry.day),
      isUpDose: upDoses.has(entry),
      reactions: reactionsAfter.get(entry.id) ?? [],
      intake: intakeOf.get(entry) ?? null,
      isStillOpen: entry.kind === 'reaction' && isStillOpen(entry, now),
    }))
    .sort((a, b) => byDayAndTime(a.entry, b.entry))
    .reverse();
}

/** An entry that has no row of its own, as it reads when it is opened all the same. */
export function loneItem(entry: Entry): LogItem {
  return {
    entry,
    addedNotes: [],
    related: [],
    doseFlags: entry.kind === 'dose' ? entry.flags : [],
    sharesDayWithDose: false,
    isUpDose: false,
    reactions: [],
    intake: null,
    isStillOpen: false,
  };
}

/** Staff record a reaction at the clinic as the outcome of its visit, not as a reaction entry. */
export function reactedAtVisit({ related }: LogItem): boolean {
  return related.some((entry) => entry.kind === 'visit' && entry.outcome === 'reacted');
}

function shownEntries(log: Entry[], now: Date, reader: LogReader): Entry[] {
  const missed = new Set<Entry>(unexcusedMissedEntries(log, now));
  const entries = withoutUndoneSteps(log).filter(
    (entry) => entry.kind !== 'missed' || missed.has(entry),
  );
  return reader === 'clinic' ? entries : withoutDeleted(entries);
}

/** The second record of one dose or reaction counts as deleted only once the first is. */
function withoutDeleted(entries: Entry[]): Entry[] {
  const keptIds = new Set(entries.filter(({ removedAt }) => !removedAt).map(({ id }) => id));
  for (const entry of entries) {
    if ('duplicateOf' in entry && entry.duplicateOf && keptIds.has(entry.duplicateOf)) {
      keptIds.add(entry.id);
    }
  }
  return entries
    .filter(({ id }) => keptIds.has(id))
    .filter((entry) => entry.kind !== 'dose_outcome' || keptIds.has(entry.doseId));
}

/** By time, since a dose is often recorded only once the reaction is over. */
function intakesBefore(reactions: Reaction[], intakes: Intake[]): Map<Entry, Intake> {
  const found = new Map<Entry, Intake>();
  const remaining = [...intakes];
  for (const reaction of [...reactions].reverse()) {
    const intake = intakeBefore(remaining, reaction.deviceTime);
    if (!intake) break;
    found.set(reaction, intake);
    // Dropping the later intakes keeps the whole search to one pass.
    remaining.splice(remaining.lastIndexOf(intake) + 1);
  }
  return found;
}

/** A later reaction is still timed from the dose, but is no longer how that dose went. */
export function countsAgainstDose(reaction: Reaction, dose: Entry): boolean {
  return differenceInHours(reaction.deviceTime, dose.deviceTime) < SYMPTOMS_WITHIN_HOURS;
}

function followedIntakeId(reaction: Reaction, intake: Intake | undefined): string | undefined {
  if (!intake || reaction.removedAt) return undefined;
  return countsAgainstDose(reaction, intake) ? intake.id : undefined;
}

type Dated = Pick<Entry, 'day' | 'deviceTime'>;

/** The day comes first, since a deadline after midnight still belongs to the day before. */
export function byDayAndTime(a: Dated, b: Dated): number {
  if (a.day !== b.day) return a.day < b.day ? -1 : 1;
  return Date.parse(a.deviceTime) - Date.parse(b.deviceTime);
}

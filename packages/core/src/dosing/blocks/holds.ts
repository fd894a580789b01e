import {
  DEFAULT_HOLD_AFTER_DAYS,
  HOLD_CAUSES,
  type Clearance,
  type Day,
  type Entry,
  type HoldCause,
  type PatientChart,
} from '../../model';
import { dayOf } from '../../time';
import { visitDoseIds } from '../intake';
import { entriesInForce, isOfficeDose } from '../log';
import { activeTreatment } from '../treatment/active-treatment';
import { lastDayCoveredBy, longestGap, type Gap } from './gaps';
import { activePause, resumptionsBy } from './pauses';

const ENTRY_CAUSES = ['unlinked_while_paused', ...HOLD_CAUSES] as const;
type EntryCause = HoldCause | 'unlinked_while_paused';

export interface Hold {
  /** The most serious cause, where there are several. */
  cause: EntryCause | 'no_dose' | 'dosed_after_break';
  /** The day of that cause, or the first day with no dose. */
  since: Day;
  /** What a clearance must list to lift it. Empty for a hold caused by days without a dose. */
  keys: string[];
  /** The foods that caused it by being left out while others were given. */
  foods: string[];
}

/** This many whole days with no dose put dosing on hold. */
export function holdAfterDays(chart: Pick<PatientChart, 'clinicPlan' | 'standardPlan'>): number {
  return activeTreatment(chart)?.protocol.holdAfterDays ?? DEFAULT_HOLD_AFTER_DAYS;
}

/** A hold that an entry began, and the clearance that ended it, if any has. */
export interface LoggedHold {
  start: Entry;
  cause: EntryCause;
  key: string;
  end: Clearance | undefined;
}

function causeOf(entry: Entry): EntryCause | null {
  if (entry.kind === 'reaction') return entry.holdCause;
  if (entry.kind === 'unlink' && entry.wasPaused) return 'unlinked_while_paused';
  return null;
}

export function holdsIn(entries: Entry[]): LoggedHold[] {
  const reactions = entries.filter((entry) => entry.kind === 'reaction');
  const keptIds = new Map(reactions.map(({ id, duplicateOf }) => [id, duplicateOf]));

  /** Two entries that were joined share this key, so a clearance of either counts for both. */
  function sharedKey(key: string): string {
    const [id = '', cause] = key.split(':');
    return `${keptIds.get(id) ?? id}:${cause}`;
  }

  const firstClearances = new Map<string, Clearance>();
  for (const clearance of entries.filter((entry) => entry.kind === 'clearance').reverse()) {
    for (const key of clearance.holdKeys) firstClearances.set(sharedKey(key), clearance);
  }

  const holds: LoggedHold[] = [];
  for (const start of entries) {
    const cause = causeOf(start);
    if (cause === null) continue;
    // The cause is part of the key, so a cleared reaction holds again if it turns out worse.
    const keyOf = (it: EntryCause): string => `${start.id}:${it}`;
    const sameOrWorse = ENTRY_CAUSES.slice(ENTRY_CAUSES.indexOf(cause));
    const end = sameOrWorse.map((it) => firstClearances.get(sharedKey(keyOf(it)))).find(Boolean);
    holds.push({ start, cause, key: keyOf(cause), end });
  }
  return holds;
}

/** The count toward a hold starts again after each of these days. */
export function clearedDays(entries: Entry[], today: Day): Day[] {
  const cleared = entries.filter(({ kind }) => kind === 'clearance' || kind === 'resume');
  const resumedDays = resumptionsBy(entries, today).map(({ day }) => day);
  return [...cleared.map(lastDayCoveredBy), ...resumedDays];
}

function gapAmong(chart: PatientChart, entries: Entry[], day: Day, now: Date): Gap {
  const doses = entries.filter(({ kind }) => kind === 'dose');
  return longestGap(chart, { day, doses, resetDays: clearedDays(entries, dayOf(now)) }, now);
}

/** The days with no dose that count toward a hold. */
export function unclearedGap(chart: PatientChart, now: Date): Gap {
  return gapAmong(chart, entriesInForce(chart.entries, now), dayOf(now), now);
}

export function wasGivenInHold(entry: Entry): boolean {
  return entry.kind === 'dose' && entry.place === 'home' && entry.flags.includes('during_hold');
}

function holdAfterBreak(
  chart: PatientChart,
  entries: Entry[],
  now: Date,
  limitDays: number,
): Hold | null {
  // The clinic ordered these empty days, and the count starts again when they end.
  if (activePause(chart, now)) return null;

  const { days, since, foods } = gapAmong(chart, entries, dayOf(now), now);
  if (days >= limitDays) return { cause: 'no_dose', since, keys: [], foods };

  // Only the allergist ends the hold. It outlasts a dose that was given in spite of it, and one at
  // the clinic that was less than the step or that the patient reacted to.
  const reactedIds = visitDoseIds(entries, 'reacted');
  const keepsHold = (entry: Entry): boolean =>
    wasGivenInHold(entry) ||
    (isOfficeDose(entry) && entry.status !== 'taken') ||
    reactedIds.includes(entry.id);
  const dose = entries.findLast(({ kind }) => kind === 'dose');
  if (!dose || !keepsHold(dose)) return null;
  const others = entries.filter((entry) => !keepsHold(entry));
  const before = gapAmong(chart, others, dose.day, now);
  if (before.days < limitDays) return null;
  return { cause: 'dosed_after_break', since: dose.day, keys: [], foods: before.foods };
}

export function activeHold(
  chart: PatientChart,
  now: Date,
  limitDays = holdAfterDays(chart),
): Hold | null {
  const entries = entriesInForce(chart.entries, now);
  // A reaction holds dosing whatever date a wrong clock gave it.
  const causes = chart.entries.filter(({ kind }) => kind === 'reaction' || kind === 'unlink');
  const clearances = entries.filter(({ kind }) => kind === 'clearance');
  const uncleared = holdsIn([...causes, ...clearances])
    .filter(({ end }) => end === undefined)
    .sort((a, b) => ENTRY_CAUSES.indexOf(a.cause) - ENTRY_CAUSES.indexOf(b.cause));

  const worst = uncleared.at(-1);
  if (!worst) return holdAfterBreak(chart, entries, now, limitDays);
  const keys = uncleared.map(({ key }) => key);
  return { cause: worst.cause, since: worst.start.day, keys, foods: [] };
}

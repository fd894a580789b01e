import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { SECOND_DOSE_MINUTES } from '../../clinical';
import { REACTION_OPEN_HOURS, type Instant, type OpenReaction, type Reaction } from '../../model';
import { instantOf } from '../../time';

/** What two phones record this close together is one reaction. Later, it may be a new emergency. */
const SAME_REACTION_HOURS = 1;

function lastTouch(openUntil: Instant): Date {
  return subHours(openUntil, REACTION_OPEN_HOURS);
}

/** Nobody ended it, and by that time nobody had touched it for `SAME_REACTION_HOURS`. */
export function wasAbandoned({ openUntil }: Pick<Reaction, 'openUntil'>, time: Date): boolean {
  return openUntil !== null && addHours(lastTouch(openUntil), SAME_REACTION_HOURS) <= time;
}

/** Another reaction began after this one was abandoned, so this one is over. */
export function wasSuperseded(
  own: Pick<Reaction, 'openUntil'>,
  reactions: Reaction[],
  now: Date,
): boolean {
  return reactions
    .filter(({ removedAt, deviceTime }) => removedAt === null && deviceTime <= instantOf(now))
    .some(({ deviceTime }) => wasAbandoned(own, new Date(deviceTime)));
}

/** When it began, had a step or had its call, in the `SAME_REACTION_HOURS` after `start`. */
function activityAfter(start: Date, { deviceTime, dialerOpenedAt, actionsDone }: Reaction): Date[] {
  return [deviceTime, dialerOpenedAt, ...actionsDone.map(({ doneAt }) => doneAt)]
    .flatMap((time) => (time ? new Date(time) : []))
    .filter((time) => start < time && time < addHours(start, SAME_REACTION_HOURS));
}

/**
 * Another phone's record of a reaction that nobody has ended here. It was active soon after this
 * one's start, and this one was not touched long after that.
 */
export function findSameReaction(own: OpenReaction, reactions: Reaction[]): Reaction | undefined {
  const isRecent = (time: Date): boolean =>
    lastTouch(own.openUntil) < addHours(time, SAME_REACTION_HOURS);

  return reactions
    .filter(({ id, removedAt }) => id !== own.id && removedAt === null)
    .find((other) => activityAfter(new Date(own.startedAt), other).some(isRecent));
}

/** The names of the phones that made these entries, or any that was joined into them. */
function phoneNamesOf(ids: string[], reactions: Reaction[]): Set<string | null> {
  const sources = reactions.filter(({ id, duplicateOf }) => ids.includes(duplicateOf ?? id));
  return new Set(sources.map(({ authorName }) => authorName));
}

/**
 * An entry does not say when it was ended, so it counts as going on until its last step. Between
 * two phones it counts a little longer: for as long as the other's tick could be of the same dose.
 */
export function beganDuring(later: Reaction, earlier: Reaction, reactions: Reaction[]): boolean {
  const isFromTwoPhones = phoneNamesOf([earlier.id, later.id], reactions).size > 1;
  const start = subMinutes(later.deviceTime, isFromTwoPhones ? SECOND_DOSE_MINUTES : 0);
  return activityAfter(start, earlier).length > 0;
}

/** Among several records of one reaction. */
export function firstDialerOpening(records: Pick<Reaction, 'dialerOpenedAt'>[]): Instant | null {
  const times = records.flatMap(({ dialerOpenedAt }) => dialerOpenedAt ?? []);
  return times.sort().at(0) ?? null;
}

/** Among several records of one reaction. Null if all were ended. */
export function latestOpenUntil(records: Pick<Reaction, 'openUntil'>[]): Instant | null {
  const times = records.flatMap(({ openUntil }) => openUntil ?? []);
  return times.sort().at(-1) ?? null;
}

import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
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

/**
 * Another phone's record of the same reaction. It began, or had a step or a call, soon after this
 * one's start, and this one was not touched long after that.
 */
export function findSameReaction(own: OpenReaction, reactions: Reaction[]): Reaction | undefined {
  const isMeanwhile = (time: Instant | null): boolean =>
    time !== null &&
    own.startedAt < time &&
    time < instantOf(addHours(own.startedAt, SAME_REACTION_HOURS)) &&
    lastTouch(own.openUntil) < addHours(time, SAME_REACTION_HOURS);

  return reactions
    .filter(({ id, removedAt }) => id !== own.id && removedAt === null)
    .find(({ deviceTime, actionsDone, dialerOpenedAt }) =>
      [deviceTime, dialerOpenedAt, ...actionsDone.map(({ doneAt }) => doneAt)].some(isMeanwhile),
    );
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

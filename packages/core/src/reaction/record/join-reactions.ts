import { saveEntries } from '../../model';
import type { ActionDone, Decision, Entry, Instant, PatientChart, Reaction } from '../../model';
import { instantOf } from '../../time';
import { actionPlanInForce } from '../guide/action-plan-in-force';
import {
  entryOfReaction,
  fromEntry,
  inOrderDone,
  openEntries,
  reactionsIn,
  wasEnded,
} from '../guide/current-reaction';
import { tierOf } from '../guide/open-reaction';
import {
  findSameReaction,
  firstDialerOpening,
  latestOpenUntil,
  wasAbandoned,
} from '../guide/same-reaction';
import { highestTier } from '../guide/triage';
import { furtherDoseId, isFurtherDose } from './further-dose';
import { holdAfter } from './hold-cause';
import { joinNotes, reactionEntry } from './save-reaction';

const EMPTIED = { symptoms: [], actionsDone: [], outcome: null, note: '', openUntil: null };

/**
 * Two parents who both tick a step before their phones have synced make two entries of one
 * reaction. This moves all that one holds into the other, so that both see one list and one timer.
 */
export function joinOpenReactions(chart: PatientChart, now: Date): Decision {
  const pair = overlappingPair(chart.entries, now);
  const [earlier, later] = pair;
  // The later one may be a new emergency, in which the earlier one's steps must not pass for done.
  if (earlier && later && wasAbandoned(earlier, new Date(later.deviceTime))) {
    return saveEntries({ ...earlier, openUntil: null });
  }

  // In the order of their ids, so that every phone keeps the same one.
  const [kept, second] = pair.sort((a, b) => (a.id < b.id ? -1 : 1));
  if (kept && second) {
    const duplicate = {
      ...second,
      ...EMPTIED,
      duplicateOf: kept.id,
      removedAt: instantOf(now),
      holdCause: wasEnded(second) ? second.holdCause : second.minimumHoldCause,
    };
    return saveEntries(joinReactions(chart, kept, second, now), duplicate);
  }

  // A phone that had not heard of the join may have added to the duplicate since.
  const late = reactionsIn(chart.entries).find((it) => it.duplicateOf !== null && !isEmptied(it));
  const original = late && entryOfReaction(chart.entries, late.id);
  if (!original || original === late) return saveEntries();
  return saveEntries(joinReactions(chart, original, late, now), { ...late, ...EMPTIED });
}

/** One that nobody ended, with another that went on meanwhile, or else the two oldest open ones. */
function overlappingPair(entries: Entry[], now: Date): Reaction[] {
  const reactions = reactionsIn(entries);
  for (const unended of reactions.filter((reaction) => !wasEnded(reaction))) {
    const other = findSameReaction(fromEntry(unended), reactions);
    if (other) return [unended, other];
  }
  return openEntries(entries, now).slice(0, 2);
}

function isEmptied({ symptoms, actionsDone, outcome, note, openUntil }: Reaction): boolean {
  return symptoms.length === 0 && actionsDone.length === 0 && !outcome && !note && !openUntil;
}

/** `kept`, with what another record of the same reaction adds to it. */
function joinReactions(chart: PatientChart, kept: Reaction, other: Reaction, now: Date): Reaction {
  const { plan } = actionPlanInForce(chart);
  const first = other.deviceTime < kept.deviceTime ? other : kept;
  const symptoms = [...new Set([...kept.symptoms, ...other.symptoms])];
  const tierReached = highestTier(kept.tier, other.tier);

  const reaction: Reaction = {
    ...kept,
    deviceTime: first.deviceTime,
    day: first.day,
    utcOffsetMinutes: first.utcOffsetMinutes,
    symptoms,
    tier: tierOf({ symptoms, recordedSymptoms: kept.symptoms, tierReached }, plan) ?? kept.tier,
    actionsDone: joinedSteps(kept.actionsDone, other.actionsDone),
    outcome: kept.outcome ?? other.outcome,
    note: joinNotes(kept.note, other.note),
    dialerOpenedAt: firstDialerOpening([kept, other]),
    openUntil: joinedOpenUntil([kept, other], now),
  };
  return reactionEntry(chart, { ...reaction, ...holdAfter(reaction, [kept]) });
}

/** One parent's ending stands, unless the other is still using the guide. */
function joinedOpenUntil(records: Reaction[], now: Date): Instant | null {
  const openUntil = latestOpenUntil(records);
  const hasEnding = records.some((record) => wasEnded(record) && record.duplicateOf === null);
  return hasEnding && wasAbandoned({ openUntil }, now) ? null : openUntil;
}

/** A step that both ticked was done once, at the earlier time. */
function joinedSteps(kept: ActionDone[], other: ActionDone[]): ActionDone[] {
  const byId = new Map<string, ActionDone>();
  for (const done of inOrderDone([...kept, ...other])) {
    const earlier = byId.get(done.actionId);
    const actionId =
      earlier && isFurtherDose(done, earlier)
        ? furtherDoseId(done.actionId, Date.parse(done.doneAt))
        : done.actionId;
    if (!byId.has(actionId)) byId.set(actionId, { ...done, actionId });
  }
  return [...byId.values()];
}

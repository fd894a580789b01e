import { REACTION_OUTCOMES } from '../../model';
import type { ActionDone, Instant, PatientChart, Reaction } from '../../model';
import { actionPlanInForce } from '../guide/action-plan-in-force';
import { epinephrineDoses, inOrderDone, wasEnded } from '../guide/current-reaction';
import { tierOf } from '../guide/open-reaction';
import { isSameMedicine } from '../guide/reaction-action';
import { firstDialerOpening, latestOpenUntil, wasAbandoned } from '../guide/same-reaction';
import { highestTier } from '../guide/triage';
import { furtherDoseId, isFurtherDose } from './further-dose';
import { holdAfter } from './hold-cause';
import { joinNotes, reactionEntry } from './save-reaction';

/** `kept`, with what another record of the same reaction adds to it. */
export function joinedEntry(
  chart: PatientChart,
  kept: Reaction,
  other: Reaction,
  now: Date,
): Reaction {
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
    outcome:
      REACTION_OUTCOMES.findLast((it) => it === kept.outcome || it === other.outcome) ?? null,
    note: joinNotes(kept.note, other.note),
    dialerOpenedAt: firstDialerOpening([kept, other]),
    openUntil: joinedOpenUntil([kept, other], now),
  };
  // Both parents' ticks become one, so one parent's Undo must not lift the hold of both.
  const bothInjected = [kept, other].every((it) => epinephrineDoses(it.actionsDone).length > 0);
  const minimumHoldCause = bothInjected ? 'epinephrine' : kept.minimumHoldCause;
  const hold = holdAfter(reaction, [{ ...kept, minimumHoldCause }]);
  return reactionEntry(chart, { ...reaction, ...hold });
}

/** One parent's ending stands, unless the other is still using the guide. */
function joinedOpenUntil(records: Reaction[], now: Date): Instant | null {
  const openUntil = latestOpenUntil(records);
  const hasEnding = records.some((record) => wasEnded(record) && record.duplicateOf === null);
  return hasEnding && wasAbandoned({ openUntil }, now) ? null : openUntil;
}

function hasStep(steps: ActionDone[], { actionId }: ActionDone): boolean {
  return steps.some((done) => done.actionId === actionId);
}

/** A step that both ticked was done once, at the earlier time, unless it gave a further dose. */
function joinedSteps(kept: ActionDone[], other: ActionDone[]): ActionDone[] {
  // Two parents in different tiers are asked for one medicine under different action ids.
  function isSameStep(a: ActionDone, b: ActionDone): boolean {
    const oneTickedBoth = [kept, other].some((steps) => hasStep(steps, a) && hasStep(steps, b));
    return a.actionId === b.actionId || (isSameMedicine(a, b) && !oneTickedBoth);
  }

  const byId = new Map<string, ActionDone>();
  for (const done of inOrderDone([...kept, ...other])) {
    if ([...byId.values()].some((it) => isSameStep(it, done) && !isFurtherDose(done, it))) continue;

    const furtherId = furtherDoseId(done.actionId, Date.parse(done.doneAt));
    byId.set(byId.has(done.actionId) ? furtherId : done.actionId, done);
  }
  return [...byId].map(([actionId, done]) => ({ ...done, actionId }));
}

import { HOLD_CAUSES, type HoldCause, type Reaction } from '../../model';

export function mostSeriousHoldCause(...causes: (HoldCause | null)[]): HoldCause | null {
  return HOLD_CAUSES.findLast((cause) => causes.includes(cause)) ?? null;
}

export function holdCauseOf({
  tier,
  actionsDone,
}: Pick<Reaction, 'tier' | 'actionsDone'>): HoldCause | null {
  if (actionsDone.some((done) => done.medicationKind === 'epinephrine')) return 'epinephrine';
  return tier === 'mild' ? null : tier;
}

/**
 * The hold of a reaction that was made from those versions. An open one's follows its facts, so
 * that a mistaken Done can be undone, and a reaction with nothing done can be discarded. But an
 * ended version's hold is never lowered, so a reaction that is open again keeps it as its minimum.
 */
export function holdAfter(
  reaction: Pick<Reaction, 'tier' | 'actionsDone' | 'openUntil'>,
  versions: Reaction[],
): Pick<Reaction, 'holdCause' | 'minimumHoldCause'> {
  const ended = versions.filter(({ openUntil }) => openUntil === null);
  const earlierMinimum = mostSeriousHoldCause(...versions.map((it) => it.minimumHoldCause));
  const minimum = mostSeriousHoldCause(earlierMinimum, ...ended.map((it) => it.holdCause));
  const wasDiscarded =
    reaction.actionsDone.length === 0 &&
    ended.some(({ removedAt, holdCause }) => removedAt !== null && holdCause === null);
  return {
    holdCause: mostSeriousHoldCause(minimum, wasDiscarded ? null : holdCauseOf(reaction)),
    minimumHoldCause: reaction.openUntil === null ? earlierMinimum : minimum,
  };
}

import { HOLD_CAUSES, type HoldCause, type Reaction } from '../model';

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

import type { Entry, EntryOf } from '../model';
import { TIER_LABELS } from '../reaction';

/** From least to most serious. Staff give no tier to a reaction at a visit. */
const REACTION_LEVELS = ['mild', 'at_clinic', 'moderate', 'severe'] as const;
export type ReactionLevel = (typeof REACTION_LEVELS)[number];

/** A reaction that the family logged, or a visit at which the patient reacted. */
export type AnyReaction = EntryOf<'reaction'> | (EntryOf<'visit'> & { outcome: 'reacted' });

export function isAnyReaction(entry: Entry): entry is AnyReaction {
  return entry.kind === 'reaction' || (entry.kind === 'visit' && entry.outcome === 'reacted');
}

/** Null where there are no reactions. */
export function worstLevel(reactions: AnyReaction[]): ReactionLevel | null {
  const levels = reactions.map((entry) => (entry.kind === 'visit' ? 'at_clinic' : entry.tier));
  return REACTION_LEVELS.findLast((level) => levels.includes(level)) ?? null;
}

export function reactionLevelText(level: ReactionLevel): string {
  return level === 'at_clinic' ? 'Reacted at the clinic' : `${TIER_LABELS[level]} reaction`;
}

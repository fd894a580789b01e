import type { Reaction } from '../model';
import {
  firstDialerOpening,
  highestTier,
  holdAfter,
  holdCauseOf,
  inOrderDone,
  latestOpenUntil,
  mostSeriousHoldCause,
  reactionsIn,
} from '../reaction';
import { syncRecordSchema, type Edits, type SyncRecord } from '../wire';
import { editsAfter, lastChange } from './edits';
import { joinParts, partNames, partsOf, type Parts } from './parts';
import { incomingWins } from './precedence';
import { alignTicks } from './ticks';

/**
 * Merges a phone's version of a record with the stored one. `incomingWins` decides each part,
 * whatever order they arrive in. Null if the result breaks the schema, as too long a list would.
 */
export function mergeVersions(stored: SyncRecord, incoming: SyncRecord): SyncRecord | null {
  const merged = incoming.edits
    ? mergeParts(...alignTicks(stored, incoming))
    : takeLater(stored, incoming);
  if (merged?.type !== 'entry' || merged.data.kind !== 'reaction') return merged;

  // A discard says that nothing was done, so it gives way to a step that the other parent ticked.
  const remover = incomingWins(stored, incoming, 'removedAt') ? incoming : stored;
  const isRestored = isDiscard(remover) && merged.data.actionsDone.length > 0;
  const reaction = isRestored ? { ...merged.data, removedAt: null } : merged.data;

  const entries = [stored, incoming].flatMap(({ type, data }) => (type === 'entry' ? data : []));
  return { ...merged, data: keepMostSerious(reaction, reactionsIn(entries)) };
}

/** Unlike a deletion, it also ends the reaction. Unlike a join, it names no entry to keep. */
function isDiscard(version: SyncRecord): boolean {
  if (version.type !== 'entry' || version.data.kind !== 'reaction') return false;
  if (version.data.duplicateOf !== null) return false;

  const removal = lastChange(version, 'removedAt');
  return removal > 0 && removal === lastChange(version, 'openUntil');
}

/** A version with no edits does not say what it changed, so it wins or loses whole. */
function takeLater(stored: SyncRecord, incoming: SyncRecord): SyncRecord {
  if (incoming.revision <= stored.revision) return stored;
  return stored.edits ? { ...incoming, edits: editsAfter(stored, incoming) } : incoming;
}

function mergeParts(stored: SyncRecord, incoming: SyncRecord): SyncRecord | null {
  const later = incoming.revision > stored.revision ? incoming : stored;
  const isIncoming = (name: string): boolean => incomingWins(stored, incoming, name);

  const [storedParts, incomingParts] = [partsOf(stored), partsOf(incoming)];
  const parts: Parts = new Map();
  // Lists keep the order of the later version.
  for (const name of partNames(partsOf(later), storedParts, incomingParts)) {
    const part = (isIncoming(name) ? incomingParts : storedParts).get(name);
    if (part) parts.set(name, part);
  }

  const incomingEdits = Object.entries(incoming.edits ?? {}).filter(([name]) => isIncoming(name));
  const edits: Edits = { ...stored.edits, ...Object.fromEntries(incomingEdits) };
  return syncRecordSchema.safeParse({ ...later, data: joinParts(parts), edits }).data ?? null;
}

/** No edit lowers a reaction's level, forgets its emergency call or makes it lapse sooner. */
function keepMostSerious(merged: Reaction, versions: Reaction[]): Reaction {
  const facts = {
    ...merged,
    tier: highestTier(...versions.map(({ tier }) => tier)) ?? merged.tier,
    actionsDone: inOrderDone(merged.actionsDone),
    dialerOpenedAt: firstDialerOpening(versions),
  };
  const openUntil = staysEnded(facts, versions) ? null : latestOpenUntil(versions);
  const reaction = { ...facts, openUntil };
  return { ...reaction, ...holdAfter(reaction, versions) };
}

/** A parent who had not heard that it got worse must not end the other's emergency. */
function staysEnded(merged: Reaction, versions: Reaction[]): boolean {
  if (merged.openUntil !== null) return false;
  if (merged.removedAt !== null) return true;

  const endings = versions.filter(({ openUntil }) => openUntil === null);
  const known = mostSeriousHoldCause(...endings.map(({ holdCause }) => holdCause));
  return mostSeriousHoldCause(known, holdCauseOf(merged)) === known;
}

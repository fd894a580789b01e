import { isEqual, isRemoved, type SyncRecord } from '../wire';
import { lastChange } from './edits';
import { partNames, partsOf } from './parts';
import { hasSeen, incomingWins } from './precedence';
import { alignTicks } from './ticks';

/** A change that was overwritten from a phone that had not seen it. */
export interface Conflict {
  /** It is `removedAt` where one phone deleted what the other edited. */
  partName: string;
  /** The version that has the change. */
  replaced: SyncRecord;
}

/** The app sets these by itself, so nobody's change is lost with one. */
const AUTOMATIC_FIELDS = [
  'editedAt',
  'createdAt',
  'originalTime',
  'removedAt',
  'activeFrom',
  'openUntil',
  'dialerOpenedAt',
  'doseEventId',
  'tier',
  'holdCause',
  'minimumHoldCause',
  'flags',
];

/** A Missed entry is the app's own, and it moves whatever is added to a reaction's duplicate. */
function isKeptByApp({ type, data }: SyncRecord): boolean {
  if (type !== 'entry') return false;
  return data.kind === 'missed' || (data.kind === 'reaction' && data.duplicateOf !== null);
}

/** What `mergeVersions` would replace, of all that the users of two phones changed. */
export function findConflicts(stored: SyncRecord, incoming: SyncRecord): Conflict[] {
  if (!stored.edits || !incoming.edits || [stored, incoming].some(isKeptByApp)) return [];
  return conflictingParts(...alignTicks(stored, incoming));
}

function conflictingParts(stored: SyncRecord, incoming: SyncRecord): Conflict[] {
  const [storedParts, incomingParts] = [partsOf(stored), partsOf(incoming)];
  const conflicts: Conflict[] = [];

  for (const partName of partNames(storedParts, incomingParts)) {
    const [field = partName] = partName.split('/');
    if (AUTOMATIC_FIELDS.includes(field)) continue;
    if (isEqual(storedParts.get(partName), incomingParts.get(partName))) continue;

    const isIncoming = incomingWins(stored, incoming, partName);
    const [winner, loser] = isIncoming ? [incoming, stored] : [stored, incoming];
    if (wasDeletedBy(loser, winner)) return [{ partName: 'removedAt', replaced: winner }];
    // A part that differs with no edit means that each phone made the record, as with an up-dose.
    if (lastChange(winner, partName) === 0 && wasDeletedBy(winner, loser)) {
      return [{ partName: 'removedAt', replaced: loser }];
    }
    if (!hasSeen(winner, loser, partName)) conflicts.push({ partName, replaced: loser });
  }
  return conflicts;
}

/** False once the record has the replaced value again. */
export function isStillReplaced({ partName, replaced }: Conflict, record: SyncRecord): boolean {
  return !isEqual(partsOf(replaced).get(partName), partsOf(record).get(partName));
}

function wasDeletedBy(deletion: SyncRecord, edit: SyncRecord): boolean {
  const isLatest = lastChange(deletion, 'removedAt') > lastChange(edit, 'removedAt');
  return isRemoved(deletion) && !isRemoved(edit) && isLatest;
}

import { createHash } from 'node:crypto';
import { HOLD_CAUSES, patientIdOf, type Entry, type Instant, type SyncRecord } from '@smidgen/core';
import type { EntryVersion } from '../../repositories';

function withSortedKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** PostgreSQL does not keep the order of keys. */
function contentOf(data: object): string {
  return JSON.stringify(data, withSortedKeys);
}

export function saySame(a: SyncRecord, b: SyncRecord): boolean {
  return contentOf(a.data) === contentOf(b.data);
}

/** Without the hold, which the server may have raised since the phone first sent this version. */
function fingerprintOf(entry: Entry): string {
  const content = contentOf({ ...entry, holdCause: null });
  return createHash('sha256').update(content).digest('base64url');
}

/** An edit may change what a record says, but not what it is or whose it is. */
export function isEditOf(stored: SyncRecord, pushed: SyncRecord): boolean {
  if (patientIdOf(stored) !== patientIdOf(pushed)) return false;
  if (stored.type !== 'entry' || pushed.type !== 'entry') return true;
  return stored.data.kind === pushed.data.kind && stored.data.author === pushed.data.author;
}

/** No edit of a reaction lifts its hold, whichever phone made it. */
function withHoldOf(other: SyncRecord, record: SyncRecord): SyncRecord {
  if (record.type !== 'entry' || record.data.kind !== 'reaction') return record;
  if (other.type !== 'entry' || other.data.kind !== 'reaction') return record;

  const causes = [record.data.holdCause, other.data.holdCause];
  const holdCause = HOLD_CAUSES.findLast((cause) => causes.includes(cause)) ?? null;
  return { ...record, data: { ...record.data, holdCause } };
}

export interface Merged {
  current: SyncRecord;
  /** The entry that lost, if it says something else. */
  version: EntryVersion | null;
}

/** The higher revision wins, and on a tie the stored one stays. */
export function mergeRecord(stored: SyncRecord, pushed: SyncRecord, now: Instant): Merged {
  const [winner, loser] = pushed.revision > stored.revision ? [pushed, stored] : [stored, pushed];
  const current = withHoldOf(loser, winner);
  if (loser.type !== 'entry' || saySame(withHoldOf(winner, loser), current)) {
    return { current, version: null };
  }
  const { revision, data } = loser;
  return { current, version: { revision, data, fingerprint: fingerprintOf(data), keptAt: now } };
}

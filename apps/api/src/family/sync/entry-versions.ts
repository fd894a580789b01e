import { createHash } from 'node:crypto';
import { hasSameContent, type Entry, type Instant, type SyncRecord } from '@smidgen/core';
import type { EntryVersion } from '../../db/repositories';

function withSortedKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Without a reaction's level and hold, which the server may have raised since the phone first sent this version. */
function fingerprintOf(entry: Entry): string {
  const raised = { tier: null, holdCause: null, minimumHoldCause: null };
  const content = JSON.stringify({ ...entry, ...raised }, withSortedKeys);
  return createHash('sha256').update(content).digest('base64url');
}

/** Of the versions that went into a merged entry, those that said something else. */
export function versionsToKeep(
  versions: SyncRecord[],
  merged: SyncRecord,
  keptAt: Instant,
): EntryVersion[] {
  if (merged.type !== 'entry') return [];
  return versions
    .filter((version) => version.type === 'entry')
    .filter((version) => !hasSameContent(version, merged))
    .map(({ revision, data }) => ({ revision, data, fingerprint: fingerprintOf(data), keptAt }))
    .filter(({ fingerprint }) => fingerprint !== fingerprintOf(merged.data));
}

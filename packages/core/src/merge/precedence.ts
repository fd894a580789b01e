import { STANDARD_STEPS } from '../dosing';
import type { StandardPlan } from '../model';
import { REVISIONS_PER_PART, type SyncRecord } from '../wire';
import { lastChange } from './edits';

/** Whether `version` was made from one that had the other's last change to this part. */
export function hasSeen(version: SyncRecord, other: SyncRecord, partName: string): boolean {
  const change = lastChange(other, partName);
  const revisions = version.edits?.[partName] ?? [];
  const isTooOldToTell = revisions.length === REVISIONS_PER_PART && change < Math.min(...revisions);
  return change === 0 || revisions.slice(0, -1).includes(change) || isTooOldToTell;
}

function stepIndex({ stepId }: StandardPlan): number {
  return STANDARD_STEPS.findIndex(({ id }) => id === stepId);
}

/** Of two plans whose steps were set apart, neither phone having seen the other's, the lower. */
function lowerOfCrossedPlans(a: SyncRecord, b: SyncRecord): SyncRecord | null {
  if (a.type !== 'standardPlan' || b.type !== 'standardPlan') return null;
  if (hasSeen(a, b, 'step') || hasSeen(b, a, 'step')) return null;
  // A plan from before a clinic link is void, whatever its step.
  if (a.data.followsLinkId !== b.data.followsLinkId) return null;
  if (a.data.stepId === b.data.stepId) return null;
  return stepIndex(a.data) < stepIndex(b.data) ? a : b;
}

/**
 * Whether a part comes from `incoming`. The later change wins, and on a tie the stored one stays.
 * But no step wins over a lower one that its phone had not seen.
 */
export function incomingWins(stored: SyncRecord, incoming: SyncRecord, partName: string): boolean {
  const lower = lowerOfCrossedPlans(stored, incoming);
  if (lower) return lower === incoming;
  return lastChange(incoming, partName) > lastChange(stored, partName);
}

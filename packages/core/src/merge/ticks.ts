import type { ActionDone } from '../model';
import { furtherDoseId, isFurtherDose } from '../reaction';
import { REVISIONS_PER_PART, type Edits, type SyncRecord } from '../wire';

// Two versions can give one step of a reaction different times because a time was corrected, or
// because each parent ticked the step. To tell which, `edits` lists under `ticks/<actionId>` the
// ticks that a version knows of, with its own last. A tick is named by the time that it first had.

const TICKS = 'ticks/';

type Versions = [SyncRecord, SyncRecord];

function stepsOf({ type, data }: SyncRecord): ActionDone[] {
  return type === 'entry' && data.kind === 'reaction' ? data.actionsDone : [];
}

function stepOf(version: SyncRecord, actionId: string): ActionDone | undefined {
  return stepsOf(version).find((done) => done.actionId === actionId);
}

function stepPart(actionId: string): string {
  return `actionsDone/${actionId}`;
}

function knownTicks({ edits }: SyncRecord, actionId: string): number[] {
  return edits?.[TICKS + actionId] ?? [];
}

/** 0 if the step has not been ticked since the record was made. */
function ownTick(version: SyncRecord, actionId: string): number {
  return knownTicks(version, actionId).at(-1) ?? 0;
}

function tickList(known: number[], own: number): number[] {
  const others = [...new Set(known)].filter((tick) => tick !== own).sort((a, b) => a - b);
  return [...others, own].slice(-REVISIONS_PER_PART);
}

/** The tick lists of the steps that `edited` adds to `base`, among the parts that it changed. */
export function newTicks(base: SyncRecord, edited: SyncRecord, changedParts: string[]): Edits {
  const ticks: Edits = {};
  for (const { actionId, doneAt } of stepsOf(edited)) {
    if (stepOf(base, actionId) || !changedParts.includes(stepPart(actionId))) continue;
    const tick = Math.max(0, Date.parse(doneAt));
    ticks[TICKS + actionId] = tickList(knownTicks(base, actionId), tick);
  }
  return ticks;
}

/**
 * Rewrites two versions so that each action id means the same tick in both. They can then be
 * compared part by part, and an Undo or a corrected time reaches only the tick that it was made on.
 */
export function alignTicks(stored: SyncRecord, incoming: SyncRecord): Versions {
  return Object.keys({ ...stored.edits, ...incoming.edits })
    .filter((name) => name.startsWith(TICKS))
    .map((name) => name.slice(TICKS.length))
    .reduce<Versions>(alignStep, [stored, incoming]);
}

function alignStep([stored, incoming]: Versions, actionId: string): Versions {
  const keeper = givesWay(stored, incoming, actionId) ? incoming : stored;
  const known = [stored, incoming].flatMap((version) => knownTicks(version, actionId));
  const ticks = tickList(known, ownTick(keeper, actionId));

  function align(version: SyncRecord, other: SyncRecord): SyncRecord {
    const moved = moveStep(version, actionId, alignedId(version, other, actionId));
    return { ...moved, edits: { ...moved.edits, [TICKS + actionId]: ticks } };
  }
  return [align(stored, incoming), align(incoming, stored)];
}

/** The action id that this version's tick belongs under. Null if the other's tick stands for it. */
function alignedId(version: SyncRecord, other: SyncRecord, actionId: string): string | null {
  const ownId = furtherDoseId(actionId, ownTick(version, actionId));
  if (wasMovedBy(other, version, actionId)) return ownId;
  if (!givesWay(version, other, actionId)) return actionId;
  if (knowsTickOf(other, version, actionId)) return null;

  const [done, earlier] = [stepOf(version, actionId), stepOf(other, actionId)];
  const isOneAct = done && earlier && !isFurtherDose(done, earlier);
  return isOneAct ? null : ownId;
}

/** Whether this version's tick leaves the step to the other's: it is outdated, undone or later. */
function givesWay(version: SyncRecord, other: SyncRecord, actionId: string): boolean {
  const [tick, otherTick] = [ownTick(version, actionId), ownTick(other, actionId)];
  if (tick === otherTick) return false;

  const isKnown = knowsTickOf(other, version, actionId);
  if (isKnown !== knowsTickOf(version, other, actionId)) return isKnown;

  const [time, otherTime] = [version, other].map((it) => stepOf(it, actionId)?.doneAt);
  if (time === otherTime) return tick > otherTick;
  return time === undefined || (otherTime !== undefined && time > otherTime);
}

function knowsTickOf(version: SyncRecord, other: SyncRecord, actionId: string): boolean {
  const tick = ownTick(other, actionId);
  return tick === 0 || knownTicks(version, actionId).includes(tick);
}

/** Whether `merged` has given this version's tick an id of its own, which the version lacks. */
function wasMovedBy(merged: SyncRecord, version: SyncRecord, actionId: string): boolean {
  const part = stepPart(furtherDoseId(actionId, ownTick(version, actionId)));
  return merged.edits?.[part] !== undefined && version.edits?.[part] === undefined;
}

/** Moves a step and its edits to another action id, or with null, leaves them out. */
function moveStep(version: SyncRecord, from: string, to: string | null): SyncRecord {
  if (from === to || version.type !== 'entry' || version.data.kind !== 'reaction') return version;

  const { [stepPart(from)]: revisions, ...edits } = version.edits ?? {};
  if (to && revisions) edits[stepPart(to)] = revisions;
  const actionsDone = version.data.actionsDone.flatMap((done) => {
    if (done.actionId !== from) return done;
    return to ? { ...done, actionId: to } : [];
  });
  return { ...version, data: { ...version.data, actionsDone }, edits };
}

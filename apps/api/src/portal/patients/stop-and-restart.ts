import { activeHold, activePause, type HoldRelease } from '@smidgen/core';
import { ApiError } from '../../errors';
import { serverEntryBase } from '../../services/links/server-chart';
import type { ServerChange } from '../../services/sync/write-as-server';
import type { CurrentChart } from './current-charts';

export function pauseDosing(
  { chart, now }: CurrentChart,
  { note }: { note: string },
): ServerChange[] {
  if (activePause(chart, now)) {
    throw new ApiError(409, 'already_paused', 'Dosing is already paused.');
  }
  return [
    { type: 'entry', data: { ...serverEntryBase(chart, 'clinic', now), kind: 'pause', note } },
  ];
}

export function resumeDosing(
  { chart, now }: CurrentChart,
  { note }: { note: string },
): ServerChange[] {
  if (!activePause(chart, now)) throw new ApiError(409, 'not_paused', 'Dosing is not paused.');
  return [
    { type: 'entry', data: { ...serverEntryBase(chart, 'clinic', now), kind: 'resume', note } },
  ];
}

/** A reaction that synced or got worse after the staff member looked keeps its hold. */
export function releaseHold({ chart, now }: CurrentChart, seen: HoldRelease): ServerChange[] {
  const hold = activeHold(chart, now);
  if (!hold) throw new ApiError(409, 'not_on_hold', 'Dosing is no longer on hold.');

  const holdKeys = hold.keys.filter((key) => seen.holdKeys.includes(key));
  const isTheHoldSeen = hold.keys.length === 0 ? seen.holdKeys.length === 0 : holdKeys.length > 0;
  if (!isTheHoldSeen) {
    const message = 'The hold has changed since you opened this page. Read the log again first.';
    throw new ApiError(409, 'hold_changed', message);
  }

  const base = { ...serverEntryBase(chart, 'clinic', now), note: seen.note };
  return [
    { type: 'entry', data: { ...base, kind: 'clearance', basis: 'clinic_release', holdKeys } },
  ];
}

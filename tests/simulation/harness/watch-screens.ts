import {
  mostSeriousHoldCause,
  type PatientChart,
  type HoldCause,
  type Reaction,
} from '@smidgen/core';
import type { World } from './world';

export function holdsAtLeast({ holdCause }: Reaction, cause: HoldCause | null): boolean {
  return mostSeriousHoldCause(holdCause, cause) === holdCause;
}

/** Reports what a phone must never show, even for a moment. Call the result at each change. */
export function watchScreens(world: World, phoneName: string): (charts: PatientChart[]) => void {
  const holdsShown = new Map<string, HoldCause | null>();

  return (charts) => {
    for (const { patient, entries } of charts) {
      if (world.ledger.patientsDeleted.get(patient.id) === phoneName) {
        world.report(`${phoneName} shows patient ${patient.id} again after deleting them`);
      }
      for (const reaction of entries.filter((entry) => entry.kind === 'reaction')) {
        if (!holdsAtLeast(reaction, holdsShown.get(reaction.id) ?? null)) {
          world.report(`${phoneName} has lowered the hold of reaction ${reaction.id}`);
        }
        // While it is open, an Undo may lower its hold.
        holdsShown.set(reaction.id, reaction.openUntil ? null : reaction.holdCause);
      }
    }
  };
}

import type { Entry, EntryOf, PatientChart, StepCopy } from '../../model';
import { instantOf } from '../../time';

export type StepChange = EntryOf<'step_change'>;

/** Without those that were undone. */
export function stepChanges({ entries }: PatientChart): StepChange[] {
  return entries
    .filter((entry) => entry.kind === 'step_change')
    .filter(({ removedAt }) => removedAt === null);
}

export function latestStepChange(chart: PatientChart): StepChange | undefined {
  return stepChanges(chart).at(-1);
}

/** The step at that time, if it has been changed since. */
export function earlierStep(entries: Entry[], time: Date): StepCopy | undefined {
  const instant = instantOf(time);
  return withoutUndoneSteps(entries)
    .filter((entry) => entry.kind === 'step_change')
    .find(({ deviceTime, removedAt }) => removedAt === null && deviceTime > instant)?.from;
}

/**
 * An undone visit leaves two step changes that cancel out. They are dated when they were saved, so
 * they would read as coming after the visit that was recorded in its place.
 */
export function withoutUndoneSteps(log: Entry[]): Entry[] {
  const undoneSaves = log
    .filter(({ kind, removedAt }) => kind === 'visit' && removedAt !== null)
    .flatMap(({ createdAt, removedAt }) => [createdAt, removedAt]);
  return log.filter(
    ({ kind, createdAt }) => kind !== 'step_change' || !undoneSaves.includes(createdAt),
  );
}

import {
  newEntryBase,
  type Deferral,
  type Dose,
  type EntryBase,
  type EntryOf,
  type Missed,
  type Reaction,
  type StepCopy,
} from '@smidgen/core';
import { subDays } from 'date-fns/subDays';
import { ILLNESS_DEFERS, MAYA_ID, sampleId } from './plans';

// Each entry is Maya's and takes its day and offset from the date's own zone.
// `aChart` hands entries over to the chart's patient.

const STEP_FOUR: StepCopy = { number: 4, food: 'Peanut', plannedMg: 20, route: 'oral' };

export function entryBaseAt(now: Date, author: EntryBase['author'] = 'family'): EntryBase {
  return { ...newEntryBase(MAYA_ID, { now, newId: sampleId }), author };
}

export function takenAt(time: Date, facts: Partial<Dose> = {}): Dose {
  const step = facts.step ?? STEP_FOUR;
  return {
    ...entryBaseAt(time),
    kind: 'dose',
    status: 'taken',
    step,
    advisedMg: step.plannedMg,
    takenMg: step.plannedMg,
    reasons: [],
    flags: [],
    ...facts,
  };
}

/** One dose a day at the same time of day, ending with the one at `last`. */
export function dailyDoses(days: number, last: Date, facts: Partial<Dose> = {}): Dose[] {
  return Array.from({ length: days }, (_, index) =>
    takenAt(subDays(last, days - 1 - index), facts),
  );
}

export function deferredAt(time: Date, deferHours = 24, facts: Partial<Deferral> = {}): Deferral {
  const reasons = [{ ...ILLNESS_DEFERS, deferHours }];
  return { ...entryBaseAt(time), kind: 'deferral', step: STEP_FOUR, deferHours, reasons, ...facts };
}

export function missedAt(deadline: Date, facts: Partial<Missed> = {}): Missed {
  return { ...entryBaseAt(deadline), kind: 'missed', step: STEP_FOUR, ...facts };
}

export function reactionAt(time: Date, facts: Partial<Reaction> = {}): Reaction {
  const tier = facts.tier ?? 'mild';
  return {
    ...entryBaseAt(time),
    kind: 'reaction',
    doseEventId: null,
    symptoms: [],
    tier,
    actionsDone: [],
    outcome: 'settled',
    holdCause: tier === 'mild' ? null : tier,
    ...facts,
  };
}

export function pausedAt(time: Date, note = ''): EntryOf<'pause'> {
  return { ...entryBaseAt(time, 'clinic'), kind: 'pause', note };
}

export function resumedAt(time: Date): EntryOf<'resume'> {
  return { ...entryBaseAt(time, 'clinic'), kind: 'resume' };
}

export function removed<Kind extends EntryBase>(entry: Kind): Kind {
  return { ...entry, removedAt: entry.createdAt };
}

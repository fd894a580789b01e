import {
  countedAnswer,
  doseAnswers,
  doseBlocks,
  lastIntake,
  latestDose,
  newEntryBase,
} from '../dosing';
import {
  refuse,
  saveEntries,
  type Decision,
  type Dose,
  type DoseOutcome,
  type Entry,
  type EntryOf,
  type PatientChart,
  type RuleContext,
} from '../model';
import { instantOf } from '../time';

/** "How did it go?", with what has been said so far. */
export interface DoseQuestion {
  dose: Dose;
  answer: EntryOf<'dose_outcome'> | undefined;
  /** The latest one that began after the dose. */
  reaction: EntryOf<'reaction'> | undefined;
}

const isKept = ({ removedAt }: Entry): boolean => removedAt === null;

/** It is asked of the last dose, until the next one is due, but not during a reaction. */
export function doseQuestion(chart: PatientChart, now: Date): DoseQuestion | null {
  const dose = latestDose(chart.entries, now);
  const blocks = doseBlocks(chart, now).map(({ kind }) => kind);
  const isBetweenDoses = blocks.includes('already_taken') || blocks.includes('too_soon');
  if (!dose || !isBetweenDoses || blocks.includes('reaction_open')) return null;
  // After an extra dose, or an up-dose on a dosed day, the answer would go to the wrong dose.
  if (lastIntake(chart, now)?.id !== dose.id) return null;

  return {
    dose,
    answer: countedAnswer(doseAnswers(chart.entries).get(dose.id)),
    reaction: chart.entries
      .filter(isKept)
      .filter((entry) => entry.kind === 'reaction')
      .findLast(({ deviceTime }) => deviceTime >= dose.deviceTime),
  };
}

/** The dose keeps its amount and status. The answer replaces those that this phone knows of. */
export function recordDoseOutcome(
  chart: PatientChart,
  { doseId, outcome }: { doseId: string; outcome: DoseOutcome },
  context: RuleContext,
): Decision {
  if (!chart.entries.filter(isKept).some(({ id }) => id === doseId)) {
    return refuse('That dose is no longer in the log.');
  }
  const base = newEntryBase(chart.patient.id, context);
  const earlier = doseAnswers(chart.entries).get(doseId) ?? [];
  return saveEntries(
    { ...base, kind: 'dose_outcome', doseId, outcome },
    ...earlier.map((answer) => ({ ...answer, removedAt: instantOf(context.now) })),
  );
}

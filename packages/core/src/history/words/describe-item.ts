import { plannedAmounts, takenAmounts, type FoodAmount } from '../../amounts';
import { countedAnswer, isWarningFlag } from '../../dosing';
import type { DoseOutcome, Entry } from '../../model';
import { onsetText } from '../../reaction';
import type { Formats } from '../../time';
import { describeClinicDose, describeDose } from './describe-dose';
import { describeEntry, reactionTitle, stepMoveText, visitText } from './describe-entry';
import { DOSE_OUTCOME_LABELS } from './entry-labels';
import { authorOf, type EntryWords } from './entry-words';
import type { LogItem } from '../log-items';

/** The one wording of a row of the log, for the phone, the portal and the exports. */
export function describeItem(item: LogItem, formats: Formats): EntryWords {
  const { entry, related, intake } = item;
  const words =
    entry.kind === 'dose'
      ? describeDose(entry, formats, wasAllEaten(item))
      : describeEntry(entry, formats);

  if (entry.kind === 'step_change' && item.isUpDose) {
    const upDose = describeClinicDose(givenAmounts(item), formats);
    return withOccasion({ ...upDose, label: 'Up-dose' }, [stepMoveText(entry)]);
  }
  if (entry.kind === 'reaction' && intake) {
    const [symptoms, ...treatment] = words.details;
    const onset = onsetText(entry, intake, formats);
    return { ...words, details: [`${symptoms}, ${onset}`, ...treatment] };
  }

  const secondRecords = related
    .filter((it) => it.kind === 'dose')
    .map(
      (dose) => `${authorOf(dose)} logged this dose too, as ${formats.dose(takenAmounts(dose))}`,
    );
  const tone = item.doseFlags.some(isWarningFlag) ? 'warning' : words.tone;
  return withOccasion({ ...words, tone, details: [...words.details, ...secondRecords] }, [
    ...related.filter((it) => it.kind === 'step_change').map(stepMoveText),
    ...related.filter((it) => it.kind === 'visit').map(visitText),
  ]);
}

function withOccasion(words: EntryWords, occasion: string[]): EntryWords {
  return {
    ...words,
    summary: [...words.summary, ...occasion],
    details: [...occasion, ...words.details],
  };
}

/** Empty unless the item is a dose of a known amount. */
export function givenAmounts({ entry, isUpDose }: LogItem): FoodAmount[] {
  if (entry.kind === 'dose') return takenAmounts(entry);
  return entry.kind === 'step_change' && isUpDose ? plannedAmounts(entry.to) : [];
}

/** The answer to "How did it go?". */
function outcomeOf({ related }: LogItem): DoseOutcome | undefined {
  const answers = related.filter((it) => it.kind === 'dose_outcome');
  return countedAnswer(answers.filter(({ removedAt }) => removedAt === null))?.outcome;
}

/** True unless someone has said otherwise. */
export function wasAllEaten(item: LogItem): boolean {
  return (outcomeOf(item) ?? 'fine') === 'fine';
}

/** As "Fine" or "Ate about half, Itchy mouth". Empty while nobody has said. */
export function howItWent(item: LogItem): string {
  const { reactions } = item;
  const outcome = outcomeOf(item);
  // Symptoms can begin after someone has tapped Fine.
  const isOverruled = outcome === 'fine' && reactions.length > 0;
  const answer = outcome && !isOverruled ? [DOSE_OUTCOME_LABELS[outcome]] : [];
  return [...answer, ...new Set(reactions.map(reactionTitle))].join(', ');
}

/** The item's entries that were saved with a note. Added notes are apart from these. */
export function notedEntries({ entry, related }: LogItem): Entry[] {
  return [entry, ...related].filter(({ note }) => note !== '');
}

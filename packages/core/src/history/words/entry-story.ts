import { takenAmounts } from '../../amounts';
import { lowerDoseLabel } from '../../dosing';
import type { Deferral, Dose, DoseOutcome, Entry, EntryOf, Instant, Reaction } from '../../model';
import { TIER_TONES } from '../../reaction';
import type { Formats } from '../../time';
import { describeReason } from './describe-dose';
import { describeStep, reactionTitle, stepMoveText, visitText } from './describe-entry';
import { DOSE_OUTCOME_LABELS } from './entry-labels';
import { atTime, fullTime } from './entry-times';
import { authorOf, type EntryTone } from './entry-words';
import type { LogItem } from '../log-items';

export type StoryTopic =
  | 'check'
  | 'lower_dose'
  | 'given'
  | 'fine'
  | 'not_eaten'
  | 'reaction'
  | 'clinic'
  | 'step'
  | 'time'
  | 'record';

export interface StoryLine {
  topic: StoryTopic;
  title: string;
  detail?: string;
  /** What its author typed. */
  note?: string;
  tone?: EntryTone;
  /** Another entry, which the line leads to. */
  entryId?: string;
}

/** Formats the time and the author of an entry, as "at 7:04 PM by Dad". */
type Signature = (entry: Entry, time?: Instant) => string;

/** What happened, line by line, for an entry's own screen. */
export function entryStory(item: LogItem, formats: Formats): StoryLine[] {
  const sign: Signature = (entry, time = entry.deviceTime) => {
    const name = entry.authorName ?? (entry.author === 'clinic' ? 'the clinic' : '');
    return atTime(time, item.entry, formats) + (name && ` by ${name}`);
  };
  return [
    ...ownLines(item, sign, formats),
    ...item.related.flatMap((entry) => relatedLine(entry, sign, formats) ?? []),
    ...item.reactions.map((reaction) => reactionLine(reaction, item.entry, formats)),
  ];
}

function ownLines({ entry, isUpDose }: LogItem, sign: Signature, formats: Formats): StoryLine[] {
  const { note } = entry;
  const time = atTime(entry.deviceTime, entry, formats);
  const recorded = `Recorded ${sign(entry, entry.createdAt)}`;
  const atClinic: StoryLine = {
    topic: 'clinic',
    tone: 'clinic',
    title: `Given at the clinic ${time}`,
    detail: recorded,
  };
  if (entry.kind === 'step_change' && isUpDose) return [atClinic, stepLine(entry, formats)];

  switch (entry.kind) {
    case 'dose':
      if (entry.place === 'clinic') return [{ ...atClinic, note }];
      return [...adviceLines(entry), { topic: 'given', title: `Given ${sign(entry)}`, note }];
    case 'extra_dose':
      return [{ topic: 'given', title: `Given ${sign(entry)}`, note }];
    case 'deferral':
      return deferralLines(entry, sign, formats);
    case 'missed':
      return [
        {
          topic: 'step',
          title: 'The dose that was due',
          detail: describeStep(entry.step, formats),
        },
        { topic: 'time', title: `Marked missed ${time}`, detail: `By ${authorOf(entry)}` },
      ];
    default:
      return note || authorOf(entry) !== 'Family'
        ? [{ topic: 'record', title: recorded, note }]
        : [];
  }
}

function adviceLines(dose: Dose): StoryLine[] {
  const lines = dose.questionCount === 0 ? [] : [checkLine(dose)];
  if (!dose.lowerDose) return lines;

  const detail = `${dose.lowerDose.percentOfDose}% of the full dose`;
  return [...lines, { topic: 'lower_dose', title: lowerDoseLabel(dose.lowerDose), detail }];
}

function checkLine({ flags, reasons, questionCount }: Dose): StoryLine {
  const topic = 'check';
  const detail = reasons.map(describeReason).join('\n');
  if (flags.includes('told_to_defer')) {
    return { topic, tone: 'warning', title: 'The safety check said to wait', detail };
  }
  if (reasons.length > 0) {
    return { topic, tone: 'caution', title: 'The safety check said to give less', detail };
  }
  if (flags.includes('unchecked')) return { topic, title: 'Given without the safety check' };
  return { topic, title: 'Safety check passed', detail: answersText(questionCount) };
}

function answersText(questionCount: number | null): string {
  if (questionCount === null || questionCount < 3) return 'No to every question';
  return `No to all ${questionCount} questions`;
}

function deferralLines(deferral: Deferral, sign: Signature, formats: Formats): StoryLine[] {
  const { reasons, skipReason, endsAt, step, note } = deferral;
  const answers = reasons.map(({ question }): StoryLine => ({
    topic: 'check',
    tone: 'caution',
    title: 'Yes in the safety check',
    detail: question,
  }));
  return [
    ...answers,
    {
      topic: 'time',
      title: `${skipReason ? 'Skipped' : 'Deferred'} ${sign(deferral)}`,
      detail: `No dose until ${fullTime(endsAt, deferral, formats)}`,
      note,
    },
    { topic: 'step', title: 'The dose that was due', detail: describeStep(step, formats) },
  ];
}

function relatedLine(entry: Entry, sign: Signature, formats: Formats): StoryLine | null {
  const { note } = entry;
  switch (entry.kind) {
    case 'dose_outcome':
      return { ...outcomeLine(entry.outcome), detail: `Noted ${sign(entry)}`, note };
    case 'visit':
      return { topic: 'time', tone: 'clinic', title: visitText(entry), note };
    case 'step_change':
      return stepLine(entry, formats);
    case 'dose': {
      const detail = `Also as ${formats.dose(takenAmounts(entry))} ${sign(entry)}`;
      return { topic: 'record', title: 'One dose, logged twice', detail, note };
    }
    default:
      return null;
  }
}

function stepLine(change: EntryOf<'step_change'>, formats: Formats): StoryLine {
  const detail = `From ${describeStep(change.from, formats)}`;
  return { topic: 'step', title: stepMoveText(change), detail, note: change.note };
}

function outcomeLine(outcome: DoseOutcome): StoryLine {
  if (outcome === 'fine') return { topic: 'fine', title: 'It went fine' };
  return { topic: 'not_eaten', tone: 'caution', title: DOSE_OUTCOME_LABELS[outcome] };
}

function reactionLine(reaction: Reaction, dose: Entry, formats: Formats): StoryLine {
  return {
    topic: 'reaction',
    tone: TIER_TONES[reaction.tier],
    title: reactionTitle(reaction),
    detail: `Began ${atTime(reaction.deviceTime, dose, formats)}`,
    entryId: reaction.id,
  };
}

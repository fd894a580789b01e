import {
  REACTION_OUTCOME_LABELS,
  STANDARD_STEPS,
  medicationDoseText,
  routeText,
  stepName,
  symptomLabel,
  takenAmounts,
  weightText,
  type Conflict,
  type Entry,
  type Formats,
  type SyncRecord,
} from '@smidgen/core';
import { recordTitle } from './sync-words';

const PART_LABELS: Partial<Record<string, string>> = {
  birthDate: 'date of birth',
  weightKg: 'weight',
  dose: 'medicine dose',
  expiresOn: 'expiry date',
  timeOfDay: 'time',
  enabled: 'reminder',
  symptoms: 'symptom',
  actionsDone: 'treatment',
};

/** By part name. A part that is empty has no words. */
type PartWords = Partial<Record<string, string | null | false>>;

function entryWords(entry: Entry, formats: Formats): PartWords {
  const timeOf = (time: string): string => formats.timeAt(time, entry.utcOffsetMinutes);
  const words: PartWords = {
    time: `${formats.shortDate(entry.day)} at ${timeOf(entry.deviceTime)}`,
    note: entry.note && `“${entry.note}”`,
  };
  if (entry.kind === 'dose') words.amount = formats.dose(takenAmounts(entry));
  if (entry.kind === 'reaction') {
    words.outcome = entry.outcome && REACTION_OUTCOME_LABELS[entry.outcome];
    for (const id of entry.symptoms) words[`symptoms/${id}`] = symptomLabel(id);
    for (const { actionId, text, doneAt } of entry.actionsDone) {
      words[`actionsDone/${actionId}`] = `${text}, ${timeOf(doneAt)}`;
    }
  }
  return words;
}

function partWords({ type, data }: SyncRecord, formats: Formats): PartWords {
  switch (type) {
    case 'patient':
      return {
        name: data.name,
        birthDate: formats.date(data.birthDate),
        weightKg: data.weightKg !== null && weightText(data.weightKg, formats.decimalMark),
        allergist: [data.allergist?.name, data.allergist?.phone].filter(Boolean).join(', '),
      };
    case 'medication': {
      const dose = `${medicationDoseText(data, formats.decimalMark)}, ${routeText(data.route)}`;
      return { name: data.name, dose, expiresOn: data.expiresOn && formats.date(data.expiresOn) };
    }
    case 'reminder':
      return { timeOfDay: formats.timeOfDay(data.timeOfDay), enabled: data.enabled ? 'on' : 'off' };
    case 'standardPlan': {
      const step = STANDARD_STEPS.find(({ id }) => id === data.stepId);
      return {
        step: step && `${stepName(step.number)} since ${formats.shortDate(data.stepSince)}`,
      };
    }
    case 'entry':
      return entryWords(data, formats);
    case 'clinicPlan':
      return {};
  }
}

/** `record` is the version that stayed. */
export function conflictWords(
  { partName, replaced }: Conflict,
  record: SyncRecord,
  patientName: string,
  formats: Formats,
): { title: string; message: string } {
  const day = record.type === 'entry' ? [formats.shortDate(record.data.day)] : [];
  const subject = [patientName, recordTitle(record, formats), ...day].join(' · ');
  if (partName === 'removedAt') {
    return {
      title: 'One phone deleted what another changed',
      message: `${subject}\nIt stays deleted. Add it again if that was a mistake.`,
    };
  }

  const field = partName.replace(/\/.*/, '');
  const wordsIn = (version: SyncRecord): string => partWords(version, formats)[partName] || 'none';
  return {
    title: `Two phones changed the same ${PART_LABELS[field] ?? field}`,
    message: `${subject}\nNow: ${wordsIn(record)}\nReplaced: ${wordsIn(replaced)}`,
  };
}

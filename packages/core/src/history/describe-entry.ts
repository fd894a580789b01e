import { ruleLabel, stepName } from '../dosing';
import type {
  Clearance,
  Deferral,
  Dose,
  DosingRule,
  Entry,
  EntryOf,
  Reaction,
  StepCopy,
} from '../model';
import { OUTCOME_LABELS, TIER_LABELS, TIER_TONES, symptomsText } from '../reaction';
import { countOf, type Formats } from '../time';

/** Named as the theme's colours are. */
export type EntryTone = 'good' | 'caution' | 'warning' | 'danger' | 'tint';

export interface EntryWords {
  /** Stands alone, as "20 mg taken". */
  title: string;
  /** Fits a badge or a column, as "Taken". */
  label: string;
  tone: EntryTone;
  /** A few more words for a row in a list. It can be empty. */
  summary: string;
  /** All that the label leaves out, but for a dose's amounts, the flags and the notes. */
  details: string[];
}

const CLEARANCE_WORDS: Record<Clearance['basis'], string> = {
  clinic_release: 'Released by the clinic',
  allergist_cleared: 'The family says that the allergist cleared the next dose',
  kept_dosing: 'The family kept dosing while logging was locked',
};

const EXTRA_DOSE_WORDS: Record<EntryOf<'extra_dose'>['circumstance'], EntryWords> = {
  second_dose: plainWords('Extra dose', 'warning', 'Given after the day’s dose'),
  during_deferral: plainWords('Dose given anyway', 'warning', 'Given during a deferral'),
};

/** The one wording of an entry, for the phone, the portal and the exports. */
export function describeEntry(entry: Entry, formats: Formats): EntryWords {
  switch (entry.kind) {
    case 'dose':
      return describeDose(entry, formats);
    case 'deferral':
      return describeDeferral(entry);
    case 'reaction':
      return describeReaction(entry);
    case 'step_change':
      return describeStepChange(entry, formats);
    case 'extra_dose':
      return EXTRA_DOSE_WORDS[entry.circumstance];
    case 'missed':
      return plainWords('Missed', 'danger', 'No dose was logged');
    case 'acknowledgement':
      return plainWords('Missed days acknowledged', 'tint', 'Advised to contact the allergist');
    case 'clearance':
      return plainWords('Hold lifted', 'tint', CLEARANCE_WORDS[entry.basis]);
    case 'pause':
      return plainWords('Dosing paused', 'warning', 'By the clinic');
    case 'resume':
      return plainWords('Dosing resumed', 'tint', 'By the clinic');
    case 'link':
      return plainWords('Clinic linked', 'tint', entry.clinicName);
    case 'unlink':
      return describeUnlink(entry);
    case 'added_note':
      return plainWords('Note added', 'tint');
  }
}

/** As "Step 4, Peanut 20 mg". */
export function describeStep({ number, food, plannedMg }: StepCopy, formats: Formats): string {
  return `${stepName(number)}, ${food} ${formats.amount(plannedMg)}`;
}

function plainWords(title: string, tone: EntryTone, ...details: string[]): EntryWords {
  return { title, label: title, tone, summary: details[0] ?? '', details };
}

function describeReason(rule: DosingRule): string {
  return rule.outcome === 'defer'
    ? `${ruleLabel(rule)}: wait ${countOf(rule.deferHours, 'hour')}`
    : `${ruleLabel(rule)}: reduce ${rule.reducePercent}%`;
}

function describeDose(dose: Dose, formats: Formats): EntryWords {
  const isReduced = dose.status === 'reduced';
  return {
    title: `${formats.amount(dose.takenMg)} taken`,
    label: isReduced ? 'Reduced' : 'Taken',
    tone: 'good',
    summary: isReduced ? `Reduced from ${formats.amount(dose.step.plannedMg)}` : '',
    details: dose.reasons.map(describeReason),
  };
}

function describeDeferral({ deferHours, reasons }: Deferral): EntryWords {
  return {
    title: `Deferred for ${countOf(deferHours, 'hour')}`,
    label: 'Deferred',
    tone: 'caution',
    summary: reasons.map(ruleLabel).join(', '),
    details: reasons.map(describeReason),
  };
}

function describeReaction({ tier, symptoms, actionsDone, outcome }: Reaction): EntryWords {
  const medicines = actionsDone.filter(({ medicationKind }) => medicationKind !== null);
  const details = [
    symptoms.length > 0 ? symptomsText(symptoms) : 'No symptoms recorded',
    ...medicines.map(({ text }) => text),
  ];
  if (outcome) details.push(OUTCOME_LABELS[outcome]);
  return plainWords(`${TIER_LABELS[tier]} reaction`, TIER_TONES[tier], ...details);
}

function describeStepChange({ from, to }: EntryOf<'step_change'>, formats: Formats): EntryWords {
  const now = `To ${describeStep(to, formats)}`;
  return plainWords('Step changed', 'tint', now, `From ${describeStep(from, formats)}`);
}

function describeUnlink({ clinicName, wasPaused }: EntryOf<'unlink'>): EntryWords {
  const hold = wasPaused ? ['The clinic’s pause became a hold'] : [];
  return plainWords('Clinic unlinked', 'tint', clinicName, ...hold);
}

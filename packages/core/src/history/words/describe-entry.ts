import { differenceInHours } from 'date-fns/differenceInHours';
import { plannedAmounts } from '../../amounts';
import { isLowerStep, ruleLabel, stepName } from '../../dosing';
import type {
  ActionDone,
  Clearance,
  Deferral,
  Entry,
  EntryOf,
  Reaction,
  StepCopy,
} from '../../model';
import { REACTION_OUTCOME_LABELS, symptomsText, TIER_TONES } from '../../reaction';
import { countOf, formatMinutes, type Formats } from '../../time';
import { reactionLevelText } from '../reaction-levels';
import { describeDose, describeReason } from './describe-dose';
import { DOSE_OUTCOME_LABELS, SKIP_REASON_LABELS, VISIT_OUTCOME_LABELS } from './entry-labels';
import type { EntryTone, EntryWords } from './entry-words';

const CLEARANCE_WORDS: Record<Clearance['basis'], string> = {
  clinic_release: 'Released by the clinic',
  allergist_cleared: 'The family says that the allergist cleared the next dose',
  kept_dosing: 'The family says that it kept dosing on the days with no entry',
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
    case 'dose_outcome':
      return plainWords('How the dose went', 'tint', DOSE_OUTCOME_LABELS[entry.outcome]);
    case 'deferral':
      return describeDeferral(entry);
    case 'reaction':
      return describeReaction(entry);
    case 'step_change':
      return describeStepChange(entry, formats);
    case 'lower_dose':
      return describeLowerDoseOrder(entry);
    case 'visit':
      return plainWords('Clinic visit', 'clinic', visitText(entry));
    case 'next_visit':
      return describeNextVisit(entry, formats);
    case 'visit_cancelled':
      return plainWords('Visit did not happen', 'tint');
    case 'extra_dose':
      return EXTRA_DOSE_WORDS[entry.circumstance];
    case 'missed':
      return plainWords('Missed', 'danger', 'No dose was logged');
    case 'acknowledgement':
      return plainWords('Missed days acknowledged', 'tint', 'Advised to contact the allergist');
    case 'clearance':
      return plainWords('Hold lifted', 'tint', CLEARANCE_WORDS[entry.basis]);
    case 'pause':
      return describePause(entry, formats);
    case 'resume':
      return plainWords('Dosing resumed', 'tint');
    case 'link':
      return plainWords('Clinic linked', 'tint', entry.clinicName);
    case 'unlink':
      return describeUnlink(entry);
    case 'added_note':
      return plainWords('Note added', 'tint');
  }
}

/** As "Step 4, Peanut 20 mg". */
export function describeStep(step: StepCopy, formats: Formats): string {
  return `${stepName(step.number)}, ${formats.foods(plannedAmounts(step))}`;
}

function plainWords(title: string, tone: EntryTone, ...details: string[]): EntryWords {
  return { title, label: title, tone, summary: details.slice(0, 1), details };
}

function describeDeferral({ deviceTime, endsAt, reasons, skipReason }: Deferral): EntryWords {
  const hours = differenceInHours(endsAt, deviceTime, { roundingMethod: 'ceil' });
  const skipped = skipReason ? [SKIP_REASON_LABELS[skipReason]] : [];
  return {
    title: skipReason ? 'Skipped for the day' : `Deferred for ${countOf(hours, 'hour')}`,
    label: 'Deferred',
    tone: 'caution',
    summary: [[...skipped, ...reasons.map(ruleLabel)].join(', ')],
    details: [...skipped, ...reasons.map(describeReason)],
  };
}

function describeLowerDoseOrder({ stages }: EntryOf<'lower_dose'>): EntryWords {
  if (stages.length === 0) return plainWords('Lower dose ended', 'tint');
  const order = stages.map((it) => `${it.percentOfDose}% for ${countOf(it.doseCount, 'dose')}`);
  return plainWords('Lower dose ordered', 'caution', [...order, 'the full dose'].join(', then '));
}

function describePause({ resumesOn }: EntryOf<'pause'>, formats: Formats): EntryWords {
  const end = resumesOn ? `To resume on ${formats.date(resumesOn)}` : 'Until the clinic resumes it';
  return plainWords('Dosing paused', 'warning', end);
}

/** As "Watched 90 minutes, tolerated". */
export function visitText({ outcome, watchedMinutes }: EntryOf<'visit'>): string {
  const result = VISIT_OUTCOME_LABELS[outcome];
  if (!watchedMinutes) return result;
  return `Watched ${formatMinutes(watchedMinutes)}, ${result.toLowerCase()}`;
}

function describeNextVisit({ appointment }: EntryOf<'next_visit'>, formats: Formats): EntryWords {
  if (!appointment) return plainWords('No visit planned', 'tint');
  const time = appointment.timeOfDay ? ` at ${formats.timeOfDay(appointment.timeOfDay)}` : '';
  return plainWords('Next visit set', 'clinic', `${formats.date(appointment.day)}${time}`);
}

export function isTitledBySymptom({ tier, symptoms }: Reaction): boolean {
  return tier === 'mild' && symptoms.length === 1;
}

/** As "Itchy mouth" or "Moderate reaction". */
export function reactionTitle(reaction: Reaction): string {
  if (isTitledBySymptom(reaction)) return symptomsText(reaction.symptoms);
  return reactionLevelText(reaction.tier);
}

/** The medicines that were given, and how the reaction ended. */
function treatmentDetails({ actionsDone, outcome }: Reaction): string[] {
  const medicines = actionsDone.filter(({ medicationKind }) => medicationKind !== null);
  return [
    ...medicines.map(({ text }) => text),
    ...(outcome ? [REACTION_OUTCOME_LABELS[outcome]] : []),
  ];
}

function describeReaction(reaction: Reaction): EntryWords {
  const title = reactionTitle(reaction);
  const symptoms = symptomsText(reaction.symptoms) || 'No symptoms recorded';
  return {
    title,
    label: reactionLevelText(reaction.tier),
    tone: TIER_TONES[reaction.tier],
    summary: symptoms === title ? [] : [symptoms],
    details: [symptoms, ...treatmentDetails(reaction)],
  };
}

/** As "Up to step 4". */
export function stepMoveText({ from, to }: EntryOf<'step_change'>): string {
  const step = stepName(to.number).toLowerCase();
  const goesUp = isLowerStep(from, to);
  const goesDown = isLowerStep(to, from);
  if (goesUp === goesDown) return `Moved to ${step}`;
  return `${goesUp ? 'Up' : 'Down'} to ${step}`;
}

function describeStepChange({ from, to }: EntryOf<'step_change'>, formats: Formats): EntryWords {
  const now = `To ${describeStep(to, formats)}`;
  return plainWords('Step changed', 'tint', now, `From ${describeStep(from, formats)}`);
}

function describeUnlink({ clinicName, wasPaused }: EntryOf<'unlink'>): EntryWords {
  const hold = wasPaused ? ['The clinic’s pause became a hold'] : [];
  return plainWords('Clinic unlinked', 'tint', clinicName, ...hold);
}

interface StepDone extends Pick<ActionDone, 'text' | 'doneAt'> {
  kind: 'medicine' | 'instruction' | 'dialer';
}

/** What was done in a reaction, oldest first. */
export function stepsDone({ actionsDone, dialerOpenedAt }: Reaction): StepDone[] {
  const steps = actionsDone.map(({ medicationKind, text, doneAt }): StepDone => ({
    kind: medicationKind ? 'medicine' : 'instruction',
    text,
    doneAt,
  }));
  if (dialerOpenedAt) {
    // Opening the dialer is no proof of a call.
    const text = 'Opened the dialer for an emergency call';
    steps.push({ kind: 'dialer', text, doneAt: dialerOpenedAt });
  }
  return steps.sort((a, b) => a.doneAt.localeCompare(b.doneAt));
}

import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { subHours } from 'date-fns/subHours';
import { countedDoses, holdAfterDays, intakeBefore, intakesIn, type Hold } from '../../dosing';
import {
  RECENT_DAYS,
  type Entry,
  type HoldCause,
  type Reaction,
  type TierLevel,
} from '../../model';
import { listText } from '../../text';
import { countOf, instantOf } from '../../time';
import type { ClinicChart } from '../linked-chart';
import { reactionsByDose } from '../readiness';
import {
  isUnreviewed,
  isWithinDays,
  unlessReviewed,
  type AlertFacts,
  type PatientAlert,
} from './alert';

const FREQUENT_SYMPTOMS = { doses: 4, ofLast: 7 };

/** A pattern that can point to a gut disorder from the treatment, and not to a usual reaction. */
const LATE_VOMITING = {
  symptoms: ['vomited_once', 'repeated_vomiting'],
  fromHours: 2,
  toHours: 8,
  times: 2,
  withinDays: 14,
};

/** A reaction's hold cause, or its tier if it caused no hold. */
type ReactionGrade = TierLevel | HoldCause;

const WORST_GRADE_FIRST: ReactionGrade[] = ['epinephrine', 'severe', 'moderate', 'mild'];

const CAUSES: Record<ReactionGrade | Hold['cause'], Pick<PatientAlert, 'label' | 'tone'>> = {
  epinephrine: { label: 'Epinephrine used', tone: 'severe' },
  severe: { label: 'Severe reaction', tone: 'severe' },
  moderate: { label: 'Moderate reaction', tone: 'moderate' },
  mild: { label: 'Mild reaction', tone: 'mild' },
  no_dose: { label: 'No dose', tone: 'moderate' },
  dosed_after_break: { label: 'Dosed after a break', tone: 'moderate' },
  unlinked_while_paused: { label: 'Left a clinic while paused', tone: 'moderate' },
};

export function clinicHoldLabel({ cause, foods }: Hold, chart: ClinicChart): string {
  if (cause !== 'no_dose') return CAUSES[cause].label;
  const missing = foods.length > 0 ? `No ${listText(foods)}` : CAUSES[cause].label;
  return `${missing} for ${holdAfterDays(chart)} days or more`;
}

export function holdAlert({ status: { hold }, chart }: AlertFacts): PatientAlert | null {
  if (!hold) return null;
  const label = `${clinicHoldLabel(hold, chart)} · on hold`;
  return { kind: 'hold', label, tone: CAUSES[hold.cause].tone, reviewKeys: [] };
}

/** Leaves out a reaction from long before the link, and a removed one unless it caused a hold. */
function reviewableReactions({ entries, clinicPlan }: ClinicChart): Reaction[] {
  const since = instantOf(subHours(clinicPlan.linkedAt, RECENT_DAYS * 24));
  return entries
    .filter((entry) => entry.kind === 'reaction')
    .filter(({ duplicateOf }) => duplicateOf === null)
    .filter(({ removedAt, holdCause }) => removedAt === null || holdCause !== null)
    .filter(({ deviceTime }) => deviceTime > since);
}

/** Includes notes that were added to those notes. `entries` are oldest first. */
function notesOn(reactions: Reaction[], entries: Entry[]): Entry[] {
  const ids = new Set(reactions.map(({ id }) => id));
  const notes = [];
  for (const entry of entries) {
    if (entry.kind !== 'added_note' || !ids.has(entry.entryId)) continue;
    ids.add(entry.id);
    if (entry.removedAt === null) notes.push(entry);
  }
  return notes;
}

function reactionLabel(worst: ReactionGrade, count: number, hold: Hold | null): string {
  // The hold's own alert already names the worst reaction.
  if (hold?.cause === worst) return `${countOf(count, 'reaction')} to review`;
  const { label } = CAUSES[worst];
  return count === 1 ? label : `${label} · ${count} reactions`;
}

/** Unlike other entries, a reaction waits for its review however old it gets. */
export function reactionAlert(facts: AlertFacts, now: Date): PatientAlert | null {
  const isNew = (entry: Entry): boolean => isUnreviewed(facts, 'reaction', entry);
  const all = reviewableReactions(facts.chart);
  const reactions = all.filter(isNew);
  const notes = notesOn(all, facts.chart.entries).filter(isWithinDays(RECENT_DAYS, now));

  const grades = reactions.map(({ holdCause, tier }) => holdCause ?? tier);
  const worst = WORST_GRADE_FIRST.find((grade) => grades.includes(grade));
  const label = worst
    ? reactionLabel(worst, reactions.length, facts.status.hold)
    : 'Note added to a reviewed reaction';
  const { tone } = CAUSES[worst ?? 'mild'];
  return unlessReviewed(facts, [...reactions, ...notes], { kind: 'reaction', label, tone });
}

export function lateVomitingAlert(facts: AlertFacts, now: Date): PatientAlert | null {
  const { symptoms, fromHours, toHours, times, withinDays } = LATE_VOMITING;
  const intakes = intakesIn(facts.chart.entries);

  function cameLate({ deviceTime }: Reaction): boolean {
    const intake = intakeBefore(intakes, deviceTime);
    if (!intake) return false;
    const hours = differenceInMinutes(deviceTime, intake.deviceTime) / 60;
    return fromHours <= hours && hours <= toHours;
  }

  const late = facts.chart.entries
    .filter((entry) => entry.kind === 'reaction')
    .filter(isWithinDays(withinDays, now))
    .filter((it) => it.removedAt === null && it.symptoms.some((id) => symptoms.includes(id)))
    .filter(cameLate);
  if (late.length < times) return null;

  const label = `Late vomiting, ${late.length} times in ${countOf(withinDays, 'day')}`;
  return unlessReviewed(facts, late, { kind: 'late_vomiting', label, tone: 'moderate' });
}

export function frequentSymptomsAlert(facts: AlertFacts): PatientAlert | null {
  const { entries } = facts.chart;
  const byDose = reactionsByDose(entries);
  const lastDoses = countedDoses(entries).slice(-FREQUENT_SYMPTOMS.ofLast);
  const withSymptoms = lastDoses.filter(({ id }) => byDose.has(id));
  if (withSymptoms.length < FREQUENT_SYMPTOMS.doses) return null;

  const reactions = withSymptoms.flatMap(({ id }) => byDose.get(id) ?? []);
  const label = `Symptoms after ${withSymptoms.length} of the last ${lastDoses.length} doses`;
  return unlessReviewed(facts, reactions, { kind: 'frequent_symptoms', label, tone: 'moderate' });
}

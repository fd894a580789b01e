import { daysInWeek } from 'date-fns/constants';
import { HOLD_AFTER_DAYS, doubleDoseDays, standingMissed, type Hold } from '../dosing';
import type { Day, DoseFlag, Entry } from '../model';
import { countOf, dayOf, daysBetween } from '../time';
import { isExcessive, type ReactionGrade } from './entry-tags';
import type { Need } from './patient-list';
import type { PatientStanding } from './patient-standing';
import { reviewKey, type ReviewableKind, type ReviewMarks } from './reviews';

/** Summed up, since unlike the other needs they wait however old they are. */
export interface UnreviewedReactions {
  count: number;
  lastCounter: number;
  grades: ReactionGrade[];
}

interface NeedFacts {
  stepCompleteOn: Day | null;
  standing: PatientStanding;
  /** At least the last `RECENT_DAYS` days. */
  entries: Entry[];
  /** The sync counter of each entry, by its id. */
  counters: Map<string, number>;
  reviewMarks: ReviewMarks;
  unreviewedReactions: UnreviewedReactions | null;
}

const WORST_GRADE_FIRST: ReactionGrade[] = ['epinephrine', 'severe', 'moderate', 'mild'];
const AGAINST_ADVICE: DoseFlag[] = ['told_to_defer', 'during_pause', 'during_hold', 'too_soon'];

const CAUSES: Record<ReactionGrade | Hold['cause'], Pick<Need, 'label' | 'tone'>> = {
  epinephrine: { label: 'Epinephrine used', tone: 'severe' },
  severe: { label: 'Severe reaction', tone: 'severe' },
  moderate: { label: 'Moderate reaction', tone: 'moderate' },
  mild: { label: 'Mild reaction', tone: 'mild' },
  no_dose: { label: `No dose for ${HOLD_AFTER_DAYS} days or more`, tone: 'moderate' },
  dosed_after_break: { label: 'Dosed after a break', tone: 'moderate' },
  unlinked_while_paused: { label: 'Left a clinic while paused', tone: 'moderate' },
};

export function clinicHoldLabel(hold: Hold): string {
  return CAUSES[hold.cause].label;
}

function holdNeed({ standing: { hold } }: NeedFacts): Need | null {
  if (!hold) return null;
  const { label, tone } = CAUSES[hold.cause];
  return { kind: 'hold', label: `${label} · on hold`, tone, reviewKeys: [] };
}

function reactionNeed({ unreviewedReactions, standing }: NeedFacts): Need | null {
  const worst = WORST_GRADE_FIRST.find((grade) => unreviewedReactions?.grades.includes(grade));
  if (!unreviewedReactions || !worst) return null;

  const { count, lastCounter } = unreviewedReactions;
  const { label, tone } = CAUSES[worst];
  const need: Need = {
    kind: 'reaction',
    label,
    tone,
    reviewKeys: [reviewKey('reaction', lastCounter)],
  };
  // The hold beside it already names the worst.
  if (standing.hold?.cause === worst)
    return { ...need, label: `${countOf(count, 'reaction')} to review` };
  return count === 1 ? need : { ...need, label: `${label} · ${count} reactions` };
}

function isUnreviewed(facts: NeedFacts, kind: ReviewableKind, entry: Entry): boolean {
  return (facts.counters.get(entry.id) ?? 0) > (facts.reviewMarks[kind] ?? 0);
}

function unlessReviewed(
  facts: NeedFacts,
  causes: Entry[],
  need: Omit<Need, 'reviewKeys'> & { kind: ReviewableKind },
): Need | null {
  if (!causes.some((entry) => isUnreviewed(facts, need.kind, entry))) return null;
  const lastCounter = Math.max(...causes.map(({ id }) => facts.counters.get(id) ?? 0));
  return { ...need, reviewKeys: [reviewKey(need.kind, lastCounter)] };
}

function missedNeed(facts: NeedFacts, now: Date): Need | null {
  // Reviewed days of this week count too, so that a second missed day does not read as a first.
  const isThisWeek = ({ day }: Entry): boolean => daysBetween(day, dayOf(now)) < daysInWeek;
  const missed = standingMissed(facts.entries, now).filter(
    (entry) => isThisWeek(entry) || isUnreviewed(facts, 'missed', entry),
  );
  const label = `${countOf(missed.length, 'day')} missed`;
  return unlessReviewed(facts, missed, { kind: 'missed', label, tone: 'severe' });
}

function doseNeeds(facts: NeedFacts): (Need | null)[] {
  const kept = facts.entries.filter(({ removedAt }) => removedAt === null);
  const doses = kept.filter((entry) => entry.kind === 'dose');
  const extras = kept.filter((entry) => entry.kind === 'extra_dose');
  const doubleDays = doubleDoseDays(doses);

  const doubled = [
    ...doses.filter(({ day }) => doubleDays.has(day)),
    ...extras.filter(({ circumstance }) => circumstance === 'second_dose'),
  ];
  const excessive = doses.filter(isExcessive);
  const againstAdvice = [
    ...doses.filter(({ flags }) => flags.some((flag) => AGAINST_ADVICE.includes(flag))),
    ...extras.filter(({ circumstance }) => circumstance === 'during_deferral'),
  ];

  const need = (kind: ReviewableKind, causes: Entry[], label: string): Need | null =>
    unlessReviewed(facts, causes, { kind, label, tone: 'moderate' });
  return [
    need('double_dose', doubled, 'Two doses logged in one day'),
    need('excess_dose', excessive, 'More than the advised dose'),
    need('against_advice', againstAdvice, 'Dosed against advice'),
  ];
}

function silenceNeed({ standing: { silentDays } }: NeedFacts): Need | null {
  if (silentDays === null) return null;
  return { kind: 'no_sync', label: `No sync for ${silentDays} days`, tone: 'mild', reviewKeys: [] };
}

function planNeed({ stepCompleteOn, standing }: NeedFacts, now: Date): Need | null {
  if (standing.pause) {
    return { kind: 'paused', label: 'Dosing paused', tone: 'quiet', reviewKeys: [] };
  }
  if (standing.hold || stepCompleteOn === null || dayOf(now) < stepCompleteOn) return null;
  return { kind: 'step_complete', label: 'Step interval complete', tone: 'quiet', reviewKeys: [] };
}

/** Most urgent first. */
export function patientNeeds(facts: NeedFacts, now: Date): Need[] {
  return [
    holdNeed(facts),
    reactionNeed(facts),
    missedNeed(facts, now),
    ...doseNeeds(facts),
    silenceNeed(facts),
    planNeed(facts, now),
  ].filter((need) => need !== null);
}

import {
  visibleBlocks,
  doseConcern,
  recentUnplannedDose,
  unseenPlan,
  type DoseBlock,
  type DoseConcern,
  type SeenPlan,
} from '../dosing';
import type { Day, Instant, PatientChart } from '../model';
import { unreadClinicNotes } from '../patients';
import { openReactionOf } from '../reaction';
import { newStepToday, type NewStep } from './new-step';
import { recentDoubledDay, todayLead, type TodayLead } from './today-lead';

const MOST_NOTICES = 2;

/** A problem with the phone, the account or a medicine, which has a banner of its own. */
export type Upkeep = (typeof UPKEEP_BY_URGENCY)[number];

const UPKEEP_BY_URGENCY = [
  'log_incomplete',
  'medication',
  'subscription',
  'reminders_off',
  'sync',
] as const;

export type TodayNotice =
  | { kind: 'sibling_reactions'; charts: PatientChart[] }
  | { kind: 'two_doses'; day: Day }
  | { kind: 'dose_concern'; concern: DoseConcern }
  | { kind: 'unplanned_dose'; givenAt: Instant }
  | { kind: 'moved_dose'; doseId: string }
  | { kind: 'clinic_notes' }
  | { kind: 'further_block'; block: DoseBlock }
  | { kind: 'new_step'; step: NewStep }
  | { kind: 'plan_changed'; change: SeenPlan }
  | { kind: 'upkeep'; upkeep: Upkeep };

/** What the phone knows beyond this patient's chart. */
interface NoticeSources {
  siblings: PatientChart[];
  readNoteIds: string[];
  seenPlan: SeenPlan | null;
  upkeep: Partial<Record<Upkeep, boolean>>;
}

/** Advice to call the allergist about a dose, unless that already leads. */
function concernNotice(chart: PatientChart, lead: TodayLead, now: Date): TodayNotice | null {
  if (lead.kind === 'dose_concern') return null;
  const concern = doseConcern(chart, now);
  if (concern) return { kind: 'dose_concern', concern };

  const unplanned = recentUnplannedDose(chart, now);
  return unplanned && { kind: 'unplanned_dose', givenAt: unplanned.deviceTime };
}

function twoDosesNotice(chart: PatientChart, lead: TodayLead, now: Date): TodayNotice | null {
  const day = recentDoubledDay(chart, now);
  const isInLead = lead.kind === 'dose_concern' && lead.doubledDay !== null;
  return day && !isInLead ? { kind: 'two_doses', day } : null;
}

/** The app only knows that such a dose was given by that time. It may be an earlier day's. */
function movedDoseNotice(lead: TodayLead): TodayNotice | null {
  if (lead.kind !== 'dosed' || !lead.dose.flags.includes('clock_ahead')) return null;
  return { kind: 'moved_dose', doseId: lead.dose.id };
}

function isSkip(block: DoseBlock): boolean {
  return block.kind === 'deferred' && block.deferral.skipReason !== null;
}

/** During a reaction nothing is said of the next dose, and no hold is offered for clearing. */
function furtherBlockNotice(blocks: DoseBlock[], lead: TodayLead): TodayNotice | null {
  const leadingKind = lead.kind === 'blocked' ? lead.block.kind : null;
  // A day that has a dose was not skipped after all.
  const block = blocks.find(
    (it) => it.kind !== leadingKind && !(lead.kind === 'dosed' && isSkip(it)),
  );
  return block && leadingKind !== 'reaction_open' ? { kind: 'further_block', block } : null;
}

/** The card for a new step says what changed, and the safety check announces the plan anyway. */
function planNotice(
  chart: PatientChart,
  { seenPlan }: NoticeSources,
  isAllWell: boolean,
  now: Date,
): TodayNotice | null {
  const step = isAllWell && newStepToday(chart, now);
  if (step) return { kind: 'new_step', step };

  const change = unseenPlan(chart, seenPlan);
  return change && { kind: 'plan_changed', change };
}

/** What Today shows beside its lead: the two most urgent. The rest wait for those to be dealt with. */
export function todayNotices(
  chart: PatientChart,
  sources: NoticeSources,
  now: Date,
): TodayNotice[] {
  const lead = todayLead(chart, now);
  const reacting = sources.siblings.filter((sibling) => openReactionOf(sibling, now));
  const reactions: TodayNotice[] =
    reacting.length > 0 ? [{ kind: 'sibling_reactions', charts: reacting }] : [];
  // Nothing else may push the way back into the guide off the screen.
  if (lead.kind === 'blocked' && lead.block.kind === 'reaction_open') return reactions;

  const blocks = visibleBlocks(chart, now).filter(
    ({ kind }) => kind !== 'already_taken' && kind !== 'too_soon',
  );
  const isAllWell = blocks.length === 0 && (lead.kind === 'due' || lead.kind === 'dosed');
  const hasNotes = unreadClinicNotes(chart, sources.readNoteIds).length > 0;
  const upkeeps = UPKEEP_BY_URGENCY.filter((upkeep) => sources.upkeep[upkeep]);

  const byUrgency: (TodayNotice | null)[] = [
    ...reactions,
    concernNotice(chart, lead, now),
    twoDosesNotice(chart, lead, now),
    movedDoseNotice(lead),
    hasNotes ? { kind: 'clinic_notes' } : null,
    furtherBlockNotice(blocks, lead),
    lead.kind === 'dose_concern' ? null : planNotice(chart, sources, isAllWell, now),
    ...upkeeps.map((upkeep): TodayNotice => ({ kind: 'upkeep', upkeep })),
  ];
  return byUrgency.filter((notice) => notice !== null).slice(0, MOST_NOTICES);
}

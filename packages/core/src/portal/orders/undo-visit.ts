import { subHours } from 'date-fns/subHours';
import type { Entry, EntryOf, PlanBeforeVisit, RuleContext } from '../../model';
import { instantOf } from '../../time';
import type { RecordContent } from '../../wire';
import type { ClinicChart } from '../linked-chart';
import { entryChanges, refuseOrder, serverEntryTime, type OrderDecision } from './order';
import type { VisitUndo } from './order-schemas';
import { changesStep, stepChangeEntry } from './plan-changes';

const UNDO_VISIT_HOURS = 24;

/** The last visit recorded under this link, unless undoing it would lose a later change of the plan. */
export function undoableVisit(
  { entries, clinicPlan }: ClinicChart,
  now: Date,
): EntryOf<'visit'> | null {
  const visit = entries
    .filter((entry) => entry.kind === 'visit')
    .filter(({ createdAt }) => createdAt >= clinicPlan.linkedAt)
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
    .findLast(({ removedAt }) => removedAt === null);
  if (!visit || visit.createdAt <= instantOf(subHours(now, UNDO_VISIT_HOURS))) return null;

  const { previousPlan } = visit;
  return previousPlan && clinicPlan.version > previousPlan.version + 1 ? null : visit;
}

/** The way back is a step change of its own, since a phone may have advised the other dose. */
function restorePlan(
  chart: ClinicChart,
  { steps, ...position }: PlanBeforeVisit,
  context: RuleContext,
): RecordContent[] {
  const plan = chart.clinicPlan;
  const protocol = { ...plan.protocol, steps: steps ?? plan.protocol.steps };
  const restored = { ...plan, ...position, protocol, version: plan.version + 1 };
  const wayBack = changesStep(plan, restored)
    ? [stepChangeEntry(chart, restored, '', context)]
    : [];
  return [{ type: 'clinicPlan', data: restored }, ...entryChanges(wayBack)];
}

/** For a visit that was recorded by mistake. Its entries stay in the log, marked as removed. */
export function undoVisit(
  chart: ClinicChart,
  { visitId }: VisitUndo,
  context: RuleContext,
): OrderDecision {
  const visit = undoableVisit(chart, context.now);
  if (visit?.id !== visitId) {
    return refuseOrder('not_undoable', 'This visit was already undone, or can no longer be.');
  }

  const removedAt = instantOf(serverEntryTime(chart.entries, context.now));
  const removed = chart.entries
    .filter(({ author, createdAt }) => author === 'clinic' && createdAt === visit.createdAt)
    .filter(({ kind }) => kind !== 'step_change')
    .map((entry): Entry => ({ ...entry, removedAt }));
  const restored = visit.previousPlan ? restorePlan(chart, visit.previousPlan, context) : [];
  return { ok: true, changes: [...restored, ...entryChanges(removed)] };
}

import {
  activeHold,
  byTime,
  clearHold,
  type Change,
  type PatientChart,
  type Decision,
  type RuleContext,
} from '@smidgen/core';
import { sampleId } from './plans';

export function contextAt(now: Date): RuleContext {
  return { now, newId: sampleId };
}

function put<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  return [...items.filter(({ id }) => id !== item.id), item];
}

const isKept = ({ removedAt }: { removedAt: string | null }): boolean => removedAt === null;

function withChange(chart: PatientChart, { type, data }: Change): PatientChart {
  switch (type) {
    case 'patient':
      return { ...chart, patient: data };
    case 'standardPlan':
      return { ...chart, standardPlan: data };
    case 'medication':
      return { ...chart, ownMedications: put(chart.ownMedications, data).filter(isKept) };
    case 'reminder':
      return { ...chart, reminders: put(chart.reminders, data) };
    case 'entry':
      return { ...chart, entries: put(chart.entries, data).sort(byTime) };
  }
}

/** The chart once a decision has been saved. It throws if the decision was a refusal. */
export function saved(chart: PatientChart, decision: Decision): PatientChart {
  if (!decision.ok) throw new Error(decision.message);
  return decision.changes.reduce(withChange, chart);
}

/** The chart once the family has cleared the hold that it shows. */
export function withHoldCleared(
  chart: PatientChart,
  now: Date,
  basis: 'allergist_cleared' | 'kept_dosing' = 'allergist_cleared',
): PatientChart {
  const hold = activeHold(chart, now);
  if (!hold) throw new Error('Dosing is not on hold.');
  return saved(chart, clearHold(chart, { basis, holdKeys: hold.keys, note: '' }, contextAt(now)));
}

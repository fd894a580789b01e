import { newEntryBase } from '../../dosing';
import type { Entry, EntryBase, Instant, PatientChart, Refusal, RuleContext } from '../../model';
import { inZoneOf } from '../../time';
import { isServerOwned, type RecordContent } from '../../wire';
import type { ClinicChart } from '../linked-chart';

/** `code` is what the API answers with. */
export interface OrderRefusal extends Refusal {
  code: string;
}

/** What the rules make of something that staff ask to save for a patient. */
export type OrderDecision = { ok: true; changes: RecordContent[] } | OrderRefusal;

export type DecideOrder<Order> = (
  chart: ClinicChart,
  order: Order,
  context: RuleContext,
) => OrderDecision;

/** The code for input that is wrong whatever the patient's state. */
export const INVALID_ORDER = 'invalid_input';

export function refuseOrder(code: string, message: string, field?: string): OrderRefusal {
  return { ok: false, code, message, field };
}

export function entryChanges(entries: Entry[]): RecordContent[] {
  return entries.map((data) => ({ type: 'entry', data }));
}

export function saveOrder(...entries: Entry[]): OrderDecision {
  return { ok: true, changes: entryChanges(entries) };
}

/**
 * Now, or just after the last entry that the server wrote. The order of a pause and a resume
 * decides whether a child doses, so it must not rest on two API processes having the same clock.
 */
export function serverEntryTime(entries: Entry[], now: Date): Date {
  const previous = entries.findLast((data) => isServerOwned({ type: 'entry', data }));
  const earliest = previous ? Date.parse(previous.deviceTime) + 1 : 0;
  return inZoneOf(new Date(Math.max(now.getTime(), earliest)), now);
}

/** When staff last saved an order. Null before the first. */
export function lastOrderTime({ entries }: PatientChart): Instant | null {
  const times = entries.filter(({ author }) => author === 'clinic').map((it) => it.createdAt);
  return times.sort().at(-1) ?? null;
}

/** Signed by the staff member. The entries of one order share their `createdAt`. */
export function clinicEntryBase(chart: PatientChart, context: RuleContext, at?: Date): EntryBase {
  const now = serverEntryTime(chart.entries, context.now);
  return { ...newEntryBase(chart.patient.id, { ...context, now }, at), author: 'clinic' };
}

import {
  LIMITS,
  TOO_MANY,
  refuse,
  type PatientChart,
  type Decision,
  type RuleContext,
  type Reminder,
} from '../../model';
import { instantOf } from '../../time';

function keptReminders({ reminders }: PatientChart): Reminder[] {
  return reminders.filter(({ removedAt }) => removedAt === null);
}

/**
 * One for each time of day, earliest first. Two phones can each store the same time. Those records
 * are one reminder, and the one changed last applies.
 */
export function listedReminders(chart: PatientChart): Reminder[] {
  const oldestFirst = keptReminders(chart).sort((a, b) => (a.activeFrom < b.activeFrom ? -1 : 1));
  const byTimeOfDay = new Map(oldestFirst.map((reminder) => [reminder.timeOfDay, reminder]));
  return [...byTimeOfDay.values()].sort((a, b) => (a.timeOfDay < b.timeOfDay ? -1 : 1));
}

/** Earliest first. */
export function enabledReminders(chart: PatientChart): Reminder[] {
  return listedReminders(chart).filter(({ enabled }) => enabled);
}

/** The record with that id, and any other that has its time. */
function recordsOfReminder(chart: PatientChart, reminderId: string | undefined): Reminder[] {
  const kept = keptReminders(chart);
  const timeOfDay = kept.find(({ id }) => id === reminderId)?.timeOfDay;
  return kept.filter((reminder) => reminder.timeOfDay === timeOfDay);
}

function saveReminders(reminders: Reminder[]): Decision {
  return { ok: true, changes: reminders.map((data) => ({ type: 'reminder', data })) };
}

interface ReminderInput {
  /** Left out for a new reminder. */
  id?: string;
  timeOfDay: string;
  enabled: boolean;
}

export function saveReminder(
  chart: PatientChart,
  { id: reminderId, timeOfDay, enabled }: ReminderInput,
  { now, newId }: RuleContext,
): Decision {
  const ownIds = recordsOfReminder(chart, reminderId).map(({ id }) => id);
  const others = listedReminders(chart).filter(({ id }) => !ownIds.includes(id));
  if (others.some((other) => other.timeOfDay === timeOfDay)) {
    return refuse('There is already a reminder at that time.', 'timeOfDay');
  }
  if (others.length >= LIMITS.remindersPerPatient) {
    return refuse(TOO_MANY.reminders);
  }

  // One that another phone deleted while it was being edited is made again.
  const ids = ownIds.length > 0 ? ownIds : [newId()];
  const fields = { patientId: chart.patient.id, timeOfDay, enabled, activeFrom: instantOf(now) };
  return saveReminders(ids.map((id) => ({ id, ...fields, removedAt: null })));
}

export function removeReminder(
  chart: PatientChart,
  reminderId: string,
  { now }: RuleContext,
): Decision {
  const records = recordsOfReminder(chart, reminderId);
  return saveReminders(records.map((record) => ({ ...record, removedAt: instantOf(now) })));
}

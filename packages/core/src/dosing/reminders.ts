import { LIMITS, refuse, type Chart, type Decision, type Moment, type Reminder } from '../model';
import { instantOf } from '../time';

/** Earliest first. */
export function enabledReminders(chart: Chart): Reminder[] {
  return chart.reminders
    .filter(({ enabled }) => enabled)
    .sort((a, b) => (a.timeOfDay < b.timeOfDay ? -1 : 1));
}

export interface ReminderInput {
  /** Left out for a new reminder. */
  id?: string;
  timeOfDay: string;
  enabled: boolean;
}

export function saveReminder(chart: Chart, input: ReminderInput, moment: Moment): Decision {
  const others = chart.reminders.filter(({ id }) => id !== input.id);
  if (others.some(({ timeOfDay }) => timeOfDay === input.timeOfDay)) {
    return refuse('There is already a reminder at that time.', 'timeOfDay');
  }
  if (others.length >= LIMITS.remindersPerPatient) {
    return refuse(`A patient can have at most ${LIMITS.remindersPerPatient} reminders.`);
  }

  const data: Reminder = {
    id: input.id ?? moment.newId(),
    patientId: chart.patient.id,
    timeOfDay: input.timeOfDay,
    enabled: input.enabled,
    activeFrom: instantOf(moment.now),
    removedAt: null,
  };
  return { ok: true, changes: [{ type: 'reminder', data }] };
}

export function removeReminder(chart: Chart, reminderId: string, { now }: Moment): Decision {
  const reminder = chart.reminders.find(({ id }) => id === reminderId);
  if (!reminder) return refuse('That reminder was already deleted.');
  const data = { ...reminder, removedAt: instantOf(now) };
  return { ok: true, changes: [{ type: 'reminder', data }] };
}

import { aChart, aReminder, local, MAYA_ID } from '@smidgen/dev/samples';

export const REMINDERS = `/patients/${MAYA_ID}/reminders`;

export const mayaAt = (...times: string[]) =>
  aChart({ reminders: times.map((time) => aReminder(time)) });

export function pendingToday(app) {
  return app.services.notifier
    .pending()
    .filter(({ time }) => time <= local('Thu 23:59'))
    .map(({ patientId, kind, time }) => ({ patientId, kind, time }));
}

export const reminderAndAlert = (patientId: string, reminderTime: string, alertTime: string) => [
  { patientId, kind: 'reminder', time: local(`Thu ${reminderTime}`) },
  { patientId, kind: 'missed', time: local(`Thu ${alertTime}`) },
];

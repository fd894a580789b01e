import { MAYA_ID, aChart, aReminder, local, pausedAt, takenAt } from '../../samples';
import { tapping, type Scene } from '../scene';

const path = `/patients/${MAYA_ID}/reminders`;
const reminders = [aReminder('19:00'), aReminder('08:00', { enabled: false })];
const charts = [aChart({ reminders })];

export const scenes: Scene[] = [
  { name: 'reminders', path, charts },
  { name: 'reminders-empty', path, charts: [aChart()] },
  { name: 'reminders-first', path: `/patients/${MAYA_ID}/first-reminder`, charts: [aChart()] },
  {
    name: 'reminders-dosed',
    path,
    charts: [aChart({ reminders, entries: [takenAt(local('Thu 18:00'))] })],
  },
  {
    name: 'reminders-paused',
    path,
    charts: [aChart({ reminders, entries: [pausedAt(local('Thu 09:00'))] })],
  },
  { name: 'reminders-denied', path, charts, notifications: 'denied' },
  { name: 'reminders-edit', path, charts, steps: tapping('Edit the 7:00') },
  {
    name: 'reminders-duplicate',
    path,
    charts,
    async steps(phone) {
      await phone.press('Add a reminder');
      await phone.pickDate('Time', new Date('2027-01-07T19:00'));
      await phone.press('Save reminder');
      await phone.see('already a reminder');
    },
  },
  { name: 'reminders-help', path, charts, steps: tapping('Reminders arriving late?') },
];

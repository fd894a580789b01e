import { MAYA_ID, aChart, aReminder } from '../../samples';
import type { Scene } from '../scene';

const path = `/patients/${MAYA_ID}/reminders`;
const charts = [
  aChart({ reminders: [aReminder('19:00'), aReminder('08:00', { enabled: false })] }),
];

export const scenes: Scene[] = [
  { name: 'reminders', path, charts },
  { name: 'reminders-empty', path, charts: [aChart()] },
  { name: 'reminders-denied', path, charts, notifications: 'denied' },
  { name: 'reminders-edit', path, charts, steps: (phone) => phone.press('Edit the 7:00') },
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
  {
    name: 'reminders-help',
    path,
    charts,
    steps: (phone) => phone.press('Reminders arriving late?'),
  },
];

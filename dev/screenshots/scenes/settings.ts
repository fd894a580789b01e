import { LIMITS, RECORD_FORMAT, saveEntries } from '@smidgen/core';
import { subDays } from 'date-fns';
import { MAYA_ID, THEO, aChart, aReminder, dailyDoses, takenAt } from '../../samples';
import { DEFAULT_NOW } from '../../situation/situation';
import { tapping, type Scene } from '../scene';

const entries = dailyDoses(30, subDays(DEFAULT_NOW, 1));
const charts = [aChart({ entries }), aChart({ patient: THEO })];
const allReminders = Array.from({ length: LIMITS.remindersPerPatient }, () => aReminder('19:00'));

/** A phone that holds a month which a later version of the app wrote. */
const outdated: Omit<Scene, 'name'> = {
  charts,
  prepare({ services: { storage } }) {
    const value = JSON.stringify({ version: RECORD_FORMAT + 1, data: [] });
    for (const key of storage.values.keys()) {
      if (key.endsWith('log/2026-12')) storage.values.set(key, value);
    }
  },
};

export const scenes: Scene[] = [
  { name: 'settings', path: '/settings' },
  { name: 'settings-end', path: '/settings', steps: (phone) => phone.see('Delete account') },
  { name: 'settings-appearance', path: '/settings', steps: tapping('Appearance') },
  {
    name: 'settings-sign-out',
    path: '/settings',
    charts,
    online: false,
    prepare: ({ actions }) => actions.record(MAYA_ID, () => saveEntries(takenAt(DEFAULT_NOW))),
    steps: tapping('Sign out'),
  },
  { name: 'settings-password', path: '/settings/password' },
  { name: 'settings-delete-account', path: '/settings/delete-account', charts },
  { name: 'settings-sync', path: '/settings/sync', charts },
  {
    name: 'settings-sync-needs-attention',
    path: '/settings/sync',
    charts: [aChart({ reminders: allReminders })],
    prepare: ({ actions }) =>
      actions.record(MAYA_ID, () => ({
        ok: true,
        changes: [{ type: 'reminder', data: aReminder('08:00') }],
      })),
    steps: (phone) => phone.see('Try again'),
  },
  { name: 'settings-update-list', ...outdated },
  { name: 'settings-update-today', path: `/patients/${MAYA_ID}`, ...outdated },
  { name: 'settings-update-sync', path: '/settings/sync', ...outdated },
  {
    name: 'settings-unreadable-month',
    charts,
    online: false,
    prepare({ services: { storage } }) {
      for (const key of storage.values.keys()) {
        if (key.endsWith('log/2026-12')) storage.values.set(key, 'spoiled');
      }
    },
  },
];

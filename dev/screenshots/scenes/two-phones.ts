import { editMedication, saveEntries } from '@smidgen/core';
import { subDays } from 'date-fns';
import { accountIn } from '../../memory-server/memory';
import {
  MAYA_ID,
  THEO,
  THEO_ID,
  aChart,
  aClinicPlan,
  aMedication,
  dailyDoses,
  pausedAt,
  takenAt,
} from '../../samples';
import { DEFAULT_NOW } from '../../situation/situation';
import { backUp } from '../../memory-server/backup';
import { tapping, type Scene } from '../scene';

const injector = aMedication();
const entries = dailyDoses(30, subDays(DEFAULT_NOW, 1));
const charts = [aChart({ entries, ownMedications: [injector] }), aChart({ patient: THEO })];
const path = `/patients/${MAYA_ID}`;

const threePhones: Omit<Scene, 'name'> = {
  path: '/settings/phones',
  otherPhones: ['Dad', ''],
  prepare: ({ actions }) => actions.setPhoneName('Mom'),
};

const signedOut: Omit<Scene, 'name'> = {
  charts,
  async prepare({ actions, server }) {
    await actions.record(MAYA_ID, () => saveEntries(takenAt(DEFAULT_NOW)));
    accountIn(server.memory, server.accountId).sessions.clear();
    await actions.syncRecords();
  },
};

export const scenes: Scene[] = [
  { name: 'phones-who', charts, otherPhones: ['Dad'] },
  { name: 'phones-who-name', charts, otherPhones: ['Dad'], steps: tapping('Other') },
  { name: 'phones-list', ...threePhones, steps: (phone) => phone.see('Dad’s phone') },
  { name: 'phones-sign-out-other', ...threePhones, steps: tapping('Dad’s phone') },
  {
    name: 'phones-sign-out-and-remove',
    path: '/settings',
    charts,
    online: false,
    prepare: ({ actions }) => actions.record(MAYA_ID, () => saveEntries(takenAt(DEFAULT_NOW))),
    steps: tapping('Sign out', 'Remove this phone’s copy'),
  },
  {
    name: 'phones-signed-out',
    ...signedOut,
    steps: (phone) => phone.see('You’ve been signed out'),
  },
  { name: 'phones-remove-copy', ...signedOut, steps: tapping('Remove this phone’s copy') },
  { name: 'phones-kept-copy', charts, prepare: ({ actions }) => actions.signOut() },
  {
    name: 'phones-conflict',
    charts,
    path,
    async prepare({ actions, server }) {
      await actions.record(MAYA_ID, (chart) => editMedication(chart, { ...injector, dose: 0.1 }));
      await server.write({ type: 'medication', data: { ...injector, dose: 0.3 } });
      await actions.syncRecords();
    },
  },
  {
    name: 'phones-deletion-pending',
    charts,
    online: false,
    prepare: ({ actions }) => actions.deletePatient(THEO_ID),
  },
  {
    name: 'phones-server-restored',
    charts: [aChart({ entries, clinicPlan: aClinicPlan() })],
    path,
    async prepare({ actions, server }) {
      const restore = backUp(server);
      await server.write({ type: 'entry', data: pausedAt(DEFAULT_NOW) });
      await actions.syncRecords();
      restore();
      await actions.syncRecords();
    },
  },
];

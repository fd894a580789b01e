import { addDays, addHours, subDays } from 'date-fns';
import { setSubscription } from '../../local-api/seed';
import { MAYA_ID, aChart, aClinicPlan, dailyDoses, lowerDoseAt, pausedAt } from '../../samples';
import { DEFAULT_NOW } from '../../situation/situation';
import { tapping, type Scene } from '../scene';

const path = '/subscription';
const mayaHome = `/patients/${MAYA_ID}`;
const charts = [aChart({ entries: dailyDoses(12, subDays(DEFAULT_NOW, 1)) })];

export const scenes: Scene[] = [
  { name: 'subscription-none', path, subscription: 'none' },
  { name: 'subscription-trial', path, subscription: 'trial' },
  { name: 'subscription-active', path },
  { name: 'subscription-past-due', path, subscription: 'past_due' },
  { name: 'subscription-cancelled', path, subscription: 'cancelled' },
  { name: 'subscription-manage', path, steps: tapping('Manage subscription', 'Monthly') },
  {
    name: 'subscription-cancelling',
    path,
    steps: tapping('Manage subscription', 'Cancel subscription'),
  },
  { name: 'lock-patient', path: mayaHome, charts, subscription: 'cancelled' },
  {
    name: 'lock-patient-paused',
    path: mayaHome,
    charts: [aChart({ clinicPlan: aClinicPlan(), entries: [pausedAt(subDays(DEFAULT_NOW, 1))] })],
    subscription: 'past_due',
  },
  {
    name: 'lock-patient-lower-dose',
    path: mayaHome,
    charts: [aChart({ clinicPlan: aClinicPlan(), entries: [lowerDoseAt(DEFAULT_NOW)] })],
    subscription: 'past_due',
  },
  { name: 'lock-other-screen', path: '/add-patient', subscription: 'past_due' },
  {
    name: 'lock-trial-ending',
    charts,
    async prepare({ server, actions }) {
      const periodEndsAt = addDays(DEFAULT_NOW, 3).toISOString();
      await setSubscription(server.services, server.accountId, 'trial', { periodEndsAt });
      await actions.refreshSubscription();
    },
  },
  {
    name: 'lock-unconfirmed-warning',
    charts,
    online: false,
    async prepare({ services, actions }) {
      services.clock.moveTo(addHours(DEFAULT_NOW, -50));
      await actions.refreshSubscription();
      services.clock.moveTo(DEFAULT_NOW);
    },
  },
];

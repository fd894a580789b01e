import { THEO, aChart, aClinicPlan } from '../../samples';
import type { Scene } from '../scene';

const charts = [aChart({ clinicPlan: aClinicPlan() }), aChart({ patient: THEO })];

export const scenes: Scene[] = [
  { name: 'account-unconfirmed', path: '/settings', emailConfirmed: false },
  { name: 'account-confirm-email', path: '/settings/confirm-email', emailConfirmed: false },
  { name: 'account-change-email', path: '/settings/change-email' },
  { name: 'account-your-data', path: '/settings/your-data', charts },
  {
    name: 'account-your-data-end',
    path: '/settings/your-data',
    charts,
    steps: (phone) => phone.see('After you delete'),
  },
];

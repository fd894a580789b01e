import { TEST_LOGIN } from '../../situation/situation';
import type { Scene } from '../scene';

const signedIn = false;

export const scenes: Scene[] = [
  { name: 'welcome', signedIn, steps: (phone) => phone.press('I understand') },
  { name: 'welcome-errors', signedIn, steps: (phone) => phone.press('Create account') },
  { name: 'welcome-sign-in', signedIn, disclaimerAccepted: true },
  { name: 'welcome-disclaimer', signedIn, steps: (phone) => phone.press('Help with a reaction') },
  { name: 'welcome-reset-request', signedIn, path: '/reset-password' },
  {
    name: 'welcome-reset-code',
    signedIn,
    path: '/reset-password',
    async steps(phone) {
      await phone.type('Email', TEST_LOGIN.email);
      await phone.press('Send code');
      await phone.see('Check your email');
    },
  },
  { name: 'not-found', path: '/nowhere' },
];

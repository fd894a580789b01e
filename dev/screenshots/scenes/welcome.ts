import { hashCode } from '@smidgen/api/src/auth/mailed-codes';
import { addHours } from 'date-fns';
import { aChart } from '../../samples';
import { DEFAULT_NOW, TEST_LOGIN } from '../../situation/situation';
import { tapping, type Scene } from '../scene';

const signedIn = false;
const RESET_CODE = '48201937';

export const scenes: Scene[] = [
  { name: 'welcome', signedIn, steps: tapping('I understand') },
  { name: 'welcome-errors', signedIn, steps: tapping('Create account') },
  { name: 'welcome-sign-in', signedIn, disclaimerAccepted: true },
  { name: 'welcome-disclaimer', signedIn, steps: tapping('Help with a reaction') },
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
  {
    name: 'welcome-reset-birth-date',
    signedIn,
    emailConfirmed: false,
    charts: [aChart()],
    path: '/reset-password',
    prepare: ({ server: { services, accountId } }) =>
      services.repositories.resetCodes.put(accountId, {
        codeHash: hashCode(services, { id: accountId, email: TEST_LOGIN.email }, RESET_CODE),
        expiresAt: addHours(DEFAULT_NOW, 1).toISOString(),
        tries: 0,
      }),
    async steps(phone) {
      await phone.type('Email', TEST_LOGIN.email);
      await phone.press('I already have a code');
      await phone.type('Code', RESET_CODE);
      await phone.type('New password', 'three little words');
      await phone.press('Save and sign in');
      await phone.see('A patient’s date of birth');
    },
  },
  { name: 'not-found', path: '/nowhere' },
];

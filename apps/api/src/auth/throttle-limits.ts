import { codeNotValid, type ApiError } from '../errors';

export interface Limit {
  /** Whose tries are counted together. */
  per: 'account and ip' | 'ip' | 'account';
  tries: number;
  minutes: number;
  /** By default, the refusal says how long to wait. */
  refusal?: () => ApiError;
}

// An IP address has a higher limit than one person, since a clinic's waiting room or a mobile
// carrier puts many people behind one. No single IP address can use up an account's own limit.

const PASSWORD_GUESSES: Limit[] = [
  { per: 'account and ip', tries: 10, minutes: 15 },
  { per: 'ip', tries: 50, minutes: 15 },
  { per: 'account', tries: 200, minutes: 15 },
];

/** `reset-codes.ts` also limits the tries at one code from all IP addresses together. */
const RESET_CODE_GUESSES: Limit[] = [
  {
    per: 'account and ip',
    tries: 5,
    minutes: 15,
    refusal: () => codeNotValid('reset_code_not_valid'),
  },
  { per: 'ip', tries: 50, minutes: 15 },
];

/** For guesses that need a signed-in phone, so a stranger cannot use up the account's tries. */
const SIGNED_IN_GUESSES: Limit[] = [
  { per: 'account', tries: 10, minutes: 15 },
  { per: 'ip', tries: 50, minutes: 15 },
];

/** A child has only a few thousand likely birthdays, so new codes must not buy more guesses. */
const BIRTH_DATE_GUESSES: Limit[] = [{ per: 'account', tries: 15, minutes: 28 * 24 * 60 }];

const MAILS: Limit[] = [
  { per: 'account and ip', tries: 10, minutes: 60 },
  { per: 'ip', tries: 100, minutes: 60 },
  { per: 'account', tries: 40, minutes: 60 },
];

/** Each action has counters of its own. The narrowest limit comes first. */
export const THROTTLE_LIMITS = {
  'sign-in': PASSWORD_GUESSES,
  'staff-sign-in': PASSWORD_GUESSES,
  'reset-confirm': RESET_CODE_GUESSES,
  'staff-confirm': RESET_CODE_GUESSES,
  'confirm-password': SIGNED_IN_GUESSES,
  'link-code': SIGNED_IN_GUESSES,
  'birth-date': BIRTH_DATE_GUESSES,
  'sign-up': MAILS,
  'email-code': MAILS,
  'reset-request': MAILS,
  'staff-reset': MAILS,
  invite: MAILS,
};
export type ThrottledAction = keyof typeof THROTTLE_LIMITS;

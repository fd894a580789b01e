import { addMinutes, differenceInSeconds } from 'date-fns';
import { ipKeyGenerator } from 'express-rate-limit';
import { TooManyTries } from '../errors';
import type { Services } from '../services';
import { keyedHash } from './secrets';
import { THROTTLE_LIMITS, type Limit, type ThrottledAction } from './throttle-limits';

export interface Attempt {
  action: ThrottledAction;
  /** An id or an email, whether or not an account has it. */
  account: string;
  ip?: string;
}

/** Every counter of an account starts with this, so that they can be cleared together. */
function accountPrefix({ settings }: Services, account: string): string {
  return `${keyedHash(account, settings.tokenSecret)} `;
}

function actionPrefix(services: Services, account: string, action: ThrottledAction): string {
  return `${accountPrefix(services, account)}${action} `;
}

function counterKey(services: Services, attempt: Attempt, { per }: Limit): string {
  const { action, account, ip = 'unknown' } = attempt;
  // One IPv6 customer has a whole subnet of addresses.
  const network = keyedHash(ipKeyGenerator(ip), services.settings.tokenSecret);
  switch (per) {
    case 'account and ip':
      return actionPrefix(services, account, action) + network;
    case 'account':
      return actionPrefix(services, account, action);
    case 'ip':
      return `${action} ${network}`;
  }
}

async function undoTries({ repositories }: Services, keys: string[]): Promise<void> {
  for (const key of keys) await repositories.throttles.undoTry(key);
}

/** Returns the keys of the counters that it raised. A refused try raises none. */
async function countTry(services: Services, attempt: Attempt): Promise<string[]> {
  const now = services.clock.now();
  const keys: string[] = [];

  for (const limit of THROTTLE_LIMITS[attempt.action]) {
    const key = counterKey(services, attempt, limit);
    const windowEnd = addMinutes(now, limit.minutes).toISOString();
    const count = await services.repositories.throttles.countTry(key, now.toISOString(), windowEnd);
    keys.push(key);

    if (count.tries > limit.tries) {
      await undoTries(services, keys);
      const waitSeconds = differenceInSeconds(count.endsAt, now, { roundingMethod: 'ceil' });
      throw limit.refusal?.() ?? new TooManyTries(waitSeconds);
    }
  }
  return keys;
}

/** Counts the attempt, and refuses it if its account or its IP address has made too many. */
export async function limitTries(services: Services, attempt: Attempt): Promise<void> {
  await countTry(services, attempt);
}

/** Counts the attempt only if `work` throws. It counts first, so parallel guesses cannot pass. */
export async function limitFailures<Result>(
  services: Services,
  attempt: Attempt,
  work: () => Promise<Result> | Result,
): Promise<Result> {
  const keys = await countTry(services, attempt);
  const result = await work();
  await undoTries(services, keys);
  return result;
}

/** Clears the account's tries at one action, from every address. */
export function forgetTries(
  services: Services,
  action: ThrottledAction,
  account: string,
): Promise<void> {
  return services.repositories.throttles.forget(actionPrefix(services, account, action));
}

export function forgetAllTries(services: Services, account: string): Promise<void> {
  return services.repositories.throttles.forget(accountPrefix(services, account));
}

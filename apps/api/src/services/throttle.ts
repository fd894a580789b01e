import { addMinutes, differenceInSeconds } from 'date-fns';
import { ipKeyGenerator } from 'express-rate-limit';
import { TooManyTries } from '../errors';
import { keyedHash } from './secrets';
import type { Services } from './services';

const WINDOW_MINUTES = 15;
const TRIES_PER_ACCOUNT = 10;
/** Higher, since a clinic or a mobile carrier puts many people behind one address. */
const TRIES_PER_ADDRESS = 50;

export interface Attempt {
  /** Each action has counters of its own. */
  action: string;
  /** An id or an email, known or not. */
  account: string;
  /** `request.ip` */
  address: string | undefined;
}

interface Counter {
  key: string;
  limit: number;
}

function accountKey(action: string, account: string, secret: string): string {
  return keyedHash(`${action} account ${account}`, secret);
}

function countersOf({ action, account, address }: Attempt, secret: string): Counter[] {
  // One IPv6 customer has a whole subnet of addresses.
  const network = ipKeyGenerator(address ?? 'unknown');
  return [
    { key: keyedHash(`${action} address ${network}`, secret), limit: TRIES_PER_ADDRESS },
    { key: accountKey(action, account, secret), limit: TRIES_PER_ACCOUNT },
  ];
}

/** Counts the attempt, and refuses it if its account or its address has made too many. */
export async function limitTries(services: Services, attempt: Attempt): Promise<void> {
  const { repositories, clock, settings } = services;
  const now = clock.now();
  const windowEnd = addMinutes(now, WINDOW_MINUTES).toISOString();

  for (const { key, limit } of countersOf(attempt, settings.tokenSecret)) {
    const count = await repositories.throttles.countTry(key, now.toISOString(), windowEnd);
    if (count.tries > limit) {
      throw new TooManyTries(differenceInSeconds(count.endsAt, now, { roundingMethod: 'ceil' }));
    }
  }
}

/** Counts the attempt only if `work` throws. It counts first, so parallel guesses cannot pass. */
export async function limitFailures<Result>(
  services: Services,
  attempt: Attempt,
  work: () => Promise<Result>,
): Promise<Result> {
  await limitTries(services, attempt);
  const result = await work();
  for (const { key } of countersOf(attempt, services.settings.tokenSecret)) {
    await services.repositories.throttles.takeBackTry(key);
  }
  return result;
}

/** Clears the account's count. That of each address stays. */
export function forgetTries(services: Services, action: string, account: string): Promise<void> {
  const key = accountKey(action, account, services.settings.tokenSecret);
  return services.repositories.throttles.forget(key);
}

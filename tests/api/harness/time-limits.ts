import { vi } from 'vitest';

/** Longer than a test may take, so that nothing but the test's own limit can pass. */
const LONG_LIMIT_MS = 600_000;

/** `pg` and Nodemailer both put the limits in an address before the server's own. */
function withLongLimits(address: string, limits: string[]): string {
  const url = new URL(address);
  for (const limit of limits) url.searchParams.set(limit, String(LONG_LIMIT_MS));
  return url.href;
}

export function withLongDatabaseLimits(databaseUrl: string): string {
  return withLongLimits(databaseUrl, [
    'lock_timeout',
    'statement_timeout',
    'idle_in_transaction_session_timeout',
  ]);
}

export function withLongMailLimits(smtpUrl: string): string {
  return withLongLimits(smtpUrl, ['connectionTimeout', 'greetingTimeout', 'socketTimeout']);
}

/** Tries again after a failure, as a phone does after a 503. */
export function patiently<Result>(action: () => Promise<Result>): Promise<Result> {
  return vi.waitFor(action, { timeout: LONG_LIMIT_MS });
}

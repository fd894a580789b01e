import { LIMITS, isPhoneInUse, type Instant, type Tokens } from '@smidgen/core';
import { subHours } from 'date-fns';
import { z } from 'zod';
import { accountDeleted, signedOut, ApiError } from '../../errors';
import type { RefreshHashes, SessionKey } from '../../db/repositories';
import { createAccessTokens } from './access-tokens';
import { hashToken, randomToken } from '../../auth/secrets';
import type { Services } from '../../services';

/** A phone that retries gets a new successor each time, and any one reply may be the one it got. */
const KEPT_SUCCESSORS = 10;
const SESSION_IDLE_DAYS = 180;

/** A phone's session that was last used at or before this time has ended. */
export function phoneIdleCutoff(now: Date): Instant {
  return subHours(now, SESSION_IDLE_DAYS * 24).toISOString();
}

/**
 * Every refresh token of one sign-in begins with the same account and secret, so that reuse is
 * noticed without keeping every token ever issued.
 */
interface TokenSeries {
  accountId: string;
  secret: string;
}

const refreshTokenParts = z.tuple([z.uuid(), z.string(), z.string()]);

function newRefreshToken({ accountId, secret }: TokenSeries): string {
  return [accountId, secret, randomToken()].join('.');
}

function seriesOf(refreshToken: string): TokenSeries | null {
  const parts = refreshTokenParts.safeParse(refreshToken.split('.'));
  if (!parts.success) return null;
  const [accountId, secret] = parts.data;
  return { accountId, secret };
}

/** An access token shows only the hash, which is not enough to sign the phone out. */
function sessionOf({ accountId, secret }: TokenSeries): SessionKey {
  return { accountId, sessionId: hashToken(secret) };
}

/** Null if the token's successor was already used, which means that someone kept a copy of it. */
function rotateHashes(
  stored: RefreshHashes,
  used: string,
  successor: string,
): RefreshHashes | null {
  if (stored.successorHashes.includes(used)) {
    return { usedTokenHash: used, successorHashes: [successor] };
  }
  if (stored.usedTokenHash === used) {
    const successorHashes = [...stored.successorHashes, successor].slice(-KEPT_SUCCESSORS);
    return { usedTokenHash: used, successorHashes };
  }
  return null;
}

/** A phone keeps its data after a sign-out, and drops it once the account is deleted. */
export async function endedSessionError(
  services: Services,
  session: SessionKey,
): Promise<ApiError> {
  const wasDeleted = await services.repositories.accounts.wasDeleted(session.accountId);
  return wasDeleted ? accountDeleted() : signedOut();
}

async function checkRoomForPhone(
  { repositories, clock }: Services,
  accountId: string,
): Promise<void> {
  const phones = await repositories.sessions.list(accountId);
  const inUse = phones.filter(({ lastUsedAt }) => isPhoneInUse(lastUsedAt, clock.now()));
  if (inUse.length < LIMITS.phonesPerAccount) return;

  const message = `This account is signed in on ${LIMITS.phonesPerAccount} phones. Sign one out in Settings on another phone, or reset your password to sign them all out.`;
  throw new ApiError(409, 'too_many_phones', message);
}

export async function startSession(services: Services, accountId: string): Promise<Tokens> {
  await checkRoomForPhone(services, accountId);
  const series = { accountId, secret: randomToken() };
  const session = sessionOf(series);
  const refreshToken = newRefreshToken(series);
  const hashes = { usedTokenHash: null, successorHashes: [hashToken(refreshToken)] };
  await services.repositories.sessions.add(session, hashes, services.clock.now().toISOString());
  return { accessToken: createAccessTokens(services).issue(session), refreshToken };
}

export async function refreshSession(services: Services, usedToken: string): Promise<Tokens> {
  const series = seriesOf(usedToken);
  if (!series) throw signedOut();

  const session = sessionOf(series);
  const refreshToken = newRefreshToken(series);
  const now = services.clock.now();
  const isSignedIn = await services.repositories.sessions.rotate(session, (stored) => {
    if (stored.lastUsedAt <= phoneIdleCutoff(now)) return null;
    const hashes = rotateHashes(stored, hashToken(usedToken), hashToken(refreshToken));
    return hashes && { ...hashes, lastUsedAt: now.toISOString() };
  });
  if (!isSignedIn) throw await endedSessionError(services, session);
  return { accessToken: createAccessTokens(services).issue(session), refreshToken };
}

export async function endSession(services: Services, refreshToken: string): Promise<void> {
  const series = seriesOf(refreshToken);
  if (series) await services.repositories.sessions.end(sessionOf(series));
}

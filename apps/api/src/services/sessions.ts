import type { Tokens } from '@smidgen/core';
import { z } from 'zod';
import { accountDeleted, signedOut, type ApiError } from '../errors';
import type { RefreshHashes, SessionKey } from '../repositories';
import { createAccessTokens } from './access-tokens';
import { hashToken, randomToken } from './secrets';
import type { Services } from './services';

/** A phone that retries gets a new successor each time, and any one reply may be the one it got. */
const KEPT_SUCCESSORS = 10;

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

/** Null for a token that was replaced for good, which means that someone kept a copy of it. */
function rotated(stored: RefreshHashes, used: string, successor: string): RefreshHashes | null {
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
export async function whySessionEnded(services: Services, session: SessionKey): Promise<ApiError> {
  const wasDeleted = await services.repositories.accounts.wasDeleted(session.accountId);
  return wasDeleted ? accountDeleted() : signedOut();
}

export async function startSession(services: Services, accountId: string): Promise<Tokens> {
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
  const isSignedIn = await services.repositories.sessions.rotate(session, (stored) =>
    rotated(stored, hashToken(usedToken), hashToken(refreshToken)),
  );
  if (!isSignedIn) throw await whySessionEnded(services, session);
  return { accessToken: createAccessTokens(services).issue(session), refreshToken };
}

export async function endSession(services: Services, refreshToken: string): Promise<void> {
  const series = seriesOf(refreshToken);
  if (series) await services.repositories.sessions.rotate(sessionOf(series), () => null);
}

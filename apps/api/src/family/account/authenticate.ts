import type { Request } from 'express';
import { signedOut } from '../../errors';
import type { SessionKey } from '../../db/repositories';
import { createAccessTokens } from './access-tokens';
import type { Services } from '../../services';
import { endedSessionError } from './sessions';

export interface Caller extends SessionKey {
  /** The zone that this phone last reported. */
  timeZone: string;
}

type WithHeaders = Pick<Request, 'headers'>;

/** Checks the token alone. Its session may have ended since. */
export function createTokenCheck(services: Services): (request: WithHeaders) => SessionKey {
  const accessTokens = createAccessTokens(services);

  return (request) => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const session = token && accessTokens.read(token);
    if (!session) throw signedOut();
    return session;
  };
}

/** Refuses a session that has ended. */
export async function checkSession(services: Services, session: SessionKey): Promise<Caller> {
  const found = await services.repositories.sessions.find(session);
  if (!found) throw await endedSessionError(services, session);
  return { timeZone: found.timeZone ?? 'UTC', ...session };
}

/** Looks the session up on every request, so that a sign-out takes effect at once. */
export function createAuthenticator(services: Services): (request: WithHeaders) => Promise<Caller> {
  const checkToken = createTokenCheck(services);
  return (request) => checkSession(services, checkToken(request));
}

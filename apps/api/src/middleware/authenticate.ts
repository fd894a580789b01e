import type { Request } from 'express';
import { signedOut } from '../errors';
import type { SessionKey } from '../repositories';
import { createAccessTokens } from '../services/access-tokens';
import type { Services } from '../services/services';
import { whySessionEnded } from '../services/sessions';

export interface Caller extends SessionKey {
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

/** Looks the session up on every request, so that a sign-out takes effect at once. */
export function createAuthenticator(services: Services): (request: WithHeaders) => Promise<Caller> {
  const checkToken = createTokenCheck(services);

  return async (request) => {
    const session = checkToken(request);
    const found = await services.repositories.sessions.find(session);
    if (!found) throw await whySessionEnded(services, session);
    return { timeZone: found.timeZone, ...session };
  };
}

import type { Request } from 'express';
import { signedOut } from '../errors';
import type { SessionKey, SyncState } from '../repositories';
import { createAccessTokens } from '../services/access-tokens';
import type { Services } from '../services/services';
import { whySessionEnded } from '../services/sessions';

export interface Caller extends SessionKey {
  syncState: SyncState;
}

export type Authenticate = (request: Pick<Request, 'headers'>) => Promise<Caller>;

/** Looks the session up on every request, so that a sign-out takes effect at once. */
export function createAuthenticator(services: Services): Authenticate {
  const accessTokens = createAccessTokens(services);

  return async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const session = token && (await accessTokens.read(token));
    if (!session) throw signedOut();

    const syncState = await services.repositories.sessions.findSyncState(session);
    if (!syncState) throw await whySessionEnded(services, session);
    return { ...session, syncState };
  };
}

import { subtle, type webcrypto } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { SessionKey } from '../repositories';
import type { Services } from './services';

const ALGORITHM = 'HS256';
const TOKEN_MINUTES = 15;

interface Claims {
  sub: string;
  sid: string;
}

export interface AccessTokens {
  issue(session: SessionKey): Promise<string>;
  /** Null unless this server issued the token and it has not expired. */
  read(token: string): Promise<SessionKey | null>;
}

function importKey(secret: string): Promise<webcrypto.CryptoKey> {
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  return subtle.importKey('raw', Buffer.from(secret), hmac, false, ['sign', 'verify']);
}

export function createAccessTokens({ settings, clock }: Services): AccessTokens {
  const key = importKey(settings.tokenSecret);

  return {
    issue: async ({ accountId, sessionId }) =>
      new SignJWT({ sub: accountId, sid: sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setIssuedAt(clock.now())
        .setExpirationTime(addMinutes(clock.now(), TOKEN_MINUTES))
        .sign(await key),

    async read(token) {
      try {
        const options = { algorithms: [ALGORITHM], currentDate: clock.now() };
        const { payload } = await jwtVerify<Claims>(token, await key, options);
        return { accountId: payload.sub, sessionId: payload.sid };
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}

import { subtle, type webcrypto } from 'node:crypto';
import { addMinutes, fromUnixTime } from 'date-fns';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { SessionKey } from '../repositories';
import type { Services } from './services';

const ALGORITHM = 'HS256';
const TOKEN_MINUTES = 15;
const REMEMBERED_TOKENS = 10_000;

interface Claims {
  sub: string;
  sid: string;
  exp: number;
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
  // A phone sends one token many times, and checking its signature is a sixth of an idle pull.
  const verified = new Map<string, Claims>();

  async function verify(token: string): Promise<Claims | null> {
    try {
      const options = { algorithms: [ALGORITHM], currentDate: clock.now() };
      const { payload } = await jwtVerify<Claims>(token, await key, options);
      if (verified.size >= REMEMBERED_TOKENS) verified.clear();
      verified.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }

  return {
    issue: async ({ accountId, sessionId }) =>
      new SignJWT({ sub: accountId, sid: sessionId })
        .setProtectedHeader({ alg: ALGORITHM })
        .setIssuedAt(clock.now())
        .setExpirationTime(addMinutes(clock.now(), TOKEN_MINUTES))
        .sign(await key),

    async read(token) {
      const claims = verified.get(token) ?? (await verify(token));
      if (!claims || fromUnixTime(claims.exp) <= clock.now()) return null;
      return { accountId: claims.sub, sessionId: claims.sid };
    },
  };
}

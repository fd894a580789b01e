import { createSecretKey } from 'node:crypto';
import { addMinutes, getUnixTime } from 'date-fns';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import type { SessionKey } from '../../db/repositories';
import type { Services } from '../../services';

const ALGORITHM = 'HS256';
const TOKEN_MINUTES = 15;

const claimsSchema = z.object({ sub: z.string(), sid: z.string() });

interface AccessTokens {
  issue(session: SessionKey): string;
  /** Null unless this server issued the token and it has not expired. */
  read(token: string): SessionKey | null;
}

export function createAccessTokens({ settings, clock }: Services): AccessTokens {
  const key = createSecretKey(settings.tokenSecret, 'utf8');

  return {
    issue({ accountId, sessionId }) {
      const iat = getUnixTime(clock.now());
      const exp = getUnixTime(addMinutes(clock.now(), TOKEN_MINUTES));
      return jwt.sign({ sub: accountId, sid: sessionId, iat, exp }, key, { algorithm: ALGORITHM });
    },

    read(token) {
      const clockTimestamp = getUnixTime(clock.now());
      try {
        const payload = jwt.verify(token, key, { algorithms: [ALGORITHM], clockTimestamp });
        const { sub, sid } = claimsSchema.parse(payload);
        return { accountId: sub, sessionId: sid };
      } catch {
        return null;
      }
    },
  };
}

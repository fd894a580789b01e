import { tokensSchema, type Tokens } from '@smidgen/core';
import { ApiError, signedOutError } from './error';
import type { ApiRequest, Send } from './request';
import type { TokenStore } from '../device/tokens';

const TOKEN_STORE_MESSAGE = 'This phone can’t open your sign-in just now. Try again.';

/** One sign-in. Once ended it sends nothing, so that its calls never go out as the next account. */
export interface ApiSession {
  send: <Answer>(request: ApiRequest<Answer>) => Promise<Answer>;
  /** Resolves when it can no longer touch the stored tokens. */
  end: () => Promise<void>;
}

export function createApiSession(send: Send, tokenStore: TokenStore): ApiSession {
  let tokens: Tokens | null = null;
  let refreshing: Promise<void> | null = null;
  let storing: Promise<void> = Promise.resolve();
  let ended = false;

  async function currentTokens(): Promise<Tokens> {
    const stored = tokens ?? (await tokenStore.read().catch(throwAsTemporary));
    tokens ??= stored;
    if (ended || !tokens) throw signedOutError();
    return tokens;
  }

  async function refresh({ refreshToken }: Tokens): Promise<void> {
    try {
      const body = { refreshToken };
      const next = await send({
        method: 'POST',
        path: '/auth/refresh',
        body,
        answer: tokensSchema,
      });
      if (ended) return;
      // Stored before use: using the new token is what retires the old one.
      storing = tokenStore.write(next);
      await storing.catch(throwAsTemporary);
      tokens = next;
    } catch (error) {
      throw isBadToken(error) ? signedOutError() : error;
    } finally {
      refreshing = null;
    }
  }

  return {
    async send(request) {
      const used = await currentTokens();
      try {
        return await send(request, used.accessToken);
      } catch (error) {
        if (!isBadToken(error)) throw error;
      }

      // Calls that fail together share one refresh.
      if (tokens === used && !ended) refreshing ??= refresh(used);
      await refreshing;
      const { accessToken } = await currentTokens();
      return send(request, accessToken);
    },

    async end() {
      ended = true;
      await Promise.allSettled([storing]);
    },
  };
}

function isBadToken(error: unknown): boolean {
  return error instanceof ApiError && error.failure === 'unauthorized';
}

function throwAsTemporary(cause: unknown): never {
  throw new ApiError('temporary', TOKEN_STORE_MESSAGE, { cause });
}

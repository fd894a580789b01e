import { apiErrorSchema } from '@smidgen/core';
import type { z } from 'zod';
import { ApiError, unreachableError, type ApiFailure } from './error';

const TIMEOUT_MS = 10_000;
const LONGEST_TIMEOUT_MS = 160_000;

export interface ApiRequest<Answer> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: unknown;
  answer: z.ZodType<Answer>;
  timeoutMs?: number;
}

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** Rejects with an `ApiError`, whatever went wrong. */
export type Send = <Answer>(request: ApiRequest<Answer>, accessToken?: string) => Promise<Answer>;

export function createSend(baseUrl: string, fetch: Fetch): Send {
  return async ({ method, path, body, answer, timeoutMs = TIMEOUT_MS }, accessToken) => {
    const headers: Record<string, string> = {};
    if (body !== undefined) headers['Content-Type'] = 'application/json';
    if (accessToken) headers.Authorization = `Bearer ${accessToken}`;

    try {
      const response = await fetch(baseUrl.replace(/\/$/, '') + path, {
        method,
        headers,
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) throw await errorOf(response);
      return answer.parse(response.status === 204 ? undefined : await response.json());
    } catch (cause) {
      if (cause instanceof ApiError) throw cause;
      // No connection, a timeout, or an answer that is not our server's, as from a hotel's Wi-Fi page.
      throw unreachableError(cause);
    }
  };
}

/**
 * For requests that can be large. Each gets twice as long as the last one took, so that a slow
 * connection does not time out on the same page for ever.
 */
export function withGrowingTimeout(send: Send): Send {
  let timeoutMs = TIMEOUT_MS;
  return async (request) => {
    const startedAt = performance.now();
    try {
      return await send({ ...request, timeoutMs });
    } finally {
      const tookMs = Math.round(performance.now() - startedAt);
      timeoutMs = Math.min(Math.max(2 * tookMs, TIMEOUT_MS), LONGEST_TIMEOUT_MS);
    }
  };
}

async function errorOf(response: Response): Promise<ApiError> {
  const { status } = response;
  if (status === 408 || status >= 500) return unreachableError();

  const body = apiErrorSchema.safeParse(await response.json().catch(() => null)).data;
  // A refusal without our error body is a proxy's, and says nothing about the request.
  if (!body) return unreachableError();
  return new ApiError(failureOf(status, body.code), body.message, { field: body.field });
}

function failureOf(status: number, code: string): ApiFailure {
  if (code === 'account_deleted') return 'account_deleted';
  if (status === 401) return 'unauthorized';
  return status === 429 ? 'temporary' : 'refused';
}

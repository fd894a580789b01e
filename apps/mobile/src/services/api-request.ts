import { apiErrorSchema } from '@smidgen/core';
import type { z } from 'zod';
import { ApiError, UNREACHABLE_MESSAGE, type ApiFailure } from './api-error';

const TIMEOUT_MS = 10_000;

export interface ApiRequest<Answer> {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: unknown;
  answer: z.ZodType<Answer>;
}

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** Rejects with an `ApiError`, whatever went wrong. */
export type Send = <Answer>(request: ApiRequest<Answer>, accessToken?: string) => Promise<Answer>;

export function createSend(baseUrl: string, fetch: Fetch): Send {
  return async ({ method, path, body, answer }, accessToken) => {
    const headers: Record<string, string> = {};
    if (body !== undefined) headers['Content-Type'] = 'application/json';
    if (accessToken) headers.Authorization = `Bearer ${accessToken}`;

    try {
      const response = await fetch(baseUrl.replace(/\/$/, '') + path, {
        method,
        headers,
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!response.ok) throw await errorOf(response);
      return answer.parse(response.status === 204 ? undefined : await response.json());
    } catch (cause) {
      if (cause instanceof ApiError) throw cause;
      // No route, silence, or an answer that is not our server's, as from a hotel's Wi-Fi page.
      throw new ApiError('temporary', UNREACHABLE_MESSAGE, { cause });
    }
  };
}

async function errorOf(response: Response): Promise<ApiError> {
  const { status } = response;
  if (status === 408 || status >= 500) return new ApiError('temporary', UNREACHABLE_MESSAGE);

  const body = apiErrorSchema.safeParse(await response.json().catch(() => null)).data;
  const message = body?.message ?? 'The server turned this down.';
  return new ApiError(failureOf(status, body?.code), message, { field: body?.field });
}

function failureOf(status: number, code: string | undefined): ApiFailure {
  if (code === 'account_deleted') return 'account_deleted';
  if (status === 401) return 'unauthorized';
  return status === 429 ? 'temporary' : 'refused';
}

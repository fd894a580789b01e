import { STAFF_IDLE_MINUTES, apiErrorSchema } from '@smidgen/core';
import { minutesToMilliseconds } from 'date-fns';
import { PortalError } from './portal-error';
import { queryClient } from './query-client';

export const SESSION_KEY = ['session'];
export const SIGNED_OUT = 'signed_out';

const TIMEOUT_MS = 20_000;
const UNREACHABLE = { code: 'unreachable', message: 'Can’t reach the server, try again.' };

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

/** The API serves this client and shares its types, so its responses are not parsed again. */
interface JsonResponse<Body> extends Response {
  json: () => Promise<Body>;
}

let idleTimer: number | undefined;

function endSession(): void {
  queryClient.setQueryData(SESSION_KEY, null);
}

/** Mirrors the server's idle limit, so that a deserted screen stops showing patients. */
function restartIdleTimer(): void {
  window.clearTimeout(idleTimer);
  idleTimer = window.setTimeout(endSession, minutesToMilliseconds(STAFF_IDLE_MINUTES));
}

function throwUnreachable(): never {
  throw new PortalError(UNREACHABLE);
}

async function refusalIn(response: Response): Promise<PortalError> {
  const body: unknown = await response.json().catch(() => null);
  return new PortalError(apiErrorSchema.safeParse(body).data ?? UNREACHABLE);
}

export async function send(method: Method, path: string, body?: object): Promise<Response> {
  const response = await fetch(`/portal-api${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(throwUnreachable);
  restartIdleTimer();
  if (response.ok) return response;

  const refusal = await refusalIn(response);
  if (refusal.code === SIGNED_OUT) endSession();
  throw refusal;
}

export async function request<Body>(method: Method, path: string, body?: object): Promise<Body> {
  const response: JsonResponse<Body> = await send(method, path, body);
  return response.json().catch(throwUnreachable);
}

export async function requestFile(path: string): Promise<Blob> {
  const response = await send('GET', path);
  return response.blob().catch(throwUnreachable);
}

export function withQuery(
  path: string,
  query: Record<string, string | number | undefined>,
): string {
  const params = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value) params.set(name, String(value));
  }
  return `${path}?${params}`;
}

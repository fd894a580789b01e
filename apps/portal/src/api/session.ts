import type {
  Credentials,
  InvitationPreview,
  ResetConfirmation,
  StaffSession,
} from '@smidgen/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { PortalError, hasCode } from './portal-error';
import { queryClient } from './query-client';
import { SESSION_KEY, SIGNED_OUT, request, send } from './request';

async function fetchSession(): Promise<StaffSession | null> {
  try {
    return await request('GET', '/session');
  } catch (error) {
    if (hasCode(error, SIGNED_OUT)) return null;
    throw error;
  }
}

/** Null while nobody is signed in. */
export function useSessionQuery(): UseQueryResult<StaffSession | null> {
  return useQuery({ queryKey: SESSION_KEY, queryFn: fetchSession });
}

function beginSession(session: StaffSession): void {
  queryClient.setQueryData(SESSION_KEY, session);
  void queryClient.invalidateQueries();
}

export async function signIn(credentials: Credentials): Promise<void> {
  beginSession(await request('POST', '/session', credentials));
}

/** Loads the portal afresh, which leaves nothing about any patient in the tab's memory. */
export function reloadPortal(): void {
  window.location.replace('/');
}

export async function signOut(): Promise<void> {
  await send('DELETE', '/session');
  reloadPortal();
}

export async function requestPasswordReset(email: string): Promise<void> {
  await send('POST', '/password/reset-request', { email });
}

/** With no reply, the password may have changed. The server accepts a repeat of the request. */
function explainLostReset(error: unknown): never {
  if (!hasCode(error, 'unreachable')) throw error;
  const message =
    'The server didn’t answer, so your password may or may not have changed. It’s safe to try again.';
  throw new PortalError({ code: 'unreachable', message });
}

export async function resetPassword(confirmation: ResetConfirmation): Promise<void> {
  await send('POST', '/password/reset-confirm', confirmation).catch(explainLostReset);
  await signIn({ email: confirmation.email, password: confirmation.password });
}

export function useInvitation(token: string): UseQueryResult<InvitationPreview> {
  return useQuery({
    queryKey: ['invitation', token],
    queryFn: () => request<InvitationPreview>('POST', '/invitations/preview', { token }),
    staleTime: 'static',
  });
}

export async function acceptInvitation(token: string, password: string): Promise<void> {
  beginSession(await request('POST', '/invitations/accept', { token, password }));
}

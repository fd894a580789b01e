import type {
  AuditEvent,
  AuditQuery,
  ClinicAndStaff,
  ClinicDetails,
  Paged,
  StaffInvitation,
  StaffRole,
} from '@smidgen/core';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { thenReload } from './query-client';
import { SESSION_KEY, request, send, withQuery } from './request';

// Kept under the session's key, since the session holds the clinic's name and one's own role too.
const CLINIC_KEY = [...SESSION_KEY, 'clinic'];

export function useClinic(): UseQueryResult<ClinicAndStaff> {
  return useQuery({
    queryKey: CLINIC_KEY,
    queryFn: () => request<ClinicAndStaff>('GET', '/clinic'),
  });
}

export async function saveClinic(details: ClinicDetails): Promise<void> {
  await thenReload(send('PUT', '/clinic', details), SESSION_KEY);
}

export async function inviteStaff(invitation: StaffInvitation): Promise<void> {
  await thenReload(send('POST', '/staff', invitation), CLINIC_KEY);
}

export async function inviteAgain(staffId: string): Promise<void> {
  await thenReload(send('POST', `/staff/${staffId}/invitation`), CLINIC_KEY);
}

export async function changeRole(staffId: string, role: StaffRole): Promise<void> {
  await thenReload(send('PUT', `/staff/${staffId}/role`, { role }), SESSION_KEY);
}

export async function removeStaff(staffId: string): Promise<void> {
  await thenReload(send('DELETE', `/staff/${staffId}`), CLINIC_KEY);
}

export function useAuditEvents(query: AuditQuery): UseQueryResult<Paged<AuditEvent>> {
  return useQuery({
    queryKey: ['audit', query],
    queryFn: () => request<Paged<AuditEvent>>('GET', withQuery('/audit', query)),
    placeholderData: keepPreviousData,
  });
}

import type {
  ActionPlan,
  ClinicPlan,
  LinkedPatient,
  Medication,
  PatientList,
  PatientListQuery,
  Protocol,
} from '@smidgen/core';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient, thenReload } from './query-client';
import { request, send, withQuery } from './request';

export const PATIENTS = 'patients';

export function usePatientsQuery<Data>(path: string): UseQueryResult<Data> {
  return useQuery({
    queryKey: [PATIENTS, path],
    queryFn: () => request<Data>('GET', path),
    placeholderData: keepPreviousData,
  });
}

export function usePatientList(query: PatientListQuery): UseQueryResult<PatientList> {
  return usePatientsQuery(withQuery('/patients', query));
}

export function useLinkedPatient(linkId: string): UseQueryResult<LinkedPatient> {
  return usePatientsQuery(`/patients/${encodeURIComponent(linkId)}`);
}

/** The parts of a plan, by the path that saves each. */
interface PlanParts {
  protocol: { protocol: Protocol };
  'action-plan': { actionPlan: ActionPlan | null };
  medications: { medications: Medication[] };
}

export async function savePlanPart<Part extends keyof PlanParts>(
  linkId: string,
  part: Part,
  body: PlanParts[Part] & { version: number },
): Promise<ClinicPlan> {
  const saving = request<LinkedPatient>('PUT', `/patients/${linkId}/${part}`, body);
  const { plan } = await thenReload(saving, [PATIENTS]);
  return plan;
}

export async function unlinkPatient(linkId: string): Promise<void> {
  await send('POST', `/patients/${linkId}/unlink`);
  queryClient.removeQueries({ queryKey: [PATIENTS], type: 'inactive' });
}

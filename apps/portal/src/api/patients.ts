import type {
  ActionPlan,
  ChartPeriod,
  ClinicPlan,
  ClinicStepChange,
  HoldRelease,
  LinkedPatient,
  Medication,
  Paged,
  PatientDoseChart,
  PatientList,
  PatientListQuery,
  PatientLogQuery,
  PatientLogRow,
  Protocol,
} from '@smidgen/core';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient, thenReload } from './query-client';
import { request, requestFile, send, withQuery } from './request';

const PATIENTS = 'patients';

function usePatientsQuery<Data>(path: string): UseQueryResult<Data> {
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

export function usePatientLog(
  linkId: string,
  query: PatientLogQuery,
): UseQueryResult<Paged<PatientLogRow>> {
  return usePatientsQuery(withQuery(`/patients/${linkId}/log`, query));
}

export function useDoseChart(
  linkId: string,
  { from, to }: ChartPeriod,
): UseQueryResult<PatientDoseChart> {
  return usePatientsQuery(withQuery(`/patients/${linkId}/chart`, { from, to }));
}

export function fetchLogCsv(linkId: string, query: PatientLogQuery): Promise<Blob> {
  return requestFile(withQuery(`/patients/${linkId}/log.csv`, query));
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

/** What staff can do for a patient, by its path. */
interface PatientActions {
  step: ClinicStepChange;
  pause: { note: string };
  resume: { note: string };
  'release-hold': HoldRelease;
  reviews: { reviewKeys: string[] };
}

export async function actOnPatient<Action extends keyof PatientActions>(
  linkId: string,
  action: Action,
  body: PatientActions[Action],
): Promise<void> {
  await thenReload(send('POST', `/patients/${linkId}/${action}`, body), [PATIENTS]);
}

export async function unlinkPatient(linkId: string): Promise<void> {
  await send('POST', `/patients/${linkId}/unlink`);
  queryClient.removeQueries({ queryKey: [PATIENTS], type: 'inactive' });
}

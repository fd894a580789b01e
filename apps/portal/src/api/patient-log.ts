import type {
  GraphPeriod,
  Paged,
  PatientDoseGraphs,
  PatientLogQuery,
  PatientLogRow,
  PatientSummary,
} from '@smidgen/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { usePatientsQuery } from './patients';
import { request, requestFile, withQuery } from './request';

export function usePatientLog(
  linkId: string,
  query: PatientLogQuery,
): UseQueryResult<Paged<PatientLogRow>> {
  return usePatientsQuery(withQuery(`/patients/${linkId}/log`, query));
}

export function useDoseGraphs(
  linkId: string,
  { from, to }: GraphPeriod,
): UseQueryResult<PatientDoseGraphs> {
  return usePatientsQuery(withQuery(`/patients/${linkId}/chart`, { from, to }));
}

export function fetchLogCsv(linkId: string, query: PatientLogQuery): Promise<Blob> {
  return requestFile(withQuery(`/patients/${linkId}/log.csv`, query));
}

export function fetchSummary(linkId: string): Promise<PatientSummary> {
  return request('GET', `/patients/${linkId}/summary`);
}

import { PORTAL_LOG_FILTERS, patientLogQuerySchema, type PatientLogQuery } from '@smidgen/core';
import { z } from 'zod';
import { useListParams } from '../../components/tables/use-list-params';

interface LogQuery {
  query: PatientLogQuery;
  isFiltered: boolean;
  errors: { from?: string[]; to?: string[] };
}

/** Days that make no sense, as while a year is half typed, filter nothing. */
export function useLogQuery(): LogQuery {
  const { params, page } = useListParams();
  const filter = PORTAL_LOG_FILTERS.find((it) => it === params.filter) ?? 'all';
  const { data: query = { filter, page }, error } = patientLogQuerySchema.safeParse({
    ...params,
    filter,
    page,
  });

  return {
    query,
    isFiltered: filter !== 'all' || Boolean(query.from ?? query.to),
    errors: error ? z.flattenError(error).fieldErrors : {},
  };
}

import {
  PORTAL_PAGE_SIZE,
  rowsBefore,
  searchWords,
  type PatientFilter,
  type PatientList,
  type PatientListQuery,
} from '@smidgen/core';
import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { patientRows } from '../../db/schema';
import { auditView } from '../audit';
import type { StaffContext } from '../context';
import type { ListContext } from './compute-rows';
import { refreshRows } from './refresh-rows';

const VISIT_TIME = sql`${patientRows.data} -> 'nextVisit' ->> 'timeOfDay'`;

function isInFilter(filter: PatientFilter): SQL {
  return sql`${filter} = any(${patientRows.filters})`;
}

async function countByFilter(
  database: Queryable,
  condition: SQL | undefined,
): Promise<PatientList['counts']> {
  const groups = await database
    .select({ filters: patientRows.filters, size: count() })
    .from(patientRows)
    .where(condition)
    .groupBy(patientRows.filters);

  const counts = { all: 0, needs_review: 0, visit_today: 0, no_sync: 0, step_complete: 0 };
  for (const { filters, size } of groups) {
    for (const filter of filters) counts[filter] += size;
  }
  return counts;
}

export async function listPatients(
  context: StaffContext & ListContext,
  { search, filter, page }: PatientListQuery,
): Promise<PatientList> {
  const { database, clinic, buildId } = context;
  await refreshRows(context);

  const matchesSearch = and(
    eq(patientRows.clinicId, clinic.id),
    eq(patientRows.buildId, buildId),
    ...searchWords(search).map((word) => sql`strpos(${patientRows.searchText}, ${word}) > 0`),
  );
  const counts = await countByFilter(database, matchesSearch);
  const rows = await database
    .select({ data: patientRows.data })
    .from(patientRows)
    .where(and(matchesSearch, isInFilter(filter)))
    // The id keeps two patients of one name in the same order from page to page.
    .orderBy(
      filter === 'visit_today' ? VISIT_TIME : patientRows.urgency,
      patientRows.sortName,
      patientRows.linkId,
    )
    .limit(PORTAL_PAGE_SIZE)
    .offset(rowsBefore(page));

  await auditView(context, 'viewed_patients');
  return { rows: rows.map(({ data }) => data), total: counts[filter], counts };
}

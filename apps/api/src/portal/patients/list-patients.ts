import {
  byUrgency,
  matchesPatientFilter,
  nameMatchesSearch,
  type PatientFilter,
  type PatientList,
  type PatientListQuery,
  type PatientRow,
} from '@smidgen/core';
import { auditView } from '../audit';
import type { StaffContext } from '../context';
import { pageOf } from '../paging';
import { assessPatient } from './assess-patient';
import { readCurrentCharts } from './current-charts';
import { listLinks } from './find-links';

const collator = new Intl.Collator('en');

/** The id keeps two patients of one name in the same order from page to page. */
function byUrgencyThenName(a: PatientRow, b: PatientRow): number {
  return (
    byUrgency(a, b) || collator.compare(a.name, b.name) || collator.compare(a.linkId, b.linkId)
  );
}

export async function listPatients(
  context: StaffContext,
  { search, filter, page }: PatientListQuery,
): Promise<PatientList> {
  const { database, clinic, clock } = context;
  const links = await listLinks(database, clinic.id);
  const found = links.filter(({ name }) => nameMatchesSearch(name, search));
  const charts = await readCurrentCharts(database, found, clock.now());
  await auditView(context, 'viewed_patients');

  const rows = charts.map((chart) => assessPatient(chart).row).sort(byUrgencyThenName);
  const under = (wanted: PatientFilter): PatientRow[] =>
    rows.filter((row) => matchesPatientFilter(row, wanted));
  const counts = {
    all: rows.length,
    needs_review: under('needs_review').length,
    no_sync: under('no_sync').length,
    step_complete: under('step_complete').length,
  };
  return { ...pageOf(under(filter), page), counts };
}

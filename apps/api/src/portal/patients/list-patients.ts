import {
  matchesPatientFilter,
  nameMatchesSearch,
  type PatientFilter,
  type PatientList,
  type PatientListQuery,
} from '@smidgen/core';
import { auditView } from '../audit';
import type { StaffContext } from '../context';
import { pageOf } from '../paging';
import { assessPatient } from './assess-patient';
import { readCurrentCharts } from './current-charts';
import { findLinks, listLinkSummaries } from './find-links';
import { patientRow } from './patient-row';
import { rankPatients } from './rank-patients';

/** Ranks every patient from a summary, and reads the plan and the week of those on the page alone. */
export async function listPatients(
  context: StaffContext,
  { search, filter, page }: PatientListQuery,
): Promise<PatientList> {
  const { database, clinic, clock } = context;
  const now = clock.now();

  const everyone = await listLinkSummaries(database, clinic.id);
  const found = everyone.filter(({ name }) => nameMatchesSearch(name, search));
  const ranked = await rankPatients(database, found, now);

  const idsUnder = (wanted: PatientFilter): string[] =>
    ranked.filter(({ needs }) => matchesPatientFilter(needs, wanted)).map(({ link }) => link.id);
  const counts = {
    all: ranked.length,
    needs_review: idsUnder('needs_review').length,
    no_sync: idsUnder('no_sync').length,
    step_complete: idsUnder('step_complete').length,
  };

  const { rows: shownIds, total } = pageOf(idsUnder(filter), page);
  const shown = await findLinks(database, clinic.id, shownIds);
  const charts = await readCurrentCharts(database, shown, now);
  await auditView(context, 'viewed_patients');
  return { rows: charts.map((chart) => patientRow(chart, assessPatient(chart))), total, counts };
}

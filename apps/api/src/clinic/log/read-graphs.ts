import { doseGraphs, isInPeriod, type GraphPeriod, type PatientDoseGraphs } from '@smidgen/core';
import { serverChart } from '../../family/links/server-chart';
import { auditView } from '../audit';
import type { StaffContext } from '../context';
import { getLink } from '../patients/find-links';
import { readWholeLog } from './read-log';

export async function readDoseGraphs(
  context: StaffContext,
  linkId: string,
  period: GraphPeriod,
): Promise<PatientDoseGraphs> {
  const link = await getLink(context.database, context.clinic.id, linkId);
  const log = await readWholeLog(context, link);
  await auditView(context, 'viewed_patient', linkId);

  const entries = log.entries.filter(({ day }) => isInPeriod(day, period));
  return { graphs: doseGraphs(serverChart(link.patient, link.plan, entries), log.now, period) };
}

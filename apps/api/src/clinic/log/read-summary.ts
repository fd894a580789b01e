import {
  createExportFormats,
  visitSummaryHtml,
  withWholeLog,
  type PatientSummary,
} from '@smidgen/core';
import { audit } from '../audit';
import type { StaffContext } from '../context';
import { readCurrentChart } from '../patients/current-charts';
import { getLink } from '../patients/find-links';
import { readWholeLog } from './read-log';

export async function readSummary(context: StaffContext, linkId: string): Promise<PatientSummary> {
  const { database, clinic, clock } = context;
  const link = await getLink(database, clinic.id, linkId);
  const { chart, now } = await readCurrentChart(database, link, clock.now());
  const log = await readWholeLog(context, link);
  await audit(database, context, { action: 'printed_summary', linkId });

  // The summary lists how reactions were treated, and the current chart holds each one in full.
  const inFull = new Map(chart.entries.map((entry) => [entry.id, entry]));
  const entries = log.entries.map((entry) => inFull.get(entry.id) ?? entry);
  const patient = { ...chart.patient, name: link.name, birthDate: link.birthDate };
  const wholeChart = withWholeLog({ ...chart, patient }, entries);
  return {
    html: visitSummaryHtml(wholeChart, now, createExportFormats(), 'clinic', link.lastSeenAt),
  };
}

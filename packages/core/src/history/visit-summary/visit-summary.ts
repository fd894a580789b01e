import { dayStatuses, recentChart } from '../../dosing';
import type { Instant, PatientChart, WholeLogChart } from '../../model';
import { weightText } from '../../patients';
import { patientStatus } from '../../portal/patient-status';
import { medicationsOf } from '../../reaction';
import { joinFacts } from '../../text';
import { dayOf, inZoneOf, instantOf, type Formats } from '../../time';
import { matchesFilter } from '../log-filter';
import { logItems, type LogReader } from '../log-items';
import { calendarSection, countsSection } from './dosing-sections';
import { html, type Html } from './html';
import { exceptionsList, medicationsList, reactionsList, visitsList } from './list-sections';
import { listSection, trimToPage } from './lists';
import { planSection } from './plan-section';
import { STYLESHEET } from './stylesheet';

/** A clinic does not see the medications that a family added. */
const MEDICATIONS_TITLES: Record<LogReader, string> = {
  family: 'Medications',
  clinic: 'Medications listed by the clinic',
};

/** One page to print for a clinic visit. */
export function visitSummaryHtml(
  chart: WholeLogChart,
  now: Date,
  formats: Formats,
  reader: LogReader = 'family',
  lastSyncAt: Instant = instantOf(now),
): string {
  const items = logItems(chart, now, 'family');
  const reactionDays = items
    .filter((item) => matchesFilter(item, 'reactions'))
    .map(({ entry }) => entry.day);

  const reactions = reactionsList(items, formats);
  const exceptions = exceptionsList(items, formats);
  const visits = visitsList(items, formats);
  const medications = medicationsList(MEDICATIONS_TITLES[reader], medicationsOf(chart), formats);
  trimToPage([visits, exceptions, reactions, medications]);

  const statusOn = dayStatuses(chart, now);
  const recent = recentChart(chart, now);
  const status = patientStatus(recent, lastSyncAt, now);
  const syncText = `Family last synced ${formats.date(dayOf(inZoneOf(lastSyncAt, now)))}`;
  const sections = [
    patientSection(chart, reader === 'clinic' ? syncText : '', now, formats),
    planSection(recent, status, now, formats),
    countsSection(chart, statusOn, status.isUnknownOn, reactionDays, now),
    calendarSection(statusOn, status.isUnknownOn, now, formats),
    ...[reactions, exceptions, visits, medications].map(listSection),
  ];
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Visit summary for ${chart.patient.name}</title>
        ${STYLESHEET}
      </head>
      <body>
        ${sections}
        <p class="quiet">
          As logged in Smidgen. The CSV export lists every entry. Information only, and no
          substitute for medical advice.
        </p>
      </body>
    </html>`.markup;
}

function patientSection(
  { patient }: PatientChart,
  syncText: string,
  now: Date,
  formats: Formats,
): Html {
  const weight = patient.weightKg === null ? '' : weightText(patient.weightKg, formats.decimalMark);
  return html`<header>
    <div class="heading">
      <h2>Smidgen visit summary</h2>
      <span class="quiet">${formats.date(dayOf(now))}</span>
    </div>
    <h1>${patient.name}</h1>
    <p class="quiet">Born ${joinFacts(formats.date(patient.birthDate), weight, syncText)}</p>
  </header>`;
}

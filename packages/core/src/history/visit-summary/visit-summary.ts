import {
  activeHold,
  activePause,
  currentPlan,
  dayOnStep,
  dayStatuses,
  stepName,
} from '../../dosing';
import type { Chart } from '../../model';
import { medicationsOf } from '../../reaction';
import { dayOf, type Formats } from '../../time';
import { logItems } from '../log-items';
import { calendarSection, countsSection } from './dosing-sections';
import { html, type Html } from './html';
import { exceptionsSection, medicationsSection, reactionsSection } from './list-sections';
import { STYLESHEET } from './stylesheet';

/** One page to print for a clinic visit, from a chart that holds the whole log. */
export function visitSummaryHtml(chart: Chart, now: Date, formats: Formats): string {
  const today = dayOf(now);
  const items = logItems(chart.entries, now, 'family');
  const reactions = items.map(({ entry }) => entry).filter((entry) => entry.kind === 'reaction');
  const log = { today, statusOn: dayStatuses(chart, now), reactions };
  const firstDay = items.at(-1)?.entry.day ?? today;

  const sections = [
    patientSection(chart, now, formats),
    planSection(chart, now, formats),
    countsSection(log, firstDay, currentPlan(chart)),
    calendarSection(log, formats),
    reactionsSection(items, formats),
    exceptionsSection(items, formats),
    medicationsSection(medicationsOf(chart), formats),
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
          As logged by the family. The CSV export lists every entry. Information only, and no
          substitute for medical advice.
        </p>
      </body>
    </html>`.markup;
}

function patientSection({ patient }: Chart, now: Date, formats: Formats): Html {
  const weight = patient.weightKg === null ? '' : ` · ${formats.number(patient.weightKg)} kg`;
  return html`<header>
    <div class="heading">
      <h2>Smidgen visit summary</h2>
      <span class="quiet">${formats.date(dayOf(now))}</span>
    </div>
    <h1>${patient.name}</h1>
    <p class="quiet">Born ${formats.date(patient.birthDate)}${weight}</p>
  </header>`;
}

function planSection(chart: Chart, now: Date, formats: Formats): Html {
  const plan = currentPlan(chart);
  if (!plan) return html`<p class="plan figure">No plan is chosen</p>`;

  const { number, doseMg, food, route } = plan.step;
  const source = plan.clinic ? `${plan.clinic.name}, ${plan.protocol.name}` : plan.protocol.name;
  return html`<section class="plan">
    <p class="figure">
      ${stepName(number)} · ${formats.amount(doseMg)} protein · ${food}, ${route}
    </p>
    <p>
      <b class="danger">${stoppage(chart, now)}</b>
      Day ${dayOnStep(plan, now)} on this step, since ${formats.date(plan.stepSince)} · ${source}
    </p>
  </section>`;
}

function stoppage(chart: Chart, now: Date): string {
  if (activePause(chart, now)) return 'Dosing is paused.';
  return activeHold(chart, now) ? 'Dosing is on hold.' : '';
}

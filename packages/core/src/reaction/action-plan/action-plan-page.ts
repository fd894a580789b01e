import { DISCLAIMER } from '../../clinical';
import { html, type Html } from '../../history/visit-summary/html';
import type { PatientChart, TierLevel } from '../../model';
import { allergistContact } from '../../patients/allergist';
import { weightText } from '../../patients/weight';
import { dayOf, type Formats } from '../../time';
import { actionPlanInForce } from '../guide/action-plan-in-force';
import { treatedFoodsText } from '../guide/crew-summary';
import type { GuideStep } from '../guide/guide-steps';
import { TIERS_SEVERE_FIRST } from '../guide/triage';
import { TIER_LABELS } from '../labels';
import { inTwoColumns, textSizePx } from './page-layout';
import { tierForReading, type TierForReading } from './plan-for-reading';
import { stylesheetFor } from './stylesheet';

/** One page to hand to a school or a grandparent. */
export function actionPlanHtml(
  chart: PatientChart,
  emergencyNumber: string,
  now: Date,
  formats: Formats,
): string {
  const settings = { emergencyNumber, decimalMark: formats.decimalMark };
  const tiers = TIERS_SEVERE_FIRST.map((level) => ({
    level,
    ...tierForReading(chart, level, settings),
  })).filter(({ signs }) => signs.length > 0);

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Allergy action plan for ${chart.patient.name}</title>
        ${stylesheetFor(textSizePx(tiers))}
      </head>
      <body>
        <header>
          <div>
            <p class="label">Allergy action plan</p>
            <h1>${chart.patient.name}</h1>
          </div>
          <p class="emergency">Emergency <b>${emergencyNumber}</b></p>
        </header>
        ${patientFacts(chart, formats)} ${tiers.map(tierSection)}
        <p class="blank"><b>Parent or guardian, and phone</b></p>
        <footer>
          <p>
            <b>As of ${formats.date(dayOf(now))}.</b> ${sourceText(chart)} Doses change as a child
            grows, so ask the family whether this copy is the latest.
          </p>
          <p>${DISCLAIMER}</p>
        </footer>
      </body>
    </html>`.markup;
}

function patientFacts(chart: PatientChart, formats: Formats): Html {
  const { birthDate, weightKg } = chart.patient;
  const weight = weightKg === null ? '' : ` · ${weightText(weightKg, formats.decimalMark)}`;
  const foods = treatedFoodsText(chart);
  const allergist = allergistContact(chart);
  return html`<p class="quiet">Born ${formats.date(birthDate)}${weight}</p>
    ${foods && html`<p>In treatment for allergy to <b>${foods}</b>. There may be other allergies.</p>`}
    ${allergist ? html`<p>For advice, call ${allergist.name}: <b>${allergist.phone}</b></p>` : ''}`;
}

function tierSection({ level, steps, signs }: TierForReading & { level: TierLevel }): Html {
  const signLines = signs.map(({ label, text }) => html`<p><b>${label}:</b> ${text}</p>`);
  return html`<section class="${level}">
    <div class="signs">
      <h2>${TIER_LABELS[level]} <span class="label">If you see any of these</span></h2>
      <div class="columns">
        ${inTwoColumns(signLines).map((lines) => html`<div>${lines}</div>`)}
      </div>
    </div>
    <div class="steps columns">${inTwoColumns(steps).map(stepList)}</div>
  </section>`;
}

function stepList(steps: GuideStep[]): Html {
  return html`<ol>
    ${steps.map(
      ({ title, medicine, detail }) =>
        html`<li>
          <p><b>${title}</b></p>
          <p>${medicine}</p>
          <p class="quiet detail">${detail}</p>
        </li>`,
    )}
  </ol>`;
}

function sourceText(chart: PatientChart): string {
  const inForce = actionPlanInForce(chart);
  switch (inForce.source) {
    case 'clinic':
      return `Set by ${inForce.clinicName}.`;
    case 'former_clinic':
      return `Set by ${inForce.clinicName}, the patient’s former clinic.`;
    case 'standard':
      return 'This is Smidgen’s general plan. If the allergist has written one, follow theirs.';
  }
}

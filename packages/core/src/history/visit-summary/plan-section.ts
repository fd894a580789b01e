import { plannedAmount } from '../../amounts';
import { activeTreatment, dayOnStep, nextVisit, stepName } from '../../dosing';
import type { PatientChart, StepFood } from '../../model';
import type { PatientStatus } from '../../portal/patient-status';
import type { Formats } from '../../time';
import { html, type Html } from './html';

export function planSection(
  chart: PatientChart,
  status: PatientStatus,
  now: Date,
  formats: Formats,
): Html {
  const treatment = activeTreatment(chart);
  if (!treatment) return html`<p class="plan figure">No plan is chosen</p>`;

  const { step, clinic, protocol, stepSince } = treatment;
  const visit = nextVisit(chart, now);
  return html`<section class="plan">
    <div>
      <p>
        <span class="figure">${stepName(step.number)}</span>
        <b class="warning">${stateText(status)}</b>
      </p>
      <p>
        Day ${dayOnStep(treatment, now)}, since ${formats.date(stepSince)}
        ${visit ? `· Next visit ${formats.date(visit.day)}` : ''}
      </p>
      <p class="quiet">${clinic ? `${clinic.name} · ${protocol.name}` : protocol.name}</p>
    </div>
    <div>${step.foods.map((food) => foodLine(food, formats))}</div>
  </section>`;
}

function foodLine(food: StepFood, formats: Formats): Html {
  const amount = plannedAmount(food);
  const how = [formats.measure(amount), food.route].filter(Boolean).join(', ');
  return html`<p><b>${formats.protein(amount)}</b> · ${how}</p>`;
}

/** Why the patient is not on the step's full dose today. */
function stateText({ today, pause, hold, lowerDose }: PatientStatus): string {
  if (today === 'reaction_open') return 'A reaction is still open.';
  if (pause) return 'Dosing is paused.';
  if (hold) return 'Dosing is on hold.';
  return lowerDose ? `On ${lowerDose.percentOfDose}% of the dose for now.` : '';
}

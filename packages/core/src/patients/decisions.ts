import { addHours } from 'date-fns/addHours';
import type { EpinephrineDevice } from '../clinical';
import { activeTreatment } from '../dosing';
import { refuse } from '../model';
import type { Change, PatientChart, Decision, RuleContext, Patient } from '../model';
import { deviceMedication, newOwnMedication } from '../reaction';
import { inZoneOf, instantOf } from '../time';
import type { PatientDetails } from './patient-form';
import type { StepPick } from './plan-form';

const STEP_CORRECTION_HOURS = 24;

export function newPatient(id: string, details: PatientDetails, now: Date): Patient {
  const { name, birthDate, weightKg } = details;
  return { id, name, birthDate, weightKg, allergist: null, createdAt: instantOf(now) };
}

/** All that a patient in standard mode starts with. */
export function newStandardChart(
  patient: Patient,
  { stepId, stepSince }: StepPick,
  epinephrine: EpinephrineDevice | null,
  context: RuleContext,
): Change[] {
  const pickedAt = instantOf(context.now);
  const changes: Change[] = [
    { type: 'patient', data: patient },
    {
      type: 'standardPlan',
      data: { patientId: patient.id, stepId, stepSince, pickedAt, followsLinkId: null },
    },
  ];
  if (!epinephrine) return changes;

  const medication = newOwnMedication(patient.id, deviceMedication(epinephrine), context);
  return [...changes, { type: 'medication', data: medication }];
}

/** Pass only what was changed, so that another phone's change to the rest is kept. */
export function editPatient(chart: PatientChart, details: Partial<PatientDetails>): Decision {
  return { ok: true, changes: [{ type: 'patient', data: { ...chart.patient, ...details } }] };
}

/** Null once the time is up, once the step has moved, and outside standard mode. */
export function stepCorrectableUntil(chart: PatientChart, now: Date): Date | null {
  const pickedAt = chart.standardPlan?.pickedAt;
  if (!pickedAt || activeTreatment(chart)?.mode !== 'standard') return null;

  const until = addHours(inZoneOf(pickedAt, now), STEP_CORRECTION_HOURS);
  return now < until ? until : null;
}

/** Gives a step to a patient with no plan, or corrects one that was just picked. */
export function pickStandardStep(
  chart: PatientChart,
  pick: StepPick,
  { now }: RuleContext,
): Decision {
  const { stepId, stepSince } = pick;

  if (activeTreatment(chart) === null) {
    const data = {
      patientId: chart.patient.id,
      stepId,
      stepSince,
      pickedAt: instantOf(now),
      followsLinkId: chart.clinicPlan?.linkId ?? null,
    };
    return { ok: true, changes: [{ type: 'standardPlan', data }] };
  }

  if (chart.standardPlan && stepCorrectableUntil(chart, now)) {
    // Keep `pickedAt`, or each correction would start the 24 hours again.
    const data = { ...chart.standardPlan, stepId, stepSince };
    return { ok: true, changes: [{ type: 'standardPlan', data }] };
  }

  return refuse('The step can no longer be changed here. The Plan tab shows how it can move.');
}

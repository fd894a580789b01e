import type { EpinephrineDevice } from '../../clinical';
import {
  LIMITS,
  refuse,
  type PatientChart,
  type Decision,
  type Medication,
  type RuleContext,
  type OwnMedication,
} from '../../model';
import { instantOf } from '../../time';

export type MedicationDetails = Omit<Medication, 'id'>;

const GONE_MESSAGE = 'This medicine has been deleted.';

export function deviceMedication({ name, doseMg, route }: EpinephrineDevice): MedicationDetails {
  return {
    kind: 'epinephrine',
    name,
    dose: doseMg,
    unit: 'mg',
    route,
    strength: '',
    expiresOn: null,
  };
}

export function newOwnMedication(
  patientId: string,
  details: MedicationDetails,
  { now, newId }: RuleContext,
): OwnMedication {
  return { ...details, id: newId(), patientId, createdAt: instantOf(now), removedAt: null };
}

export function addMedication(
  chart: PatientChart,
  details: MedicationDetails,
  context: RuleContext,
): Decision {
  if (chart.ownMedications.length >= LIMITS.medicationsPerPatient) {
    return refuse(`You can add up to ${LIMITS.medicationsPerPatient} medicines. Delete one first.`);
  }
  return saveMedication(newOwnMedication(chart.patient.id, details, context));
}

export function editMedication(chart: PatientChart, edited: Medication): Decision {
  const stored = chart.ownMedications.find(({ id }) => id === edited.id);
  return stored ? saveMedication({ ...stored, ...edited }) : refuse(GONE_MESSAGE);
}

export function removeMedication(
  chart: PatientChart,
  medicationId: string,
  { now }: RuleContext,
): Decision {
  const stored = chart.ownMedications.find(({ id }) => id === medicationId);
  if (!stored) return refuse(GONE_MESSAGE);
  return saveMedication({ ...stored, removedAt: instantOf(now) });
}

function saveMedication(data: OwnMedication): Decision {
  return { ok: true, changes: [{ type: 'medication', data }] };
}

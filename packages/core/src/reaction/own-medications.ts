import type { EpinephrineDevice } from '../clinical';
import {
  LIMITS,
  refuse,
  type Chart,
  type Decision,
  type Medication,
  type Moment,
  type OwnMedication,
} from '../model';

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
  { now, newId }: Moment,
): OwnMedication {
  return { ...details, id: newId(), patientId, createdAt: now.toISOString(), removedAt: null };
}

export function addMedication(chart: Chart, details: MedicationDetails, moment: Moment): Decision {
  if (chart.ownMedications.length >= LIMITS.medicationsPerPatient) {
    return refuse(`You can add up to ${LIMITS.medicationsPerPatient} medicines. Delete one first.`);
  }
  return saveMedication(newOwnMedication(chart.patient.id, details, moment));
}

export function editMedication(chart: Chart, edited: Medication): Decision {
  const stored = chart.ownMedications.find(({ id }) => id === edited.id);
  return stored ? saveMedication({ ...stored, ...edited }) : refuse(GONE_MESSAGE);
}

export function removeMedication(chart: Chart, medicationId: string, { now }: Moment): Decision {
  const stored = chart.ownMedications.find(({ id }) => id === medicationId);
  if (!stored) return refuse(GONE_MESSAGE);
  return saveMedication({ ...stored, removedAt: now.toISOString() });
}

function saveMedication(data: OwnMedication): Decision {
  return { ok: true, changes: [{ type: 'medication', data }] };
}

import { LIMITS, patientIdOf, type RecordType, type SyncRecord } from '@smidgen/core';

const { patientsPerAccount, remindersPerPatient, medicationsPerPatient } = LIMITS;

const RECORD_LIMITS: Partial<Record<RecordType, { most: number; message: string }>> = {
  patient: {
    most: patientsPerAccount,
    message: `An account holds at most ${patientsPerAccount} patients.`,
  },
  reminder: {
    most: remindersPerPatient,
    message: `A patient can have at most ${remindersPerPatient} reminders.`,
  },
  medication: {
    most: medicationsPerPatient,
    message: `A patient can have at most ${medicationsPerPatient} medications.`,
  },
};

export function hasLimit(type: RecordType): boolean {
  return type in RECORD_LIMITS;
}

export function takesRoom(record: SyncRecord): boolean {
  return !('removedAt' in record.data) || record.data.removedAt === null;
}

function sharesRoom(a: SyncRecord, b: SyncRecord): boolean {
  return a.type === b.type && (a.type === 'patient' || patientIdOf(a) === patientIdOf(b));
}

/** Why there is no room for one more record like this one, or null if there is. */
export function noRoomFor(
  record: SyncRecord,
  stored: Iterable<{ record: SyncRecord }>,
): string | null {
  const limit = RECORD_LIMITS[record.type];
  if (!limit || !takesRoom(record)) return null;

  const others = [...stored].filter(
    (other) => sharesRoom(record, other.record) && takesRoom(other.record),
  );
  return others.length < limit.most ? null : limit.message;
}

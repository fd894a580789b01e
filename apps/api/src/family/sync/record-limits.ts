import {
  LIMITS,
  TOO_MANY,
  isRemoved,
  jsonBytes,
  patientIdOf,
  type RecordType,
  type SyncRecord,
} from '@smidgen/core';

const { patientsPerAccount, remindersPerPatient, medicationsPerPatient } = LIMITS;

const RECORD_LIMITS: Partial<Record<RecordType, { max: number; message: string }>> = {
  patient: { max: patientsPerAccount, message: TOO_MANY.patients },
  reminder: { max: remindersPerPatient, message: TOO_MANY.reminders },
  medication: {
    max: medicationsPerPatient,
    message: `A patient can have at most ${medicationsPerPatient} medications.`,
  },
};

export function hasLimit(type: RecordType): boolean {
  return type in RECORD_LIMITS;
}

export const TOO_LARGE = `This is too large to store. A record holds at most ${LIMITS.recordBytes / 1000} kB.`;

export function isTooLarge(record: SyncRecord): boolean {
  return jsonBytes(record) > LIMITS.recordBytes;
}

function sharesLimit(a: SyncRecord, b: SyncRecord): boolean {
  return a.type === b.type && (a.type === 'patient' || patientIdOf(a) === patientIdOf(b));
}

/** Returns the refusal message if this record would exceed its type's limit, or else null. */
export function recordLimitRefusal(
  record: SyncRecord,
  stored: Iterable<{ record: SyncRecord }>,
): string | null {
  const limit = RECORD_LIMITS[record.type];
  if (!limit || isRemoved(record)) return null;

  const others = [...stored].filter(
    (other) => sharesLimit(record, other.record) && !isRemoved(other.record),
  );
  return others.length < limit.max ? null : limit.message;
}

import { ALWAYS_LOADED_KINDS, type RecordContent } from '@smidgen/core';

// What is stored under each name is described in docs/storage.md.

export const PREFERENCES = 'smidgen/preferences';
/** Followed by the account's id, so that the key alone says who is signed in. */
export const SIGNED_IN = 'smidgen/signed-in/';

export const ACCOUNTS = 'smidgen/accounts/';

export function accountPrefix(accountId: string): string {
  return `${ACCOUNTS}${accountId}/`;
}

export function signedOutName(accountId: string): string {
  return `${accountPrefix(accountId)}signed-out`;
}

export function patientsPrefix(accountId: string): string {
  return `${accountPrefix(accountId)}patients/`;
}

export function patientPrefix(accountId: string, patientId: string): string {
  return `${patientsPrefix(accountId)}${patientId}/`;
}

export const PLAN_BUCKET = 'plan';
export const MEDICATIONS_BUCKET = 'medications';
export const LOG_BUCKETS = 'log/';
export const ALWAYS_LOADED_BUCKETS = 'standing/';

/** Which of its patient's buckets holds a record. */
export function bucketNameOf(record: RecordContent): string {
  if (record.type === 'medication') return MEDICATIONS_BUCKET;
  if (record.type !== 'entry') return PLAN_BUCKET;

  const { kind, day } = record.data;
  const year = day.slice(0, 4);
  const month = day.slice(0, 7);
  // These kinds are rare, so a year of them shares one bucket.
  return ALWAYS_LOADED_KINDS.includes(kind) ? ALWAYS_LOADED_BUCKETS + year : LOG_BUCKETS + month;
}

/** Whether the bucket holds the `ALWAYS_LOADED_KINDS` of a year before that one. */
export function isEarlierYear(bucketName: string, year: string): boolean {
  return bucketName.startsWith(ALWAYS_LOADED_BUCKETS) && bucketName < ALWAYS_LOADED_BUCKETS + year;
}

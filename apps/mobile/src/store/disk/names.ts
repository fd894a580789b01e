import { STANDING_KINDS, type Change, type SyncRecord } from '@smidgen/core';

// What is stored under each name is described in docs/sync.md.

export const PREFERENCES = 'smidgen/preferences';
/** Followed by the account's id, so that the key alone says who is signed in. */
export const SIGNED_IN = 'smidgen/signed-in/';

export function accountPrefix(accountId: string): string {
  return `smidgen/accounts/${accountId}/`;
}

export function patientsPrefix(accountId: string): string {
  return `${accountPrefix(accountId)}patients/`;
}

export function patientPrefix(accountId: string, patientId: string): string {
  return `${patientsPrefix(accountId)}${patientId}/`;
}

export const PLAN_PAGE = 'plan';
export const MEDICATIONS_PAGE = 'medications';
export const LOG_PAGES = 'log/';
export const STANDING_PAGES = 'standing/';

/** Which of its patient's pages holds a record. */
export function pageNameOf(record: Change | SyncRecord): string {
  if (record.type === 'medication') return MEDICATIONS_PAGE;
  if (record.type !== 'entry') return PLAN_PAGE;

  const month = record.data.day.slice(0, 7);
  return (STANDING_KINDS.includes(record.data.kind) ? STANDING_PAGES : LOG_PAGES) + month;
}

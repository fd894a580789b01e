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

  const { kind, day } = record.data;
  const year = day.slice(0, 4);
  const month = day.slice(0, 7);
  // Standing entries are few and start reads them all, so a year of them shares one page.
  return STANDING_KINDS.includes(kind) ? STANDING_PAGES + year : LOG_PAGES + month;
}

import type { SyncState } from '../../db/repositories';

const CURSOR = /^([\da-f-]{36})\.(\d{1,15})$/;

export function cursorAt({ syncEpoch }: SyncState, counter: number): string {
  return `${syncEpoch}.${counter}`;
}

export function isCursor(text: string): boolean {
  return CURSOR.test(text);
}

/** Null for a cursor of another account, or from before a restore from backup. */
export function counterOf(cursor: string | null, state: SyncState): number | null {
  if (!cursor) return 0;
  const [, epoch, digits] = CURSOR.exec(cursor) ?? [];
  const counter = Number(digits);
  return epoch === state.syncEpoch && counter <= state.syncCounter ? counter : null;
}

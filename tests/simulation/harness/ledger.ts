import { keyOf } from '@smidgen/api/src/services/sync/record-key';
import type { ServerChange } from '@smidgen/api/src/services/sync/write-as-server';
import type { Chart } from '@smidgen/core';
import { recordsOf } from '@smidgen/dev/samples';

/** One version of one record. */
export interface Save {
  by: string;
  key: string;
  change: ServerChange;
  /** The version that its author saw and edited. */
  replaces: ServerChange | undefined;
  /** A screen said "saved". If the app was killed first, the save may be there or not. */
  confirmed: boolean;
}

/** What people asked for and were told. It is kept apart from the product, to judge it by. */
export class Ledger {
  /** Each holds the saves of one press of a button. */
  readonly presses: Save[][] = [];
  readonly patientsAskedToDelete = new Set<string>();
  /** By patient id: the phone that said "deleted". */
  readonly patientsDeleted = new Map<string, string>();
  readonly linksAskedToEnd = new Set<string>();

  private savesByKey = new Map<string, Save[]>();

  /** Every save of one record. */
  historyOf(key: string): Save[] {
    return this.savesByKey.get(key) ?? [];
  }

  begin(by: string, changes: ServerChange[], seen?: Chart): Save[] {
    const seenRecords = seen ? recordsOf(seen) : [];
    const saves = changes.map((change) => {
      const key = keyOf(change);
      const replaces = seenRecords.find((record) => keyOf(record) === key);
      return { by, key, change, replaces, confirmed: false };
    });
    this.presses.push(saves);
    for (const save of saves) this.savesByKey.set(save.key, [...this.historyOf(save.key), save]);
    return saves;
  }

  confirm(saves: Save[]): void {
    for (const save of saves) save.confirmed = true;
  }
}

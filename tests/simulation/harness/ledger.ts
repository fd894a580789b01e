import { recordKey, type PatientChart, type RecordContent } from '@smidgen/core';
import { recordsOf } from '@smidgen/dev/samples';

/** One version of one record. */
export interface Save {
  by: string;
  key: string;
  change: RecordContent;
  /** The version that its author saw and edited. */
  replaces: RecordContent | undefined;
  /** The version that the form was filled in from, which a pull may have replaced since. */
  openedOn: RecordContent | undefined;
  /** A screen said "saved". If the app was killed first, the save may be there or not. */
  confirmed: boolean;
}

/** What people asked for and were told. It is kept apart from the product, so that it can check it. */
export class Ledger {
  /** Each holds what one user action saved. */
  readonly actions: Save[][] = [];
  readonly patientsAskedToDelete = new Set<string>();
  /** By patient id: the phone that said "deleted". */
  readonly patientsDeleted = new Map<string, string>();
  readonly linksAskedToEnd = new Set<string>();

  private savesByKey = new Map<string, Save[]>();

  /** Every save of one record. */
  historyOf(key: string): Save[] {
    return this.savesByKey.get(key) ?? [];
  }

  begin(by: string, changes: RecordContent[], seen?: PatientChart, shown?: PatientChart): Save[] {
    const saves = changes.map((change) => {
      const key = recordKey(change);
      const versionIn = (chart) => chart && recordsOf(chart).find((it) => recordKey(it) === key);
      return {
        by,
        key,
        change,
        replaces: versionIn(seen),
        openedOn: versionIn(shown),
        confirmed: false,
      };
    });
    this.actions.push(saves);
    for (const save of saves) this.savesByKey.set(save.key, [...this.historyOf(save.key), save]);
    return saves;
  }

  confirm(saves: Save[]): void {
    for (const save of saves) save.confirmed = true;
  }
}

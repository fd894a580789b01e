import type { Memory } from './memory';

/** Returns the function that puts every account's records back as they are now. */
export function backUp({ memory }: { memory: Memory }): () => void {
  // A write replaces these two objects and never changes them, so they need no copy.
  const backups = [...memory.accounts.values()].map((account) => ({
    account,
    backup: { sync: account.sync, tables: account.tables },
  }));
  return () => {
    for (const { account, backup } of backups) Object.assign(account, backup);
  };
}

import { accountDeleted } from '@smidgen/api/src/errors';
import type {
  EntryVersion,
  RefreshHashes,
  ResetCode,
  StoredAccount,
  StoredLinkCode,
  StoredSubscription,
  SyncState,
  ThrottleCount,
} from '@smidgen/api/src/repositories';
import type { ServerRecord } from '@smidgen/core';

export interface RecordTables {
  records: Map<string, { stored: ServerRecord; counter: number }>;
  /** Each id with its counter. */
  deletedPatients: Map<string, number>;
  versions: Map<string, EntryVersion>;
}

/** All that belongs to one account, so that deleting it is one step. */
export interface AccountMemory {
  account: StoredAccount;
  sync: SyncState;
  /** The rest of a pull's report is for the portal, which does not run in memory. */
  timeZone: string;
  subscription?: StoredSubscription;
  resetCode?: ResetCode;
  sessions: Map<string, RefreshHashes>;
  tables: RecordTables;
  /** Settles when the last writer in the queue has finished. */
  lock: Promise<unknown>;
}

export interface Memory {
  accounts: Map<string, AccountMemory>;
  deletedAccountIds: Set<string>;
  throttles: Map<string, ThrottleCount>;
  linkCodes: Map<string, StoredLinkCode>;
}

export function createMemory(): Memory {
  return {
    accounts: new Map(),
    deletedAccountIds: new Set(),
    throttles: new Map(),
    linkCodes: new Map(),
  };
}

export function accountIn(memory: Memory, accountId: string): AccountMemory {
  const held = memory.accounts.get(accountId);
  if (!held) throw accountDeleted();
  return held;
}

import { accountDeleted } from '@smidgen/api/src/errors';
import type {
  EntryVersion,
  MailedCode,
  RefreshState,
  StoredAccount,
  StoredLinkCode,
  StoredPhone,
  StoredSubscription,
  SyncState,
  ThrottleCount,
} from '@smidgen/api/src/db/repositories';
import type { ServerRecord } from '@smidgen/core';

export interface RecordTables {
  records: Map<string, { stored: ServerRecord; counter: number }>;
  /** Each id with its counter. */
  deletedPatients: Map<string, number>;
  versions: Map<string, EntryVersion>;
}

export type SessionMemory = StoredPhone & RefreshState;

/** All that belongs to one account, so that deleting it is one step. */
export interface AccountMemory {
  account: StoredAccount;
  sync: SyncState;
  subscription?: StoredSubscription;
  resetCode?: MailedCode;
  emailCode?: MailedCode;
  sessions: Map<string, SessionMemory>;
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
  const accountMemory = memory.accounts.get(accountId);
  if (!accountMemory) throw accountDeleted();
  return accountMemory;
}

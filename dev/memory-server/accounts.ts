import { randomUUID } from 'node:crypto';
import type {
  AccountRepository,
  StoredAccount,
  SubscriptionRepository,
} from '@smidgen/api/src/repositories';
import { accountIn, type AccountMemory, type Memory } from './memory';

function newAccountMemory(account: StoredAccount): AccountMemory {
  return {
    account,
    sync: { syncEpoch: randomUUID(), syncCounter: 0 },
    timeZone: 'UTC',
    sessions: new Map(),
    tables: { records: new Map(), deletedPatients: new Map(), versions: new Map() },
    lock: Promise.resolve(),
  };
}

export function memoryAccounts(memory: Memory): AccountRepository {
  const withEmail = (email: string): StoredAccount | undefined =>
    [...memory.accounts.values()].find(({ account }) => account.email === email)?.account;

  return {
    add(account) {
      if (withEmail(account.email)) return Promise.resolve(false);
      memory.accounts.set(account.id, newAccountMemory(account));
      return Promise.resolve(true);
    },

    findById: (id) => Promise.resolve(memory.accounts.get(id)?.account),

    findByEmail: (email) => Promise.resolve(withEmail(email)),

    setDisclaimerAccepted(id, disclaimerAcceptedAt) {
      const held = accountIn(memory, id);
      held.account = { ...held.account, disclaimerAcceptedAt };
      return Promise.resolve();
    },

    setPassword(id, passwordHash, keptSessionId) {
      const held = accountIn(memory, id);
      if (keptSessionId && !held.sessions.has(keptSessionId)) return Promise.resolve(false);

      held.account = { ...held.account, passwordHash };
      held.resetCode = undefined;
      held.sessions = new Map(
        [...held.sessions].filter(([sessionId]) => sessionId === keptSessionId),
      );
      return Promise.resolve(true);
    },

    delete(id) {
      memory.accounts.delete(id);
      memory.deletedAccountIds.add(id);
      return Promise.resolve();
    },

    wasDeleted: (id) => Promise.resolve(memory.deletedAccountIds.has(id)),
  };
}

export function memorySubscriptions(memory: Memory): SubscriptionRepository {
  return {
    find: (accountId) => Promise.resolve(memory.accounts.get(accountId)?.subscription),

    change(accountId, decide) {
      const held = accountIn(memory, accountId);
      const changed = decide(held.subscription);
      held.subscription = changed;
      return Promise.resolve(changed);
    },
  };
}

import { randomUUID } from 'node:crypto';
import type {
  AccountRepository,
  StoredAccount,
  SubscriptionRepository,
} from '@smidgen/api/src/db/repositories';
import { accountIn, type AccountMemory, type Memory } from './memory';

function newAccountMemory(account: StoredAccount): AccountMemory {
  return {
    account,
    sync: { syncEpoch: randomUUID(), syncCounter: 0 },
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
      const accountMemory = accountIn(memory, id);
      accountMemory.account = { ...accountMemory.account, disclaimerAcceptedAt };
      return Promise.resolve();
    },

    confirmEmail(id, email, emailConfirmedAt) {
      const owner = withEmail(email);
      if (owner && owner.id !== id) return Promise.resolve(false);

      const accountMemory = accountIn(memory, id);
      accountMemory.account = { ...accountMemory.account, email, emailConfirmedAt };
      accountMemory.emailCode = undefined;
      accountMemory.resetCode = undefined;
      return Promise.resolve(true);
    },

    resetPassword(id, reset, { codeHash, usedHash }) {
      const accountMemory = accountIn(memory, id);
      if (accountMemory.resetCode?.codeHash !== codeHash) return Promise.resolve(false);

      accountMemory.resetCode = { ...accountMemory.resetCode, codeHash: usedHash, tries: 0 };
      accountMemory.account = { ...accountMemory.account, ...reset };
      accountMemory.sessions.clear();
      return Promise.resolve(true);
    },

    changePassword(id, passwordHash, keptSessionId) {
      const accountMemory = accountIn(memory, id);
      if (!accountMemory.sessions.has(keptSessionId)) return Promise.resolve(false);

      accountMemory.account = { ...accountMemory.account, passwordHash };
      accountMemory.resetCode = undefined;
      accountMemory.sessions = new Map(
        [...accountMemory.sessions].filter(([sessionId]) => sessionId === keptSessionId),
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
      const accountMemory = accountIn(memory, accountId);
      const changed = decide(accountMemory.subscription);
      accountMemory.subscription = changed;
      return Promise.resolve(changed);
    },
  };
}

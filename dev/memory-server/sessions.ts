import type { SessionKey, SessionRepository } from '@smidgen/api/src/db/repositories';
import { accountIn, type Memory, type SessionMemory } from './memory';

const NEVER_PULLED = { cursor: null, lastSyncAt: null, timeZone: null };

export function memorySessions(memory: Memory): SessionRepository {
  const find = ({ accountId, sessionId }: SessionKey): SessionMemory | undefined =>
    memory.accounts.get(accountId)?.sessions.get(sessionId);

  return {
    add({ accountId, sessionId: id }, hashes, createdAt) {
      const session = {
        id,
        name: '',
        createdAt,
        lastUsedAt: createdAt,
        ...NEVER_PULLED,
        ...hashes,
      };
      accountIn(memory, accountId).sessions.set(id, session);
      return Promise.resolve();
    },

    find: (key) => Promise.resolve(find(key)),

    list: (accountId) => Promise.resolve([...accountIn(memory, accountId).sessions.values()]),

    rename(key, name) {
      const session = find(key);
      if (session) session.name = name;
      return Promise.resolve();
    },

    end({ accountId, sessionId }) {
      memory.accounts.get(accountId)?.sessions.delete(sessionId);
      return Promise.resolve();
    },
    reportPull(key, report) {
      const session = find(key);
      if (!session) return Promise.resolve(undefined);
      const timeZone = report.timeZone ?? session.timeZone;
      Object.assign(session, report, { timeZone, lastUsedAt: report.lastSyncAt });

      const { sync, sessions } = accountIn(memory, key.accountId);
      const others = [...sessions.values()].filter((other) => other !== session);
      const otherPhoneUsedAt =
        others
          .map(({ lastUsedAt }) => lastUsedAt)
          .sort()
          .at(-1) ?? null;
      return Promise.resolve({ ...sync, phoneName: session.name, otherPhoneUsedAt });
    },

    rotate(key, decide) {
      const session = find(key);
      if (!session) return Promise.resolve(false);

      const next = decide(session);
      if (next) Object.assign(session, next);
      else accountIn(memory, key.accountId).sessions.delete(key.sessionId);
      return Promise.resolve(next !== null);
    },
  };
}

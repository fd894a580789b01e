import type {
  ResetCodeRepository,
  SessionRepository,
  ThrottleRepository,
} from '@smidgen/api/src/repositories';
import { accountIn, type Memory } from './memory';

export function memorySessions(memory: Memory): SessionRepository {
  return {
    add({ accountId, sessionId }, hashes) {
      accountIn(memory, accountId).sessions.set(sessionId, hashes);
      return Promise.resolve();
    },

    find({ accountId, sessionId }) {
      const held = memory.accounts.get(accountId);
      return Promise.resolve(held?.sessions.has(sessionId) ? held : undefined);
    },

    reportPull({ accountId, sessionId }, report) {
      const held = memory.accounts.get(accountId);
      if (!held?.sessions.has(sessionId)) return Promise.resolve(undefined);
      held.timeZone = report.timeZone ?? held.timeZone;
      return Promise.resolve(held.sync);
    },

    rotate({ accountId, sessionId }, decide) {
      const sessions = memory.accounts.get(accountId)?.sessions;
      const stored = sessions?.get(sessionId);
      if (!sessions || !stored) return Promise.resolve(false);

      const hashes = decide(stored);
      if (hashes) sessions.set(sessionId, hashes);
      else sessions.delete(sessionId);
      return Promise.resolve(hashes !== null);
    },
  };
}

export function memoryResetCodes(memory: Memory): ResetCodeRepository {
  return {
    put(accountId, code) {
      accountIn(memory, accountId).resetCode = code;
      return Promise.resolve();
    },

    countTry(accountId) {
      const held = accountIn(memory, accountId);
      if (held.resetCode) held.resetCode = { ...held.resetCode, tries: held.resetCode.tries + 1 };
      return Promise.resolve(held.resetCode);
    },

    spend(accountId, codeHash) {
      const held = accountIn(memory, accountId);
      const matches = held.resetCode?.codeHash === codeHash;
      if (matches) held.resetCode = undefined;
      return Promise.resolve(matches);
    },
  };
}

export function memoryThrottles({ throttles }: Memory): ThrottleRepository {
  return {
    countTry(key, now, endsAt) {
      const stored = throttles.get(key);
      const running = stored && stored.endsAt > now ? stored : { tries: 0, endsAt };
      const count = { ...running, tries: running.tries + 1 };
      throttles.set(key, count);
      return Promise.resolve(count);
    },

    takeBackTry(key) {
      const stored = throttles.get(key);
      if (stored && stored.tries > 0) throttles.set(key, { ...stored, tries: stored.tries - 1 });
      return Promise.resolve();
    },

    forget(key) {
      throttles.delete(key);
      return Promise.resolve();
    },
  };
}

import type { ThrottleRepository } from '@smidgen/api/src/db/repositories';
import type { Memory } from './memory';

export function memoryThrottles({ throttles }: Memory): ThrottleRepository {
  return {
    countTry(key, now, endsAt) {
      const stored = throttles.get(key);
      const running = stored && stored.endsAt > now ? stored : { tries: 0, endsAt };
      const count = { ...running, tries: running.tries + 1 };
      throttles.set(key, count);
      return Promise.resolve(count);
    },

    undoTry(key) {
      const stored = throttles.get(key);
      if (stored && stored.tries > 0) throttles.set(key, { ...stored, tries: stored.tries - 1 });
      return Promise.resolve();
    },

    forget(keyPrefix) {
      for (const key of throttles.keys()) {
        if (key.startsWith(keyPrefix)) throttles.delete(key);
      }
      return Promise.resolve();
    },
  };
}

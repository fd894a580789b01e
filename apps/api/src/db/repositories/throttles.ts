import type { Instant } from '@smidgen/core';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Database } from '../database';
import { throttles } from '../schema';

export interface ThrottleCount {
  tries: number;
  endsAt: Instant;
}

export interface ThrottleRepository {
  /** Counts a try in the running window, or else starts one that ends at `endsAt`. */
  countTry(key: string, now: Instant, endsAt: Instant): Promise<ThrottleCount>;
  undoTry(key: string): Promise<void>;
  /** Deletes every counter whose key starts with this. */
  forget(keyPrefix: string): Promise<void>;
}

export function createThrottleRepository(database: Database): ThrottleRepository {
  return {
    async countTry(key, now, endsAt) {
      const first = { tries: 1, endsAt };
      const hasEnded = lte(throttles.endsAt, now);
      const [count = first] = await database
        .insert(throttles)
        .values({ key, ...first })
        .onConflictDoUpdate({
          target: throttles.key,
          set: {
            tries: sql`case when ${hasEnded} then 1 else ${throttles.tries} + 1 end`,
            endsAt: sql`case when ${hasEnded} then excluded.ends_at else ${throttles.endsAt} end`,
          },
        })
        .returning({ tries: throttles.tries, endsAt: throttles.endsAt });
      return count;
    },

    async undoTry(key) {
      await database
        .update(throttles)
        .set({ tries: sql`${throttles.tries} - 1` })
        .where(and(eq(throttles.key, key), gt(throttles.tries, 0)));
    },

    async forget(keyPrefix) {
      await database.delete(throttles).where(sql`starts_with(${throttles.key}, ${keyPrefix})`);
    },
  };
}

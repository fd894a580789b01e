import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import type { ThrottleRepository } from '../../repositories';
import type { Database } from '../database';
import { throttles } from '../schema';

export function createThrottleRepository(database: Database): ThrottleRepository {
  return {
    async countTry(key, now, endsAt) {
      // Locked in order, so that two processes which clear ended windows cannot deadlock.
      const ended = database
        .select({ key: throttles.key })
        .from(throttles)
        .where(lte(throttles.endsAt, now))
        .orderBy(throttles.key)
        .for('update');
      await database.delete(throttles).where(inArray(throttles.key, ended));

      const first = { tries: 1, endsAt };
      const [count = first] = await database
        .insert(throttles)
        .values({ key, ...first })
        .onConflictDoUpdate({ target: throttles.key, set: { tries: sql`${throttles.tries} + 1` } })
        .returning({ tries: throttles.tries, endsAt: throttles.endsAt });
      return count;
    },

    async takeBackTry(key) {
      await database
        .update(throttles)
        .set({ tries: sql`${throttles.tries} - 1` })
        .where(and(eq(throttles.key, key), gt(throttles.tries, 0)));
    },

    async forget(key) {
      await database.delete(throttles).where(eq(throttles.key, key));
    },
  };
}

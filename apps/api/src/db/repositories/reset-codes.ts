import { and, eq, sql } from 'drizzle-orm';
import type { ResetCodeRepository } from '../../repositories';
import type { Database } from '../database';
import { resetCodes } from '../schema';

export function createResetCodeRepository(database: Database): ResetCodeRepository {
  return {
    async put(accountId, code) {
      await database
        .insert(resetCodes)
        .values({ accountId, ...code })
        .onConflictDoUpdate({ target: resetCodes.accountId, set: code });
    },

    async countTry(accountId) {
      const [code] = await database
        .update(resetCodes)
        .set({ tries: sql`${resetCodes.tries} + 1` })
        .where(eq(resetCodes.accountId, accountId))
        .returning();
      return code;
    },

    async spend(accountId, codeHash) {
      const { rowCount } = await database
        .delete(resetCodes)
        .where(and(eq(resetCodes.accountId, accountId), eq(resetCodes.codeHash, codeHash)));
      return rowCount === 1;
    },
  };
}

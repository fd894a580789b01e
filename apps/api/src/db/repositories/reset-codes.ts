import { and, eq, sql } from 'drizzle-orm';
import type { ResetCodeRepository } from '../../repositories';
import type { Database } from '../database';
import { resetCodes, type staffResetCodes } from '../schema';

export function createResetCodeRepository(
  database: Database,
  table: typeof resetCodes | typeof staffResetCodes = resetCodes,
): ResetCodeRepository {
  return {
    async put(accountId, code) {
      await database
        .insert(table)
        .values({ accountId, ...code })
        .onConflictDoUpdate({ target: table.accountId, set: code });
    },

    async countTry(accountId) {
      const [code] = await database
        .update(table)
        .set({ tries: sql`${table.tries} + 1` })
        .where(eq(table.accountId, accountId))
        .returning();
      return code;
    },

    async spend(accountId, codeHash) {
      const { rowCount } = await database
        .delete(table)
        .where(and(eq(table.accountId, accountId), eq(table.codeHash, codeHash)));
      return rowCount === 1;
    },
  };
}

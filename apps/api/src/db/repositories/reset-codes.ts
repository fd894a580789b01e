import type { Instant } from '@smidgen/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Database, Queryable } from '../database';
import { resetCodes, type emailCodes, type staffResetCodes } from '../schema';

type ResetCodeTable = typeof resetCodes | typeof staffResetCodes;

export interface MailedCode {
  codeHash: string;
  expiresAt: Instant;
  tries: number;
}

export interface CodeUse {
  codeHash: string;
  /** Stored in place of `codeHash` once the code is used. */
  usedHash: string;
}

export interface ResetCodeRepository {
  /** Replaces the account's earlier code. */
  put(accountId: string, code: MailedCode): Promise<void>;
  /** Adds a try, and returns the code with its new count. */
  countTry(accountId: string): Promise<MailedCode | undefined>;
}

/** False if the code is no longer stored. Of two calls at once, one gets true. */
export async function markCodeUsed(
  transaction: Queryable,
  table: ResetCodeTable,
  accountId: string,
  { codeHash, usedHash }: CodeUse,
): Promise<boolean> {
  const { rowCount } = await transaction
    .update(table)
    .set({ codeHash: usedHash, tries: 0 })
    .where(and(eq(table.accountId, accountId), eq(table.codeHash, codeHash)));
  return rowCount === 1;
}

export async function countCodeTry(
  database: Queryable,
  table: ResetCodeTable | typeof emailCodes,
  accountId: string,
): Promise<MailedCode | undefined> {
  const [code] = await database
    .update(table)
    .set({ tries: sql`${table.tries} + 1` })
    .where(eq(table.accountId, accountId))
    .returning();
  return code;
}

export function createResetCodeRepository(
  database: Database,
  table: ResetCodeTable = resetCodes,
): ResetCodeRepository {
  return {
    async put(accountId, code) {
      await database
        .insert(table)
        .values({ accountId, ...code })
        .onConflictDoUpdate({ target: table.accountId, set: code });
    },

    countTry: (accountId) => countCodeTry(database, table, accountId),
  };
}

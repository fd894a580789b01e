import type { Database } from '../database';
import { emailCodes } from '../schema';
import { countCodeTry, type MailedCode } from './reset-codes';

export interface EmailCodeRepository {
  /** Replaces the account's earlier code, whichever address that went to. */
  put(accountId: string, email: string, code: MailedCode): Promise<void>;
  /** Adds a try, and returns the code with its new count. */
  countTry(accountId: string): Promise<MailedCode | undefined>;
}

export function createEmailCodeRepository(database: Database): EmailCodeRepository {
  return {
    async put(accountId, email, code) {
      await database
        .insert(emailCodes)
        .values({ accountId, email, ...code })
        .onConflictDoUpdate({ target: emailCodes.accountId, set: { email, ...code } });
    },

    countTry: (accountId) => countCodeTry(database, emailCodes, accountId),
  };
}

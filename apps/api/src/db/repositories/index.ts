import { sql } from 'drizzle-orm';
import type { Database } from '../database';
import { createAccountRepository, type AccountRepository } from './accounts';
import { createAlertMailRepository, type AlertMailRepository } from './alert-mails';
import { createEmailCodeRepository, type EmailCodeRepository } from './email-codes';
import { createLinkRepository, type LinkRepository } from './links';
import { createRecordRepository, type RecordRepository } from './records';
import { createResetCodeRepository, type ResetCodeRepository } from './reset-codes';
import { createSessionRepository, type SessionRepository } from './sessions';
import { createSubscriptionRepository, type SubscriptionRepository } from './subscriptions';
import { createThrottleRepository, type ThrottleRepository } from './throttles';

export type * from './account-records';
export type * from './accounts';
export type * from './email-codes';
export type * from './links';
export type * from './records';
export type * from './reset-codes';
export type * from './sessions';
export type * from './subscriptions';
export type * from './throttles';

/** Storage for the routes that the phone calls. It holds no rules. */
export interface Repositories {
  accounts: AccountRepository;
  subscriptions: SubscriptionRepository;
  sessions: SessionRepository;
  resetCodes: ResetCodeRepository;
  emailCodes: EmailCodeRepository;
  throttles: ThrottleRepository;
  records: RecordRepository;
  links: LinkRepository;
  alertMails: AlertMailRepository;
  /** Rejects if the storage does not answer. */
  checkHealth(): Promise<void>;
}

export function createRepositories(database: Database): Repositories {
  return {
    accounts: createAccountRepository(database),
    subscriptions: createSubscriptionRepository(database),
    sessions: createSessionRepository(database),
    resetCodes: createResetCodeRepository(database),
    emailCodes: createEmailCodeRepository(database),
    throttles: createThrottleRepository(database),
    records: createRecordRepository(database),
    links: createLinkRepository(database),
    alertMails: createAlertMailRepository(database),
    async checkHealth() {
      await database.execute(sql`select 1`);
    },
  };
}

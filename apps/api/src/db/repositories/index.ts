import { sql } from 'drizzle-orm';
import type { Repositories } from '../../repositories';
import type { Database } from '../database';
import { createAccountRepository } from './accounts';
import { createLinkRepository } from './links';
import { createRecordRepository } from './records';
import { createResetCodeRepository } from './reset-codes';
import { createSessionRepository } from './sessions';
import { createSubscriptionRepository } from './subscriptions';
import { createThrottleRepository } from './throttles';

export function createRepositories(database: Database): Repositories {
  return {
    accounts: createAccountRepository(database),
    subscriptions: createSubscriptionRepository(database),
    sessions: createSessionRepository(database),
    resetCodes: createResetCodeRepository(database),
    throttles: createThrottleRepository(database),
    records: createRecordRepository(database),
    links: createLinkRepository(database),
    async checkHealth() {
      await database.execute(sql`select 1`);
    },
  };
}

import type { Repositories } from '@smidgen/api/src/db/repositories';
import { startLocalApi, type LocalApi, type LocalApiOptions } from '../local-api/start';
import { memoryAccounts, memorySubscriptions } from './accounts';
import { memoryEmailCodes, memoryResetCodes } from './codes';
import { memoryLinks } from './links';
import { createMemory, type Memory } from './memory';
import { memoryRecords } from './records';
import { memorySessions } from './sessions';
import { memoryThrottles } from './throttles';

export interface MemoryServer extends LocalApi {
  memory: Memory;
}

/** The API's own routes for the phone, with no database behind them. */
export async function startMemoryServer(options: LocalApiOptions = {}): Promise<MemoryServer> {
  const memory = createMemory();
  const repositories: Repositories = {
    accounts: memoryAccounts(memory),
    subscriptions: memorySubscriptions(memory),
    sessions: memorySessions(memory),
    resetCodes: memoryResetCodes(memory),
    emailCodes: memoryEmailCodes(memory),
    throttles: memoryThrottles(memory),
    records: memoryRecords(memory),
    links: memoryLinks(memory),
    // It has no portal, so no clinic has an alert address.
    alertMails: { queue: () => Promise.resolve() },
    checkHealth: () => Promise.resolve(),
  };
  return { ...(await startLocalApi(repositories, options)), memory };
}

import type { Repositories } from '@smidgen/api/src/repositories';
import { startLocalApi, type LocalApi, type LocalApiOptions } from '../local-api/start';
import { memoryResetCodes, memorySessions, memoryThrottles } from './access';
import { memoryAccounts, memorySubscriptions } from './accounts';
import { memoryLinks } from './links';
import { createMemory, type Memory } from './memory';
import { memoryRecords } from './records';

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
    throttles: memoryThrottles(memory),
    records: memoryRecords(memory),
    links: memoryLinks(memory),
    checkHealth: () => Promise.resolve(),
  };
  return { ...(await startLocalApi(repositories, options)), memory };
}

import type { ResetCodeRepository, SessionRepository, ThrottleRepository } from './access';
import type { AccountRepository, SubscriptionRepository } from './accounts';
import type { LinkRepository } from './links';
import type { RecordRepository } from './records';

export type * from './access';
export type * from './accounts';
export type * from './links';
export type * from './records';

/** Storage for the routes that the phone calls. It holds no rules. */
export interface Repositories {
  accounts: AccountRepository;
  subscriptions: SubscriptionRepository;
  sessions: SessionRepository;
  resetCodes: ResetCodeRepository;
  throttles: ThrottleRepository;
  records: RecordRepository;
  links: LinkRepository;
  /** Rejects if the storage does not answer. */
  checkHealth(): Promise<void>;
}

import type { Logger } from './logger';
import type { Repositories } from './db/repositories';
import type { Mailer } from './mailer';
import type { PasswordHasher } from './auth/passwords';
import type { AppSettings } from './settings';

export interface Clock {
  now(): Date;
}

/** All that the API takes from outside. */
export interface Services {
  repositories: Repositories;
  mailer: Mailer;
  passwords: PasswordHasher;
  clock: Clock;
  logger: Logger;
  settings: AppSettings;
}

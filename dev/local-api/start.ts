import { createApp, type Portal } from '@smidgen/api/src/app';
import { listen } from '@smidgen/api/src/http/listen';
import { createLogger, type Logger } from '@smidgen/api/src/logger';
import type { Repositories } from '@smidgen/api/src/db/repositories';
import type { Mail, Mailer } from '@smidgen/api/src/mailer';
import { createPasswordHasher } from '@smidgen/api/src/auth/passwords';
import type { Services } from '@smidgen/api/src/services';
import type { AppSettings } from '@smidgen/api/src/settings';
import cors from 'cors';
import express from 'express';

export const DEV_SETTINGS: AppSettings = {
  tokenSecret: 'a-secret-for-development-and-tests-only',
  publicUrl: 'http://localhost:5173',
  trustedProxies: 0,
  prices: { currency: 'USD', monthly: 4.99, yearly: 49.99 },
  billingContact: 'billing@smidgen.example',
};

const CHEAPEST_ARGON2 = { memoryCost: 8, timeCost: 1, parallelism: 1 };

export interface LocalApiOptions {
  /** A free one by default. */
  port?: number;
  /** Loopback by default. */
  host?: string;
  now?: () => Date;
  /** Without one, mail collects in `sentMail`. */
  mailer?: Mailer;
  logger?: Logger;
  settings?: Partial<AppSettings>;
}

export interface LocalApi {
  url: string;
  services: Services;
  sentMail: Mail[];
  close(): Promise<void>;
}

function collectInto(sentMail: Mail[]): Mailer {
  return {
    send(mail) {
      sentMail.push(mail);
      return Promise.resolve();
    },
  };
}

export async function startLocalApi(
  repositories: Repositories,
  options: LocalApiOptions,
  createPortal?: (services: Services) => Portal,
): Promise<LocalApi> {
  const { port = 0, host = '127.0.0.1' } = options;
  const sentMail: Mail[] = [];
  const services: Services = {
    repositories,
    mailer: options.mailer ?? collectInto(sentMail),
    passwords: createPasswordHasher(CHEAPEST_ARGON2),
    clock: { now: () => new Date(options.now?.() ?? Date.now()) },
    logger: options.logger ?? createLogger('error', process.stderr),
    settings: { ...DEV_SETTINGS, ...options.settings },
  };

  // The phone's browser preview calls from another origin.
  const app = express().use(cors(), createApp(services, createPortal?.(services)));
  const listener = await listen(app, port, host);
  return {
    url: `http://127.0.0.1:${listener.port}`,
    services,
    sentMail,
    close: () => listener.close(),
  };
}

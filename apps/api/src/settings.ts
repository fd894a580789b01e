import type { Subscription } from '@smidgen/core';
import { z } from 'zod';
import { SetupError } from './errors';

export interface AppSettings {
  tokenSecret: string;
  /** The portal's origin, with no closing slash. */
  publicUrl: string;
  trustedProxies: number;
  prices: Subscription['prices'];
  billingContact: string;
}

export interface Settings extends AppSettings {
  databaseUrl: string;
  port: number;
  /** Every interface if it is not set. */
  host: string | undefined;
  smtpUrl: string;
  mailFrom: string;
  logLevel: 'info' | 'warn' | 'error';
}

type Environment = Record<string, string | undefined>;

const MIN_SECRET_CHARACTERS = 32;
const MAIL_ADDRESS = /[^\s<>@]+@[^\s<>@]+/;

const set = (name: string, what: string): string => `Set ${name} to ${what}.`;

function numberLike(pattern: RegExp, message: string): z.ZodType<number, string> {
  return z
    .string()
    .regex(pattern, message)
    .transform((text) => Number(text.replace(',', '.')));
}

const priceIn = (name: string): z.ZodType<number, string> =>
  numberLike(
    /^\d{1,7}([.,]\d{1,2})?$/,
    set(name, 'a price with no sign or thousands mark, such as 4.99'),
  );

const PORT_MESSAGE = set('PORT', 'a number up to 65535');

const environmentSchema = z.object({
  DATABASE_URL: z
    .string(set('DATABASE_URL', 'your PostgreSQL address, such as postgres://user@host/smidgen'))
    .regex(/^postgres(ql)?:\/\//),
  TOKEN_SECRET: z
    .string(set('TOKEN_SECRET', 'at least 32 random characters, as from `openssl rand -hex 32`'))
    .min(MIN_SECRET_CHARACTERS),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: set('SMTP_URL', 'your mail server, such as smtps://user:password@mail.example.com'),
  }),
  MAIL_FROM: z
    .string(set('MAIL_FROM', 'the sender of Smidgen’s mail, such as hello@example.com'))
    .regex(MAIL_ADDRESS),
  PUBLIC_URL: z.url({
    protocol: /^https?$/,
    error: set('PUBLIC_URL', 'the address that clinics open, such as https://smidgen.example.com'),
  }),
  PORT: numberLike(/^\d+$/, PORT_MESSAGE)
    .refine((port) => port <= 65_535, PORT_MESSAGE)
    .default(3000),
  LISTEN_HOST: z.string().optional(),
  TRUSTED_PROXIES: numberLike(
    /^\d$/,
    set('TRUSTED_PROXIES', 'the number of proxies in front of the server, such as 1'),
  ).default(0),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['info', 'warn', 'error'], set('LOG_LEVEL', 'info, warn or error')))
    .default('info'),
  PRICE_CURRENCY: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, set('PRICE_CURRENCY', 'a three-letter code, such as USD'))
    .default('USD'),
  PRICE_MONTHLY: priceIn('PRICE_MONTHLY').default(4.99),
  PRICE_YEARLY: priceIn('PRICE_YEARLY').default(49.99),
  BILLING_CONTACT: z.string().optional(),
});

/** A variable that is set to nothing counts as not set. */
function withoutBlanks(environment: Environment): Environment {
  const trimmed = Object.entries(environment).map(
    ([name, value]) => [name, value?.trim() || undefined] as const,
  );
  return Object.fromEntries(trimmed);
}

export function readSettings(environment: Environment): Settings {
  const result = environmentSchema.safeParse(withoutBlanks(environment));
  if (!result.success) {
    throw new SetupError(result.error.issues.map((issue) => issue.message).join('\n'));
  }

  const values = result.data;
  const senderAddress = MAIL_ADDRESS.exec(values.MAIL_FROM)?.[0] ?? values.MAIL_FROM;
  return {
    databaseUrl: values.DATABASE_URL,
    tokenSecret: values.TOKEN_SECRET,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    publicUrl: new URL(values.PUBLIC_URL).origin,
    port: values.PORT,
    host: values.LISTEN_HOST,
    trustedProxies: values.TRUSTED_PROXIES,
    logLevel: values.LOG_LEVEL,
    prices: {
      currency: values.PRICE_CURRENCY,
      monthly: values.PRICE_MONTHLY,
      yearly: values.PRICE_YEARLY,
    },
    billingContact: values.BILLING_CONTACT ?? senderAddress,
  };
}

import { expect, test } from 'vitest';
import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://smidgen@db.example.com/smidgen',
  TOKEN_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'Smidgen <hello@example.com>',
  PUBLIC_URL: 'https://smidgen.example.com',
};

test('the required settings are enough, and no proxy is trusted by default', () => {
  expect(readSettings(REQUIRED)).toMatchObject({
    port: 3000,
    trustedProxies: 0,
    billingContact: 'hello@example.com',
  });
});

test('each missing setting gets a sentence of its own', () => {
  const sentences = Object.keys(REQUIRED).map((name) => `Set ${name} to .+\\.`);

  expect(() => readSettings({})).toThrow(new RegExp(`^${sentences.join('\n')}$`));
});

test.each([
  ['DATABASE_URL', 'mysql://db.example.com/smidgen'],
  ['TOKEN_SECRET', 'too short'],
  ['TOKEN_SECRET', ' '.repeat(40)],
  ['SMTP_URL', 'mail.example.com'],
  ['MAIL_FROM', 'Smidgen'],
  ['PUBLIC_URL', 'smidgen.example.com'],
  ['PORT', '70000'],
  ['PORT', 'http'],
  ['TRUSTED_PROXIES', 'true'],
  ['LOG_LEVEL', 'loud'],
  ['PRICE_CURRENCY', '$'],
  ['PRICE_YEARLY', '1,000'],
])('%s=%j is refused in one sentence', (name, value) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(
    new RegExp(`^Set ${name} to .+\\.$`),
  );
});

test.each([
  [{ PUBLIC_URL: ' https://Smidgen.example.com/ ' }, { publicUrl: 'https://smidgen.example.com' }],
  [{ PUBLIC_URL: 'http://localhost:3000' }, { publicUrl: 'http://localhost:3000' }],
  [{ PORT: '' }, { port: 3000 }],
  [{ LOG_LEVEL: 'WARN' }, { logLevel: 'warn' }],
  [{ PRICE_CURRENCY: 'eur', PRICE_MONTHLY: '4,50' }, { prices: { currency: 'EUR', monthly: 4.5 } }],
])('%j is read as it was meant', (typed, meant) => {
  expect(readSettings({ ...REQUIRED, ...typed })).toMatchObject(meant);
});

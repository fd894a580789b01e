import { emailSchema } from '@smidgen/core';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { forgetAllTries } from '../auth/throttle';
import type { PortalServices } from '../clinic/context';
import type { StoredAccount, StoredSubscription } from '../db/repositories';
import { accounts, clinicLinks, patients, staff } from '../db/schema';
import { SetupError } from '../errors';
import { describeSubscription } from '../family/account/subscriptions';
import { parseInput } from '../http/input';
import type { Services } from '../services';

const MOST_ACCOUNTS_SHOWN = 20;

const emailOptionSchema = z.object({ email: emailSchema });
const searchSchema = z.object({
  email: z.string().trim().toLowerCase().min(1, 'Give an email, or a part of one.'),
});
const consentSchema = z.object({ yes: z.boolean().optional() });

function noSuchAccount(email: string): SetupError {
  return new SetupError(`No account has the email ${email}.`);
}

export async function accountNamedIn(
  { repositories }: Services,
  options: unknown,
): Promise<StoredAccount> {
  const { email } = parseInput(emailOptionSchema, options);
  const account = await repositories.accounts.findByEmail(email);
  if (!account) throw noSuchAccount(email);
  return account;
}

export function subscriptionText(
  { settings, clock }: Services,
  stored: StoredSubscription | undefined,
): string {
  const { state, plan, renewsAt } = describeSubscription(stored, settings, clock.now());
  return stored ? `${state}, ${plan}, end of period ${renewsAt}` : state;
}

/** It counts the patients and names none, since a terminal's output is often kept. */
async function describeAccount(services: PortalServices, account: StoredAccount): Promise<string> {
  const { database, repositories } = services;
  const subscription = await repositories.subscriptions.find(account.id);
  const phones = await repositories.sessions.list(account.id);
  const patientCount = await database.$count(patients, eq(patients.accountId, account.id));
  const linkCount = await database.$count(clinicLinks, eq(clinicLinks.accountId, account.id));
  const payments = subscription?.payments ?? [];

  const lines = [
    `${account.email} (${account.emailConfirmedAt ? 'confirmed' : 'not confirmed'})`,
    `Id: ${account.id}`,
    `Created: ${account.createdAt}`,
    `Patients: ${patientCount} (${linkCount} linked to a clinic)`,
    `Subscription: ${subscriptionText(services, subscription)}`,
    ...payments.map(({ plan, recordedAt }) => `Payment: ${plan}, recorded ${recordedAt}`),
    ...phones.map(({ lastUsedAt }) => `Phone: last used ${lastUsedAt}`),
  ];
  return lines.join('\n  ');
}

export async function findAccounts(services: PortalServices, options: unknown): Promise<string> {
  const { email } = parseInput(searchSchema, options);
  const matches = sql`strpos(${accounts.email}, ${email}) > 0`;
  const total = await services.database.$count(accounts, matches);
  if (total === 0) throw new SetupError(`No account’s email contains ${email}.`);

  const found = await services.database
    .select()
    .from(accounts)
    .where(matches)
    // An exact match is the shortest.
    .orderBy(sql`length(${accounts.email})`, accounts.email)
    .limit(MOST_ACCOUNTS_SHOWN);

  const paragraphs = [];
  for (const account of found) paragraphs.push(await describeAccount(services, account));
  if (total > found.length)
    paragraphs.push(`${total - found.length} more: give more of the email.`);
  return paragraphs.join('\n\n');
}

/** A family and a member of staff are unlocked alike, since both are counted by their email. */
export async function unlockAccount(services: PortalServices, options: unknown): Promise<string> {
  const { email } = parseInput(emailOptionSchema, options);
  const account = await services.repositories.accounts.findByEmail(email);
  const isStaff = (await services.database.$count(staff, eq(staff.email, email))) > 0;
  if (!account && !isStaff) throw noSuchAccount(email);

  await forgetAllTries(services, email);
  if (account) await forgetAllTries(services, account.id);
  return `Cleared the failed tries of ${email}.`;
}

export async function deleteAccount(services: PortalServices, options: unknown): Promise<string> {
  const account = await accountNamedIn(services, options);
  if (!parseInput(consentSchema, options).yes) {
    const description = await describeAccount(services, account);
    throw new SetupError(
      `${description}\n\nNothing was deleted. To delete all this for good, add --yes.`,
    );
  }

  await services.repositories.accounts.delete(account.id, services.clock.now().toISOString());
  return `Deleted ${account.email}, with its patients and their logs.`;
}

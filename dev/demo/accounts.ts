import type { PullReport } from '@smidgen/api/src/repositories';
import type { Services } from '@smidgen/api/src/services/services';
import { patientIdOf, type Chart } from '@smidgen/core';
import { addAccount, SEEDED_PASSWORD, setSubscription } from '../local-api/seed';
import { storeAsSynced } from '../local-api/seed-charts';

/** The account itself stays, so a phone that is signed in to it just syncs the new patients. */
async function emptiedAccount(services: Services, email: string): Promise<string> {
  const { repositories, passwords, clock } = services;
  const stored = await repositories.accounts.findByEmail(email);
  if (!stored) return (await addAccount(services, { email })).account.id;

  if (!(await passwords.matches(SEEDED_PASSWORD, stored.passwordHash))) {
    await repositories.accounts.setPassword(stored.id, await passwords.hash(SEEDED_PASSWORD));
  }
  await repositories.records.withLock(stored.id, async (account) => {
    for (const { record } of await account.list(['patient'])) {
      await account.deletePatient(patientIdOf(record), clock.now().toISOString());
    }
  });
  return stored.id;
}

/** Gives the demo account with this email these patients and no others. Answers with its id. */
export async function resetAccount(
  services: Services,
  email: string,
  charts: Chart[],
  report?: Partial<PullReport>,
): Promise<string> {
  const accountId = await emptiedAccount(services, email);
  await setSubscription(services, accountId, 'active');
  await storeAsSynced(services, accountId, charts, report);
  return accountId;
}

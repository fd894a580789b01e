import type { PullReport, StoredAccount } from '@smidgen/api/src/db/repositories';
import type { Services } from '@smidgen/api/src/services';
import { patientIdOf, type PatientChart } from '@smidgen/core';
import { addAccount, SEEDED_PASSWORD, setSubscription } from '../local-api/seed';
import { storeAsSynced } from '../local-api/seed-charts';

async function resetToSeededPassword(services: Services, account: StoredAccount): Promise<void> {
  const { accounts, resetCodes } = services.repositories;
  const { id, emailConfirmedAt } = account;
  const passwordHash = await services.passwords.hash(SEEDED_PASSWORD);
  const expiresAt = services.clock.now().toISOString();

  await resetCodes.put(id, { codeHash: '', expiresAt, tries: 0 });
  await accounts.resetPassword(
    id,
    { passwordHash, emailConfirmedAt },
    { codeHash: '', usedHash: '' },
  );
}

/** The account itself stays, so a phone that is signed in to it just syncs the new patients. */
async function emptiedAccount(services: Services, email: string): Promise<string> {
  const { repositories, passwords, clock } = services;
  const stored = await repositories.accounts.findByEmail(email);
  if (!stored) return (await addAccount(services, { email })).account.id;

  if (!(await passwords.matches(SEEDED_PASSWORD, stored.passwordHash))) {
    await resetToSeededPassword(services, stored);
  }
  await repositories.records.withLock(stored.id, async (account) => {
    for (const { record } of await account.list(['patient'])) {
      await account.deletePatient(patientIdOf(record), clock.now().toISOString());
    }
  });
  return stored.id;
}

/** Gives the demo account with this email these patients and no others. Returns its id. */
export async function resetAccount(
  services: Services,
  email: string,
  charts: PatientChart[],
  report?: Partial<PullReport>,
): Promise<string> {
  const accountId = await emptiedAccount(services, email);
  await setSubscription(services, accountId, 'active');
  await storeAsSynced(services, accountId, charts, report);
  return accountId;
}

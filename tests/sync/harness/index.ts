import { byTime, type PatientChart, type SubscriptionState } from '@smidgen/core';
import {
  SEEDED_PASSWORD,
  addAccount,
  storedEntries,
  storedRecords,
  writeRecords,
} from '@smidgen/dev/local-api/seed';
import { startMemoryServer } from '@smidgen/dev/memory-server';
import { aChart, recordsOf } from '@smidgen/dev/samples';
import { createMovableClock } from '@smidgen/dev/stand-ins/movable-clock';
import { onTestFinished } from 'vitest';
import { Phone } from './phone';

export const NOW = new Date(2027, 0, 7, 19, 30);

interface FamilyFacts {
  charts?: PatientChart[];
  subscription?: SubscriptionState;
}

/** An account on an in-memory server of its own, with one phone signed in and synced. */
export async function aFamily(facts: FamilyFacts = {}) {
  const clock = createMovableClock(NOW, { frozen: true });
  const server = await startMemoryServer({ now: clock.now });
  onTestFinished(() => server.close());

  async function addFamily({ charts = [aChart()], subscription = 'active' }: FamilyFacts) {
    const records = charts.flatMap(recordsOf);
    const { account } = await addAccount(server.services, { records, subscription });
    return {
      accountId: account.id,
      login: { email: account.email, password: SEEDED_PASSWORD },
      serverLog: async () => (await storedEntries(server.services, account.id)).sort(byTime),
      serverRecords: () => storedRecords(server.services, account.id),
      writeOnServer: (...changes) => writeRecords(server.services, account.id, changes),
    };
  }
  const family = await addFamily(facts);

  /** Signed in, and not yet synced. */
  async function newPhone(phoneClock = clock) {
    const phone = new Phone(server.url, phoneClock);
    await phone.restart();
    await phone.actions.signIn(family.login);
    return phone;
  }

  async function syncedPhone(phoneClock = clock) {
    const phone = await newPhone(phoneClock);
    await phone.sync();
    phone.requests = [];
    return phone;
  }

  return { ...family, clock, server, addFamily, newPhone, syncedPhone, phone: await syncedPhone() };
}

export async function aFamilyWithTwoPhones(facts: FamilyFacts = {}) {
  const family = await aFamily(facts);
  return { ...family, other: await family.syncedPhone() };
}

export async function syncInTurn(...phones: Phone[]) {
  for (const phone of phones) await phone.sync();
}

export function answerWith(status: number, message = 'No.') {
  return async () => Response.json({ code: 'test', message }, { status });
}

export async function loseTheReply(forward: () => Promise<Response>): Promise<Response> {
  await forward();
  throw new TypeError('Network request failed');
}

type RunUntilKilled = <Result>(phone: Phone, work: () => Promise<Result>) => Promise<Result>;

/** Runs a scenario once for each write at which its `work` could be killed, and once to its end. */
export async function atEveryKillPoint(
  scenario: (runUntilKilled: RunUntilKilled) => Promise<void>,
) {
  for (let writes = 0; ; writes += 1) {
    let wasKilled = false;
    await scenario(async (phone, work) => {
      phone.killAfterWrites(writes);
      const result = await work();
      wasKilled = phone.wasKilled;
      return result;
    });
    if (wasKilled) continue;
    if (writes === 0) throw new Error('The work wrote nothing, so no kill was tried.');
    return;
  }
}

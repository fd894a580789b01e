import { SEEDED_PASSWORD, addAccount } from '@smidgen/dev/local-api/seed';
import { startMemoryServer, type MemoryServer } from '@smidgen/dev/memory-server';
import { accountIn } from '@smidgen/dev/memory-server/memory';
import {
  THEO,
  aChart,
  aClinicPlan,
  aStandardPlan,
  aThreeFoodProtocol,
  dailyDoses,
  recordsOf,
} from '@smidgen/dev/samples';
import { signedOutError } from '@smidgen/mobile/src/services/api/error';
import type { Fetch } from '@smidgen/mobile/src/services/api/request';
import { addMinutes, addSeconds, parseISO } from 'date-fns';
import { activityPicker } from './activities';
import { fetchFromRouters } from './api';
import { Clinic } from './clinic';
import { finalProblems } from './final-checks';
import { Network } from './network';
import { Parent } from './parent';
import { Phone } from './phone';
import type { Scheduler } from './scheduler';
import { World } from './world';

// So that a seed plays out alike on every machine.
process.env.TZ = 'America/New_York';

/** Over three weeks. The phones are left alone on the other days, and on some of these. */
const BUSY_DAYS = ['2026-12-24', '2026-12-31', '2027-01-01', '2027-01-02', '2027-01-14'];

export interface Result {
  seed: number;
  trace: string[];
  problems: string[];
}

/** Stands between one phone and the network, to break sync on purpose. */
export type Sabotage = (fetch: Fetch) => Fetch;

export async function runSchedule(seed: number, sabotage: Sabotage = (it) => it): Promise<Result> {
  const world = new World(seed);
  const server = await startMemoryServer({ now: world.clock.now });
  await play(world, server, sabotage).catch((error) => world.report(error.stack));
  await server.close();
  return { seed, trace: world.trace, problems: [...world.problems] };
}

async function play(world: World, server: MemoryServer, sabotage: Sabotage): Promise<void> {
  const { clock, random } = world;
  const account = await addFamily(world, server);
  const network = new Network(world, fetchFromRouters(server.services));
  const clinic = new Clinic(world, server, account.id);
  const phones = ['phone A', 'phone B'].map((name) => {
    const fetch = sabotage((url, init) => network.fetch(name, url, init));
    return new Phone(name, world, account, fetch);
  });
  const pickActivity = activityPicker(random);
  const parents = phones.map((phone) => new Parent(world, phone, clinic, pickActivity));

  // Some bugs need many faults together, and others a long run with none.
  world.faultChances = {
    request: random.pick([0.03, 0.15, 0.4]),
    kill: random.pick([0.003, 0.02, 0.06]),
  };
  for (const day of BUSY_DAYS) {
    clock.moveTo(addMinutes(parseISO(day), random.integer(0, 23 * 60)));
    await playDay(world, network, parents, clinic);
  }

  await syncUntilSettled(world, network, phones);

  const { tables } = accountIn(server.memory, account.id);
  for (const problem of finalProblems(world.ledger, tables, phones)) world.report(problem);
}

/** Maya is in standard mode, and Theo is on three foods with the clinic. */
async function addFamily({ clock, ledger, random }: World, { services, url }: MemoryServer) {
  // Now and then the log is longer than start reads, or than one page of a pull.
  const loggedDays = random.weighted([
    [94, 2],
    [5, 70],
    [1, 510],
  ]);
  const maya = aChart({
    entries: dailyDoses(loggedDays, clock.now()),
    standardPlan: aStandardPlan({ stepSince: '2026-12-01' }),
  });
  const theo = aChart({
    patient: THEO,
    addedAt: clock.now(),
    clinicPlan: aClinicPlan({ protocol: aThreeFoodProtocol(), stepSince: '2026-12-01' }),
  });

  const records = [maya, theo].flatMap(recordsOf);
  const { id, email } = (await addAccount(services, { records })).account;
  ledger.confirm(ledger.begin('an earlier phone', records));
  return { id, apiUrl: url, login: { email, password: SEEDED_PASSWORD } };
}

/** A few things happen within minutes, often before the sync of the last one has ended. */
async function playDay(world: World, network: Network, parents: Parent[], clinic: Clinic) {
  const { clock, random, scheduler } = world;
  for (let left = random.pick([0, 0, 2, 10, 20]); left > 0; left -= 1) {
    clock.moveTo(addSeconds(clock.now(), random.integer(1, 120)));
    network.deliverDelayed(0.3);

    if (random.chance(0.1)) await clinic.doSomething();
    const parent = random.pick(parents);
    parent.doSomething().catch((error) => world.report(error.stack));

    if (random.chance(0.8)) await scheduler.runSteps(random.integer(0, 8));
    else await scheduler.runUntilQuiet();
  }
}

/** With no more faults, the phones sync until neither has anything left to tell the other. */
async function syncUntilSettled(world: World, network: Network, phones: Phone[]): Promise<void> {
  const { scheduler } = world;
  world.log('everyone', 'the faults stop');
  world.faultChances = { request: 0, kill: 0 };
  network.deliverDelayed(1);
  await scheduler.runUntilQuiet();

  // What one phone sends may make the other record a Missed day, so it takes a few turns.
  for (const phone of [...phones, ...phones]) await syncWithoutFaults(scheduler, phone);
  for (const phone of phones) {
    // So that the checks see what is on its disk.
    phone.kill();
    await syncWithoutFaults(scheduler, phone);
  }
}

async function syncWithoutFaults(scheduler: Scheduler, phone: Phone): Promise<void> {
  const openAndSync = () => phone.open().then(() => phone.store.actions.syncRecords());
  phone.connection.setOnline(true);
  if ((await scheduler.finish(openAndSync())).message !== signedOutError().message) return;

  // A late repeat of a refresh looks like a stolen token, and ends the session. While a reaction
  // is open, the app waits for its user to sign out.
  await scheduler.finish(phone.store.actions.signOut());
  await scheduler.finish(openAndSync());
}

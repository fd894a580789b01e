import type { PatientChart, Credentials } from '@smidgen/core';
import { LONG_AGO } from '@smidgen/dev/samples';
import { createFakeBilling } from '@smidgen/dev/stand-ins/fake-billing';
import { createMemoryStorage } from '@smidgen/dev/stand-ins/memory-storage';
import { createNetworkSwitch, type NetworkSwitch } from '@smidgen/dev/stand-ins/network-switch';
import { createStoredTokens } from '@smidgen/dev/stand-ins/stored-tokens';
import { createApiClient } from '@smidgen/mobile/src/services/api/client';
import type { Fetch } from '@smidgen/mobile/src/services/api/request';
import { createBilling } from '@smidgen/mobile/src/services/api/billing';
import type { KeyValueStorage } from '@smidgen/mobile/src/services/device/storage';
import { createErrorReporter } from '@smidgen/mobile/src/services/error-reporter';
import { createRootStore, type RootStore } from '@smidgen/mobile/src/store/root-store';
import type { StoredRecord } from '@smidgen/mobile/src/storage/stored-record';
import { addMinutes } from 'date-fns/addMinutes';
import { watchScreens } from './watch-screens';
import type { World } from './world';

/** One run of the app, from its start until it is killed. */
interface Run {
  isAlive: boolean;
}

const forever = () => new Promise<never>(() => {});

/** The real store, sync and API client, in an app that can be killed beside any write. */
export class Phone {
  readonly connection: NetworkSwitch;
  clockErrorMinutes = 0;
  store: RootStore;

  private storage = createMemoryStorage();
  private keychain = createMemoryStorage();
  private run: Run = { isAlive: false };
  private opening: Promise<void>;
  private onShown: (charts: PatientChart[]) => void;

  constructor(
    readonly name: string,
    private world: World,
    private account: { apiUrl: string; login: Credentials },
    fetch: Fetch,
  ) {
    this.connection = createNetworkSwitch(fetch);
    this.onShown = watchScreens(world, name);
  }

  now(): Date {
    return addMinutes(this.world.clock.now(), this.clockErrorMinutes);
  }

  get charts(): PatientChart[] {
    return this.store.getState().patients.map(({ chart }) => chart);
  }

  get records(): StoredRecord[] {
    const buckets = this.store
      .getState()
      .patients.flatMap((patient) => [...patient.buckets.values()]);
    return buckets.flatMap((bucket) => [...bucket.values()]);
  }

  /** Starts the app unless it is running, and signs in if it asks. */
  open(): Promise<void> {
    if (!this.run.isAlive) this.opening = this.start();
    this.opening = this.opening.then(async () => {
      if (!this.store.getState().account) await this.store.actions.signIn(this.account.login);
    });
    return this.opening;
  }

  kill(): void {
    this.world.log(this.name, 'is killed');
    this.run.isAlive = false;
  }

  private start(): Promise<void> {
    this.world.log(this.name, 'starts');
    const run = { isAlive: true };
    const api = createApiClient({
      baseUrl: this.account.apiUrl,
      fetch: (url, init) => whileAlive(run, () => this.connection.fetch(url, init)),
      tokens: createStoredTokens(this.killable(this.keychain, run)),
    });
    const billing = createFakeBilling(createBilling(api), this.world.clock);
    billing.setState('active', { unlockedSince: LONG_AGO });
    const store = createRootStore({
      api,
      billing,
      storage: this.killable(this.storage, run),
      clock: { now: () => this.now() },
      newId: () => this.world.random.uuid(),
      errors: createErrorReporter({ storage: createMemoryStorage(), clock: this, appVersion: '' }),
      locale: { timeZone: process.env.TZ },
    });

    store.subscribe((state, previous) => {
      if (state.patients !== previous.patients) this.onShown(this.charts);
      // In place of `keepUpToDate`, whose timers run on real time.
      if (state.account && !previous.account) void store.actions.syncNow();
      if (state.syncRequestCount !== previous.syncRequestCount) void store.actions.syncRecords();
    });
    this.run = run;
    this.store = store;
    return store.open();
  }

  private killable(storage: KeyValueStorage, run: Run): KeyValueStorage {
    return {
      ...storage,
      write: (key, value) => this.write(run, `writes ${key}`, () => storage.write(key, value)),
      remove: async (keys) => {
        for (const key of keys)
          await this.write(run, `removes ${key}`, () => storage.remove([key]));
      },
    };
  }

  private async write(run: Run, what: string, change: () => Promise<void>): Promise<void> {
    const { random, scheduler } = this.world;
    const maybeKill = async () => {
      if (random.chance(this.world.faultChances.kill)) this.kill();
    };

    await scheduler.waitForTurn();
    await whileAlive(run, maybeKill);
    await change();
    this.world.log(this.name, what);
    await whileAlive(run, maybeKill);
  }
}

/** A killed app just stops. It gets no error, so none of its `catch` or `finally` blocks run. */
function whileAlive<Result>(run: Run, work: () => Promise<Result>): Promise<Result> {
  if (!run.isAlive) return forever();
  return work().finally(() => (run.isAlive ? null : forever()));
}

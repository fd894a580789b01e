import { byTime, saveEntries, type Entry } from '@smidgen/core';
import { MAYA_ID } from '@smidgen/dev/samples';
import { createMemoryStorage } from '@smidgen/dev/stand-ins/memory-storage';
import type { MovableClock } from '@smidgen/dev/stand-ins/movable-clock';
import { createStandIns } from '@smidgen/dev/stand-ins/stand-ins';
import { createRootStore } from '@smidgen/mobile/src/store/root-store';

/** Stands between the phone and the server for one request. `forward` sends it on. */
type Interceptor = (forward: () => Promise<Response>, init: RequestInit) => Promise<Response>;

/** The real store, sync and API client, on stand-ins for the device. */
export class Phone {
  storage = createMemoryStorage();
  keychain = createMemoryStorage();
  /** Each request that left the phone, as "POST /sync". */
  requests: string[] = [];
  /** A `JSON.parse` reviver that changes every answer on its way from the server. */
  rewriteAnswers: ((key: string, value: unknown) => unknown) | null = null;
  services: ReturnType<typeof createStandIns>;
  store: ReturnType<typeof createRootStore>;

  private interceptors = new Map<string, Interceptor>();
  private life = { writesLeft: Infinity };

  constructor(
    private apiUrl: string,
    private clock: MovableClock,
  ) {}

  /** Starts the app afresh on whatever the storage holds. */
  async restart({ online = true } = {}) {
    const life = { writesLeft: Infinity };
    this.life = life;
    this.services = createStandIns({
      apiUrl: this.apiUrl,
      clock: this.clock,
      fetch: (url, init) => this.fetch(url, init),
      storage: killable(this.storage, life),
      keychain: killable(this.keychain, life),
      DateTimePicker: () => null,
    });
    this.services.network.setOnline(online);
    this.store = createRootStore(this.services);
    await this.store.open();
  }

  /** No later write reaches the disk, until the next restart. */
  killAfterWrites(count: number) {
    this.life.writesLeft = count;
  }

  get wasKilled() {
    return this.life.writesLeft < 0;
  }

  interceptNext(request: string, interceptor: Interceptor) {
    this.interceptors.set(request, interceptor);
  }

  get actions() {
    return this.store.actions;
  }

  get state() {
    return this.store.getState();
  }

  get patientNames() {
    return this.state.patients.map(({ chart }) => chart.patient.name);
  }

  /** Maya's chart. */
  get chart() {
    return this.maya?.chart;
  }

  /** Every patient's, as far as they have been read. */
  get records() {
    const buckets = this.state.patients.flatMap((patient) => [...patient.buckets.values()]);
    return buckets.flatMap((bucket) => [...bucket.values()]).map(({ record }) => record);
  }

  /** Maya's log, as far as it has been read. */
  get log(): Entry[] {
    const records = this.storedRecords.map(({ record }) => record);
    return records.flatMap(({ type, data }) => (type === 'entry' ? [data] : [])).sort(byTime);
  }

  storedAs({ id }: { id: string }) {
    return this.storedRecords.find(({ record }) => record.data.id === id);
  }

  save(...entries: Entry[]) {
    return this.actions.record(entries[0].patientId, () => saveEntries(...entries));
  }

  sync() {
    return this.actions.syncRecords();
  }

  private get maya() {
    return this.state.patients.find(({ chart }) => chart.patient.id === MAYA_ID);
  }

  private get storedRecords() {
    return [...(this.maya?.buckets.values() ?? [])].flatMap((bucket) => [...bucket.values()]);
  }

  private fetch(url, init) {
    const request = `${init.method} ${new URL(url).pathname}`;
    this.requests.push(request);
    const interceptor = this.interceptors.get(request) ?? ((forward) => forward());
    this.interceptors.delete(request);
    return interceptor(() => this.forward(url, init), init);
  }

  private async forward(url, init) {
    const response = await fetch(url, init);
    if (!this.rewriteAnswers || response.status !== 200) return response;
    return Response.json(JSON.parse(await response.text(), this.rewriteAnswers));
  }
}

function killable(storage, life: { writesLeft: number }) {
  const unlessKilled =
    (write) =>
    (...args) => {
      life.writesLeft -= 1;
      return life.writesLeft < 0 ? Promise.reject(new Error('Killed')) : write(...args);
    };
  return {
    keys: () => storage.keys(),
    read: (key) => storage.read(key),
    write: unlessKilled((key, value) => storage.write(key, value)),
    remove: unlessKilled((keys) => storage.remove(keys)),
  };
}

import { byTime, saveEntries, type Entry } from '@smidgen/core';
import { MAYA_ID } from '@smidgen/dev/samples';
import { createMemoryStorage } from '@smidgen/dev/stand-ins/memory-storage';
import type { MovableClock } from '@smidgen/dev/stand-ins/movable-clock';
import { createStandIns } from '@smidgen/dev/stand-ins/stand-ins';
import { createAppStore } from '@smidgen/mobile/src/store/app-store';

/** Stands between the phone and the server for one request. `forward` sends it on. */
type Interceptor = (forward: () => Promise<Response>, init: RequestInit) => Promise<Response>;

/** The real store, sync and API client, on stand-ins for the device. */
export class Phone {
  storage = createMemoryStorage();
  keychain = createMemoryStorage();
  /** Each request that left the phone, as "POST /sync". */
  requests: string[] = [];
  services: ReturnType<typeof createStandIns>;
  store: ReturnType<typeof createAppStore>;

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
    this.store = createAppStore(this.services);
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
    return [...(this.maya?.pages.values() ?? [])].flatMap((page) => [...page.values()]);
  }

  private fetch(url, init) {
    const request = `${init.method} ${new URL(url).pathname}`;
    this.requests.push(request);
    const interceptor = this.interceptors.get(request) ?? ((forward) => forward());
    this.interceptors.delete(request);
    return interceptor(() => fetch(url, init), init);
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

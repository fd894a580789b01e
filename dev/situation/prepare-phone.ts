import type { Outcome } from '@smidgen/mobile/src/store';
import { createAppStore } from '@smidgen/mobile/src/store/app-store';
import { createMemoryStorage } from '../stand-ins/memory-storage';
import { createStandIns, type Surroundings } from '../stand-ins/stand-ins';
import type { SeededServer } from './seeded-server';
import { TEST_LOGIN, type Situation, type TestServices } from './situation';

/** Fills a phone's storage by running the app's own store, with no screens. */
export async function preparePhone(
  situation: Situation,
  server: SeededServer,
  surroundings: Pick<Surroundings, 'clock' | 'fetch' | 'DateTimePicker'>,
): Promise<TestServices> {
  const { signedIn = true, disclaimerAccepted = signedIn, online = true } = situation;
  const memory = { storage: createMemoryStorage(), keychain: createMemoryStorage() };
  const standIns = createStandIns({ ...surroundings, ...memory, apiUrl: server.url });
  const services = { ...standIns, ...memory };

  const { open, actions } = createAppStore(services);
  await open();
  if (disclaimerAccepted) {
    const disclaimerAcceptedAt = services.clock.now().toISOString();
    mustSucceed(await actions.setPreferences({ disclaimerAcceptedAt }));
  }
  if (signedIn) {
    mustSucceed(await actions.signIn(TEST_LOGIN));
    mustSucceed(await actions.syncNow());
  }

  services.network.setOnline(online);
  services.notifier.permission = situation.notifications ?? 'granted';
  await situation.prepare?.({ services, actions, server });
  return services;
}

function mustSucceed(outcome: Outcome): void {
  if (!outcome.ok) throw new Error(`The phone could not be prepared: ${outcome.message}`);
}

import type { Outcome } from '@smidgen/mobile/src/store';
import { createRootStore } from '@smidgen/mobile/src/store/root-store';
import { createMemoryStorage } from '../stand-ins/memory-storage';
import { createStandIns, type StandInOptions } from '../stand-ins/stand-ins';
import { TEST_LOGIN, type SeededServer, type Situation, type TestServices } from './situation';

/** Fills a phone's storage by running the app's own store, with no screens. */
export async function preparePhone(
  situation: Situation,
  server: SeededServer,
  options: Pick<StandInOptions, 'clock' | 'fetch' | 'DateTimePicker'>,
): Promise<TestServices> {
  const { signedIn = true, disclaimerAccepted = signedIn, online = true } = situation;
  const memory = { storage: createMemoryStorage(), keychain: createMemoryStorage() };
  const standIns = createStandIns({ ...options, ...memory, apiUrl: server.url });
  const services = { ...standIns, ...memory };

  const { open, actions } = createRootStore(services);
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

export function mustSucceed(outcome: Outcome): void {
  if (!outcome.ok) throw new Error(outcome.message);
}

import { pull } from './pull';
import { push } from './push';
import type { SyncServices, SyncSession } from './sync-session';

/** For each patient. Few enough that a save never waits long for its turn. */
const MONTHS_PER_READ = 6;

/** `onPulled` is called as soon as the phone has all that the server held when the sync began. */
export async function syncAccount(
  session: SyncSession,
  services: SyncServices,
  onPulled: () => void,
): Promise<void> {
  await readOlderMonths(session);

  let pushed: boolean;
  try {
    // First, so that a server restored from backup is noticed before a push moves its counter.
    await pull(session, services);
    onPulled();
  } finally {
    // Whatever stops the pull must not keep the log from the clinic.
    pushed = await push(session);
  }
  // Moves the cursor past what was pushed, so that a server that loses it is noticed too.
  if (pushed) await pull(session, services);

  const { phoneName, progress } = session.storage;
  if (phoneName && phoneName !== progress.phoneName) await session.server.namePhone(phoneName);
}

/** History and the streak show these months, and the sync queue is derived from all of them. */
async function readOlderMonths(session: SyncSession): Promise<void> {
  const patients = [...session.storage.patients.values()];
  while (patients.some((patient) => !patient.isFullyLoaded)) {
    await session.write(() =>
      Promise.all(
        patients.map((patient) =>
          patient.read(patient.unloadedBucketNames().slice(0, MONTHS_PER_READ)),
        ),
      ),
    );
  }
}

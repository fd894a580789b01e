import { SIGNED_IN } from '../store/disk/names';
import type { Session } from '../store/session';
import type { StoreContext } from '../store/store-context';
import { pull } from './pull';
import { push } from './push';

/** For each patient. Few enough that a save never waits long for its turn. */
const MONTHS_PER_READ = 6;

export async function syncAccount(context: StoreContext, session: Session): Promise<void> {
  await readOlderMonths(session);

  let pushed: boolean;
  try {
    // First, so that a server restored from backup is noticed before a push moves its counter.
    await pull(session, context.services);
  } finally {
    // Whatever stops the pull must not keep the log from the clinic.
    pushed = await push(session);
  }
  // Moves the cursor past what was pushed, so that a server that loses it is noticed too.
  if (pushed) await pull(session, context.services);

  await reportDisclaimer(context, session);
}

/** History and the streak show these months, and the sync queue is derived from all of them. */
async function readOlderMonths(session: Session): Promise<void> {
  const files = [...session.folder.files.values()];
  while (files.some((file) => !file.isFullyRead)) {
    await session.write(() =>
      Promise.all(files.map((file) => file.read(file.unreadPageNames().slice(0, MONTHS_PER_READ)))),
    );
  }
}

async function reportDisclaimer(
  { state, openDisk }: StoreContext,
  session: Session,
): Promise<void> {
  const { account, preferences } = state.getState();
  if (!account || account.disclaimerAcceptedAt || !preferences.disclaimerAcceptedAt) return;

  const accepted = await session.server.acceptDisclaimer();
  await session.write(async () => {
    await (await openDisk()).write(SIGNED_IN + session.accountId, accepted);
    state.setState({ account: accepted });
  });
}

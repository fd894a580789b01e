import { PREFERENCES } from '../../storage/names';
import {
  EMPTY_PATIENT_LOCAL,
  type PatientLocal,
  type Preferences,
} from '../../storage/stored-values';
import { DONE, outcomeOf, type Outcome } from '../outcome';
import { whileSignedIn } from '../sign-in';
import type { StoreContext } from '../store-context';
import { NO_SUCH_PATIENT } from './record-actions';

/**
 * Unlike records, these show before they are stored: the Reaction Guide and its emergency number
 * must answer at once, and on a full disk too. The outcome says whether they were stored.
 */
export interface LocalActions {
  setPreferences: (change: Partial<Preferences>) => Promise<Outcome>;
  setPatientLocal: (patientId: string, change: Partial<PatientLocal>) => Promise<Outcome>;
  /** Returns the function that ends the delay. */
  delaySignOut: () => () => void;
}

export function createLocalActions(context: StoreContext): LocalActions {
  const { services, state, writeQueue, openStorage } = context;

  return {
    setPreferences(change) {
      const preferences = { ...state.getState().preferences, ...change };
      state.setState({ preferences });
      return outcomeOf(
        services.errors,
        writeQueue(async () => (await openStorage()).write(PREFERENCES, preferences)),
      );
    },

    delaySignOut() {
      state.setState(({ signOutDelays }) => ({ signOutDelays: signOutDelays + 1 }));
      return () => {
        state.setState(({ signOutDelays }) => ({ signOutDelays: signOutDelays - 1 }));
        // A sign-out that was put off follows from the next call to the server.
        if (state.getState().sync.failure) context.session?.requestSync();
      };
    },

    setPatientLocal: (patientId, change) =>
      whileSignedIn(context, (session) => {
        const { locals } = state.getState();
        const local = { ...EMPTY_PATIENT_LOCAL, ...locals[patientId], ...change };
        state.setState({ locals: { ...locals, [patientId]: local } });

        return session.write(async () => {
          if (session.storage.isDeleted(patientId)) return NO_SUCH_PATIENT;
          await session.storage.saveLocal(patientId, local);
          return DONE;
        });
      }),
  };
}

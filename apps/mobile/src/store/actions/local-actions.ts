import { PREFERENCES } from '../disk/names';
import { EMPTY_PATIENT_LOCAL, type PatientLocal, type Preferences } from '../disk/stored-values';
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
}

export function createLocalActions(context: StoreContext): LocalActions {
  const { state, writeQueue, openDisk } = context;

  return {
    setPreferences(change) {
      const preferences = { ...state.getState().preferences, ...change };
      state.setState({ preferences });
      return outcomeOf(writeQueue(async () => (await openDisk()).write(PREFERENCES, preferences)));
    },

    setPatientLocal: (patientId, change) =>
      whileSignedIn(context, (session) => {
        const { locals } = state.getState();
        const local = { ...EMPTY_PATIENT_LOCAL, ...locals[patientId], ...change };
        state.setState({ locals: { ...locals, [patientId]: local } });

        return session.write(async () => {
          if (session.folder.isDeleted(patientId)) return NO_SUCH_PATIENT;
          await session.folder.saveLocal(patientId, local);
          return DONE;
        });
      }),
  };
}

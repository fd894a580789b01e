import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { PatientListScreen } from '../features/patient-list/PatientListScreen';
import { useAccount } from '../store';

/** This route is never protected, so that "/" leads somewhere whether signed in or not. */
export function StartScreen(): ReactElement {
  return useAccount() ? <PatientListScreen /> : <Redirect href="/welcome" />;
}

import { Stack, useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { lockPatientScreens } from '../features/subscription/LockGuard';
import { ChartProvider, usePatientChart } from '../store';

export function PatientLayout(): ReactElement {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  const chart = usePatientChart(patientId);
  if (!chart) return <BackToList />;

  return (
    <ChartProvider value={chart}>
      <Stack screenOptions={{ headerShown: false }} screenLayout={lockPatientScreens} />
    </ChartProvider>
  );
}

/** For a patient who was deleted, here or on another phone. */
function BackToList(): null {
  const router = useRouter();
  useFocusEffect(useCallback(() => router.dismissTo('/'), [router]));
  return null;
}

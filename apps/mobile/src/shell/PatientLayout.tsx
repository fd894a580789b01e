import { Stack, useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { TitlePatientContext } from '../components';
import { lockPatientScreens } from '../features/subscription/LockGuard';
import { ChartProvider, usePatientChart } from '../store';

export function PatientLayout(): ReactElement {
  const { patientId } = useLocalSearchParams<{ patientId: string }>();
  const chart = usePatientChart(patientId);
  if (!chart) return <BackToList />;

  return (
    <ChartProvider value={chart}>
      <TitlePatientContext value={chart.patient}>
        <Stack screenOptions={{ headerShown: false }} screenLayout={lockPatientScreens} />
      </TitlePatientContext>
    </ChartProvider>
  );
}

/** For a patient who was deleted, here or on another phone. */
function BackToList(): null {
  const router = useRouter();
  useFocusEffect(useCallback(() => router.dismissTo('/'), [router]));
  return null;
}

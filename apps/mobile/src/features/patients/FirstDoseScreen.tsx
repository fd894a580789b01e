import { activeTreatment } from '@smidgen/core';
import { useFocusEffect, useLocalSearchParams, useRouter, type Href } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { patientHref } from '../../hooks/patient-routes';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useChart, useCharts } from '../../store';
import { FirstDoseQuestion, useAsksFirstDose } from '../dose/FirstDoseQuestion';

/** Follows Add patient, or with `after=link`, a later link. It moves on once there is nothing to ask. */
export function FirstDoseScreen(): ReactElement | null {
  const { after } = useLocalSearchParams<{ after?: 'link' }>();
  const router = useRouter();
  const chart = useChart();
  const { save } = useSaveOnce();
  const asks = useAsksFirstDose(chart);
  const isFirstPatient = useCharts().length === 1 && after !== 'link';
  const { id } = chart.patient;
  const next: Href = isFirstPatient ? patientHref(id, 'first-reminder') : `/patients/${id}`;

  useFocusEffect(
    useCallback(() => {
      if (!asks) router.dismissTo(next);
    }, [asks, next, router]),
  );

  const treatment = activeTreatment(chart);
  if (!asks || !treatment) return null;
  return <FirstDoseQuestion treatment={treatment} leading="none" save={save} />;
}

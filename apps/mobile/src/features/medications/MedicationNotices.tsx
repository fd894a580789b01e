import { expiryWarning, firstName, medicationInForce, medicationsOf } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useChart } from '../../store';

/** Draws nothing while epinephrine is recorded and no medicine is near its expiry. */
export function MedicationNotices(): ReactElement {
  const chart = useChart();
  const router = useRouter();
  const formats = useFormats();
  const now = useNow();

  return (
    <>
      <NoEpinephrineNotice />
      {medicationsOf(chart).map((medication) => {
        const warning = expiryWarning(medication, now);
        if (!warning) return null;

        const date = formats.date(warning.expiresOn);
        const expired = warning.state === 'expired';
        return (
          <Banner
            key={`${medication.source}-${medication.id}`}
            tone={expired ? 'warning' : 'caution'}
            icon="hourglass-outline"
            title={`${medication.name} ${expired ? 'has expired' : 'expires soon'}`}
            message={expired ? `Its date was ${date}. Replace it now.` : `Replace it by ${date}.`}
            onPress={() => router.navigate(`/patients/${chart.patient.id}/medications`)}
          />
        );
      })}
    </>
  );
}

export function NoEpinephrineNotice(): ReactElement | null {
  const chart = useChart();
  const router = useRouter();
  if (medicationInForce(medicationsOf(chart), 'epinephrine')) return null;

  return (
    <Banner
      tone="caution"
      icon="medkit-outline"
      title="No epinephrine recorded"
      message={`Add it so that the Reaction Guide shows ${firstName(chart.patient.name)}’s dose.`}
      onPress={() => router.navigate(`/patients/${chart.patient.id}/medications/new`)}
    />
  );
}

import { expiryWarning, firstName, medicationInForce, medicationsOf } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useOpenPage } from '../../hooks/use-open-page';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useChart } from '../../store';

/** Draws nothing while epinephrine is recorded and no medicine is near its expiry. */
export function MedicationNotices(): ReactElement {
  const chart = useChart();
  const openPage = useOpenPage();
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
        const advice = expired ? `Its date was ${date}. Replace it now` : `Replace it by ${date}`;
        const next = medication.source === 'clinic' ? 'tell the clinic' : 'enter the new date';
        return (
          <Banner
            key={`${medication.source}-${medication.id}`}
            tone={expired ? 'warning' : 'caution'}
            icon="hourglass-outline"
            title={`${medication.name} ${expired ? 'has expired' : 'expires soon'}`}
            message={`${advice}, then ${next}.`}
            onPress={() => openPage('medications')}
          />
        );
      })}
    </>
  );
}

export function NoEpinephrineNotice(): ReactElement | null {
  const chart = useChart();
  const openPage = useOpenPage();
  if (medicationInForce(medicationsOf(chart), 'epinephrine')) return null;

  return (
    <Banner
      tone="caution"
      icon="medkit-outline"
      title="No epinephrine recorded"
      message={`Add it so that the Reaction Guide shows ${firstName(chart.patient.name)}’s dose.`}
      onPress={() => openPage('medications/new')}
    />
  );
}

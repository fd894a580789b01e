import {
  expiryWarning,
  medicationInForce,
  medicationProblem,
  medicationToAttendTo,
  medicationsOf,
} from '@smidgen/core';
import type { Formats, PatientMedication } from '@smidgen/core';
import type { ComponentProps, ReactElement } from 'react';
import { Banner } from '../../components';
import { useOpenScreen } from '../../hooks/patient-routes';
import { useShortName } from '../../hooks/use-short-name';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useChart } from '../../store';

export function useHasMedicationNotice(): boolean {
  return medicationToAttendTo(medicationsOf(useChart()), useNow()) !== undefined;
}

/** One banner, for the medicine that most needs correcting or replacing. */
export function MedicationNotices(): ReactElement | null {
  const open = useOpenScreen();
  const formats = useFormats();
  const now = useNow();
  const medication = medicationToAttendTo(medicationsOf(useChart()), now);
  if (!medication) return null;

  return <Banner {...noticeFor(medication, formats, now)} onPress={() => open('medications')} />;
}

function noticeFor(
  medication: PatientMedication,
  formats: Formats,
  now: Date,
): ComponentProps<typeof Banner> {
  const { name, source } = medication;
  const warning = expiryWarning(medication, now);
  if (medicationProblem(medication) || !warning) {
    const remedy = source === 'clinic' ? 'Ask the clinic to correct it' : 'Enter it from the label';
    return {
      tone: 'warning',
      icon: 'medkit-outline',
      title: `${name} needs correcting`,
      message: `${remedy}. Until then the Reaction Guide shows no dose for it.`,
    };
  }

  const date = formats.date(warning.expiresOn);
  const isExpired = warning.state === 'expired';
  const advice = isExpired ? `Its date was ${date}. Replace it now` : `Replace it by ${date}`;
  return {
    tone: isExpired ? 'warning' : 'caution',
    icon: 'hourglass-outline',
    title: `${name} ${isExpired ? 'has expired' : 'expires soon'}`,
    message: `${advice}, then ${source === 'clinic' ? 'tell the clinic' : 'enter the new date'}.`,
  };
}

export function NoEpinephrineNotice(): ReactElement | null {
  const chart = useChart();
  const open = useOpenScreen();
  const name = useShortName();
  if (medicationInForce(medicationsOf(chart), 'epinephrine')) return null;

  return (
    <Banner
      tone="caution"
      icon="medkit-outline"
      title="No epinephrine recorded"
      message={`Add it so that the Reaction Guide shows ${name}’s dose.`}
      onPress={() => open('medications/new')}
    />
  );
}

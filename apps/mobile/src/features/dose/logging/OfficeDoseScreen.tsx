import {
  givenDoseGate,
  likelyOfficeDoseTime,
  officeDoseAdvice,
  recordOfficeDose,
} from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../../components';
import { patientHref } from '../../../hooks/patient-routes';
import { useShortName } from '../../../hooks/use-short-name';
import { useNow } from '../../../services/use-now';
import { BlockedScreen } from '../blocks/BlockedScreen';
import { useDoseDraft } from '../dose-draft';
import { DoseForm } from './DoseForm';
import { SameDoseScreen } from './SameDoseScreen';
import { useArrivedDose } from './use-arrived-dose';

/** For the family's own record of the dose that was given at a visit. */
export function OfficeDoseScreen(): ReactElement {
  const router = useRouter();
  const now = useNow();
  const name = useShortName();
  const { chart } = useDoseDraft();
  const arrivedDose = useArrivedDose(now);
  const gate = givenDoseGate(chart, now);

  if (arrivedDose) return <SameDoseScreen dose={arrivedDose} />;
  if (gate.kind !== 'open') return <BlockedScreen block={gate} />;

  const { clinic, step, steps } = gate.treatment;
  const canRecordUpDose = !clinic && step !== steps.at(-1);
  const clinicRecord = clinic
    ? ` If ${clinic.name} records it too, their record is the one kept.`
    : '';
  return (
    <DoseForm
      title="Given at the clinic"
      header={
        <Banner
          tone="clinic"
          message={`This is the day’s dose, so give none at home.${clinicRecord}`}
        >
          {canRecordUpDose && (
            <Button
              label="It was an up-dose"
              variant="card"
              size="small"
              onPress={() => router.replace(patientHref(chart.patient.id, 'up-dose'))}
            />
          )}
        </Banner>
      }
      defaultTime={likelyOfficeDoseTime(chart, now)}
      adviceAt={() => officeDoseAdvice(step)}
      decide={recordOfficeDose}
      savedMessage={`${name}’s dose is recorded`}
    />
  );
}

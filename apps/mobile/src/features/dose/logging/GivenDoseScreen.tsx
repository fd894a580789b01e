import {
  daySchema,
  givenDoseAdvice,
  givenDoseGate,
  likelyDoseTime,
  recordGivenDose,
} from '@smidgen/core';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '../../../components';
import { useShortName } from '../../../hooks/use-short-name';
import { useNow } from '../../../services/use-now';
import { BlockedScreen } from '../blocks/BlockedScreen';
import { useDoseDraft } from '../dose-draft';
import { DoseForm } from './DoseForm';
import { SameDoseScreen } from './SameDoseScreen';
import { useArrivedDose } from './use-arrived-dose';

/** For a dose that was given before the app was opened. `day` presets the time within that day. */
export function GivenDoseScreen(): ReactElement {
  const day = daySchema.safeParse(useLocalSearchParams().day).data;
  const now = useNow();
  const name = useShortName();
  const { chart } = useDoseDraft();
  const defaultTime = day ? likelyDoseTime(chart, day, now) : undefined;
  const arrivedDose = useArrivedDose(defaultTime ?? now);
  const gate = givenDoseGate(chart, now);

  if (arrivedDose) return <SameDoseScreen dose={arrivedDose} />;
  if (gate.kind !== 'open') return <BlockedScreen block={gate} />;

  return (
    <DoseForm
      title="Dose already given"
      header={
        <Banner message="Enter what was really given, and when. The log will show that it was recorded without the safety check." />
      }
      defaultTime={defaultTime}
      adviceAt={(givenAt) => givenDoseAdvice(chart, gate.treatment, givenAt, now)}
      decide={recordGivenDose}
      savedMessage={`${name}’s dose is recorded`}
    />
  );
}

import { listText, type PatientChart } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../../components';
import { patientHref } from '../../../hooks/patient-routes';
import { useShortNames } from '../../../hooks/use-short-name';

/** One banner for all the patients who have a reaction open, with a way into each guide. */
export function OpenReactions({ charts }: { charts: PatientChart[] }): ReactElement {
  const router = useRouter();
  const nameOf = useShortNames();
  const patients = charts.map(({ patient }) => patient);
  const names = listText(patients.map(nameOf));

  return (
    <Banner
      tone="danger"
      icon="medkit"
      title={
        patients.length === 1
          ? `${names}’s reaction is still open`
          : `${names} each have a reaction open`
      }
    >
      {patients.map((patient) => (
        <Button
          key={patient.id}
          label={`Open the guide for ${nameOf(patient)}`}
          variant="card"
          onPress={() => router.push(patientHref(patient.id, 'reaction'))}
        />
      ))}
    </Banner>
  );
}

import { cancelVisit } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card, Text } from '../../../components';
import { patientHref } from '../../../hooks/patient-routes';
import { useChart } from '../../../store';
import { ConfirmedButton } from '../ConfirmedButton';

/** What Log dose asks first on the day of a visit. */
export function VisitQuestion(): ReactElement {
  const { patient } = useChart();
  const router = useRouter();
  return (
    <Card>
      <Text role="heading" variant="cardTitle">
        Was today’s dose given at the clinic?
      </Text>
      <Button
        label="Given at the clinic"
        onPress={() => router.replace(patientHref(patient.id, 'office-dose'))}
      />
      <ConfirmedButton
        label="The visit didn’t happen"
        variant="tint"
        question="Is today’s visit off?"
        message="Dose at home only if there was no dose at the clinic today, and there won’t be one."
        confirmLabel="Yes, it’s off"
        decide={cancelVisit}
        savedMessage="Today’s visit is off"
      />
    </Card>
  );
}

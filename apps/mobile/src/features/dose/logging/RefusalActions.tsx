import { extraDoseCircumstance, needsAcknowledgement } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../../components';
import { patientHref } from '../../../hooks/patient-routes';
import { useNow } from '../../../services/use-now';
import { AcknowledgeButton } from '../blocks/AcknowledgeButton';
import { EXTRA_DOSE_OFFERS } from '../blocks/block-words';
import { useDoseDraft } from '../dose-draft';

interface RefusalActionsProps {
  givenAt: Date;
  isNewDose: boolean;
}

/** A dose that was refused for its time was still eaten, so there is always a way to log it. */
export function RefusalActions({ givenAt, isNewDose }: RefusalActionsProps): ReactElement | null {
  const { chart, form } = useDoseDraft();
  const router = useRouter();
  const now = useNow();
  const circumstance = extraDoseCircumstance(chart, givenAt, now);

  function recordAsExtra(): void {
    form.setValue('givenAt', givenAt);
    router.replace(patientHref(chart.patient.id, 'extra-dose'));
  }

  if (circumstance !== 'second_dose' && needsAcknowledgement(chart, givenAt, now)) {
    return <AcknowledgeButton variant="tint" onSaved={() => form.clearErrors('givenAt')} />;
  }
  if (!circumstance || !isNewDose) return null;
  return <Button label={EXTRA_DOSE_OFFERS[circumstance]} variant="tint" onPress={recordAsExtra} />;
}

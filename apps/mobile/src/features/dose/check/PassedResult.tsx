import { doseGate, type ActiveTreatment } from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, DisclaimerLine, Text, useGoBack } from '../../../components';
import { patientHref } from '../../../hooks/patient-routes';
import { useNow } from '../../../services/use-now';
import { UnreadClinicNotes } from '../../allergist/UnreadClinicNotes';
import { BlockBanner } from '../blocks/BlockBanner';
import { useDoseDraft } from '../dose-draft';
import { useFreshLog } from '../fresh-log';
import { DoseResult } from '../result/DoseResult';
import { HowToGive } from '../result/HowToGive';
import { CheckingForEntries, CheckFrame } from './CheckFrame';

interface PassedResultProps {
  treatment: ActiveTreatment;
  onChangeAnswers: () => void;
}

/** Ends a check taken on its own. It never says to proceed while something blocks the dose. */
export function PassedResult({ treatment, onChangeAnswers }: PassedResultProps): ReactElement {
  const { chart } = useDoseDraft();
  const { status } = useFreshLog();
  const router = useRouter();
  const goBack = useGoBack();
  const gate = doseGate(chart, useNow());
  const logDose = (): void => router.replace(patientHref(chart.patient.id, 'log-dose'));
  if (status === 'checking') return <CheckingForEntries />;

  const footer =
    gate.kind === 'open' ? (
      <Button label="Log dose" onPress={logDose} />
    ) : (
      <Button label="OK" variant="tint" onPress={goBack} />
    );

  return (
    <CheckFrame treatment={treatment} footer={footer}>
      {gate.kind === 'open' ? (
        <>
          <DoseResult treatment={treatment} />
          <HowToGive treatment={treatment} />
        </>
      ) : (
        <>
          <UnreadClinicNotes />
          <BlockBanner block={gate} />
          <Text color="quiet">
            Your answers add no further wait. We’ll ask again before the next dose.
          </Text>
        </>
      )}
      <Button label="Change my answers" variant="text" size="small" onPress={onChangeAnswers} />
      <DisclaimerLine />
    </CheckFrame>
  );
}

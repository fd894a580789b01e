import { afterWait, checkedDoseAdvice, checkGate, hasPassed, logDose } from '@smidgen/core';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '../../../components';
import { patientHref } from '../../../hooks/patient-routes';
import { useShortName } from '../../../hooks/use-short-name';
import { useNow } from '../../../services/use-now';
import { BlockedScreen } from '../blocks/BlockedScreen';
import { CheckingForEntries } from '../check/CheckFrame';
import { useSafetyCheck } from '../check/use-safety-check';
import { ComingHoldNotice } from '../deferring/ComingHoldNotice';
import { useDoseDraft } from '../dose-draft';
import { useFreshLog } from '../fresh-log';
import { DoseResult } from '../result/DoseResult';
import { HowToGive } from '../result/HowToGive';
import { DoseForm } from './DoseForm';
import { SameDoseScreen } from './SameDoseScreen';
import { useArrivedDose } from './use-arrived-dose';

/** The form shows only while nothing blocks the dose and a passed safety check is in force. */
export function LogDoseScreen(): ReactElement {
  const now = useNow();
  const name = useShortName();
  const { chart } = useDoseDraft();
  const freshLog = useFreshLog();
  const arrivedDose = useArrivedDose(now);
  const { stage, changeAnswers } = useSafetyCheck(chart, now);
  const gate = checkGate(chart, now);

  if (arrivedDose) return <SameDoseScreen dose={arrivedDose} />;
  if (gate.kind !== 'open') return <BlockedScreen block={gate} />;
  if (!hasPassed(stage)) {
    // After "Change my answers" the old result is still in force, so the check is told where to start.
    const params = { for: 'dose', start: stage.kind };
    return <Redirect href={patientHref(chart.patient.id, 'check', params)} />;
  }
  if (freshLog.status === 'checking') return <CheckingForEntries />;

  const { treatment } = gate;
  const untilNow = afterWait(chart, now, now);
  return (
    <DoseForm
      title="Log dose"
      header={<DoseResult treatment={treatment} />}
      adviceAt={(givenAt) => checkedDoseAdvice(chart, treatment, givenAt, now)}
      decide={logDose}
      savedMessage={`${name}’s dose is logged`}
    >
      {untilNow.leftOutFoods.length > 0 && <ComingHoldNotice wait={untilNow} />}
      <HowToGive treatment={treatment} />
      <Button label="Change my answers" variant="text" size="small" onPress={changeAnswers} />
    </DoseForm>
  );
}

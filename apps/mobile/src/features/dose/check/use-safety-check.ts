import {
  answersInForce,
  checkStage,
  completeCheck,
  recordDeferral,
  unfinishedCheck,
  type CheckStage,
  type PatientChart,
  type SafetyAnswers,
} from '@smidgen/core';
import { useState } from 'react';
import { useServices } from '../../../services/context';
import { useActions, usePatientLocal } from '../../../store';

interface SafetyCheckState {
  stage: CheckStage;
  /** The answers from the last check that are still valid. */
  answers: SafetyAnswers;
  changeAnswers: () => void;
  /** Keeps the answers so far, so that a "yes" outlives closing the check. */
  remember: (answers: SafetyAnswers) => void;
  complete: (answers: SafetyAnswers) => Promise<void>;
}

/** With `asksAgain`, it begins at the questions even while a result is in force. */
export function useSafetyCheck(
  chart: PatientChart,
  now: Date,
  asksAgain = false,
): SafetyCheckState {
  const { clock, newId } = useServices();
  const { record, setPatientLocal } = useActions();
  const { seenPlan } = usePatientLocal(chart.patient.id);
  const [isAsking, setAsking] = useState(asksAgain);
  const stage = checkStage(chart, seenPlan, now);

  function remember(answers: SafetyAnswers): void {
    const safetyCheck = unfinishedCheck(chart, answers, { now: clock.now(), newId });
    setAsking(true);
    void setPatientLocal(chart.patient.id, { safetyCheck });
  }

  async function complete(answers: SafetyAnswers): Promise<void> {
    const safetyCheck = completeCheck(chart, answers, { now: clock.now(), newId });
    // Wait until the chart has it, or the result of the old answers would show.
    await setPatientLocal(chart.patient.id, { safetyCheck });
    await record(chart.patient.id, recordDeferral);
    setAsking(false);
  }

  return {
    stage: isAsking && stage.kind !== 'plan_changed' ? { kind: 'questions' } : stage,
    answers: answersInForce(chart, now),
    changeAnswers: () => setAsking(true),
    remember,
    complete,
  };
}

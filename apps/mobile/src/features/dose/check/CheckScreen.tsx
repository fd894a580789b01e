import {
  activeTreatment,
  checkGate,
  dayOf,
  hasPassed,
  isCheckCurrent,
  planKey,
  recordDeferral,
} from '@smidgen/core';
import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../../components';
import { patientHref } from '../../../hooks/patient-routes';
import { useServices } from '../../../services/context';
import { useNow } from '../../../services/use-now';
import { useActions } from '../../../store';
import { UnreadClinicNotes } from '../../allergist/UnreadClinicNotes';
import { BlockedScreen } from '../blocks/BlockedScreen';
import { DeferResult } from '../deferring/DeferResult';
import { SkipTodayButton } from '../deferring/SkipTodayButton';
import { useDoseDraft, wasFormShown } from '../dose-draft';
import { FirstDoseQuestion, useAsksFirstDose } from '../FirstDoseQuestion';
import { CheckFrame } from './CheckFrame';
import { PassedResult } from './PassedResult';
import { PlanChangeNotice } from './PlanChangeNotice';
import { Questions } from './Questions';
import { useSafetyCheck } from './use-safety-check';

/** A "yes" counts even if the check is closed, or the phone is put away, before its result. */
function useRecordDeferralOnLeaving(patientId: string): void {
  const { lifecycle } = useServices();
  const { record } = useActions();

  useEffect(() => {
    const save = (): void => void record(patientId, recordDeferral);
    const stopListening = lifecycle.onBackground(save);
    return () => {
      stopListening();
      save();
    };
  }, [lifecycle, record, patientId]);
}

/**
 * The safety check. With `for=dose` it is on the way to Log dose, and without, it is the
 * Defer/Reduce check on its own. With `start=questions` it asks even while a result is in force.
 */
export function CheckScreen(): ReactElement {
  const params = useLocalSearchParams<{ for?: 'dose'; start?: string }>();
  const router = useRouter();
  const now = useNow();
  const { chart, form, saveAndLeave } = useDoseDraft();
  const asksFirstDose = useAsksFirstDose(chart);
  const check = useSafetyCheck(chart, now, params.start === 'questions');
  const [hasLapsed] = useState(() => wasFormShown(form) && !isCheckCurrent(chart, now));
  const { stage, changeAnswers } = check;
  const patientId = chart.patient.id;
  const isForDose = params.for === 'dose';
  const treatment = activeTreatment(chart);
  const gate = checkGate(chart, now);
  useRecordDeferralOnLeaving(patientId);

  if (isForDose && gate.kind !== 'open') return <BlockedScreen block={gate} />;
  if (isForDose && hasPassed(stage)) return <Redirect href={patientHref(patientId, 'log-dose')} />;
  if (!treatment) return <BlockedScreen block={{ kind: 'no_plan' }} />;
  if (asksFirstDose) {
    return <FirstDoseQuestion treatment={treatment} leading="close" save={saveAndLeave} />;
  }

  switch (stage.kind) {
    case 'plan_changed':
      return (
        <CheckFrame treatment={treatment}>
          <UnreadClinicNotes />
          <PlanChangeNotice treatment={treatment} change={stage.change} />
        </CheckFrame>
      );
    case 'questions':
      return (
        <Questions
          // The key drops each "no" that was given yesterday, or to another plan.
          key={dayOf(now) + planKey(treatment)}
          treatment={treatment}
          initialAnswers={check.answers}
          hasLapsed={hasLapsed}
          onAnswer={check.remember}
          onComplete={check.complete}
        >
          {isForDose && (
            <Button
              label="Record a dose already given"
              variant="text"
              size="small"
              onPress={() => router.replace(patientHref(patientId, 'given-dose'))}
            />
          )}
          {gate.kind === 'open' && <SkipTodayButton variant="text" />}
        </Questions>
      );
    case 'defer':
      return <DeferResult treatment={treatment} result={stage} onChangeAnswers={changeAnswers} />;
    case 'proceed':
    case 'reduce':
      return <PassedResult treatment={treatment} onChangeAnswers={changeAnswers} />;
  }
}

import {
  currentPlan,
  firstName,
  givenDoseAdvice,
  likelyDoseTime,
  recordGivenDose,
  type Day,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useNow } from '../../services/use-now';
import { usePatientLocal } from '../../store';
import { BlockedScreen } from './BlockedScreen';
import { NewDoseForm } from './NewDoseForm';

/** For a dose that was given before the app was opened. `day` presets the time within that day. */
export function GivenDoseScreen({ day }: { day: Day | undefined }): ReactElement {
  const { chart, save } = useSaveOnce();
  const { safetyCheck: check } = usePatientLocal(chart.patient.id);
  const now = useNow();
  const plan = currentPlan(chart);

  if (chart.reactionOpen) return <BlockedScreen block={{ kind: 'reaction_open' }} />;
  if (!plan) return <BlockedScreen block={{ kind: 'no_plan' }} />;

  const givenAt = day ? likelyDoseTime(chart, day, now) : null;
  const advice = givenDoseAdvice(chart, plan, { givenAt: givenAt ?? now, check }, now);

  return (
    <NewDoseForm
      title="Dose already given"
      step={advice.step}
      initial={{ takenMg: advice.advisedMg, givenAt, note: '' }}
      advisedMgAt={(time) => givenDoseAdvice(chart, plan, { givenAt: time, check }, now).advisedMg}
      amountFollowsTime
      onSave={(input) =>
        save(
          (fresh, moment) => recordGivenDose(fresh, { ...input, check }, moment),
          `${firstName(chart.patient.name)}’s dose is recorded`,
        )
      }
      header={
        <Banner message="For a dose given in the past 24 hours. The log will show that it was recorded without the safety check." />
      }
    />
  );
}

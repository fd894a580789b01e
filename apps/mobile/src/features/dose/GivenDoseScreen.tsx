import { currentPlan, likelyDoseTime, recordGivenDose, stepAt, type Day } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Banner } from '../../components';
import { useNow } from '../../services/use-now';
import { BlockedScreen } from './BlockedScreen';
import { DoseForm } from './DoseForm';
import { useSaveOnce } from './use-save-once';

/** For a dose that was given before the app was opened. `day` presets the time within that day. */
export function GivenDoseScreen({ day }: { day: Day | undefined }): ReactElement {
  const { chart, save } = useSaveOnce();
  const now = useNow();
  const plan = currentPlan(chart);

  if (chart.reactionOpen) return <BlockedScreen block={{ kind: 'reaction_open' }} />;
  if (!plan) return <BlockedScreen block={{ kind: 'no_plan' }} />;

  const givenAt = day ? likelyDoseTime(chart, day, now) : null;
  const step = stepAt(chart, plan, givenAt ?? now, now);

  return (
    <DoseForm
      title="Dose already given"
      step={step}
      initial={{ takenMg: step.plannedMg, givenAt, note: '' }}
      advisedMgAt={(time) => stepAt(chart, plan, time, now).plannedMg}
      onSave={(input) =>
        save((fresh, moment) => recordGivenDose(fresh, input, moment), 'Dose recorded')
      }
      header={
        <Banner message="For a dose given in the past 24 hours. The log will show that it was recorded without the safety check." />
      }
    />
  );
}

import type { PatientChart } from '@smidgen/core';
import { useState } from 'react';
import { useToast } from '../components';
import { useServices } from '../services/context';
import {
  useActions,
  useChart,
  useDelaySignOut,
  useRecordsAtOpening,
  type Decide,
  type Outcome,
} from '../store';

export interface SaveOnce {
  chart: PatientChart;
  save: (decide: Decide, savedMessage?: string) => Promise<Outcome>;
}

/**
 * For a screen that saves one thing and closes. From the save on, its chart is frozen, so that
 * the screen does not turn into "already logged" while it slides away.
 */
export function useSaveOnce(beforeSave?: () => Promise<void>): SaveOnce {
  const chart = useChart();
  const { record } = useActions();
  const { haptics } = useServices();
  const toast = useToast();
  const [chartAtSave, setChartAtSave] = useState<PatientChart | null>(null);
  useDelaySignOut();

  async function save(decide: Decide, savedMessage?: string): Promise<Outcome> {
    setChartAtSave(chart);
    await beforeSave?.();
    const outcome = await record(chart.patient.id, decide);
    if (outcome.ok) {
      haptics.success();
      if (savedMessage) toast(savedMessage);
    } else {
      haptics.warning();
      setChartAtSave(null);
    }
    return outcome;
  }

  return { chart: chartAtSave ?? chart, save };
}

/**
 * `useSaveOnce`, for a form that starts out filled in from a record. Only what differs from the
 * version that it was opened on is saved, so another phone's edit that arrives meanwhile is kept.
 */
export function useSaveEdit(): SaveOnce {
  const once = useSaveOnce();
  const openedOn = useRecordsAtOpening(once.chart.patient.id);
  return {
    ...once,
    save: (decide, savedMessage) =>
      once.save((chart, context) => ({ ...decide(chart, context), openedOn }), savedMessage),
  };
}

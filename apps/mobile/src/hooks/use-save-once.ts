import type { Chart } from '@smidgen/core';
import { useState } from 'react';
import { useToast } from '../components';
import { useServices } from '../services/context';
import { useActions, useChart, type Decide, type Outcome } from '../store';

export interface SaveOnce {
  chart: Chart;
  save: (decide: Decide, savedMessage: string) => Promise<Outcome>;
}

/**
 * For a screen that saves one thing and closes. From the save on, its chart stands still, so that
 * the screen does not turn into "already logged" while it slides away.
 */
export function useSaveOnce(): SaveOnce {
  const chart = useChart();
  const { record } = useActions();
  const { haptics } = useServices();
  const toast = useToast();
  const [chartAtSave, setChartAtSave] = useState<Chart | null>(null);

  async function save(decide: Decide, savedMessage: string): Promise<Outcome> {
    setChartAtSave(chart);
    const outcome = await record(chart.patient.id, decide);
    if (outcome.ok) {
      haptics.success();
      toast(savedMessage);
    } else {
      haptics.warning();
      setChartAtSave(null);
    }
    return outcome;
  }

  return { chart: chartAtSave ?? chart, save };
}

import { useToast } from '../components';
import { useActions, useChart, type Decide } from '../store';

/** Saves for the route's patient from a control with no form. A refusal shows as a toast. */
export function useQuickSave(): (decide: Decide, onSaved?: () => void) => Promise<void> {
  const { patient } = useChart();
  const { record } = useActions();
  const toast = useToast();

  return async (decide, onSaved) => {
    const outcome = await record(patient.id, decide);
    if (outcome.ok) onSaved?.();
    else toast(outcome.message, 'problem');
  };
}

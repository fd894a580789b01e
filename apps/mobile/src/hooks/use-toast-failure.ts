import { useToast } from '../components';
import type { Outcome } from '../store';

/** For an action with no form or sheet in which to say why it failed. */
export function useToastFailure(): (outcome: Outcome) => void {
  const toast = useToast();

  return (outcome) => {
    if (!outcome.ok) toast(outcome.message, 'problem');
  };
}

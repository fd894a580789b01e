import { useToast } from '../components';
import { useActions } from '../store';

/** For pull to refresh. A pull that failed in silence would pass for being up to date. */
export function useSyncOnPull(): () => Promise<void> {
  const { syncNow } = useActions();
  const toast = useToast();
  return async () => {
    const outcome = await syncNow();
    if (!outcome.ok) toast(outcome.message, 'problem');
  };
}

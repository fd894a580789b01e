import { useActions } from '../store';
import { useToastFailure } from './use-toast-failure';

/** For pull to refresh. It shows a failure, or the screen would look up to date when it is not. */
export function useManualSync(): () => Promise<void> {
  const { syncNow } = useActions();
  const toastFailure = useToastFailure();
  return () => syncNow().then(toastFailure);
}

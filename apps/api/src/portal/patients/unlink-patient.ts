import { endLink } from '../../services/links/unlink';
import type { StaffContext } from '../context';
import { withLockedPatient } from './change-patient';

export function unlinkPatient(context: StaffContext, linkId: string): Promise<void> {
  return withLockedPatient(context, linkId, 'unlinked', ({ account, chart, now }) =>
    endLink(account, chart, 'clinic', now),
  );
}

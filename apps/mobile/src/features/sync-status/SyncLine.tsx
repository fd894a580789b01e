import type { ReactElement } from 'react';
import { IconLine } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useSyncStatus } from '../../store';
import { syncSummary } from './sync-words';

export function SyncLine({ now }: { now: Date }): ReactElement {
  const { icon, text } = syncSummary(useSyncStatus(), useFormats(), now);
  return (
    <IconLine icon={icon} color="quiet" centered>
      {text}
    </IconLine>
  );
}

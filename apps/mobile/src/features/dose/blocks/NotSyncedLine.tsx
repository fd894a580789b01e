import type { ReactElement } from 'react';
import { IconLine } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import { useSyncStatus } from '../../../store';

/** For a block that rests on days with no dose, which this phone alone can't vouch for. */
export function NotSyncedLine(): ReactElement | null {
  const { hasOtherPhones, failure, lastSyncedAt } = useSyncStatus();
  const formats = useFormats();
  const now = useNow();
  if (!hasOtherPhones || failure === null || lastSyncedAt === null) return null;

  return (
    <IconLine icon="cloud-offline-outline" variant="body">
      {`This phone last checked for new entries ${formats.ago(lastSyncedAt, now)}. Connect to see any doses that another phone has logged.`}
    </IconLine>
  );
}

import type { ReactElement } from 'react';
import { Icon, Inline, Text } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useSyncStatus } from '../../store';
import { syncSummary } from './sync-words';

export function SyncLine({ now }: { now: Date }): ReactElement {
  const { icon, text } = syncSummary(useSyncStatus(), useFormats(), now);
  return (
    <Inline justify="center">
      <Icon name={icon} size={18} color="quiet" />
      <Text variant="hint" color="quiet">
        {text}
      </Text>
    </Inline>
  );
}

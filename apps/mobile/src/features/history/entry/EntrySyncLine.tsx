import { joinFacts, shortTime, type Entry, type Instant } from '@smidgen/core';
import type { ReactElement } from 'react';
import { IconLine, type IconName } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import type { EntrySync } from '../../../store';
import { SYNC_LABELS } from '../../sync-status/sync-words';

const ICONS: Record<EntrySync['syncState'], IconName> = {
  pending: 'cloud-upload-outline',
  synced: 'cloud-done-outline',
  needs_attention: 'cloud-offline-outline',
};

/** The phone's time and the server's, as "Logged 7:04 PM · synced 7:05 PM". */
export function EntrySyncLine({ entry, sync }: { entry: Entry; sync: EntrySync }): ReactElement {
  const { syncState, serverTime } = sync;
  const formats = useFormats();
  const time = (instant: Instant): string => shortTime(instant, entry, formats);
  const label = SYNC_LABELS[syncState];

  const parts = [
    `Logged ${time(entry.createdAt)}`,
    entry.editedAt && `edited ${time(entry.editedAt)}`,
    syncState === 'synced' && serverTime ? `${label} ${time(serverTime)}` : label,
  ];
  return (
    <IconLine icon={ICONS[syncState]} color="quiet" centered>
      {joinFacts(...parts)}
    </IconLine>
  );
}

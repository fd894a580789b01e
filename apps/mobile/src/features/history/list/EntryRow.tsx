import { describeItem, notedEntries, type LogItem } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Hint, IconLine, Row, Text } from '../../../components';
import { useOpenScreen } from '../../../hooks/patient-routes';
import { useFormats } from '../../../services/use-formats';
import { useChart, useEntrySync } from '../../../store';
import { SYNC_LABELS } from '../../sync-status/sync-words';
import { entryIcon } from '../entry-icon';
import { FlagBadges } from '../FlagBadges';
import { rowSubtitle } from './row-subtitle';

export function EntryRow({ item, now }: { item: LogItem; now: Date }): ReactElement {
  const { entry, addedNotes, related } = item;
  const open = useOpenScreen();
  const formats = useFormats();
  const hasOtherPhones = useChart().phone?.hasOtherPhones ?? false;
  const sync = useEntrySync(entry, [...related, ...addedNotes]);

  const { title, tone, summary } = describeItem(item, formats);
  const latestNote = (addedNotes.at(-1) ?? notedEntries(item).at(-1))?.note;

  return (
    <Row
      icon={entryIcon(item)}
      tone={tone}
      title={title}
      subtitle={rowSubtitle(item, { sync, hasOtherPhones, now, formats })}
      onPress={() => open('entries/[entryId]', { entryId: entry.id })}
    >
      {summary.length > 0 && <Text variant="hint">{summary.join('\n')}</Text>}
      {Boolean(latestNote) && <Hint numberOfLines={1}>“{latestNote}”</Hint>}
      {sync.syncState === 'needs_attention' && (
        <IconLine icon="cloud-offline-outline" variant="label" color="warning">
          {SYNC_LABELS.needs_attention}
        </IconLine>
      )}
      <FlagBadges item={item} />
    </Row>
  );
}

import {
  dayAtOffset,
  describeEntry,
  shortTime,
  type Entry,
  type Formats,
  type LogItem,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { Icon, Inline, Row, Text } from '../../components';
import { useOpenPage } from '../../hooks/use-open-page';
import { useFormats } from '../../services/use-formats';
import { useEntrySync, type EntrySync } from '../../store';
import { SYNC_LABELS } from '../sync-status/sync-words';
import { entryIcon } from './entry-icon';
import { FlagBadges } from './FlagBadges';

export function EntryRow({ item }: { item: LogItem }): ReactElement {
  const { entry, addedNotes } = item;
  const open = useOpenPage();
  const formats = useFormats();
  const sync = useEntrySync(entry);

  const { title, tone, summary } = describeEntry(entry, formats);
  const times = [shortTime(entry.deviceTime, entry, formats), syncText(sync, entry, formats)];
  const latestNote = (addedNotes.at(-1) ?? entry).note;

  return (
    <Row
      icon={entryIcon(entry)}
      tone={tone}
      title={title}
      subtitle={times.filter(Boolean).join(' · ')}
      onPress={() => open(`entries/${entry.id}`)}
    >
      {summary !== '' && <Text variant="hint">{summary}</Text>}
      {latestNote !== '' && (
        <Text variant="hint" color="quiet" numberOfLines={1}>
          “{latestNote}”
        </Text>
      )}
      {sync.syncState === 'needs_attention' && (
        <Inline gap="xs">
          <Icon name="cloud-offline-outline" size={16} color="warning" />
          <Text variant="hint" weight={600} color="warning">
            {SYNC_LABELS.needs_attention}
          </Text>
        </Inline>
      )}
      <FlagBadges item={item} />
    </Row>
  );
}

function syncText({ syncState, serverTime }: EntrySync, entry: Entry, formats: Formats): string {
  // A refusal has a line of its own, and the clinic's entries come from the server.
  if (syncState === 'needs_attention' || entry.author === 'clinic') return '';
  if (syncState === 'pending' || !serverTime) return SYNC_LABELS[syncState];

  // The row has room for the time or the date. The entry's own page gives both.
  const day = dayAtOffset(serverTime, entry.utcOffsetMinutes);
  const when = day === entry.day ? shortTime(serverTime, entry, formats) : formats.shortDate(day);
  return `${SYNC_LABELS.synced} ${when}`;
}

import { describeEntry, doseOfReaction, type Dose, type LogItem } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Card, Column, IconTile, Inline, Screen, Text } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useAccess, useChart, useEntrySync, useHistory } from '../../store';
import { ReactionTimeline } from '../reaction/ReactionTimeline';
import { planFacts, recordFacts } from './entry-facts';
import { entryIcon } from './entry-icon';
import { EditableUntil, EntryActions } from './EntryActions';
import { DoubleDoseBanner, MissedDoseBanner, RefusalBanner } from './EntryBanners';
import { EntryNotes } from './EntryNotes';
import { FactGroup } from './FactGroup';
import { FlagBadges } from './FlagBadges';
import { NoSuchEntry } from './NoSuchEntry';
import { ReadOnlyBanner } from './ReadOnlyBanner';
import { useLogItems } from './use-log-items';
import { useRouteEntry } from './use-route-entry';

export function EntryScreen(): ReactElement {
  const { entries, loading } = useHistory();
  const items = useLogItems(entries);
  const entry = useRouteEntry(entries);
  if (!entry) return <NoSuchEntry loading={loading} />;

  const unlisted = { entry, addedNotes: [], sharesDayWithDose: false };
  const item = items.find((listed) => listed.entry === entry) ?? unlisted;
  return <EntryDetail item={item} dose={doseOfReaction(entry, entries)} />;
}

function EntryDetail({ item, dose }: { item: LogItem; dose: Dose | undefined }): ReactElement {
  const { entry } = item;
  const formats = useFormats();
  const { patient } = useChart();
  const { locked } = useAccess();
  const sync = useEntrySync(entry);
  const canChange = !locked && !entry.removedAt;

  return (
    <Screen
      title="Log entry"
      subtitle={patient.name}
      footer={canChange && <EntryActions item={item} />}
    >
      {sync.syncState === 'needs_attention' && <RefusalBanner reason={sync.refusal} />}
      <EntryCard item={item} />
      {item.sharesDayWithDose && <DoubleDoseBanner />}
      {canChange && <MissedDoseBanner entry={entry} />}
      {entry.kind === 'reaction' && <ReactionTimeline reaction={entry} dose={dose} />}
      <EntryNotes item={item} />
      <FactGroup
        label="Details"
        facts={[...planFacts(entry, formats), ...recordFacts(entry, sync, formats)]}
      />
      {canChange && <EditableUntil entry={entry} />}
      <ReadOnlyBanner />
    </Screen>
  );
}

function EntryCard({ item }: { item: LogItem }): ReactElement {
  const { entry } = item;
  const formats = useFormats();
  const { title, tone, details } = describeEntry(entry, formats);
  // A reaction's timeline tells the same in more depth.
  const lines = entry.kind === 'reaction' ? [] : details;

  return (
    <Card>
      <Inline gap="md">
        <IconTile icon={entryIcon(entry)} tone={tone} size={56} />
        <Column fill>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="quiet">{formats.longDate(entry.day)}</Text>
        </Column>
      </Inline>
      {lines.length > 0 && <Text>{lines.join('\n')}</Text>}
      <FlagBadges item={item} />
    </Card>
  );
}

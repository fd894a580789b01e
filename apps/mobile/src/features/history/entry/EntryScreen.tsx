import { dayOf, itemOfEntry, type Entry } from '@smidgen/core';
import { useMemo, type ReactElement } from 'react';
import { Screen } from '../../../components';
import { useShortName } from '../../../hooks/use-short-name';
import { useFormats } from '../../../services/use-formats';
import { useAccess, useEntrySync, useMonthlyLog } from '../../../store';
import { ReactionTimeline } from '../../reaction/ReactionTimeline';
import { NoSuchEntry } from '../NoSuchEntry';
import { ReadOnlyBanner } from '../ReadOnlyBanner';
import { useMinute } from '../use-minute';
import { useRouteEntry } from '../use-route-entry';
import { EditableUntil, EntryActions } from './EntryActions';
import { DoubleDoseBanner, MissedDoseBanner, RefusalBanner } from './EntryBanners';
import { EntryHero } from './EntryHero';
import { EntryStory } from './EntryStory';
import { EntrySyncLine } from './EntrySyncLine';

export function EntryScreen(): ReactElement {
  const entry = useRouteEntry();
  return entry ? <EntryDetail opened={entry} /> : <NoSuchEntry />;
}

function EntryDetail({ opened }: { opened: Entry }): ReactElement {
  const now = useMinute();
  const formats = useFormats();
  const patientName = useShortName();
  const { locked } = useAccess();
  const log = useMonthlyLog();
  const item = useMemo(() => itemOfEntry(log, opened, now), [log, opened, now]);
  const { entry, related, intake } = item;
  const sync = useEntrySync(entry, related);

  const canChange = !locked && !entry.removedAt;
  const year = entry.day.slice(0, 4);

  return (
    <Screen
      title={`${formats.weekday(entry.day)}, ${formats.shortDate(entry.day)}`}
      subtitle={dayOf(now).startsWith(year) ? patientName : `${patientName} · ${year}`}
      footer={canChange && <EntryActions item={item} />}
    >
      {sync.syncState === 'needs_attention' && <RefusalBanner reason={sync.refusal} />}
      <EntryHero item={item} />
      {item.sharesDayWithDose && <DoubleDoseBanner day={entry.day} canChange={canChange} />}
      {canChange && <MissedDoseBanner entry={entry} />}
      {entry.kind === 'reaction' && (
        <ReactionTimeline reaction={entry} intake={intake ?? undefined} />
      )}
      <EntryStory item={item} />
      <EntrySyncLine entry={entry} sync={sync} />
      {canChange && !item.isStillOpen && <EditableUntil entry={entry} />}
      <ReadOnlyBanner />
    </Screen>
  );
}

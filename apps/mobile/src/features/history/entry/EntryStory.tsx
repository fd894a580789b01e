import {
  entryStory,
  type Entry,
  type LogItem,
  type StoryLine,
  type StoryTopic,
} from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Group, Row, Text, type IconName } from '../../../components';
import { patientHref } from '../../../hooks/patient-routes';
import { useFormats } from '../../../services/use-formats';
import { useChart, useEntrySync } from '../../../store';
import { SYNC_LABELS } from '../../sync-status/sync-words';

const ICONS: Record<StoryTopic, IconName> = {
  check: 'shield-checkmark-outline',
  lower_dose: 'arrow-down',
  given: 'restaurant-outline',
  fine: 'happy-outline',
  not_eaten: 'pie-chart-outline',
  reaction: 'alert',
  clinic: 'business-outline',
  step: 'footsteps-outline',
  time: 'time-outline',
  record: 'create-outline',
};

export function EntryStory({ item }: { item: LogItem }): ReactElement | null {
  const lines = entryStory(item, useFormats());
  if (lines.length === 0 && item.addedNotes.length === 0) return null;

  return (
    <Group>
      {lines.map((line, index) => (
        <StoryRow key={index} {...line} />
      ))}
      {item.addedNotes.map((note) => (
        <AddedNoteRow key={note.id} entry={note} />
      ))}
    </Group>
  );
}

/** It pushes, so that Back returns to this entry. */
function useOpenEntry(): (entryId: string) => void {
  const router = useRouter();
  const { patient } = useChart();
  return (entryId) => router.push(patientHref(patient.id, 'entries/[entryId]', { entryId }));
}

function StoryRow({ topic, title, detail, note, tone, entryId }: StoryLine): ReactElement {
  const openEntry = useOpenEntry();
  return (
    <Row
      icon={ICONS[topic]}
      tone={tone}
      title={title}
      subtitle={detail}
      onPress={entryId ? () => openEntry(entryId) : undefined}
    >
      {Boolean(note) && (
        <Text selectable variant="hint">
          “{note}”
        </Text>
      )}
    </Row>
  );
}

/** An added note is a record of its own, so it opens like any entry. */
function AddedNoteRow({ entry }: { entry: Entry }): ReactElement {
  const { id, day, authorName, note } = entry;
  const openEntry = useOpenEntry();
  const formats = useFormats();
  const { syncState } = useEntrySync(entry);

  return (
    <Row
      icon="chatbubble-outline"
      title={authorName ? `Note added by ${authorName}` : 'Note added'}
      subtitle={`${formats.date(day)} · ${SYNC_LABELS[syncState]}`}
      onPress={() => openEntry(id)}
    >
      <Text variant="hint">“{note}”</Text>
    </Row>
  );
}

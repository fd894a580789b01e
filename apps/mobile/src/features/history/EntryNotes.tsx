import { type Entry, type LogItem } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Group, Icon, Inline, Text, Touchable } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useEntrySync } from '../../store';
import { SYNC_LABELS } from '../sync-status/sync-words';

export function EntryNotes({ item }: { item: LogItem }): ReactElement | null {
  const { entry, addedNotes } = item;
  if (entry.note === '' && addedNotes.length === 0) return null;

  return (
    <Group label="Notes">
      {entry.note !== '' && (
        <Text selectable style={styles.note}>
          {entry.note}
        </Text>
      )}
      {addedNotes.map((note) => (
        <AddedNoteRow key={note.id} entry={note} />
      ))}
    </Group>
  );
}

/** An added note is a record of its own, so it opens like any entry. */
function AddedNoteRow({ entry }: { entry: Entry }): ReactElement {
  const router = useRouter();
  const formats = useFormats();
  const { syncState } = useEntrySync(entry);

  return (
    <Touchable onPress={() => router.push(`/patients/${entry.patientId}/entries/${entry.id}`)}>
      <Inline style={styles.note}>
        <Column fill gap="xs">
          <Text>{entry.note}</Text>
          <Text variant="hint" color="quiet">
            Added {formats.date(entry.day)} · {SYNC_LABELS[syncState]}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="quiet" />
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: SPACE.md } });

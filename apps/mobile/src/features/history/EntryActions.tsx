import {
  canEdit,
  canRecordMissedDose,
  editableUntil,
  type Entry,
  type LogItem,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Inline, Text } from '../../components';
import { useOpenPage } from '../../hooks/use-open-page';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { DeleteButton } from './DeleteButton';

export function EntryActions({ item }: { item: LogItem }): ReactElement {
  const { entry } = item;
  const now = useNow();
  const open = useOpenPage();

  if (canEdit(entry, now)) {
    const editor = entry.kind === 'reaction' ? 'past-reaction' : 'edit-entry';
    return (
      <Inline wrap>
        <DeleteButton item={item} style={styles.half} />
        <Button
          label="Edit"
          icon="create-outline"
          onPress={() => open(`${editor}?entryId=${entry.id}`)}
          style={styles.half}
        />
      </Inline>
    );
  }

  return (
    <>
      {canRecordMissedDose(entry, now) && (
        <Button label="Record the dose" onPress={() => open(`log-dose?given=1&day=${entry.day}`)} />
      )}
      <Button
        label="Add a note"
        icon="chatbubble-outline"
        variant="tint"
        onPress={() => open(`add-note?entryId=${entry.id}`)}
      />
    </>
  );
}

export function EditableUntil({ entry }: { entry: Entry }): ReactElement | null {
  const now = useNow();
  const formats = useFormats();

  if (!canEdit(entry, now)) return null;
  return (
    <Text variant="fine" color="quiet" align="center">
      You can change this until {formats.when(editableUntil(entry), now)}.
    </Text>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });

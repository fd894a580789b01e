import { canEdit, canRecordMissedDose, editableUntil, type LogItem } from '@smidgen/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Inline, Text } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useChart } from '../../store';
import { useOpenPage } from '../dose/use-open-page';
import { DeleteButton } from './DeleteButton';

export function EntryActions({ item }: { item: LogItem }): ReactElement {
  const { entry } = item;
  const now = useNow();
  const chart = useChart();
  const formats = useFormats();
  const open = useOpenPage();

  if (canEdit(entry, now)) {
    const editor = entry.kind === 'reaction' ? 'past-reaction' : 'edit-entry';
    return (
      <>
        <Text variant="fine" color="quiet" align="center">
          You can change this until {formats.when(editableUntil(entry), now)}.
        </Text>
        <Inline wrap>
          <DeleteButton item={item} style={styles.half} />
          <Button
            label="Edit"
            icon="create-outline"
            onPress={() => open(`${editor}?entryId=${entry.id}`)}
            style={styles.half}
          />
        </Inline>
      </>
    );
  }

  return (
    <>
      {canRecordMissedDose(entry, chart, now) && (
        <>
          <Text variant="fine" color="quiet" align="center">
            Was it given after all? Never give extra to catch up.
          </Text>
          <Button
            label="Record the dose"
            onPress={() => open(`log-dose?given=1&day=${entry.day}`)}
          />
        </>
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

const styles = StyleSheet.create({ half: { flexGrow: 1 } });

import { describeRemoval, removeEntry, type LogItem } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, ConfirmSheet, useGoBack } from '../../components';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useNow } from '../../services/use-now';

interface DeleteButtonProps {
  item: LogItem;
  style: StyleProp<ViewStyle>;
}

export function DeleteButton({ item, style }: DeleteButtonProps): ReactElement {
  const now = useNow();
  const { chart, save } = useSaveOnce();
  const goBack = useGoBack();
  const [asking, setAsking] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function remove(): Promise<void> {
    const outcome = await save(
      (fresh, moment) => removeEntry(fresh, item.entry.id, moment),
      'Entry deleted',
    );
    if (!outcome.ok) return setFailure(outcome.message);
    goBack();
  }

  function close(): void {
    setAsking(false);
    setFailure(null);
  }

  return (
    <>
      <Button
        label="Delete"
        icon="trash-outline"
        variant="dangerTint"
        onPress={() => setAsking(true)}
        style={style}
      />
      <ConfirmSheet
        visible={asking}
        title="Delete this entry?"
        message={describeRemoval(item, chart, now)}
        confirmLabel="Delete entry"
        cancelLabel="Keep it"
        destructive
        error={failure}
        onConfirm={remove}
        onClose={close}
      />
    </>
  );
}

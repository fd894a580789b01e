import { describeRemoval, removeEntry, type LogItem } from '@smidgen/core';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button, ConfirmSheet, useGoBack } from '../../components';
import { useConfirmation } from '../../hooks/use-confirmation';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useNow } from '../../services/use-now';
import type { Decide } from '../../store';

interface DeleteButtonProps {
  item: LogItem;
  style: StyleProp<ViewStyle>;
}

export function DeleteButton({ item, style }: DeleteButtonProps): ReactElement {
  const now = useNow();
  const { chart, save } = useSaveOnce();
  const goBack = useGoBack();
  const decide: Decide = (fresh, moment) => removeEntry(fresh, item.entry.id, moment);
  const { ask, sheetProps } = useConfirmation(() => save(decide, 'Entry deleted'), goBack);

  return (
    <>
      <Button
        label="Delete"
        icon="trash-outline"
        variant="dangerTint"
        onPress={ask}
        style={style}
      />
      <ConfirmSheet
        {...sheetProps}
        title="Delete this entry?"
        message={describeRemoval(item, chart, now)}
        confirmLabel="Delete entry"
        cancelLabel="Keep it"
        destructive
      />
    </>
  );
}

import { describeRemoval, removeEntry, type LogItem } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button, ConfirmSheet, useGoBack } from '../../../components';
import { useConfirmation } from '../../../hooks/use-confirmation';
import { useSaveOnce } from '../../../hooks/use-save-once';
import { useNow } from '../../../services/use-now';
import type { Decide } from '../../../store';

export function DeleteButton({ item }: { item: LogItem }): ReactElement {
  const now = useNow();
  const { chart, save } = useSaveOnce();
  const goBack = useGoBack();
  const decide: Decide = (fresh, context) => removeEntry(fresh, item.entry.id, context);
  const { ask, sheetProps } = useConfirmation(() => save(decide, 'Entry deleted'), goBack);

  return (
    <>
      <Button label="Delete" variant="dangerText" onPress={ask} />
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

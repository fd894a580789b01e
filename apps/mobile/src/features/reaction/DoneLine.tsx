import type { ActionDone } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Button, Icon, Inline, Text } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';

interface DoneLineProps {
  done: ActionDone;
  onUndo: (done: ActionDone) => void;
}

export function DoneLine({ done, onUndo }: DoneLineProps): ReactElement {
  const formats = useFormats();
  const now = useNow();

  return (
    <Inline wrap gap="xs">
      <Icon name="checkmark-circle" color="good" />
      <Text variant="strong" color="good">
        {`Done ${formats.when(done.doneAt, now)}`}
      </Text>
      <Button
        label="Undo"
        accessibilityLabel={`Undo: ${done.text}`}
        variant="text"
        size="small"
        onPress={() => onUndo(done)}
      />
    </Inline>
  );
}

import type { ReactElement } from 'react';
import { IconLine } from '../basics/IconLine';
import { Column } from '../basics/Layout';
import { Text } from '../basics/Text';
import { Button } from '../buttons/Button';
import { useDelayTouches } from '../buttons/touch-guard';
import type { PressHandler } from '../buttons/use-single-press';
import { Card } from './Card';

interface Note {
  /** Who wrote it, such as "Nina Park, Riverside Allergy". */
  from: string;
  note: string;
}

interface ClinicNoteProps extends Note {
  /** Older notes, which follow in smaller type. */
  earlier?: Note[];
  /** Adds a "Got it" button. */
  onAcknowledge?: PressHandler;
}

export function ClinicNote({
  from,
  note,
  earlier = [],
  onAcknowledge,
}: ClinicNoteProps): ReactElement {
  useDelayTouches(note);
  return (
    <Card tone="clinic">
      <Column gap="sm">
        <IconLine icon="chatbubble-ellipses" variant="strong">
          {from}
        </IconLine>
        <Text color="text">{note}</Text>
      </Column>
      {earlier.map((older) => (
        <Column key={older.from + older.note}>
          <Text variant="label">{older.from}</Text>
          <Text variant="hint" color="text">
            {older.note}
          </Text>
        </Column>
      ))}
      {onAcknowledge && (
        <Button label="Got it" variant="card" size="small" onPress={onAcknowledge} />
      )}
    </Card>
  );
}

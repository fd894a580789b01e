import {
  canEdit,
  canRecordMissedDose,
  editableUntil,
  type Entry,
  type LogItem,
} from '@smidgen/core';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, ButtonRow, FinePrint } from '../../../components';
import { patientHref, useOpenScreen } from '../../../hooks/patient-routes';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import { DeleteButton } from './DeleteButton';

export function EntryActions({ item }: { item: LogItem }): ReactElement {
  const { entry } = item;
  const now = useNow();
  const open = useOpenScreen();

  if (item.isStillOpen) {
    return (
      <Button label="Open the Reaction Guide" variant="danger" onPress={() => open('reaction')} />
    );
  }

  const isEditable = canEdit(entry, now);
  const editor = entry.kind === 'reaction' ? 'past-reaction' : 'edit-entry';
  return (
    <>
      {canRecordMissedDose(entry, now) && (
        <Button label="Record the dose" onPress={() => open('given-dose', { day: entry.day })} />
      )}
      <ButtonRow>
        {isEditable && (
          <Button label="Edit" variant="tint" onPress={() => open(editor, { entryId: entry.id })} />
        )}
        <Button
          label="Add a note"
          variant="tint"
          onPress={() => open('add-note', { entryId: entry.id })}
        />
      </ButtonRow>
      {isEditable && <RemoveButton item={item} />}
    </>
  );
}

function RemoveButton({ item }: { item: LogItem }): ReactElement | null {
  const router = useRouter();

  // If two phones each deleted one of a day's two doses, the day would have no dose.
  if (item.sharesDayWithDose) return null;
  if (!item.related.some(({ kind }) => kind === 'step_change')) return <DeleteButton item={item} />;
  return (
    <Button
      label="Undo it on the Plan tab"
      variant="text"
      onPress={() => router.dismissTo(patientHref(item.entry.patientId, 'plan'))}
    />
  );
}

export function EditableUntil({ entry }: { entry: Entry }): ReactElement | null {
  const now = useNow();
  const formats = useFormats();

  if (!canEdit(entry, now)) return null;
  return (
    <FinePrint>You can change this until {formats.when(editableUntil(entry), now)}.</FinePrint>
  );
}

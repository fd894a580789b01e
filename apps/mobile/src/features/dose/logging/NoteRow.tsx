import { LIMITS } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ExpandingRow, FormTextField } from '../../../components';
import { useDoseDraft } from '../dose-draft';

/** The dose's note. It stays folded while it is empty. */
export function NoteRow({ placeholder }: { placeholder: string }): ReactElement {
  const { control } = useDoseDraft().form;
  const isEmpty = useWatch({ control, name: 'note' }) === '';
  return (
    <ExpandingRow
      title="Note"
      placeholder={isEmpty ? 'Optional' : 'Added'}
      startExpanded={!isEmpty}
    >
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        hideLabel
        placeholder={placeholder}
        maxLength={LIMITS.noteCharacters}
        autoFocus={isEmpty}
        multiline
      />
    </ExpandingRow>
  );
}

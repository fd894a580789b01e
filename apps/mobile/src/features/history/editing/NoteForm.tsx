import { zodResolver } from '@hookform/resolvers/zod';
import {
  describeEntry,
  noteSchema,
  type PatientChart,
  type Decision,
  type Entry,
  type RuleContext,
  type NoteInput,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField, SaveButton, Screen } from '../../../components';
import { useSaveAndLeave } from '../../../hooks/use-save-and-leave';
import { useSaveEdit } from '../../../hooks/use-save-once';
import { useShortName } from '../../../hooks/use-short-name';
import { useFormats } from '../../../services/use-formats';

const noteFormSchema = z.object({ note: noteSchema });

interface NoteFormProps {
  entry: Entry;
  title: string;
  hint?: string;
  initialNote: string;
  decide: (chart: PatientChart, input: NoteInput, context: RuleContext) => Decision;
}

export function NoteForm({ entry, title, hint, initialNote, decide }: NoteFormProps): ReactElement {
  const formats = useFormats();
  const { save } = useSaveEdit();
  const patientName = useShortName();
  const form = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { note: initialNote },
  });
  const { saveAndLeave, error, leaveSheet } = useSaveAndLeave(form, ['note']);

  function submit({ note }: { note: string }): Promise<void> {
    const input = { entryId: entry.id, note };
    return saveAndLeave(() =>
      save((fresh, context) => decide(fresh, input, context), 'Note saved'),
    );
  }

  const about = [patientName, describeEntry(entry, formats).title, formats.shortDate(entry.day)];
  const footer = <SaveButton label="Save note" error={error} onPress={form.handleSubmit(submit)} />;

  return (
    <Screen title={title} subtitle={about.join(' · ')} footer={footer}>
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        hint={hint}
        multiline
        autoFocus
      />
      {leaveSheet}
    </Screen>
  );
}

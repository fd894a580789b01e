import { zodResolver } from '@hookform/resolvers/zod';
import {
  describeEntry,
  noteSchema,
  type Chart,
  type Decision,
  type Entry,
  type Moment,
  type NoteInput,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField, SaveButton, Screen } from '../../components';
import { useSaveAndLeave } from '../../hooks/use-save-and-leave';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useFormats } from '../../services/use-formats';

const noteFormSchema = z.object({ note: noteSchema });

interface NoteFormProps {
  entry: Entry;
  title: string;
  hint?: string;
  initialNote: string;
  decide: (chart: Chart, input: NoteInput, moment: Moment) => Decision;
}

export function NoteForm({ entry, title, hint, initialNote, decide }: NoteFormProps): ReactElement {
  const formats = useFormats();
  const { chart, save } = useSaveOnce();
  const form = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { note: initialNote },
  });
  const { saveAndLeave, error, leaveSheet } = useSaveAndLeave(form, ['note']);

  function submit({ note }: { note: string }): Promise<void> {
    const input = { entryId: entry.id, note };
    return saveAndLeave(() => save((fresh, moment) => decide(fresh, input, moment), 'Note saved'));
  }

  const about = [
    chart.patient.name,
    describeEntry(entry, formats).title,
    formats.shortDate(entry.day),
  ];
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

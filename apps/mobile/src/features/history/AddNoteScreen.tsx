import { addNote } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useHistory } from '../../store';
import { NoSuchEntry } from './NoSuchEntry';
import { NoteForm } from './NoteForm';
import { useRouteEntry } from './use-route-entry';

export function AddNoteScreen(): ReactElement {
  const { entries, loading } = useHistory();
  const entry = useRouteEntry(entries);
  if (!entry) return <NoSuchEntry loading={loading} />;

  return (
    <NoteForm
      entry={entry}
      title="Add a note"
      hint="The entry stays as it is. Your note goes beside it, with today’s date."
      initialNote=""
      decide={addNote}
    />
  );
}

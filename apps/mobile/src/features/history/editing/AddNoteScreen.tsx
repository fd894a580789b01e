import { addNote } from '@smidgen/core';
import type { ReactElement } from 'react';
import { NoSuchEntry } from '../NoSuchEntry';
import { NoteForm } from './NoteForm';
import { useRouteEntry } from '../use-route-entry';

export function AddNoteScreen(): ReactElement {
  const entry = useRouteEntry();
  if (!entry) return <NoSuchEntry />;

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

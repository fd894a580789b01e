import { editNote } from '@smidgen/core';
import type { ReactElement } from 'react';
import { EditDoseScreen } from '../../dose/logging/EditDoseScreen';
import { NoSuchEntry } from '../NoSuchEntry';
import { NoteForm } from './NoteForm';
import { useRouteEntry } from '../use-route-entry';

export function EditEntryScreen(): ReactElement {
  const entry = useRouteEntry();
  if (!entry) return <NoSuchEntry />;

  if (entry.kind === 'dose') return <EditDoseScreen dose={entry} />;
  return <NoteForm entry={entry} title="Edit note" initialNote={entry.note} decide={editNote} />;
}

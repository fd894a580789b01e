import { editDose, editNote, type Dose } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useSaveOnce } from '../../hooks/use-save-once';
import { useHistory } from '../../store';
import { DoseForm } from '../dose/DoseForm';
import { NoSuchEntry } from './NoSuchEntry';
import { NoteForm } from './NoteForm';
import { useRouteEntry } from './use-route-entry';

export function EditEntryScreen(): ReactElement {
  const { entries, loading } = useHistory();
  const entry = useRouteEntry(entries);
  if (!entry) return <NoSuchEntry loading={loading} />;

  if (entry.kind === 'dose') return <EditDose dose={entry} />;
  return <NoteForm entry={entry} title="Edit note" initialNote={entry.note} decide={editNote} />;
}

function EditDose({ dose }: { dose: Dose }): ReactElement {
  const { save } = useSaveOnce();
  return (
    <DoseForm
      title="Edit dose"
      step={dose.step}
      initial={{ takenMg: dose.takenMg, givenAt: new Date(dose.deviceTime), note: dose.note }}
      advisedMgAt={() => dose.advisedMg}
      enteredAt={new Date(dose.createdAt)}
      onSave={(input) =>
        save(
          (fresh, moment) => editDose(fresh, { ...input, entryId: dose.id }, moment),
          'Dose changed',
        )
      }
    />
  );
}

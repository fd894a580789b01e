import { dayOf, unreadClinicNotes } from '@smidgen/core';
import type { ReactElement } from 'react';
import { ClinicNote } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useActions, useChart, usePatientLocal } from '../../store';

/** The clinic's notes for the family, in one card, until someone acknowledges them on this phone. */
export function UnreadClinicNotes(): ReactElement | null {
  const chart = useChart();
  const formats = useFormats();
  const now = useNow();
  const { setPatientLocal } = useActions();
  const { readNoteIds } = usePatientLocal(chart.patient.id);
  const notes = unreadClinicNotes(chart, readNoteIds);
  const [newest, ...earlier] = notes.map(({ signature, day, text }) => ({
    from: day === dayOf(now) ? signature : `${signature} · ${formats.relativeDay(day, now)}`,
    note: text,
  }));
  if (!newest) return null;

  const shownIds = notes.flatMap(({ entryIds }) => entryIds);
  return (
    <ClinicNote
      {...newest}
      earlier={earlier}
      onAcknowledge={() =>
        setPatientLocal(chart.patient.id, { readNoteIds: [...readNoteIds, ...shownIds] })
      }
    />
  );
}

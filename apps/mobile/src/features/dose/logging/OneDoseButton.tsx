import {
  doubleEntriesOn,
  entryTime,
  recordAsOneDose,
  takenAmounts,
  type Day,
  type Dose,
  type Formats,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { useFormats } from '../../../services/use-formats';
import { useChart } from '../../../store';
import { ConfirmedButton } from '../ConfirmedButton';

function whatStays(dose: Dose, formats: Formats): string {
  const time = entryTime(dose, formats);
  const author = dose.authorName ? `, logged by ${dose.authorName}` : '';
  return `Every phone will keep ${formats.dose(takenAmounts(dose))} at ${time}${author}. The other entry is marked as a duplicate.`;
}

/** For a day with two entries of what may be one dose. Draws nothing on any other day. */
export function OneDoseButton({ day }: { day: Day }): ReactElement | null {
  const formats = useFormats();
  const double = doubleEntriesOn(useChart().entries, day);
  if (!double) return null;

  return (
    <ConfirmedButton
      label="It was one dose"
      variant="card"
      question="Was only one dose given?"
      message={whatStays(double.kept, formats)}
      confirmLabel="Yes, only one"
      decide={(chart, context) => recordAsOneDose(chart, day, context)}
      savedMessage="Counted as one dose"
    />
  );
}

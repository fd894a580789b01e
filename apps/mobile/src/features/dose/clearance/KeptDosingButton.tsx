import { LIMITS, activeTreatment, clearHold } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { TextField } from '../../../components';
import { useChart } from '../../../store';
import { ConfirmedButton } from '../ConfirmedButton';

/** Lifts a hold for empty days, on the family's word that those days were dosed and not logged. */
export function KeptDosingButton(): ReactElement {
  const clinic = activeTreatment(useChart())?.clinic;
  const [note, setNote] = useState('');
  const told = clinic ? ` ${clinic.name} will see your answer.` : '';

  return (
    <ConfirmedButton
      label="We kept dosing"
      variant="card"
      question="Was a dose given every day?"
      message={`Confirm only if each day’s dose was given, and just not logged. If any was missed, ask your allergist first.${told}`}
      confirmLabel="Yes, every day"
      decide={(chart, context) =>
        clearHold(chart, { basis: 'kept_dosing', holdKeys: [], note }, context)
      }
      savedMessage="Saved to the log"
    >
      <TextField
        label="Note (optional)"
        value={note}
        onChangeText={setNote}
        maxLength={LIMITS.noteCharacters}
        multiline
      />
    </ConfirmedButton>
  );
}

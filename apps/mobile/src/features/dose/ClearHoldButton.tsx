import { LIMITS, clearHold, type ClearanceInput, type Hold } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { Button, ConfirmSheet, TextField, useToast } from '../../components';
import { useActions, useChart } from '../../store';

const WORDS = {
  allergist_cleared: {
    button: 'The allergist cleared the next dose',
    title: 'Did the allergist clear it?',
    message:
      'Confirm only if they know what happened and said to go on. Smidgen never works out a restart dose, so if they lowered it, make sure that the plan shows the new one first.',
    confirm: 'Yes, they cleared it',
  },
  kept_dosing: {
    button: 'We kept dosing',
    title: 'Was a dose given every day?',
    message:
      'Confirm only if dosing went on as usual while logging was locked. If any days were missed, ask your allergist first.',
    confirm: 'Yes, every day',
  },
};

interface ClearHoldButtonProps {
  hold: Hold;
  basis: ClearanceInput['basis'];
}

export function ClearHoldButton({ hold, basis }: ClearHoldButtonProps): ReactElement {
  const { patient } = useChart();
  const { record } = useActions();
  const toast = useToast();
  const [note, setNote] = useState('');
  const [error, setError] = useState<string | null>(null);
  // A reaction that syncs while the sheet is open is not one that the allergist cleared.
  const [holdKeys, setHoldKeys] = useState<string[] | null>(null);
  const words = WORDS[basis];

  async function clear(): Promise<void> {
    const input = { basis, holdKeys: holdKeys ?? [], note };
    const outcome = await record(patient.id, (chart, moment) => clearHold(chart, input, moment));
    if (!outcome.ok) return setError(outcome.message);
    setHoldKeys(null);
    toast('Clearance saved to the log');
  }

  return (
    <>
      <Button label={words.button} variant="card" onPress={() => setHoldKeys(hold.keys)} />
      <ConfirmSheet
        visible={holdKeys !== null}
        title={words.title}
        message={words.message}
        confirmLabel={words.confirm}
        error={error}
        onConfirm={clear}
        onClose={() => setHoldKeys(null)}
      >
        <TextField
          label="Note (optional)"
          value={note}
          onChangeText={setNote}
          maxLength={LIMITS.noteCharacters}
          multiline
        />
      </ConfirmSheet>
    </>
  );
}

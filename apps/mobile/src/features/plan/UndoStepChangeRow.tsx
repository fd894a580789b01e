import { plannedAmounts, refuse, undoStepChange, type UndoableStepChange } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { ChoiceList, ConfirmSheet, Row, useToast, type Choice } from '../../components';
import { useConfirmation } from '../../hooks/use-confirmation';
import { useShortName } from '../../hooks/use-short-name';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';
import { useActions, type Outcome } from '../../store';
import { stepLabel } from './step-words';

const WAS_DOSE_GIVEN: Choice<boolean>[] = [
  { value: false, label: 'No, it was not given', hint: 'The dose is removed from the log' },
  { value: true, label: 'Yes, it was given', hint: 'The dose stays in the log' },
];

export function UndoStepChangeRow({ undoable }: { undoable: UndoableStepChange }): ReactElement {
  const { change, isUpDose, until } = undoable;
  const { record } = useActions();
  const formats = useFormats();
  const name = useShortName();
  const now = useNow();
  const toast = useToast();
  // A step down comes with no dose, so there is nothing to ask.
  const [wasDoseGiven, setWasDoseGiven] = useState(isUpDose ? undefined : false);
  const title = isUpDose ? 'Undo the up-dose' : 'Undo the step down';
  const oldStep = stepLabel(change.from, formats);
  const { ask, sheetProps } = useConfirmation(undo, () => toast(`Back on ${oldStep}`));

  async function undo(): Promise<Outcome> {
    if (wasDoseGiven === undefined) return refuse('Say whether the dose was given.');
    const input = { changeId: change.id, wasDoseGiven };
    return record(change.patientId, (chart, context) => undoStepChange(chart, input, context));
  }

  return (
    <>
      <Row
        icon="arrow-undo"
        tone="caution"
        title={title}
        subtitle={`Until ${formats.when(until, now)}`}
        onPress={ask}
      />
      <ConfirmSheet
        {...sheetProps}
        title={`${title}?`}
        message={`This is for a change that was recorded by mistake. ${name} goes back to ${oldStep}, with the days already spent on it.`}
        confirmLabel="Undo it"
      >
        {isUpDose && (
          <ChoiceList
            label={`Was the ${formats.dose(plannedAmounts(change.to))} dose given?`}
            options={WAS_DOSE_GIVEN}
            value={wasDoseGiven}
            onChange={setWasDoseGiven}
          />
        )}
      </ConfirmSheet>
    </>
  );
}

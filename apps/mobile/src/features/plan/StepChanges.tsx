import { lowerSteps, undoableStepChange, type ActiveTreatment } from '@smidgen/core';
import type { ReactElement } from 'react';
import { Group, Row } from '../../components';
import { useOpenScreen } from '../../hooks/patient-routes';
import { useNow } from '../../services/use-now';
import { useChart } from '../../store';
import { UndoStepChangeRow } from './UndoStepChangeRow';

/** In standard mode, the family records what their allergist decided. */
export function StepChanges({ treatment }: { treatment: ActiveTreatment }): ReactElement {
  const open = useOpenScreen();
  const undoable = undoableStepChange(useChart(), useNow());

  return (
    <Group>
      {undoable && <UndoStepChangeRow key={undoable.change.id} undoable={undoable} />}
      {treatment.step !== treatment.steps.at(-1) && (
        <Row icon="arrow-up" title="Record an up-dose" onPress={() => open('up-dose')} />
      )}
      {lowerSteps(treatment).length > 0 && (
        <Row icon="arrow-down" title="Record a step down" onPress={() => open('step-down')} />
      )}
    </Group>
  );
}

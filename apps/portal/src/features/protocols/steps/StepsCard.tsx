import { LIMITS } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { IoCopyOutline } from 'react-icons/io5';
import { IconButton } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { DialogButton } from '../../../components/dialogs/DialogButton';
import { Hint } from '../../../components/layout/Text';
import { AddItemButton } from '../../../forms/AddItemButton';
import { ListItem } from '../../../forms/ListItem';
import { duplicateStep, newStep, type ProtocolValues } from '../protocol-form';
import { SideBySideDialog } from './SideBySideDialog';
import { FoodNameSuggestions, StepFields } from './StepFields';

export function StepsCard({ currentStepId }: { currentStepId?: string }): ReactElement {
  const { control, getValues } = useFormContext<ProtocolValues>();
  const { fields, append, insert, move, remove, replace } = useFieldArray({
    control,
    name: 'steps',
    keyName: 'key',
  });

  function duplicate(index: number): void {
    insert(index + 1, duplicateStep(getValues(`steps.${index}`)));
  }

  function add(): void {
    const focusName = `steps.${fields.length}.foods.0.plannedMg`;
    append(newStep(getValues('steps').at(-1)), { focusName });
  }

  return (
    <Card
      title="Steps"
      hint="Doses are amounts of protein. A step’s foods are given together, once a day: Smidgen can’t follow twice-daily dosing."
      action={
        <DialogButton label="Add a protocol’s food">
          {(close) => (
            <SideBySideDialog
              typedSteps={getValues('steps')}
              currentStepId={currentStepId}
              onChange={replace}
              onClose={close}
            />
          )}
        </DialogButton>
      }
    >
      <FoodNameSuggestions />
      <div>
        {fields.map(({ key, id }, index) => (
          <ListItem
            key={key}
            noun="Step"
            index={index}
            highlighted={id === currentStepId}
            count={fields.length}
            canRemove={id !== currentStepId && fields.length > 1}
            extraButton={
              <IconButton
                icon={IoCopyOutline}
                label="Duplicate"
                disabled={fields.length >= LIMITS.stepsPerProtocol}
                onClick={() => duplicate(index)}
              />
            }
            onMove={move}
            onRemove={remove}
          >
            <StepFields name={`steps.${index}`} />
            {id === currentStepId && (
              <Hint>
                <strong>Current step.</strong> To remove it, first change the patient’s step.
              </Hint>
            )}
          </ListItem>
        ))}
      </div>
      <AddItemButton
        noun="step"
        count={fields.length}
        limit={LIMITS.stepsPerProtocol}
        onAdd={add}
      />
    </Card>
  );
}

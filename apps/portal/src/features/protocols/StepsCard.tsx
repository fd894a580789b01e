import { LIMITS } from '@smidgen/core';
import { nanoid } from 'nanoid';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { IoCopyOutline } from 'react-icons/io5';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Hint } from '../../components/Text';
import { DOSE_ROUTE_LABELS } from '../../formats';
import { AddItemButton } from '../../forms/AddItemButton';
import { DoseField } from '../../forms/DoseField';
import { ListItem } from '../../forms/ListItem';
import { SelectField, optionsOf } from '../../forms/SelectField';
import { LongTextField, TextField } from '../../forms/TextField';
import { newStep, type ProtocolValues } from './protocol-form';
import styles from './StepsCard.module.css';

export function StepsCard({ currentStepId }: { currentStepId?: string }): ReactElement {
  const { control, getValues } = useFormContext<ProtocolValues>();
  const { fields, append, insert, move, remove } = useFieldArray({
    control,
    name: 'steps',
    keyName: 'key',
  });

  function duplicate(index: number): void {
    insert(index + 1, { ...getValues(`steps.${index}`), id: nanoid() });
  }

  function add(): void {
    append(newStep(getValues('steps').at(-1)), { focusName: `steps.${fields.length}.doseMg` });
  }

  return (
    <Card
      title="Steps"
      hint="Doses are amounts of protein. Smidgen allows one dose of one food a day: it can’t follow twice-daily dosing, or several foods at once."
    >
      <div className={styles.steps}>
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

function StepFields({ name }: { name: string }): ReactElement {
  return (
    <div className={styles.fields}>
      <TextField name={`${name}.food`} label="Food" />
      <DoseField name={`${name}.doseMg`} label="Dose" />
      <TextField name={`${name}.minDays`} label="Interval" suffix="days" inputMode="numeric" />
      <SelectField name={`${name}.route`} label="Route" options={optionsOf(DOSE_ROUTE_LABELS)} />
      <LongTextField name={`${name}.measure`} label="Household measure" />
      <LongTextField name={`${name}.notes`} label="Notes" />
    </div>
  );
}

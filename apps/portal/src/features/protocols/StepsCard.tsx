import { LIMITS } from '@smidgen/core';
import { nanoid } from 'nanoid';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { IoAdd, IoCopyOutline, IoTrashOutline } from 'react-icons/io5';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Hint } from '../../components/Text';
import { DOSE_ROUTE_LABELS } from '../../formats';
import { DoseField } from '../../forms/DoseField';
import { ListItem, MoveButtons } from '../../forms/ListItem';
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
  const isFull = fields.length >= LIMITS.stepsPerProtocol;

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
            buttons={
              <>
                <MoveButtons index={index} count={fields.length} onMove={move} />
                <IconButton
                  icon={IoCopyOutline}
                  label="Duplicate"
                  disabled={isFull}
                  onClick={() => duplicate(index)}
                />
                <IconButton
                  icon={IoTrashOutline}
                  label="Remove"
                  disabled={id === currentStepId || fields.length === 1}
                  onClick={() => remove(index)}
                />
              </>
            }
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
      <Row>
        <Button icon={IoAdd} disabled={isFull} onClick={add}>
          Add step
        </Button>
        {isFull && <Hint>A protocol holds at most {LIMITS.stepsPerProtocol} steps.</Hint>}
      </Row>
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

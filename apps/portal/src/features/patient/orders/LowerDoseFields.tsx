import { LIMITS, amountAt, orderedLowerDose, type LinkedPatient } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { IoAdd, IoTrashOutline } from 'react-icons/io5';
import { Button, IconButton } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { Columns, Row } from '../../../components/layout/Layout';
import { formats } from '../../../formats';
import { BesideField } from '../../../forms/Field';
import { TextField } from '../../../forms/TextField';
import { typedStageSchema } from '../../../forms/typed-numbers';
import { patientNow } from '../../../patient-time';
import { EMPTY_STAGE, type LowerDoseValues } from './lower-dose-form';

interface Props {
  patient: LinkedPatient;
  /** Whether the last stage must stay. */
  isRequired?: boolean;
}

export function LowerDoseFields({ patient, isRequired }: Props): ReactElement {
  const { foods } = patient.step;
  const inForce = orderedLowerDose(patient.chart, patientNow(patient));
  const { fields, append, remove } = useFieldArray<LowerDoseValues>({ name: 'stages' });
  const stages = useWatch<LowerDoseValues, 'stages'>({ name: 'stages' });

  function amountsAt(index: number): string | undefined {
    const { data: percent } = typedStageSchema.shape.percentOfDose.safeParse(
      stages[index]?.percentOfDose,
    );
    return percent ? formats.dose(foods.map((food) => amountAt(food, percent))) : undefined;
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <div key={id} role="group" aria-label={`Stage ${index + 1}`}>
          <Columns shares={[5, 3, 1]}>
            <TextField
              name={`stages.${index}.percentOfDose`}
              label={index === 0 ? 'Give' : 'Then give'}
              inputMode="numeric"
              suffix="% of the dose"
              hint={amountsAt(index)}
            />
            <TextField
              name={`stages.${index}.doseCount`}
              label="For"
              inputMode="numeric"
              suffix="doses"
            />
            <BesideField>
              <IconButton
                icon={IoTrashOutline}
                label="Remove stage"
                disabled={isRequired && fields.length === 1}
                onClick={() => remove(index)}
              />
            </BesideField>
          </Columns>
        </div>
      ))}
      {inForce && fields.length > 0 && (
        <Notice tone="caution">
          It replaces the lower dose in force, which is at {inForce.percentOfDose}%.
        </Notice>
      )}
      {fields.length < LIMITS.lowerDoseStages && (
        <Row>
          <Button icon={IoAdd} onClick={() => append(EMPTY_STAGE)}>
            {fields.length === 0 ? 'Start on a lower dose' : 'Add a stage'}
          </Button>
        </Row>
      )}
    </>
  );
}

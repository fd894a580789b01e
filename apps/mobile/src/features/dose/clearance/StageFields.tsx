import {
  LIMITS,
  amountAt,
  listText,
  typedPercentSchema,
  type ClearanceFormResult,
  type ClearanceFormValues,
  type Formats,
  type StepFood,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { useWatch, type Control, type UseFieldArrayReturn } from 'react-hook-form';
import { Button, ButtonRow, FormTextField, Group, Text } from '../../../components';
import { useFormats } from '../../../services/use-formats';

export const EMPTY_STAGE = { percentOfDose: '', doseCount: '' };

interface StageFieldsProps {
  control: Control<ClearanceFormValues, unknown, ClearanceFormResult>;
  stages: UseFieldArrayReturn<ClearanceFormValues, 'stages'>;
  foods: StepFood[];
}

/** What the typed share comes to, so that it can be held against what the allergist said. */
function shareHint(typed: string | undefined, foods: StepFood[], formats: Formats): string {
  const percentOfDose = typedPercentSchema.safeParse(typed).data;
  if (percentOfDose === undefined) return 'Half is 50';
  return listText(foods.map((food) => formats.quantity(amountAt(food, percentOfDose))));
}

/** A temporary lower dose, as "50% for 2 doses", in up to three stages. */
export function StageFields({ control, stages, foods }: StageFieldsProps): ReactElement {
  const formats = useFormats();
  const typed = useWatch({ control, name: 'stages' });
  const count = stages.fields.length;

  return (
    <>
      {stages.fields.map(({ id }, index) => (
        <Group key={id} label={index === 0 ? 'First' : 'Then'}>
          <FormTextField
            asRow
            control={control}
            name={`stages.${index}.percentOfDose`}
            label="Share of the full dose"
            hint={shareHint(typed[index]?.percentOfDose, foods, formats)}
            unit="%"
            inputMode="numeric"
          />
          <FormTextField
            asRow
            control={control}
            name={`stages.${index}.doseCount`}
            label="For how many"
            unit="doses"
            inputMode="numeric"
          />
        </Group>
      ))}
      <Text color="quiet">Then back to the full dose.</Text>
      <ButtonRow>
        {count < LIMITS.lowerDoseStages && (
          <Button
            label="Add a stage"
            icon="add"
            variant="tint"
            size="small"
            onPress={() => stages.append(EMPTY_STAGE)}
          />
        )}
        {count > 1 && (
          <Button
            label="Remove the last"
            variant="text"
            size="small"
            onPress={() => stages.remove(count - 1)}
          />
        )}
      </ButtonRow>
    </>
  );
}

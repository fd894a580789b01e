import { WEIGHT_UNITS, parseWeight, weightText, type PatientFormValues } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Column, Field, Inline, SegmentedChoice, TextField } from '../../components';
import { useFormats } from '../../services/use-formats';

const LABEL = 'Weight (optional)';
const UNITS = WEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }));

/** It reads the weight back in both units, so that one typed under the wrong unit stands out. */
export function WeightField(): ReactElement {
  const { control } = useFormContext<PatientFormValues>();
  const { decimalMark } = useFormats();
  const { field: text, fieldState } = useController({ control, name: 'weight.text' });
  const { field: unit } = useController({
    control,
    name: 'weight.unit',
    rules: { deps: 'weight.text' },
  });
  const weightKg = parseWeight(text.value.trim(), unit.value, decimalMark);
  const readBack = weightKg.ok ? `That is ${weightText(weightKg.value, decimalMark)}.` : undefined;

  return (
    <Field label={LABEL} hint={readBack} error={fieldState.error?.message}>
      <Inline>
        <Column fill>
          <TextField
            label={LABEL}
            hideLabel
            value={text.value}
            onChangeText={text.onChange}
            onBlur={text.onBlur}
            inputMode="decimal"
          />
        </Column>
        <Column fill>
          <SegmentedChoice
            accessibilityLabel="Unit of weight"
            options={UNITS}
            value={unit.value}
            onChange={unit.onChange}
          />
        </Column>
      </Inline>
    </Field>
  );
}

import { LIMITS, MEASURE_UNIT_LABELS } from '@smidgen/core';
import { KNOWN_FOOD_NAMES } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { IoAdd, IoTrashOutline } from 'react-icons/io5';
import { MenuButton } from '../../../components/buttons/MenuButton';
import { DOSE_ROUTE_LABELS } from '../../../formats';
import { DoseField } from '../../../forms/DoseField';
import { SelectField, optionsOf } from '../../../forms/SelectField';
import { LongTextField, TextField } from '../../../forms/TextField';
import { newFood } from './food-form';
import type { ProtocolValues } from '../protocol-form';
import styles from './StepFields.module.css';

const FOOD_NAMES_ID = 'food-names';
const MEASURE_OPTIONS = optionsOf({
  none: 'No measure',
  ...MEASURE_UNIT_LABELS,
  text: 'Own words',
});

/** The names that have a picture on the phone. One list serves every food field. */
export function FoodNameSuggestions(): ReactElement {
  return (
    <datalist id={FOOD_NAMES_ID}>
      {KNOWN_FOOD_NAMES.map((name) => (
        <option key={name} value={name} />
      ))}
    </datalist>
  );
}

export function StepFields({ name }: { name: `steps.${number}` }): ReactElement {
  const { control } = useFormContext<ProtocolValues>();
  const { fields, append, remove } = useFieldArray({
    control,
    name: `${name}.foods`,
    keyName: 'key',
  });
  const foods = useWatch({ control, name: `${name}.foods` });

  const addition = { label: 'Add a food', icon: IoAdd, onSelect: () => append(newFood()) };
  const removals = foods.map((food, index) => ({
    label: `Remove ${food.name || `food ${index + 1}`}`,
    icon: IoTrashOutline,
    onSelect: () => remove(index),
  }));
  const menuItems = [
    ...(foods.length < LIMITS.foodsPerStep ? [addition] : []),
    ...(foods.length > 1 ? removals : []),
  ];

  return (
    <div className={styles.step}>
      {fields.map(({ key }, index) => (
        <FoodFields key={key} name={`${name}.foods.${index}`} />
      ))}
      <div className={styles.details}>
        <TextField name={`${name}.minDays`} label="Interval" suffix="days" inputMode="numeric" />
        <LongTextField
          name={`${name}.notes`}
          label="Notes"
          placeholder="Shown when the family logs it"
        />
        <MenuButton label="Foods" items={menuItems} />
      </div>
    </div>
  );
}

function FoodFields({ name }: { name: `steps.${number}.foods.${number}` }): ReactElement {
  const { control } = useFormContext<ProtocolValues>();
  const unit = useWatch({ control, name: `${name}.measure.unit` });

  return (
    <div className={styles.food}>
      <TextField name={`${name}.name`} label="Food" list={FOOD_NAMES_ID} />
      <DoseField name={`${name}.plannedMg`} label="Dose" />
      <SelectField name={`${name}.route`} label="Route" options={optionsOf(DOSE_ROUTE_LABELS)} />
      <SelectField name={`${name}.measure.unit`} label="Measured in" options={MEASURE_OPTIONS} />
      {unit === 'text' && (
        <div className={styles.measureText}>
          <LongTextField name={`${name}.measure.text`} label="Household measure" />
        </div>
      )}
      {unit !== 'text' && unit !== 'none' && (
        <>
          <div className={styles.quantity}>
            <TextField name={`${name}.measure.quantity`} label="Quantity" />
          </div>
          <TextField name={`${name}.measure.preparation`} label="Of what" />
          <div className={styles.quantity}>
            <TextField name={`${name}.measure.smallestQuantity`} label="Smallest" />
          </div>
        </>
      )}
    </div>
  );
}

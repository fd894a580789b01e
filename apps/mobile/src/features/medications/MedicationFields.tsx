import {
  EPINEPHRINE_DEVICES,
  EXPIRY_WARNING_DAYS,
  MEDICATION_KIND_CHOICES,
  isLiquid,
  medicationChoices,
  withMedicationKind,
} from '@smidgen/core';
import type {
  EpinephrineDevice,
  MedicationDetails,
  MedicationFormValues,
  MedicationKind,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import {
  Button,
  DayField,
  FormTextField,
  Group,
  SegmentedChoice,
  SelectField,
  useField,
} from '../../components';
import { useFormats } from '../../services/use-formats';
import { EpinephrinePicker } from './EpinephrinePicker';

interface MedicationFieldsProps {
  form: UseFormReturn<MedicationFormValues, unknown, MedicationDetails>;
}

export function MedicationFields({ form }: MedicationFieldsProps): ReactElement {
  const { control } = form;
  const formats = useFormats();
  const kind = useField(control, 'kind');
  const name = useField(control, 'name');
  const dose = useField(control, 'dose');
  const unit = useField(control, 'unit');
  const route = useField(control, 'route');
  const expiresOn = useField(control, 'expiresOn');

  const { units, routes } = medicationChoices(kind.value);
  const device = EPINEPHRINE_DEVICES.find(
    (each) =>
      each.route === route.value &&
      unit.value === 'mg' &&
      formats.number(each.doseMg) === dose.value,
  );

  function pickKind(picked: MedicationKind): void {
    form.reset(withMedicationKind(form.getValues(), picked), { keepDefaultValues: true });
  }

  function pickDevice(picked: EpinephrineDevice | null): void {
    dose.onChange(picked ? formats.number(picked.doseMg) : '');
    if (!picked) return;
    unit.onChange('mg');
    route.onChange(picked.route);

    const isDeviceName = EPINEPHRINE_DEVICES.some((each) => each.name === name.value);
    if (name.value === '' || isDeviceName) name.onChange(picked.name);
  }

  return (
    <>
      <SegmentedChoice
        label="Kind"
        options={MEDICATION_KIND_CHOICES}
        value={kind.value}
        onChange={pickKind}
      />
      {kind.value === 'epinephrine' && (
        <EpinephrinePicker value={device ?? null} onChange={pickDevice} />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="As on the label"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Group>
        <FormTextField
          asRow
          control={control}
          name="dose"
          label="Dose"
          placeholder="Amount"
          keyboardType="decimal-pad"
        />
        <SelectField asRow label="Unit" options={units} {...unit} />
        {isLiquid(unit.value) && (
          <FormTextField
            asRow
            control={control}
            name="strength"
            label="Strength"
            hint="As on the bottle"
            placeholder="mg per mL"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <SelectField asRow label="Route" options={routes} {...route} />
        <DayField
          asRow
          label="Expiry date (optional)"
          hint={`Warns ${EXPIRY_WARNING_DAYS} days ahead`}
          {...expiresOn}
        />
      </Group>
      {expiresOn.value !== null && (
        <Button
          label="Remove the expiry date"
          variant="text"
          size="small"
          onPress={() => expiresOn.onChange(null)}
        />
      )}
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import {
  EPINEPHRINE_DEVICES,
  MEDICATION_KIND_CHOICES,
  deviceMedication,
  emptyMedicationValues,
  isLiquid,
  medicationChoices,
  medicationFormSchema,
  medicationFormValues,
  medicationText,
  withMedicationKind,
  type Medication,
  type MedicationFormValues,
  type MedicationKind,
} from '@smidgen/core';
import isEqual from 'fast-deep-equal';
import { nanoid } from 'nanoid';
import { useState, type ReactElement } from 'react';
import { useForm, useFormContext, useWatch } from 'react-hook-form';
import { Columns } from '../../components/layout/Layout';
import { Notice } from '../../components/feedback/Notice';
import { formats } from '../../formats';
import { DayField } from '../../forms/DayField';
import { FormDialog } from '../../forms/FormDialog';
import { Select, SelectField } from '../../forms/SelectField';
import { TextField } from '../../forms/TextField';

const schema = medicationFormSchema(formats.decimalMark);

const DEVICES = EPINEPHRINE_DEVICES.map((device) => ({
  value: device.id,
  label: `${device.name} ${formats.amount(device.doseMg)}`,
  fields: medicationFormValues(deviceMedication(device), formats.decimalMark),
}));

interface Props {
  /** Left out to add one of `newKind`. */
  medication?: Medication;
  newKind?: MedicationKind;
  onSave: (medication: Medication) => Promise<void> | void;
  onClose: () => void;
}

export function MedicationDialog({
  medication,
  newKind = 'other',
  onSave,
  onClose,
}: Props): ReactElement {
  const [opened] = useState(medication);
  // One id for every try, so that a save whose answer was lost is not added twice.
  const [id] = useState(() => medication?.id ?? nanoid());
  const form = useForm({
    defaultValues: medication
      ? medicationFormValues(medication, formats.decimalMark)
      : emptyMedicationValues(newKind),
    resolver: zodResolver(schema),
  });
  const [kind, unit] = useWatch({ control: form.control, name: ['kind', 'unit'] });
  const { units, routes } = medicationChoices(kind);

  function pickKind({ value }: { value: MedicationKind }): void {
    form.reset(withMedicationKind(form.getValues(), value), { keepDefaultValues: true });
  }

  return (
    <FormDialog
      title={medication ? 'Edit medication' : 'Add medication'}
      description="Enter the prescribed dose. Smidgen never works one out from weight."
      submitLabel="Save medication"
      form={form}
      onSubmit={async (details) => onSave({ ...details, id })}
      onClose={onClose}
    >
      <Columns shares={[1, 1]}>
        <Select label="Kind" options={MEDICATION_KIND_CHOICES} value={kind} onPick={pickKind} />
        {kind === 'epinephrine' && <DeviceField />}
      </Columns>
      <TextField name="name" label="Name" />
      <Columns shares={[2, 2, 3]}>
        <TextField name="dose" label="Dose" inputMode="decimal" />
        <SelectField name="unit" label="Unit" options={units} />
        <SelectField name="route" label="Route" options={routes} />
      </Columns>
      <Columns shares={[1, 1]}>
        {isLiquid(unit) && (
          <TextField name="strength" label="Strength" hint="From the label, like 5 mg/5 mL." />
        )}
        <DayField name="expiresOn" label="Use by (optional)" />
      </Columns>
      {medication && !isEqual(medication, opened) && (
        <Notice tone="caution" role="status">
          Since you opened it, this was saved as {medicationText(medication, formats.decimalMark)}.
          Saving replaces that.
        </Notice>
      )}
    </FormDialog>
  );
}

/** A shortcut that fills in the name, dose and route. */
function DeviceField(): ReactElement {
  const { control, reset } = useFormContext<MedicationFormValues>();
  const [dose, unit, route, expiresOn] = useWatch({
    control,
    name: ['dose', 'unit', 'route', 'expiresOn'],
  });
  const matching = DEVICES.find(
    ({ fields }) => fields.dose === dose && fields.unit === unit && fields.route === route,
  );

  return (
    <Select
      label="Device"
      options={DEVICES}
      value={matching?.value}
      onPick={({ fields }) => reset({ ...fields, expiresOn }, { keepDefaultValues: true })}
    />
  );
}

import {
  EPINEPHRINE_DEVICES,
  EXPIRY_WARNING_DAYS,
  MEDICATION_KINDS,
  MEDICATION_KIND_LABELS,
  MEDICATION_ROUTES,
  MEDICATION_ROUTE_LABELS,
  MEDICATION_UNITS,
  MEDICATION_UNIT_LABELS,
  isLiquid,
} from '@smidgen/core';
import type {
  EpinephrineDevice,
  MedicationDetails,
  MedicationFormValues,
  MedicationKind,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Button,
  DayField,
  FormTextField,
  Inline,
  SegmentedChoice,
  SelectField,
} from '../../components';
import { useFormats } from '../../services/use-formats';
import { EpinephrinePicker } from './EpinephrinePicker';

const KINDS = MEDICATION_KINDS.map((value) => ({ value, label: MEDICATION_KIND_LABELS[value] }));
const UNITS = MEDICATION_UNITS.map((value) => ({ value, label: MEDICATION_UNIT_LABELS[value] }));
const ROUTES = MEDICATION_ROUTES.map((value) => ({ value, label: MEDICATION_ROUTE_LABELS[value] }));

const USUAL_FORMS: Record<MedicationKind, Pick<MedicationDetails, 'unit' | 'route'>> = {
  epinephrine: { unit: 'mg', route: 'injection' },
  antihistamine: { unit: 'mL', route: 'oral' },
  inhaler: { unit: 'puff', route: 'inhaled' },
  other: { unit: 'mg', route: 'oral' },
};

export function emptyMedication(kind: MedicationKind): MedicationFormValues {
  return { kind, name: '', dose: '', strength: '', expiresOn: null, ...USUAL_FORMS[kind] };
}

interface MedicationFieldsProps {
  control: Control<MedicationFormValues, unknown, MedicationDetails>;
}

export function MedicationFields({ control }: MedicationFieldsProps): ReactElement {
  const formats = useFormats();
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: name } = useController({ control, name: 'name' });
  const { field: dose } = useController({ control, name: 'dose' });
  const { field: unit } = useController({ control, name: 'unit' });
  const { field: route } = useController({ control, name: 'route' });
  const { field: expiresOn } = useController({ control, name: 'expiresOn' });

  const device = EPINEPHRINE_DEVICES.find(
    (each) =>
      each.route === route.value &&
      unit.value === 'mg' &&
      formats.number(each.doseMg) === dose.value,
  );

  function pickKind(picked: MedicationKind): void {
    kind.onChange(picked);
    // A dose that is already typed must keep its unit.
    if (dose.value !== '') return;
    unit.onChange(USUAL_FORMS[picked].unit);
    route.onChange(USUAL_FORMS[picked].route);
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
      <SegmentedChoice label="Kind" options={KINDS} value={kind.value} onChange={pickKind} />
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
      <Inline gap="md" align="flex-start">
        <FormTextField
          control={control}
          name="dose"
          label="Dose"
          keyboardType="decimal-pad"
          style={styles.half}
        />
        <SelectField
          label="Unit"
          options={UNITS}
          value={unit.value}
          onChange={unit.onChange}
          style={styles.half}
        />
      </Inline>
      {isLiquid(unit.value) && (
        <FormTextField
          control={control}
          name="strength"
          label="Strength"
          hint="As on the bottle, in mg per mL or per 5 mL."
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <SelectField label="Route" options={ROUTES} value={route.value} onChange={route.onChange} />
      <DayField
        label="Expiry date (optional)"
        hint={`Smidgen warns you from ${EXPIRY_WARNING_DAYS} days before.`}
        value={expiresOn.value}
        onChange={expiresOn.onChange}
      />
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

const styles = StyleSheet.create({ half: { flex: 1 } });

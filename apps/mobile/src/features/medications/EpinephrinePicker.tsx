import { EPINEPHRINE_DEVICES, type EpinephrineDevice } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Column, Field, Inline, Text, useTextWidth } from '../../components';
import { useFormats } from '../../services/use-formats';

const LABEL = 'Prescribed epinephrine';
const DEVICE_NAMES = [...new Set(EPINEPHRINE_DEVICES.map(({ name }) => name))];
const NARROWEST_CHIP = 80;

interface EpinephrinePickerProps {
  value: EpinephrineDevice | null;
  /** A second tap on the picked device takes the pick back. */
  onChange: (device: EpinephrineDevice | null) => void;
}

export function EpinephrinePicker({ value, onChange }: EpinephrinePickerProps): ReactElement {
  const formats = useFormats();
  const minWidth = useTextWidth(NARROWEST_CHIP);

  return (
    <Field label={LABEL} hint="Pick the dose printed on the device. The Reaction Guide shows it.">
      <Column role="radiogroup" aria-label={LABEL} gap="md" style={styles.devices}>
        {DEVICE_NAMES.map((name) => (
          <Column key={name} gap="xs">
            <Text variant="hint">{name}</Text>
            <Inline wrap>
              {EPINEPHRINE_DEVICES.filter((device) => device.name === name).map((device) => (
                <Chip
                  key={device.id}
                  role="radio"
                  label={formats.amount(device.doseMg)}
                  accessibilityLabel={`${name} ${formats.amount(device.doseMg)}`}
                  selected={device.id === value?.id}
                  onPress={() => onChange(device.id === value?.id ? null : device)}
                  style={[styles.chip, { minWidth }]}
                />
              ))}
            </Inline>
          </Column>
        ))}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  devices: { paddingVertical: SPACE.xs },
  chip: { flexGrow: 1, flexBasis: '40%' },
});

import {
  MEDICATION_KIND_LABELS,
  MEDICATION_ROUTE_LABELS,
  expiryWarning,
  medicationDoseText,
  medicationInForce,
} from '@smidgen/core';
import type { Medication, MedicationKind } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Column, Row, Text, type IconName } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';

const ICONS: Record<MedicationKind, IconName> = {
  epinephrine: 'medkit-outline',
  antihistamine: 'water-outline',
  inhaler: 'cloud-outline',
  other: 'medical-outline',
};

interface MedicationRowProps {
  medication: Medication;
  /** All of the patient's, to tell whether the guide uses this one. */
  medications: Medication[];
  onPress?: () => void;
}

export function MedicationRow({
  medication,
  medications,
  onPress,
}: MedicationRowProps): ReactElement {
  const { kind, name, route, strength } = medication;
  const inForce = medicationInForce(medications, kind);
  const facts = [MEDICATION_KIND_LABELS[kind], strength && `Strength ${strength}`];

  return (
    <Row
      icon={ICONS[kind]}
      tone={kind === 'epinephrine' ? 'danger' : 'tint'}
      title={name}
      onPress={onPress}
    >
      <Text>{`${medicationDoseText(medication)} · ${MEDICATION_ROUTE_LABELS[route]}`}</Text>
      <Text variant="hint" color="quiet">
        {facts.filter(Boolean).join('\n')}
      </Text>
      <Expiry medication={medication} />
      {kind !== 'other' && inForce && inForce !== medication && (
        <Text variant="hint" color="caution" style={styles.apart}>
          {`The Reaction Guide shows ${inForce.name} ${medicationDoseText(inForce)} instead.`}
        </Text>
      )}
    </Row>
  );
}

function Expiry({ medication }: { medication: Medication }): ReactElement | null {
  const formats = useFormats();
  const warning = expiryWarning(medication, useNow());
  if (medication.expiresOn === null) return null;

  const expired = warning?.state === 'expired';
  const text = `${expired ? 'Expired' : 'Expires'} ${formats.date(medication.expiresOn)}`;
  if (!warning) {
    return (
      <Text variant="hint" color="quiet">
        {text}
      </Text>
    );
  }
  return (
    <Column style={styles.apart}>
      <Badge label={text} tone={expired ? 'warning' : 'caution'} />
    </Column>
  );
}

const styles = StyleSheet.create({ apart: { marginTop: SPACE.xs } });

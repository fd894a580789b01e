import {
  expiryWarning,
  joinFacts,
  MEDICATION_KIND_LABELS,
  MEDICATION_ROUTE_LABELS,
  medicationDoseText,
  medicationProblem,
} from '@smidgen/core';
import type { Medication, MedicationKind } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Column, Hint, Row, Text, type IconName } from '../../components';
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
  /** Whether a step of the action plan gives it. */
  isInPlan: boolean;
  onPress?: () => void;
}

export function MedicationRow({ medication, isInPlan, onPress }: MedicationRowProps): ReactElement {
  const { kind, name, route, strength } = medication;
  const { decimalMark } = useFormats();
  const facts = [MEDICATION_KIND_LABELS[kind], strength && `Strength ${strength}`];

  return (
    <Row
      icon={ICONS[kind]}
      tone={kind === 'epinephrine' ? 'danger' : 'tint'}
      title={name}
      onPress={onPress}
    >
      <Text>{`${medicationDoseText(medication, decimalMark)} · ${MEDICATION_ROUTE_LABELS[route]}`}</Text>
      <Hint>{joinFacts(...facts)}</Hint>
      <Expiry medication={medication} />
      {medicationProblem(medication) && (
        <Column style={styles.apart}>
          <Badge label="Needs correcting" tone="warning" icon="alert-circle" />
        </Column>
      )}
      {!isInPlan && (
        <Hint style={styles.apart}>
          No step of the plan gives this. The guide lists it below the steps.
        </Hint>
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
    return <Hint>{text}</Hint>;
  }
  return (
    <Column style={styles.apart}>
      <Badge label={text} tone={expired ? 'warning' : 'caution'} />
    </Column>
  );
}

const styles = StyleSheet.create({ apart: { marginTop: SPACE.xs } });

import { RADIUS, TARGET, patientColor, type PatientColor } from '@smidgen/theme';
import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW_CIRCLE_SIZE } from '../basics/Circle';
import { Text } from '../basics/Text';
import { SchemeContext } from '../basics/theme';

/** The colours of the account's patients, by id. */
export const FamilyColorsContext = createContext(new Map<string, PatientColor>());

export interface AvatarPatient {
  id: string;
  name: string;
}

interface AvatarProps {
  patient: AvatarPatient;
  /** As large as a row's icon, so that the rows' titles line up. */
  inRow?: boolean;
}

/** A patient's initial, in their own colour. */
export function Avatar({ patient, inRow }: AvatarProps): ReactElement {
  const color = useContext(FamilyColorsContext).get(patient.id) ?? patientColor(patient.id);
  const { text, fill } = color[useContext(SchemeContext)];
  const [initial] = Array.from(patient.name.toUpperCase());
  const size = inRow ? ROW_CIRCLE_SIZE : TARGET.least;

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: fill }]}>
      <Text variant="strong" allowFontScaling={false} style={{ color: text }}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});

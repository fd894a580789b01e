import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Checkbox, DISCLAIMER, Text } from '../../components';
import { useDisclaimer } from '../../hooks/use-disclaimer';

/** `required` is on once the user has tried to go on. */
export function DisclaimerCard({ required }: { required: boolean }): ReactElement {
  const { accepted, setAccepted } = useDisclaimer();
  return (
    <Card tone="tint" style={styles.card}>
      <Text variant="hint" color="quiet">
        {DISCLAIMER}
      </Text>
      <Checkbox
        label="I understand"
        checked={accepted}
        onChange={setAccepted}
        error={required && !accepted ? 'Tick “I understand” to go on.' : undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.xs, paddingBottom: SPACE.sm } });

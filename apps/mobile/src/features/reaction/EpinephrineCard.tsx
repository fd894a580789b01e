import type { GuideStep } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { Button, Card, Text, themedStyles } from '../../components';

// This type is large already, and the emergency call must stay in view below it.
const LARGEST_SCALE = 1.2;

interface EpinephrineCardProps {
  step: GuideStep;
  onDone: (step: GuideStep) => void;
}

export function EpinephrineCard({ step, onDone }: EpinephrineCardProps): ReactElement {
  const styles = useStyles();
  const how = [step.medicine, 'Follow the label on the device.'].filter(Boolean).join('. ');

  return (
    <Card tone="danger" style={styles.card}>
      <Text role="heading" variant="pageTitle" maxFontSizeMultiplier={1}>
        {step.title}
      </Text>
      <Text variant="large" maxFontSizeMultiplier={LARGEST_SCALE}>
        {how}
      </Text>
      <Button
        label="Done"
        accessibilityLabel={`Done: ${step.title}`}
        variant="card"
        size="guide"
        icon="checkmark-circle-outline"
        onPress={() => onDone(step)}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: SPACE.sm, borderWidth: 2, borderColor: colors.emergency },
}));

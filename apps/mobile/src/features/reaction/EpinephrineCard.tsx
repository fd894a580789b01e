import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { Button, Card, Text, themedStyles, useAnnouncement } from '../../components';

// This type is large already, and the emergency call must stay in view below it.
const LARGEST_SCALE = 1.2;

interface EpinephrineCardProps {
  title: string;
  /** The device and where it goes. Empty where none is recorded. */
  medicine: string;
  advice: string;
  onDone: () => void;
}

export function EpinephrineCard({
  title,
  medicine,
  advice,
  onDone,
}: EpinephrineCardProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <Card tone="danger" style={styles.card}>
      <Text role="heading" variant="pageTitle" maxFontSizeMultiplier={1}>
        {title}
      </Text>
      <Text variant="large" maxFontSizeMultiplier={LARGEST_SCALE}>
        {medicine ? `${medicine}. ${advice}` : advice}
      </Text>
      <Button
        label="Done"
        accessibilityLabel={`Done: ${title}`}
        variant="card"
        size="guide"
        icon="checkmark-circle-outline"
        onPress={onDone}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: SPACE.sm, borderWidth: 2, borderColor: colors.emergency },
}));

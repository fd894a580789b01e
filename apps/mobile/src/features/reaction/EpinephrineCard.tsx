import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { Button, Card, Text, themedStyles, useAnnouncement } from '../../components';
import { useIsTallPhone } from '../../hooks/use-is-tall-phone';

// Large text grows only as far as leaves the emergency call in view below it.
const TALL_PHONE_SCALES = { title: 1.3, advice: 1.4 };
const SHORT_PHONE_SCALES = { title: 1, advice: 1.2 };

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
  const largestScale = useIsTallPhone() ? TALL_PHONE_SCALES : SHORT_PHONE_SCALES;
  useAnnouncement(title);

  return (
    <Card tone="danger" style={styles.card}>
      <Text role="heading" variant="pageTitle" maxFontSizeMultiplier={largestScale.title}>
        {title}
      </Text>
      <Text variant="large" maxFontSizeMultiplier={largestScale.advice}>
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

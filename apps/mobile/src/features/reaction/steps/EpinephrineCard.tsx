import { SECOND_DOSE_MINUTES, epinephrineDoses } from '@smidgen/core';
import type { ActionDone, Formats, GuideStep } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import { addMinutes } from 'date-fns/addMinutes';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  Text,
  themedStyles,
  useAnnouncement,
  useDelayTouches,
} from '../../../components';
import { useIsTallPhone } from '../../../hooks/use-is-tall-phone';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';

// This type is large already, and grows only as far as leaves Done above the call button.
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
  useDelayTouches(title);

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

interface FirstDoseCardProps {
  step: GuideStep;
  given: ActionDone[];
  onDone: (step: GuideStep) => void;
}

/** It tells of any dose of the past day, which the other parent may have given a minute ago. */
export function FirstDoseCard({ step, given, onDone }: FirstDoseCardProps): ReactElement {
  const formats = useFormats();
  const now = useNow();

  return (
    <EpinephrineCard
      title={step.title}
      medicine={step.medicine}
      advice={adviceAfter(epinephrineDoses(given), formats, now)}
      onDone={() => onDone(step)}
    />
  );
}

function adviceAfter(doses: ActionDone[], formats: Formats, now: Date): string {
  const last = doses.at(-1);
  if (!last) return 'Follow the label on the device.';

  const what =
    doses.length === 1 ? 'A dose was given' : `${doses.length} doses were given, the last`;
  const given = `${what} ${formats.ago(last.doneAt, now)}.`;
  const dueAt = addMinutes(last.doneAt, SECOND_DOSE_MINUTES);
  return now < dueAt
    ? `${given} Use a new device if symptoms are back, or no better at ${formats.time(dueAt)}.`
    : `${given} Use a new device.`;
}

const useStyles = themedStyles((colors) => ({
  card: { gap: SPACE.sm, borderWidth: 2, borderColor: colors.emergency },
}));

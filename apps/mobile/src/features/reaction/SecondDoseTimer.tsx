import type { GuideStep } from '@smidgen/core';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Text } from '../../components';
import { useServices } from '../../services/context';
import { useNow } from '../../services/use-now';
import { EpinephrineCard } from './EpinephrineCard';

interface SecondDoseTimerProps {
  dueAt: Date;
  step: GuideStep;
  onDone: (step: GuideStep) => void;
}

/** It counts to a stored time, so it is right again after the dialer or a restart. */
export function SecondDoseTimer({ dueAt, step, onDone }: SecondDoseTimerProps): ReactElement {
  const { haptics } = useServices();
  const secondsLeft = differenceInSeconds(dueAt, useNow(1000), { roundingMethod: 'ceil' });
  const isDue = secondsLeft <= 0;

  useEffect(() => {
    if (isDue) haptics.warning();
  }, [haptics, isDue]);

  if (isDue) {
    return (
      <EpinephrineCard
        title="No better? Use a second dose"
        medicine={step.medicine}
        advice="Use a new device."
        onDone={() => onDone(step)}
      />
    );
  }

  const seconds = String(secondsLeft % 60).padStart(2, '0');
  return (
    <Card tone="caution">
      <Column align="center" gap="xs">
        <Text variant="cardTitle" align="center">
          Stay with them
        </Text>
        <Text role="timer" variant="figure" style={styles.digits}>
          {`${Math.floor(secondsLeft / 60)}:${seconds}`}
        </Text>
        <Text align="center">Then a second dose, if no better.</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });

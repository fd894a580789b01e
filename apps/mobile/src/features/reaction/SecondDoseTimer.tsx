import { SECOND_DOSE_MINUTES } from '@smidgen/core';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Button, Card, Column, Text } from '../../components';
import { useServices } from '../../services/context';
import { useNow } from '../../services/use-now';
import { StepWords } from './StepWords';
import type { Guide, ShownStep } from './use-guide';

const TIME_IS_UP = `${SECOND_DOSE_MINUTES} minutes have passed`;

interface SecondDoseTimerProps {
  dueAt: Date;
  step: ShownStep;
  onDone: Guide['markDone'];
}

/** It counts to a stored time, so it is right again after the dialer or a restart. */
export function SecondDoseTimer({ dueAt, step, onDone }: SecondDoseTimerProps): ReactElement {
  const { haptics } = useServices();
  const secondsLeft = differenceInSeconds(dueAt, useNow(1000), { roundingMethod: 'ceil' });
  const isDue = secondsLeft <= 0;

  useEffect(() => {
    if (!isDue) return;
    haptics.warning();
    AccessibilityInfo.announceForAccessibility(`${TIME_IS_UP}. ${step.title}`);
  }, [haptics, isDue, step.title]);

  if (isDue) {
    return (
      <Card tone="danger">
        <Column gap="xs">
          <Text role="heading" variant="title">
            {TIME_IS_UP}
          </Text>
          <StepWords step={step} />
        </Column>
        <Button
          label="Second dose given"
          variant="card"
          size="guide"
          onPress={() => onDone(step)}
        />
      </Card>
    );
  }

  const seconds = String(secondsLeft % 60).padStart(2, '0');
  return (
    <Card tone="tint">
      <Column align="center" gap="xs">
        <Text role="timer" variant="figure" style={styles.digits}>
          {`${Math.floor(secondsLeft / 60)}:${seconds}`}
        </Text>
        <Text variant="large" align="center">
          until a second dose, if they are no better
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });

import type { ActionDone, GuideStep } from '@smidgen/core';
import { SPACE, TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Column, Icon, Inline, Text } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useNow } from '../../services/use-now';

// With less room than this beside it, Done moves under the words.
const NARROWEST_WORDS = 150;

export function StepToDo({ step, onDone }: { step: GuideStep; onDone: () => void }): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <Inline wrap gap="md" justify="flex-end" style={styles.step}>
      <Column style={[styles.words, { flexBasis: NARROWEST_WORDS * fontScale }]}>
        <Text variant="cardTitle">{step.title}</Text>
        {step.medicine !== '' && <Text variant="large">{step.medicine}</Text>}
        {step.detail !== '' && <Text color="quiet">{step.detail}</Text>}
      </Column>
      <Button
        label="Done"
        accessibilityLabel={`Done: ${step.title}`}
        variant="tint"
        size="guide"
        onPress={onDone}
        style={styles.done}
      />
    </Inline>
  );
}

interface StepDoneProps {
  step: GuideStep;
  done: ActionDone;
  onUndo: () => void;
}

/** Undo stands apart from where Done was, so that a shaky double tap takes nothing back. */
export function StepDone({ step, done, onUndo }: StepDoneProps): ReactElement {
  const formats = useFormats();
  const now = useNow();

  return (
    <Column style={styles.step}>
      <Text variant="cardTitle">{done.text}</Text>
      {step.detail !== '' && <Text color="quiet">{step.detail}</Text>}
      <Inline wrap gap="xs">
        <Icon name="checkmark-circle" color="good" />
        <Text variant="strong" color="good">
          {`Done ${formats.when(done.doneAt, now)}`}
        </Text>
        <Button
          label="Undo"
          accessibilityLabel={`Undo: ${done.text}`}
          variant="text"
          size="guide"
          onPress={onUndo}
          style={styles.undo}
        />
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: SPACE.md },
  words: { flexGrow: 1, flexShrink: 1 },
  done: { minWidth: TARGET.guide + SPACE.sm },
  undo: { marginVertical: -SPACE.md },
});

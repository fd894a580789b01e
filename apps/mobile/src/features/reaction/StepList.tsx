import { SPACE, TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Column, Group, Inline } from '../../components';
import { DoneLine } from './DoneLine';
import { StepWords } from './StepWords';
import type { Guide, ShownStep } from './use-guide';

// With less room than this beside it, Done moves under the words.
const NARROWEST_WORDS = 150;

export function StepList({ guide, steps }: { guide: Guide; steps: ShownStep[] }): ReactElement {
  const { fontScale } = useWindowDimensions();

  // Undo never takes the place of Done, so that a shaky double tap takes nothing back.
  return (
    <Group>
      {steps.map((step) => (
        <Inline key={step.id} wrap gap="md" justify="flex-end" style={styles.step}>
          <Column style={[styles.words, { flexBasis: NARROWEST_WORDS * fontScale }]}>
            <StepWords step={step} />
            {step.done && <DoneLine done={step.done} onUndo={guide.undo} />}
          </Column>
          {!step.done && (
            <Button
              label="Done"
              accessibilityLabel={`Done: ${step.title}`}
              variant="tint"
              size="guide"
              onPress={() => guide.markDone(step)}
              style={styles.done}
            />
          )}
        </Inline>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: SPACE.md },
  words: { flexGrow: 1, flexShrink: 1 },
  done: { minWidth: TARGET.guide + SPACE.sm },
});

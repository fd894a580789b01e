import { isSameMedicine, type ActionDone, type ChecklistStep } from '@smidgen/core';
import { SPACE, TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Column, Group, Icon, Inline, Text, useDelayTouches } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import type { Guide } from '../guide/use-guide';

// With less room than this beside it, Done moves under the words.
const NARROWEST_WORDS = 150;

interface StepListProps {
  guide: Guide;
  steps: ChecklistStep[];
  label?: string;
  doneLabel?: string;
}

export function StepList({
  guide,
  steps,
  label,
  doneLabel = 'Done',
}: StepListProps): ReactElement | null {
  // A step that another phone ticks changes height, and moves the buttons below it.
  useDelayTouches(steps.map(({ id, done }) => done?.doneAt ?? id).join());
  if (steps.length === 0) return null;

  return (
    <Group label={label}>
      {steps.map((step) =>
        step.done ? (
          <StepDone key={step.id} step={step} done={step.done} onUndo={guide.undo} />
        ) : (
          <StepToDo
            key={step.id}
            step={step}
            earlier={guide.givenEarlier.findLast((given) => isSameMedicine(step, given))}
            doneLabel={doneLabel}
            onDone={guide.markDone}
          />
        ),
      )}
    </Group>
  );
}

interface StepToDoProps {
  step: ChecklistStep;
  /** The last time that another reaction of the past day had this medicine. */
  earlier: ActionDone | undefined;
  doneLabel: string;
  onDone: Guide['markDone'];
}

function StepToDo({ step, earlier, doneLabel, onDone }: StepToDoProps): ReactElement {
  const formats = useFormats();
  const now = useNow();
  const { fontScale } = useWindowDimensions();

  return (
    <Inline wrap gap="md" justify="flex-end" style={styles.step}>
      <Column style={[styles.words, { flexBasis: NARROWEST_WORDS * fontScale }]}>
        <Text variant="cardTitle">{step.title}</Text>
        {step.medicine !== '' && <Text variant="large">{step.medicine}</Text>}
        {step.detail !== '' && <Text color="quiet">{step.detail}</Text>}
        {earlier && (
          <Text variant="strong" color="caution">
            {`Already given ${formats.ago(earlier.doneAt, now)}. Check the label before giving more.`}
          </Text>
        )}
        {step.isLocked && <Text color="quiet">Mark the first dose as done before this one.</Text>}
      </Column>
      {!step.isLocked && (
        <Button
          label={doneLabel}
          accessibilityLabel={`${doneLabel}: ${step.title}`}
          variant="tint"
          size="guide"
          onPress={() => onDone(step)}
          style={styles.done}
        />
      )}
    </Inline>
  );
}

interface StepDoneProps {
  step: ChecklistStep;
  done: ActionDone;
  onUndo: Guide['undo'];
}

/** Undo is placed away from Done, so that a slow second tap can't undo the step either. */
function StepDone({ step, done, onUndo }: StepDoneProps): ReactElement {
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
        {!step.isLocked && (
          <Button
            label="Undo"
            accessibilityLabel={`Undo: ${done.text}`}
            variant="text"
            size="guide"
            onPress={() => onUndo(done)}
            style={styles.undo}
          />
        )}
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

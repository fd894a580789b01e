import { REACTION_OUTCOME_LABELS, REACTION_OUTCOMES, type ReactionOutcome } from '@smidgen/core';
import { SPACE, TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Field, Inline, useTextWidth } from '../../components';

const LABEL = 'How did it end? (optional)';
const NARROWEST_CHIP = 100;

interface OutcomeChoiceProps {
  value: ReactionOutcome | null;
  /** A second tap takes the answer back. */
  onChange: (outcome: ReactionOutcome | null) => void;
}

export function OutcomeChoice({ value, onChange }: OutcomeChoiceProps): ReactElement {
  const minWidth = useTextWidth(NARROWEST_CHIP);
  return (
    <Field label={LABEL}>
      <Inline role="radiogroup" aria-label={LABEL} wrap align="stretch">
        {REACTION_OUTCOMES.map((outcome) => (
          <Chip
            key={outcome}
            role="radio"
            label={REACTION_OUTCOME_LABELS[outcome]}
            selected={outcome === value}
            onPress={() => onChange(outcome === value ? null : outcome)}
            style={[styles.chip, { minWidth }]}
          />
        ))}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, flexBasis: '40%', minHeight: TARGET.guide, paddingHorizontal: SPACE.sm },
});

import {
  TIERS_SEVERE_FIRST,
  TIER_LABELS,
  TIER_TONES,
  symptomsOfTier,
  type ActionPlan,
} from '@smidgen/core';
import { SPACE, TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Badge, Chip, Column, Inline, Text } from '../../components';

// Room for the longest word of any symptom. With large text, the two columns become one.
const NARROWEST_CHIP = 130;

interface SymptomPickerProps {
  plan: ActionPlan;
  picked: string[];
  onToggle: (symptomId: string) => void;
}

export function SymptomPicker({ plan, picked, onToggle }: SymptomPickerProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const tiers = TIERS_SEVERE_FIRST.filter((tier) => symptomsOfTier(plan, tier).length > 0);

  return (
    <Column gap="lg">
      {tiers.map((tier) => (
        <Column key={tier} role="group" aria-label={`${TIER_LABELS[tier]} symptoms`} gap="sm">
          <Inline wrap justify="space-between">
            <Badge label={TIER_LABELS[tier]} tone={TIER_TONES[tier]} />
            {tier === 'severe' && tiers.length > 1 && (
              <Text variant="hint" color="quiet">
                Milder signs are further down
              </Text>
            )}
          </Inline>
          <Inline wrap align="stretch">
            {symptomsOfTier(plan, tier).map(({ id, label }) => (
              <Chip
                key={id}
                label={label}
                selected={picked.includes(id)}
                onPress={() => onToggle(id)}
                style={[styles.chip, { minWidth: NARROWEST_CHIP * Math.min(fontScale, 2) }]}
              />
            ))}
          </Inline>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, flexBasis: '40%', minHeight: TARGET.guide, paddingHorizontal: SPACE.sm },
});

import {
  TIERS_SEVERE_FIRST,
  TIER_LABELS,
  TIER_TONES,
  symptomsOfTier,
  type ActionPlan,
  type TierLevel,
} from '@smidgen/core';
import { SPACE, TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Badge, Chip, Column, Inline } from '../../components';

// Room for the longest word of any symptom. With large text, the two columns become one.
const NARROWEST_CHIP = 130;

interface SymptomPickerProps {
  plan: ActionPlan;
  /** All three, unless given. */
  tiers?: readonly TierLevel[];
  picked: string[];
  onToggle: (symptomId: string) => void;
}

export function SymptomPicker({
  plan,
  tiers = TIERS_SEVERE_FIRST,
  picked,
  onToggle,
}: SymptomPickerProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const tiersInUse = tiers.filter((tier) => symptomsOfTier(plan, tier).length > 0);

  return (
    <Column gap="lg">
      {tiersInUse.map((tier) => (
        <Column key={tier} role="group" aria-label={`${TIER_LABELS[tier]} symptoms`} gap="sm">
          <Badge label={TIER_LABELS[tier]} tone={TIER_TONES[tier]} />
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

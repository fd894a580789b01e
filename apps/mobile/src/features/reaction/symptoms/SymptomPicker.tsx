import {
  TIERS_SEVERE_FIRST,
  TIER_LABELS,
  TIER_TONES,
  passedSymptomLabel,
  symptomsOfTier,
  type ActionPlan,
  type TierLevel,
} from '@smidgen/core';
import { SPACE, TARGET } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Card,
  Column,
  Icon,
  Text,
  Touchable,
  themedStyles,
  useTextWidth,
} from '../../../components';

// Room for the longest word of any symptom. With large text, the two columns become one.
const NARROWEST_CELL = 135;

interface SymptomPickerProps {
  plan: ActionPlan;
  /** All three, unless given. */
  tiers?: readonly TierLevel[];
  picked: string[];
  passed?: string[];
  onToggle: (symptomId: string) => void;
}

export function SymptomPicker({
  plan,
  tiers = TIERS_SEVERE_FIRST,
  picked,
  passed = [],
  onToggle,
}: SymptomPickerProps): ReactElement {
  const styles = useStyles();
  const tiersInUse = tiers.filter((tier) => symptomsOfTier(plan, tier).length > 0);

  return (
    <Column gap="lg">
      {tiersInUse.map((tier) => (
        <Card
          key={tier}
          role="group"
          aria-label={`${TIER_LABELS[tier]} symptoms`}
          style={styles.card}
        >
          <Card tone={TIER_TONES[tier]} style={styles.heading}>
            <Text role="heading" variant="strong">
              {TIER_LABELS[tier]}
            </Text>
          </Card>
          <View style={styles.grid}>
            {symptomsOfTier(plan, tier).map(({ id, label }) => (
              <SymptomCell
                key={id}
                label={passed.includes(id) ? passedSymptomLabel(id) : label}
                isPicked={picked.includes(id)}
                onPress={() => onToggle(id)}
              />
            ))}
          </View>
        </Card>
      ))}
    </Column>
  );
}

interface SymptomCellProps {
  label: string;
  isPicked: boolean;
  onPress: () => void;
}

function SymptomCell({ label, isPicked, onPress }: SymptomCellProps): ReactElement {
  const styles = useStyles();
  const minWidth = useTextWidth(NARROWEST_CELL);

  return (
    <Touchable
      role="checkbox"
      aria-checked={isPicked}
      aria-label={label}
      onPress={onPress}
      style={[styles.cell, isPicked && styles.picked, { minWidth }]}
    >
      <Icon
        name={isPicked ? 'checkbox' : 'square-outline'}
        size={22}
        color={isPicked ? 'action' : 'outline'}
      />
      <Text variant="choice" color={isPicked ? 'action' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  heading: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderRadius: 0 },
  // The gaps between the cells are the hairlines.
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, backgroundColor: colors.hairline },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: TARGET.guide,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.sm,
    backgroundColor: colors.card,
  },
  picked: { backgroundColor: colors.tint },
}));

import { TIER_LABELS, TIER_TONES, guideSteps, symptomsOfTier } from '@smidgen/core';
import type { ActionPlan, GuideStep, Medication, TierLevel } from '@smidgen/core';
import { SPACE } from '@smidgen/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, Inline, Text } from '../../components';

interface TierCardProps {
  plan: ActionPlan;
  tier: TierLevel;
  medications: Medication[];
}

export function TierCard({ plan, tier, medications }: TierCardProps): ReactElement {
  const symptoms = symptomsOfTier(plan, tier).map(({ label }) => label);

  return (
    <Card style={styles.card}>
      <Card tone={TIER_TONES[tier]} style={styles.head}>
        <Text role="heading" variant="cardTitle">
          {TIER_LABELS[tier]}
        </Text>
        <Text variant="hint">{symptoms.join('\u00A0· ') || 'No symptoms are placed here.'}</Text>
        {tier === 'severe' && plan.twoSystemsAreSevere && (
          <Text variant="label">Or any symptoms in two body systems, such as skin and gut.</Text>
        )}
      </Card>
      <Column role="list" gap="md" style={styles.steps}>
        {guideSteps(plan, tier, medications).map((step, index) => (
          <NumberedStep key={step.id} step={step} number={index + 1} />
        ))}
      </Column>
    </Card>
  );
}

function NumberedStep({ step, number }: { step: GuideStep; number: number }): ReactElement {
  return (
    <Inline role="listitem" align="flex-start">
      <Text variant="strong" color="action" style={styles.number}>
        {number}
      </Text>
      <Column fill>
        <Text variant="strong">{step.title}</Text>
        {step.medicine !== '' && <Text>{step.medicine}</Text>}
        {step.detail !== '' && (
          <Text variant="hint" color="quiet">
            {step.detail}
          </Text>
        )}
      </Column>
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  head: { gap: SPACE.xs, borderRadius: 0 },
  steps: { padding: SPACE.lg },
  number: { minWidth: SPACE.lg },
});

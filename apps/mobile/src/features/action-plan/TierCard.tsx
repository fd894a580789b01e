import {
  BODY_SYSTEM_LABELS,
  TIER_LABELS,
  TIER_TONES,
  guideSteps,
  symptomsOfTier,
  symptomsText,
} from '@smidgen/core';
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
  const symptoms = symptomsOfTier(plan, tier);
  const systems = [...new Set(symptoms.map(({ system }) => system))];

  return (
    <Card style={styles.card}>
      <Card tone={TIER_TONES[tier]} style={styles.head}>
        <Text role="heading" variant="cardTitle">
          {TIER_LABELS[tier]}
        </Text>
        {systems.map((system) => {
          const ids = symptoms.filter((symptom) => symptom.system === system).map(({ id }) => id);
          return (
            <Text key={system} variant="hint">
              <Text variant="label">{`${BODY_SYSTEM_LABELS[system]}: `}</Text>
              {symptomsText(ids).toLowerCase()}
            </Text>
          );
        })}
        {systems.length === 0 && <Text variant="hint">This plan has no {tier} symptoms.</Text>}
        {tier === 'severe' && plan.twoSystemsAreSevere && (
          <Text variant="label">Or milder symptoms in two or more body systems.</Text>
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

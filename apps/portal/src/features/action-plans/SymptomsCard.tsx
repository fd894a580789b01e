import {
  ALWAYS_SEVERE_SYSTEMS,
  BODY_SYSTEM_LABELS,
  SYMPTOMS,
  TIER_LABELS,
  TIER_LEVELS,
  TIER_TONES,
  symptomsText,
  type Symptom,
} from '@smidgen/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { IoLockClosed } from 'react-icons/io5';
import { Card } from '../../components/cards/Card';
import { Notice } from '../../components/feedback/Notice';
import { Hint } from '../../components/layout/Text';
import { toneClass } from '../../components/status/tone';
import { SwitchField } from '../../forms/SwitchField';
import type { ActionPlanValues } from './action-plan-form';
import styles from './SymptomsCard.module.css';

const ALWAYS_SEVERE = SYMPTOMS.filter(({ system }) => ALWAYS_SEVERE_SYSTEMS.includes(system));
const PLACEABLE = SYMPTOMS.filter((symptom) => !ALWAYS_SEVERE.includes(symptom));

export function SymptomsCard(): ReactElement {
  return (
    <Card
      title="Symptoms"
      hint="The family picks what they see, and the highest tier among those symptoms decides."
    >
      <div className={styles.symptoms}>
        {PLACEABLE.map((symptom) => (
          <SymptomTier key={symptom.id} symptom={symptom} />
        ))}
      </div>
      <Notice
        tone="tint"
        icon={IoLockClosed}
        title="Throat, lung and heart symptoms are severe in every plan"
      >
        {symptomsText(ALWAYS_SEVERE.map(({ id }) => id))}.
      </Notice>
      <SwitchField
        name="twoSystemsAreSevere"
        label="Symptoms in two or more body systems are severe"
        hint="Even if each is mild by itself, such as itchy skin with a stomach ache."
      />
    </Card>
  );
}

function SymptomTier({ symptom }: { symptom: Symptom }): ReactElement {
  const { control, register } = useFormContext<ActionPlanValues>();
  const chosen = useWatch({ control, name: `symptomTiers.${symptom.id}` });

  return (
    <div className={styles.symptom}>
      <div>
        <p>{symptom.label}</p>
        <Hint>{BODY_SYSTEM_LABELS[symptom.system]}</Hint>
      </div>
      <div className={styles.tiers} role="radiogroup" aria-label={symptom.label}>
        {TIER_LEVELS.map((tier) => (
          <label
            key={tier}
            className={clsx(styles.tier, tier === chosen && toneClass(TIER_TONES[tier]))}
          >
            <input type="radio" value={tier} {...register(`symptomTiers.${symptom.id}`)} />
            {TIER_LABELS[tier]}
          </label>
        ))}
      </div>
    </div>
  );
}

import { symptomsText, type ActionPlan } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { Button, Field, Group, Row, Sheet } from '../../components';
import { SymptomPicker } from './SymptomPicker';

const LABEL = 'What did you see?';

interface SymptomsFieldProps {
  plan: ActionPlan;
  value: string[];
  hint?: string;
  onChange: (symptoms: string[]) => void;
}

export function SymptomsField({ plan, value, hint, onChange }: SymptomsFieldProps): ReactElement {
  const [picking, setPicking] = useState(false);

  function toggle(symptomId: string): void {
    const others = value.filter((id) => id !== symptomId);
    onChange(value.includes(symptomId) ? others : [...others, symptomId]);
  }

  return (
    <Field label={LABEL} hint={hint}>
      <Group>
        <Row
          icon="body-outline"
          title={value.length > 0 ? 'Change symptoms' : 'Pick symptoms'}
          subtitle={symptomsText(value)}
          onPress={() => setPicking(true)}
        />
      </Group>
      <Sheet visible={picking} title={LABEL} onClose={() => setPicking(false)}>
        <SymptomPicker plan={plan} picked={value} onToggle={toggle} />
        <Button label="That’s all" onPress={() => setPicking(false)} />
      </Sheet>
    </Field>
  );
}

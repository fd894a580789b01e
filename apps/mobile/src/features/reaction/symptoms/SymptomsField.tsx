import { symptomsText, type ActionPlan } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { Button, Row, Sheet, Text } from '../../../components';
import { SymptomPicker } from './SymptomPicker';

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
    <>
      <Row
        title={value.length > 0 ? 'Symptoms' : 'Pick symptoms'}
        subtitle={symptomsText(value)}
        onPress={() => setPicking(true)}
      >
        {hint !== undefined && (
          <Text variant="hint" color="caution">
            {hint}
          </Text>
        )}
      </Row>
      <Sheet visible={picking} title="What did you see?" onClose={() => setPicking(false)}>
        <SymptomPicker plan={plan} picked={value} onToggle={toggle} />
        <Button label="That’s all" onPress={() => setPicking(false)} />
      </Sheet>
    </>
  );
}

import { OUTCOME_LABELS, REACTION_OUTCOMES, type ReactionOutcome } from '@smidgen/core';
import type { ReactElement } from 'react';
import { ChoiceList } from '../../components';

const OPTIONS = REACTION_OUTCOMES.map((value) => ({ value, label: OUTCOME_LABELS[value] }));

interface OutcomeChoiceProps {
  value: ReactionOutcome | null;
  onChange: (outcome: ReactionOutcome) => void;
}

export function OutcomeChoice({ value, onChange }: OutcomeChoiceProps): ReactElement {
  return <ChoiceList label="How did it end?" options={OPTIONS} value={value} onChange={onChange} />;
}

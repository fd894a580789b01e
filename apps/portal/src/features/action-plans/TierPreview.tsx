import {
  guideSteps,
  listText,
  needsCallButton,
  otherMedicineSteps,
  reactionLevelText,
  type GuideStep,
  type Medication,
  type TierLevel,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Preview } from '../../components/cards/Preview';
import { Hint } from '../../components/layout/Text';
import { formats } from '../../formats';
import { actionPlanOf, type ActionPlanValues } from './action-plan-form';

interface Props {
  tier: TierLevel;
  medications: Medication[];
}

export function TierPreview({ tier, medications }: Props): ReactElement {
  const { control } = useFormContext<ActionPlanValues>();
  const plan = useWatch({
    control,
    compute: (values: ActionPlanValues) => structuredClone(actionPlanOf(values)),
  });
  const steps = guideSteps(plan, tier, medications, formats.decimalMark);
  const others = otherMedicineSteps(steps, medications, formats.decimalMark);

  return (
    <Preview title={reactionLevelText(tier)}>
      <ol>
        {steps.map((step) => (
          <li key={step.id}>
            <div>
              <strong>{step.title}</strong>
              {step.medicine && <p>{step.medicine}</p>}
              {step.detail.split('\n').map((line) => line && <Hint key={line}>{line}</Hint>)}
              {takesAnyOfItsKind(step) && (
                <Hint>
                  <em>Shows a dose once you or the family list the medication that it asks for.</em>
                </Hint>
              )}
            </div>
          </li>
        ))}
      </ol>
      {needsCallButton(steps) && <Hint>The phone adds a large Call emergency button.</Hint>}
      {others.length > 0 && (
        <Hint>
          Below the steps, the family can mark as given:{' '}
          {listText(others.map(({ title }) => title))}.
        </Hint>
      )}
    </Preview>
  );
}

function takesAnyOfItsKind({ medicationKind, medicationId }: GuideStep): boolean {
  return medicationKind !== null && medicationKind !== 'other' && medicationId === null;
}

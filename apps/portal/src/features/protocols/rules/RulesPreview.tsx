import {
  countOf,
  plannedAmounts,
  ruleLabel,
  safetyResult,
  type DosingRule,
  type Step,
} from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { IoArrowDownCircle, IoCheckmarkCircle, IoPauseCircle } from 'react-icons/io5';
import { Chips } from '../../../components/buttons/Chips';
import { Notice } from '../../../components/feedback/Notice';
import { Preview } from '../../../components/cards/Preview';
import { formats } from '../../../formats';
import { ruleFormSchema, type ProtocolValues } from '../protocol-form';
import { usePreviewStep } from './use-preview-step';

const ANSWERS = ['No', 'Yes'] as const;

/** Rules that are still incomplete are left out. */
export function RulesPreview({ currentStepId }: { currentStepId?: string }): ReactElement {
  const { control } = useFormContext<ProtocolValues>();
  const typedRules = useWatch({ control, name: 'rules' });
  const { step, picker } = usePreviewStep(currentStepId);
  const [answers, setAnswers] = useState<Record<string, string>>({});
  const rules = typedRules.flatMap((typed) => ruleFormSchema.safeParse(typed).data ?? []);

  return (
    <Preview title="Before the dose">
      <ol>
        {rules.map(({ id, question }) => (
          <li key={id}>
            <p>{question}</p>
            <Chips
              label={question}
              values={ANSWERS}
              labelOf={String}
              selected={answers[id] ?? 'No'}
              onSelect={(answer) => setAnswers({ ...answers, [id]: answer })}
            />
          </li>
        ))}
      </ol>
      {step && <Result step={step} reasons={rules.filter(({ id }) => answers[id] === 'Yes')} />}
      {picker}
    </Preview>
  );
}

function Result({ step, reasons }: { step: Step; reasons: DosingRule[] }): ReactElement {
  const result = safetyResult(reasons, step.foods, new Date());
  const fullDose = formats.dose(plannedAmounts(step));

  switch (result.kind) {
    case 'proceed':
      return (
        <Notice tone="good" icon={IoCheckmarkCircle} role="status" title="Proceed">
          The full {fullDose}.
        </Notice>
      );
    case 'reduce':
      return (
        <Notice
          tone="caution"
          icon={IoArrowDownCircle}
          role="status"
          title={formats.reduction(result.amounts)}
        >
          {[
            ...result.amounts.map(formats.reducedMeasure),
            `The rule takes ${result.percent}% off the full ${fullDose}.`,
          ]
            .filter(Boolean)
            .join('. ')}
        </Notice>
      );
    case 'defer':
      return (
        <Notice
          tone="caution"
          icon={IoPauseCircle}
          role="status"
          title={`Defer for ${countOf(result.hours, 'hour')}`}
        >
          {result.reasons.map(ruleLabel).join('; ')}
        </Notice>
      );
  }
}

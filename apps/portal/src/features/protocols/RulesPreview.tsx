import { countOf, ruleLabel, safetyResult, type DosingRule, type Step } from '@smidgen/core';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { IoArrowDownCircle, IoCheckmarkCircle, IoPauseCircle } from 'react-icons/io5';
import { Chips } from '../../components/Chips';
import { Notice } from '../../components/Notice';
import { Preview } from '../../components/Preview';
import { Hint } from '../../components/Text';
import { formats } from '../../formats';
import { Select } from '../../forms/SelectField';
import { ruleFormSchema, stepFormSchema, type ProtocolValues } from './protocol-form';
import { stepOption } from './step-options';

const ANSWERS = ['Yes', 'No'] as const;
const typedStepSchema = stepFormSchema(formats.decimalMark);

/** Rules and steps that are still incomplete are left out. */
export function RulesPreview({ currentStepId }: { currentStepId?: string }): ReactElement {
  const { control } = useFormContext<ProtocolValues>();
  const [typedSteps, typedRules] = useWatch({ control, name: ['steps', 'rules'] });
  const [stepId, setStepId] = useState(currentStepId);
  const [answers, setAnswers] = useState<Record<string, string>>({});

  const steps = typedSteps.map((typed) => typedStepSchema.safeParse(typed).data);
  const rules = typedRules.flatMap((typed) => ruleFormSchema.safeParse(typed).data ?? []);
  const step = steps.find((it) => it && it.id === stepId) ?? steps.find(Boolean);
  const stepOptions = steps.flatMap((it, index) => (it ? stepOption(it, index) : []));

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
      {!step && <Hint>Fill in a step to see what these answers lead to.</Hint>}
      {step && (
        <>
          <Result step={step} reasons={rules.filter(({ id }) => answers[id] === 'Yes')} />
          <Select
            label="Try it on"
            options={stepOptions}
            value={step.id}
            onPick={({ value }) => setStepId(value)}
          />
        </>
      )}
    </Preview>
  );
}

function Result({ step, reasons }: { step: Step; reasons: DosingRule[] }): ReactElement {
  const result = safetyResult(reasons, step.doseMg, new Date());
  const usualDose = formats.amount(step.doseMg);

  switch (result.kind) {
    case 'proceed':
      return (
        <Notice tone="good" icon={IoCheckmarkCircle} role="status" title="Proceed">
          The usual {usualDose}.
        </Notice>
      );
    case 'reduce':
      return (
        <Notice
          tone="caution"
          icon={IoArrowDownCircle}
          role="status"
          title={`Reduce to ${formats.amount(result.doseMg)}`}
        >
          {result.percent}% off the usual {usualDose}.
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

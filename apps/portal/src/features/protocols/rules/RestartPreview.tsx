import { LIMITS, countOf } from '@smidgen/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Preview } from '../../../components/cards/Preview';
import { restartRuleFormSchema, type ProtocolValues } from '../protocol-form';
import { restartAdvice } from './restart-advice';
import { usePreviewStep } from './use-preview-step';

export const BREAK_LENGTHS = Array.from(
  { length: LIMITS.maxHoldAfterDays },
  (_, index) => index + 1,
);

/** Rules that are still incomplete are left out. */
export function RestartPreview({ currentStepId }: { currentStepId?: string }): ReactElement {
  const { control } = useFormContext<ProtocolValues>();
  const [typedRules, holdAfterDays] = useWatch({
    control,
    name: ['restartRules', 'holdAfterDays'],
  });
  const { step, picker } = usePreviewStep(currentStepId);
  const terms = {
    restartRules: typedRules.flatMap((typed) => restartRuleFormSchema.safeParse(typed).data ?? []),
    holdAfterDays: Number(holdAfterDays),
  };

  return (
    <Preview title="After days with no dose">
      {step && (
        <ol>
          {BREAK_LENGTHS.map((days) => (
            <li key={days}>
              <p>
                <strong>{countOf(days, 'day')}.</strong> {restartAdvice(terms, step, days)}
              </p>
            </li>
          ))}
        </ol>
      )}
      {picker}
    </Preview>
  );
}

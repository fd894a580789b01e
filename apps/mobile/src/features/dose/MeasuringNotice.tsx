import { unmeasurableAmounts, type DoseAdvice } from '@smidgen/core';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../../components';
import { useFormats } from '../../services/use-formats';
import { CallAllergistButton } from '../allergist/CallAllergistButton';

interface MeasuringNoticeProps {
  advice: DoseAdvice;
  /** More buttons, after the call. */
  children?: ReactNode;
}

/** Draws only where a reduced amount is too small to measure. */
export function MeasuringNotice({ advice, children }: MeasuringNoticeProps): ReactElement | null {
  const formats = useFormats();
  const lines = unmeasurableAmounts(advice).map((amount) => `${formats.reducedMeasure(amount)}.`);
  if (lines.length === 0) return null;

  return (
    <Banner tone="warning" message={lines.join('\n')} large>
      <CallAllergistButton variant="card" size="small" />
      {children}
    </Banner>
  );
}

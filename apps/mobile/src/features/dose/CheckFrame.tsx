import type { Plan } from '@smidgen/core';
import type { ReactElement, ReactNode } from 'react';
import { Screen } from '../../components';
import { useFormats } from '../../services/use-formats';
import { useChart } from '../../store';

interface CheckFrameProps {
  plan: Plan;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame that each page of the safety check shares. */
export function CheckFrame({ plan, footer, children }: CheckFrameProps): ReactElement {
  const { patient } = useChart();
  const dose = `${plan.step.food} ${useFormats().amount(plan.step.doseMg)}`;
  return (
    <Screen
      title="Before the dose"
      subtitle={`${patient.name} · ${dose}`}
      leading="close"
      footer={footer}
    >
      {children}
    </Screen>
  );
}

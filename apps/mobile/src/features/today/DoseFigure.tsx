import { fromMg, unitFor, type Plan } from '@smidgen/core';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Inline, StepRing, Text } from '../../components';
import { useFormats } from '../../services/use-formats';

/** With less room than this, the ring drops below so that the number keeps its unit beside it. */
const FIGURE_WIDTH = 135;

interface DoseFigureProps {
  plan: Plan;
  /** Goes above the figure. */
  label: ReactNode;
  mg: number;
  /** Empty ones are left out. */
  details: string[];
}

/** An amount in large type, beside the ring of steps. */
export function DoseFigure({ plan, label, mg, details }: DoseFigureProps): ReactElement {
  const formats = useFormats();
  const { fontScale } = useWindowDimensions();
  const unit = unitFor(mg);

  return (
    <Inline gap="md" wrap>
      <Column gap="xs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: FIGURE_WIDTH * fontScale }}>
        {label}
        <Text variant="figure">
          {formats.number(fromMg(mg, unit))}
          <Text variant="cardTitle">{`\u00a0${unit} protein`}</Text>
        </Text>
        <Text variant="hint" color="quiet">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <StepRing step={plan.step.number} total={plan.lastStepNumber} />
    </Inline>
  );
}

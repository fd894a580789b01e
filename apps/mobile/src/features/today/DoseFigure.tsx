import { fromMg, unitFor, type Plan } from '@smidgen/core';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Inline, StepRing, Text } from '../../components';
import { useFormats } from '../../services/use-formats';

// The ring drops below where it would leave too little room for the number beside its unit.
const DIGIT_WIDTH = 28;
const UNIT_WIDTH = 48;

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
  const figure = formats.number(fromMg(mg, unit));
  const figureWidth = (Math.max(3, figure.length) * DIGIT_WIDTH + UNIT_WIDTH) * fontScale;

  return (
    <Inline gap="md" wrap>
      <Column gap="xs" style={{ flexGrow: 1, flexShrink: 1, flexBasis: figureWidth }}>
        {label}
        <Inline gap="xs" align="baseline" wrap>
          <Text variant="figure">
            {figure}
            <Text variant="cardTitle">{`\u00a0${unit}`}</Text>
          </Text>
          <Text variant="cardTitle">protein</Text>
        </Inline>
        <Text variant="hint" color="quiet">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <StepRing step={plan.step.number} total={plan.lastStepNumber} />
    </Inline>
  );
}

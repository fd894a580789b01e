import { fromMg, stepName, unitFor, type Plan } from '@smidgen/core';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Inline, StepRing, Text } from '../../components';
import { useFormats } from '../../services/use-formats';

// Words take the ring's place where it would leave too little room for the number and its unit.
const DIGIT_WIDTH = 28;
const UNIT_WIDTH = 48;
const RING_AND_MARGINS_WIDTH = 176;
const WORD_SPACE = 5;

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
  const { fontScale, width } = useWindowDimensions();
  const unit = unitFor(mg);
  const figure = formats.number(fromMg(mg, unit));
  const figureWidth = (figure.length * DIGIT_WIDTH + UNIT_WIDTH) * fontScale;
  const hasRoomForRing = figureWidth + RING_AND_MARGINS_WIDTH <= width;

  return (
    <Inline gap="md">
      <Column gap="xs" fill>
        {label}
        <Inline align="baseline" wrap style={{ columnGap: WORD_SPACE * fontScale, rowGap: 0 }}>
          <Text variant="figure">
            {figure}
            <Text variant="cardTitle">{`\u00a0${unit}`}</Text>
          </Text>
          <Text variant="cardTitle">protein</Text>
        </Inline>
        <Text variant="hint" color="quiet">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {!hasRoomForRing && <Text variant="label">{stepName(plan.step.number)}</Text>}
      </Column>
      {hasRoomForRing && <StepRing step={plan.step.number} total={plan.lastStepNumber} />}
    </Inline>
  );
}

import { measuringText, type ActiveTreatment, type FoodAmount } from '@smidgen/core';
import type { ReactElement, ReactNode } from 'react';
import { BigAmount, FoodAmountRow, Hint, Inline, Text } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { stepPosition } from '../../plan/step-words';
import { foodLine } from './dose-words';
import { StepRing } from './Rings';

function howToGive(amount: FoodAmount): string[] {
  const route = amount.food.route === 'sublingual' ? 'Under the tongue' : '';
  return [measuringText(amount), route].filter(Boolean);
}

export function FoodRows({ amounts }: { amounts: FoodAmount[] }): ReactElement[] {
  const formats = useFormats();
  return amounts.map((amount) => (
    <FoodAmountRow
      key={amount.food.id}
      food={amount.food.name}
      {...formats.rowFigure(amount)}
      detail={[foodLine(amount, formats), ...howToGive(amount)].join('\n')}
    />
  ));
}

interface DoseFiguresProps {
  treatment: ActiveTreatment;
  amounts: FoodAmount[];
  badges: ReactNode;
  note?: string;
}

/** A lone food in the largest type beside the ring of steps, or a row for each of several. */
export function DoseFigures({ treatment, amounts, badges, note }: DoseFiguresProps): ReactElement {
  const formats = useFormats();
  const [amount, ...others] = amounts;

  if (amount && others.length === 0) {
    return (
      <BigAmount
        above={badges}
        {...formats.figure(amount)}
        detail={foodLine(amount, formats)}
        instruction={howToGive(amount).join('\n')}
        note={note}
        caption={stepPosition(treatment)}
        picture={<StepRing treatment={treatment} />}
      />
    );
  }

  return (
    <>
      <Inline wrap justify="space-between">
        {badges}
        <Text variant="fine" weight={600}>
          {stepPosition(treatment)}
        </Text>
      </Inline>
      <FoodRows amounts={amounts} />
      {Boolean(note) && <Hint>{note}</Hint>}
    </>
  );
}

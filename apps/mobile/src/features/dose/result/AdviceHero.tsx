import {
  afterLowerDoseText,
  lowerDoseLabel,
  measuringText,
  reductionText,
  type DoseAdvice,
  type FoodAmount,
  type Formats,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import {
  Badge,
  BigAmount,
  Column,
  FoodAmountRow,
  FoodPicture,
  Hero,
  Hint,
  IconLine,
  Inline,
  Text,
} from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { foodLine } from '../../today/lead/dose-words';

interface AdviceHeroProps {
  advice: DoseAdvice;
  /** What the clinic wrote for this step, such as "After a snack". */
  stepNotes: string;
}

function headline({ reduction }: DoseAdvice, formats: Formats): string {
  if (!reduction) return 'Proceed';
  return reduction.amounts.length > 1 ? 'Reduce each food' : formats.reduction(reduction.amounts);
}

/** The check's answer, with what to measure as the biggest thing on the screen. */
export function AdviceHero({ advice, stepNotes }: AdviceHeroProps): ReactElement {
  const formats = useFormats();
  const { amounts, reduction, lowerDose } = advice;
  const Amount = amounts.length > 1 ? AmountAmongOthers : OnlyAmount;

  return (
    <Hero tone={reduction ? 'caution' : 'tint'}>
      <Column gap={amounts.length > 1 ? 'md' : 'xs'}>
        <Column accessible role="heading">
          <IconLine
            icon={reduction ? 'arrow-down-circle' : 'checkmark-circle'}
            variant="cardTitle"
            color={reduction ? 'caution' : 'action'}
          >
            {headline(advice, formats)}
          </IconLine>
        </Column>
        {amounts.map((amount) => (
          <Amount key={amount.food.id} amount={amount} advice={advice} formats={formats} />
        ))}
        {reduction && <Text>{reductionText(advice, formats)}</Text>}
        {advice.isUsual && <Hint>The usual dose</Hint>}
      </Column>
      {lowerDose && (
        <Inline wrap>
          <Badge tone="caution" label={lowerDoseLabel(lowerDose)} />
          <Hint>{afterLowerDoseText(advice, formats)}</Hint>
        </Inline>
      )}
      {stepNotes !== '' && (
        <IconLine icon="chatbubble-ellipses" variant="body" iconColor="clinic">
          {stepNotes}
        </IconLine>
      )}
    </Hero>
  );
}

interface AmountProps {
  amount: FoodAmount;
  advice: DoseAdvice;
  formats: Formats;
}

/** What the figure leaves out: the food, its mg where the figure is a measure, and an unusual route. */
function foodAndRoute({ amount, formats }: AmountProps): string {
  const food = foodLine(amount, formats);
  return amount.food.route === 'sublingual' ? `${food}, under the tongue` : food;
}

function OnlyAmount(props: AmountProps): ReactElement {
  const { amount, formats } = props;
  const isMeasuredInWords = amount.food.measure?.kind === 'text';
  return (
    <>
      <BigAmount
        {...formats.figure(amount)}
        detail={foodAndRoute(props)}
        note={isMeasuredInWords ? undefined : measuringText(amount)}
        picture={<FoodPicture food={amount.food.name} />}
      />
      {isMeasuredInWords && <Text variant="cardTitle">{measuringText(amount)}</Text>}
    </>
  );
}

function AmountAmongOthers(props: AmountProps): ReactElement {
  const { amount, advice, formats } = props;
  const reduced = advice.reduction?.amounts.find(({ food }) => food.id === amount.food.id);
  return (
    <FoodAmountRow
      food={amount.food.name}
      above={
        reduced && (
          <Text variant="label" color="caution">
            {formats.reduction([reduced])}
          </Text>
        )
      }
      {...formats.rowFigure(amount)}
      detail={[foodAndRoute(props), measuringText(amount)].filter(Boolean).join('\n')}
    />
  );
}

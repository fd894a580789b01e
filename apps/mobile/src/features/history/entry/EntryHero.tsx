import {
  describeEntry,
  describeItem,
  givenAmounts,
  joinFacts,
  plannedAmount,
  stepName,
  stepOfEntry,
  type FoodAmount,
  type Formats,
  type LogItem,
} from '@smidgen/core';
import type { ReactElement } from 'react';
import {
  Badge,
  BigAmount,
  Column,
  FoodAmountRow,
  FoodPicture,
  Hero,
  IconCircle,
  Text,
  TextBesidePicture,
} from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { entryIcon } from '../entry-icon';
import { FlagBadges } from '../FlagBadges';

export function EntryHero({ item }: { item: LogItem }): ReactElement {
  return givenAmounts(item).length > 0 ? <DoseHero item={item} /> : <EventHero item={item} />;
}

function DoseHero({ item }: { item: LogItem }): ReactElement {
  const formats = useFormats();
  const { label, tone } = describeItem(item, formats);
  const step = stepOfEntry(item.entry);
  const amounts = givenAmounts(item);
  const Amount = amounts.length > 1 ? OneOfSeveralFoods : OnlyFood;

  return (
    <Hero tone={tone === 'good' ? 'tint' : tone}>
      <Column gap={amounts.length > 1 ? 'md' : 'xs'}>
        <Badge
          label={step ? `${label} · ${stepName(step.number)}` : label}
          tone={tone}
          icon={entryIcon(item)}
        />
        {amounts.map((amount) => (
          <Amount key={amount.food.id} amount={amount} />
        ))}
      </Column>
      <FlagBadges item={item} />
    </Hero>
  );
}

function OnlyFood({ amount }: { amount: FoodAmount }): ReactElement {
  const formats = useFormats();
  return (
    <BigAmount
      {...formats.figure(amount)}
      detail={otherFigure(amount, formats)}
      note={fullDoseText(amount, formats)}
      picture={<FoodPicture food={amount.food.name} />}
    />
  );
}

function OneOfSeveralFoods({ amount }: { amount: FoodAmount }): ReactElement {
  const formats = useFormats();
  const { name } = amount.food;
  const fullDose = fullDoseText(amount, formats);
  if (amount.mg === 0)
    return <FoodAmountRow food={name} number={name} unit="left out" detail={fullDose} />;

  const detail = [otherFigure(amount, formats), fullDose].filter(Boolean).join('\n');
  return <FoodAmountRow food={name} {...formats.rowFigure(amount)} detail={detail} />;
}

/** Under a measure, the protein. Under the protein, any measure that the clinic gave in words. */
function otherFigure(amount: FoodAmount, formats: Formats): string {
  if (amount.quantity !== null) return formats.protein(amount);
  return joinFacts(amount.food.name, formats.measure(amount));
}

function fullDoseText({ food, mg, quantity }: FoodAmount, formats: Formats): string {
  if (mg === food.plannedMg) return '';
  const full =
    quantity === null ? formats.amount(food.plannedMg) : formats.quantity(plannedAmount(food));
  return `The full dose is ${full}`;
}

function EventHero({ item }: { item: LogItem }): ReactElement {
  const formats = useFormats();
  const { title, label, tone, details } = describeItem(item, formats);
  const isReaction = item.entry.kind === 'reaction';
  // A reaction's timeline tells the rest of it.
  const text = isReaction ? describeEntry(item.entry, formats).details[0] : details.join('\n');

  return (
    <Hero tone={tone}>
      <TextBesidePicture picture={<IconCircle icon={entryIcon(item)} tone={tone} size={56} />}>
        <Text role="heading" variant="title">
          {isReaction ? label : title}
        </Text>
        {Boolean(text) && <Text>{text}</Text>}
      </TextBesidePicture>
      <FlagBadges item={item} />
    </Hero>
  );
}

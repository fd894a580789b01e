import { listText, unusualAmount, type FoodAmount, type Formats } from '@smidgen/core';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import type { FormAdvice } from './use-dose-form';

interface ConfirmAmountSheetProps {
  amounts: FoodAmount[];
  advice: FormAdvice;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

const WORDS = {
  above: {
    title: 'More than advised',
    warning:
      'Save it only if that much was really given. The entry will be flagged, and you should call your allergist.',
  },
  above_at_clinic: {
    title: 'More than the step’s dose',
    warning: 'Save it only if the clinic gave that much. It does not change the dose at home.',
  },
  far_below: {
    title: 'Far less than advised',
    warning: 'Check the decimal mark, and save it only if that little was given.',
  },
};

/** In the unit that was typed, where the advice is known in it too. */
function comparison(given: FoodAmount, advised: FoodAmount, formats: Formats): string {
  const typed = formats.quantity(advised.quantity === null ? { ...given, quantity: null } : given);
  return `${given.food.name}: ${typed} in place of ${formats.quantity(advised)}.`;
}

export function ConfirmAmountSheet({
  amounts,
  advice,
  onConfirm,
  onClose,
}: ConfirmAmountSheetProps): ReactElement {
  const formats = useFormats();
  const kind = unusualAmount(amounts, advice.amounts) ?? 'above';
  const words = WORDS[kind === 'above' && advice.place === 'clinic' ? 'above_at_clinic' : kind];
  const comparisons = advice.amounts.flatMap((advised) =>
    amounts
      .filter((given) => unusualAmount([given], [advised]))
      .map((given) => comparison(given, advised, formats)),
  );
  const what = amounts.length > 1 ? 'that' : listText(amounts.map(formats.quantity));

  return (
    <ConfirmSheet
      visible
      title={words.title}
      message={[...comparisons, words.warning].join('\n')}
      confirmLabel={`Yes, ${what} was given`}
      cancelLabel="Change the amount"
      prefersCancel
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}

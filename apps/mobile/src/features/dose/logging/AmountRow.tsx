import { joinFacts, readAmountField, type AmountField, type Formats } from '@smidgen/core';
import type { ReactElement } from 'react';
import { FormTextField } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { useDoseDraft } from '../dose-draft';

interface AmountRowProps {
  field: AmountField;
  index: number;
  /** Whether it is the dose's only food. */
  isAlone: boolean;
}

/** How much protein the typed amount holds. */
function proteinText(field: AmountField, formats: Formats): string {
  const typed = readAmountField(field, { decimalMark: formats.decimalMark, allowZero: true });
  if (!typed.ok) return '';
  return typed.amount.mg === 0 ? 'Left out' : `${formats.amount(typed.amount.mg)} protein`;
}

export function AmountRow({ field, index, isAlone }: AmountRowProps): ReactElement {
  const { form } = useDoseDraft();
  const protein = proteinText(field, useFormats());
  const { name } = field.food;
  return (
    <FormTextField
      asRow
      control={form.control}
      name={`amounts.${index}.text`}
      label={isAlone ? 'Amount' : name}
      hint={isAlone ? joinFacts(name, protein) : protein}
      unit={field.unit}
      inputMode="decimal"
      selectTextOnFocus
    />
  );
}

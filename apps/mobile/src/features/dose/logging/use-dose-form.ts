import {
  amountFieldsSchema,
  refillFields,
  unusualAmount,
  type AmountField,
  type Decision,
  type DoseAdvice,
  type DoseFormResult,
  type DoseInput,
  type FoodAmount,
  type PatientChart,
  type RuleContext,
} from '@smidgen/core';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { showRefusal, useToast } from '../../../components';
import { useFormats } from '../../../services/use-formats';
import { useNow } from '../../../services/use-now';
import { useDoseDraft } from '../dose-draft';

export type FormAdvice = Pick<DoseAdvice, 'stepNumber' | 'amounts' | 'place'>;

export interface DoseFormOptions {
  /** The dose's time until another is picked. The default is the moment of saving. */
  defaultTime?: Date;
  /** The default is the advised amounts. */
  prefilledAmounts?: FoodAmount[];
  adviceAt: (givenAt: Date) => FormAdvice;
  decide: (chart: PatientChart, input: DoseInput, context: RuleContext) => Decision;
  savedMessage: string;
}

interface DoseFormState {
  fields: AmountField[];
  /** Undefined while any field can't be read. */
  typedAmounts: FoodAmount[] | undefined;
  givenAt: Date;
  advice: FormAdvice;
  /** A dose with an unusual amount, until it is confirmed or changed. */
  unconfirmed: DoseFormResult | null;
  /** A refusal that belongs to no field. */
  error: string | undefined;
  isTimeRefused: boolean;
  submit: () => Promise<void>;
  confirm: (values: DoseFormResult) => Promise<void>;
  cancelConfirmation: () => void;
}

/** Keeps the fields filled with those amounts, apart from any that the user has typed. */
function usePrefill(amounts: FoodAmount[]): void {
  const { form } = useDoseDraft();
  const { decimalMark } = useFormats();
  const refill = useEffectEvent(() => {
    form.setValue('amounts', refillFields(form.getValues('amounts'), amounts, decimalMark));
    form.clearErrors();
  });
  const amountsKey = JSON.stringify(amounts);
  useLayoutEffect(() => refill(), [amountsKey]);
}

export function useDoseForm(options: DoseFormOptions): DoseFormState {
  const { defaultTime, prefilledAmounts, adviceAt, decide, savedMessage } = options;
  const { form, saveAndLeave } = useDoseDraft();
  const { decimalMark } = useFormats();
  const now = useNow();
  const toast = useToast();
  const { errors } = useFormState({ control: form.control });
  const [fields, pickedTime] = useWatch({ control: form.control, name: ['amounts', 'givenAt'] });
  const [unconfirmed, setUnconfirmed] = useState<DoseFormResult | null>(null);
  const givenAt = pickedTime ?? defaultTime ?? now;
  const advice = adviceAt(givenAt);
  usePrefill(prefilledAmounts ?? advice.amounts);

  async function save(values: DoseFormResult, isConfirmed: boolean): Promise<void> {
    const time = values.givenAt ?? defaultTime;
    const outcome = await saveAndLeave(
      (chart, context) =>
        decide(chart, { ...values, isConfirmed, givenAt: time ?? context.now }, context),
      savedMessage,
    );
    setUnconfirmed(null);
    if (outcome.ok) return;

    showRefusal(form, outcome, ['givenAt']);
    // What the pull brought can replace this screen, and its error with it.
    if (outcome.field !== 'givenAt') toast('The dose was not saved', 'problem');
  }

  async function submit(values: DoseFormResult): Promise<void> {
    if (unusualAmount(values.amounts, advice.amounts)) setUnconfirmed(values);
    else await save(values, false);
  }

  return {
    fields,
    typedAmounts: amountFieldsSchema(decimalMark).safeParse(fields).data,
    givenAt,
    advice,
    unconfirmed,
    error: errors.root?.message,
    isTimeRefused: errors.givenAt !== undefined,
    submit: form.handleSubmit(submit),
    confirm: (values) => save(values, true),
    cancelConfirmation: () => setUnconfirmed(null),
  };
}

import { z } from 'zod';
import { parseAmount, toMg, type DecimalMark, type DoseUnit } from '../amounts';
import { amountMgSchema, noteSchema, refuse, type Dose, type Refusal } from '../model';

export interface DoseInput {
  takenMg: number;
  givenAt: Date;
  note: string;
  /** The user confirmed an amount above the advised one. */
  confirmedAbove: boolean;
}

/** The form for a dose. `amount` is typed in `unit` and comes out in mg. */
export function doseFormSchema(
  unit: DoseUnit,
  decimalMark: DecimalMark,
): z.ZodType<DoseFormResult, DoseFormValues> {
  const amount = z.string().transform((text, context) => {
    const parsed = parseAmount(text, { unit, decimalMark });
    if (parsed.ok) return toMg(parsed.value, unit);
    context.addIssue(parsed.message);
    return z.NEVER;
  });
  return z.object({
    amount: amount.pipe(amountMgSchema),
    givenAt: z.date().nullable(),
    note: noteSchema,
  });
}

interface DoseFormValues {
  amount: string;
  /** Null for "now", which moves on with the clock until the dose is saved. */
  givenAt: Date | null;
  note: string;
}
export type DoseFormResult = Omit<DoseFormValues, 'amount'> & { amount: number };

/** What the amount makes of a dose: reduced below the plan, and flagged above the advice. */
export function judgeAmount(
  { takenMg, confirmedAbove }: DoseInput,
  plannedMg: number,
  advisedMg: number,
): ({ ok: true } & Pick<Dose, 'status' | 'flags'>) | Refusal {
  const problem = amountMgSchema.safeParse(takenMg).error?.issues[0];
  if (problem) return refuse(problem.message, 'amount');

  const isAbove = takenMg > advisedMg;
  if (isAbove && !confirmedAbove) return refuse('That is more than the advised amount.', 'amount');
  return {
    ok: true,
    status: takenMg < plannedMg ? 'reduced' : 'taken',
    flags: isAbove ? ['above_advised'] : [],
  };
}

import { z } from 'zod';
import { formatAmount, formatNumber, parseAmount, toMg, type DecimalMark } from '../amounts';
import { EPINEPHRINE_DEVICES, type EpinephrineDevice } from '../clinical';
import { medicationSchema, type MedicationUnit } from '../model';
import type { MedicationDetails } from './own-medications';

const detailsSchema = medicationSchema.omit({ id: true });

export type MedicationFormValues = Omit<MedicationDetails, 'dose'> & { dose: string };

export function isLiquid(unit: MedicationUnit): boolean {
  return unit === 'mL' || unit === 'drop';
}

export function medicationFormValues(
  { kind, name, dose, unit, route, strength, expiresOn }: MedicationDetails,
  decimalMark: DecimalMark,
): MedicationFormValues {
  return { kind, name, dose: formatNumber(dose, decimalMark), unit, route, strength, expiresOn };
}

/** The form for a medicine, on the phone and in the portal. The dose is typed in the chosen unit. */
export function medicationFormSchema(
  decimalMark: DecimalMark,
): z.ZodType<MedicationDetails, MedicationFormValues> {
  return detailsSchema
    .extend({ dose: z.string() })
    .superRefine((typed, context) => {
      const message = doseProblem(typed, decimalMark);
      if (message) context.addIssue({ code: 'custom', path: ['dose'], message });
    })
    .refine(({ unit, strength }) => !isLiquid(unit) || strength !== '', {
      path: ['strength'],
      error: 'Enter the strength from the label, since liquids differ.',
    })
    .transform((typed) => {
      const dose = parseAmount(typed.dose, { unit: typed.unit, decimalMark });
      const strength = isLiquid(typed.unit) ? typed.strength : '';
      return dose.ok ? { ...typed, dose: dose.value, strength } : z.NEVER;
    })
    .pipe(detailsSchema);
}

function doseProblem(typed: MedicationFormValues, decimalMark: DecimalMark): string | null {
  const { kind, unit, route } = typed;
  const dose = parseAmount(typed.dose, { unit, decimalMark });
  if (!dose.ok) return dose.message;

  if (kind !== 'epinephrine' || (unit !== 'mg' && unit !== 'mcg')) return null;

  // A lost decimal mark would otherwise stand in large type on the emergency screen.
  const largestMg = largestDeviceMg(route === 'nasal' ? 'nasal' : 'injection');
  if (toMg(dose.value, unit) <= largestMg) return null;
  return `That is more than the largest device holds (${formatAmount(largestMg, decimalMark)}). Check the label.`;
}

function largestDeviceMg(route: EpinephrineDevice['route']): number {
  const devices = EPINEPHRINE_DEVICES.filter((device) => device.route === route);
  return Math.max(...devices.map(({ doseMg }) => doseMg));
}

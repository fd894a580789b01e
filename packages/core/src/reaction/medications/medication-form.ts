import { z } from 'zod';
import { formatNumber, parseAmount, type DecimalMark } from '../../amounts';
import { MEDICATION_FORMS } from '../../clinical';
import { MEDICATION_KINDS, medicationSchema } from '../../model';
import type { MedicationKind, MedicationRoute, MedicationUnit } from '../../model';
import { MEDICATION_KIND_LABELS, MEDICATION_ROUTE_LABELS, MEDICATION_UNIT_LABELS } from '../labels';
import { medicationProblem, type MedicationProblem } from './medication-problem';
import type { MedicationDetails } from './own-medications';

const detailsSchema = medicationSchema.omit({ id: true });

export type MedicationFormValues = Omit<MedicationDetails, 'dose'> & { dose: string };

export function isLiquid(unit: MedicationUnit): boolean {
  return unit === 'mL' || unit === 'drop';
}

export const MEDICATION_KIND_CHOICES = MEDICATION_KINDS.map((value) => ({
  value,
  label: MEDICATION_KIND_LABELS[value],
}));

interface Choices {
  units: { value: MedicationUnit; label: string }[];
  routes: { value: MedicationRoute; label: string }[];
}

/** What a form offers for that kind of medicine. */
export function medicationChoices(kind: MedicationKind): Choices {
  const { units, routes } = MEDICATION_FORMS[kind];
  return {
    units: units.map((value) => ({ value, label: MEDICATION_UNIT_LABELS[value] })),
    routes: routes.map((value) => ({ value, label: MEDICATION_ROUTE_LABELS[value] })),
  };
}

export function emptyMedicationValues(kind: MedicationKind): MedicationFormValues {
  return {
    kind,
    name: '',
    dose: '',
    strength: '',
    expiresOn: null,
    ...MEDICATION_FORMS[kind].usual,
  };
}

/** The unit and route follow the kind. A dose typed in another unit is cleared, never relabelled. */
export function withMedicationKind(
  values: MedicationFormValues,
  kind: MedicationKind,
): MedicationFormValues {
  if (kind === values.kind) return values;
  const { usual } = MEDICATION_FORMS[kind];
  return { ...values, kind, ...usual, dose: usual.unit === values.unit ? values.dose : '' };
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
      const problem = typedProblem(typed, decimalMark);
      if (!problem) return;
      context.addIssue({ code: 'custom', path: [problem.field], message: problem.message });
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

function typedProblem(
  typed: MedicationFormValues,
  decimalMark: DecimalMark,
): MedicationProblem | null {
  const dose = parseAmount(typed.dose, { unit: typed.unit, decimalMark });
  if (!dose.ok) return { field: 'dose', message: dose.message };
  return medicationProblem({ ...typed, dose: dose.value }, decimalMark);
}

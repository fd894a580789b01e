import {
  MEDICATION_ROUTES,
  MEDICATION_UNITS,
  type MedicationKind,
  type MedicationRoute,
  type MedicationUnit,
} from '../model';

interface MedicationForm {
  usual: { unit: MedicationUnit; route: MedicationRoute };
  units: readonly MedicationUnit[];
  routes: readonly MedicationRoute[];
}

/** How a family can be prescribed each kind of medicine. */
export const MEDICATION_FORMS: Record<MedicationKind, MedicationForm> = {
  epinephrine: {
    usual: { unit: 'mg', route: 'injection' },
    units: ['mg', 'mcg'],
    routes: ['injection', 'nasal'],
  },
  antihistamine: {
    usual: { unit: 'mL', route: 'oral' },
    units: ['mL', 'mg', 'tablet', 'drop'],
    routes: ['oral', 'nasal', 'skin'],
  },
  inhaler: {
    usual: { unit: 'puff', route: 'inhaled' },
    units: ['puff', 'mcg', 'mg', 'mL'],
    routes: ['inhaled'],
  },
  other: {
    usual: { unit: 'mg', route: 'oral' },
    units: MEDICATION_UNITS,
    routes: MEDICATION_ROUTES,
  },
};

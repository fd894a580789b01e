export { MedicationFormScreen as default } from '../../../../src/features/medications/MedicationFormScreen';

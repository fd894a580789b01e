export { MedicationsScreen as default } from '../../../../src/features/medications/MedicationsScreen';

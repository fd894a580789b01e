export { FirstDoseScreen as default } from '../../../src/features/patients/FirstDoseScreen';

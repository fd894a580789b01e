export { UpDoseScreen as default } from '../../../src/features/plan/UpDoseScreen';

export { ChoosePlanScreen as default } from '../../../src/features/patients/ChoosePlanScreen';

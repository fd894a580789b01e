export { CorrectStepScreen as default } from '../../../src/features/patients/CorrectStepScreen';

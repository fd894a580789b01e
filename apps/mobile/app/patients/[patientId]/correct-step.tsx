export { CorrectStepScreen as default } from '../../../src/features/plan/choosing/CorrectStepScreen';

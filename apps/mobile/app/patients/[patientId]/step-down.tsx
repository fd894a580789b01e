export { StepDownScreen as default } from '../../../src/features/plan/StepDownScreen';

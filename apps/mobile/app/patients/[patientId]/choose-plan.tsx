export { ChoosePlanScreen as default } from '../../../src/features/plan/choosing/ChoosePlanScreen';

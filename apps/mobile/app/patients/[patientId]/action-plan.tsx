export { ActionPlanScreen as default } from '../../../src/features/action-plan/ActionPlanScreen';

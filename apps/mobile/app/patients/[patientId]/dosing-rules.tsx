export { DosingRulesScreen as default } from '../../../src/features/plan/DosingRulesScreen';

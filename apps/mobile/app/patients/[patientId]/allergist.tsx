export { AllergistScreen as default } from '../../../src/features/allergist/AllergistScreen';

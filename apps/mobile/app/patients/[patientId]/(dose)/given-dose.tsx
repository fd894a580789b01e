export { GivenDoseScreen as default } from '../../../../src/features/dose/logging/GivenDoseScreen';

export { LogDoseScreen as default } from '../../../../src/features/dose/logging/LogDoseScreen';

export { ExtraDoseScreen as default } from '../../../../src/features/dose/logging/ExtraDoseScreen';

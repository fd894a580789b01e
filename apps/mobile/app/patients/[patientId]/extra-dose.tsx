export { ExtraDoseScreen as default } from '../../../src/features/dose/ExtraDoseScreen';

export { PhonesScreen as default } from '../../src/features/sync-status/PhonesScreen';

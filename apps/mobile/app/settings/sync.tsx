export { SyncScreen as default } from '../../src/features/settings/SyncScreen';

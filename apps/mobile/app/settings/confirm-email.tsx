export { ConfirmEmailScreen as default } from '../../src/features/settings/ConfirmEmailScreen';

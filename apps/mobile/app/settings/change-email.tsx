export { ChangeEmailScreen as default } from '../../src/features/settings/ChangeEmailScreen';

export { ChangePasswordScreen as default } from '../../src/features/settings/ChangePasswordScreen';

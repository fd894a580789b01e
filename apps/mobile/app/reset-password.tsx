export { ResetPasswordScreen as default } from '../src/features/welcome/ResetPasswordScreen';

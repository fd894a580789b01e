export { WelcomeScreen as default } from '../src/features/welcome/WelcomeScreen';

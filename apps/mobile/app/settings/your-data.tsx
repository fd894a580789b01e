export { YourDataScreen as default } from '../../src/features/settings/YourDataScreen';

export { CheckScreen as default } from '../../../../src/features/dose/check/CheckScreen';

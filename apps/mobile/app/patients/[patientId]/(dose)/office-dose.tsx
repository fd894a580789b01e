export { OfficeDoseScreen as default } from '../../../../src/features/dose/logging/OfficeDoseScreen';

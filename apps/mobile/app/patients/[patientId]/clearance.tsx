export { ClearanceScreen as default } from '../../../src/features/dose/clearance/ClearanceScreen';

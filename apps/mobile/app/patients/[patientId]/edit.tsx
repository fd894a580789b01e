export { EditPatientScreen as default } from '../../../src/features/patients/EditPatientScreen';

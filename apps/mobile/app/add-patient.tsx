export { AddPatientScreen as default } from '../src/features/patients/AddPatientScreen';

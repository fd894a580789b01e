export { PatientLayout as default } from '../../../src/shell/PatientLayout';

export { PatientStack as default } from '../../src/shell/PatientStack';

export { CrashScreen as ErrorBoundary } from '../../../src/shell/CrashScreen';
export { PatientLayout as default } from '../../../src/shell/PatientLayout';

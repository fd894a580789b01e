export { PatientGuideScreen as default } from '../../../src/features/reaction/guide/PatientGuideScreen';
